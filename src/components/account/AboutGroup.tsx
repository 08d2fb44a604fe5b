import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { translate } from '@/locales/translate';

import { SupportRow } from './SupportRow';

export function AboutGroup(): ReactNode {
  return (
    <ListGroup>
      <ListRow
        icon="lock-closed-outline"
        title={translate('legal.privacy.title')}
        onPress={() => router.navigate('/legal/privacy')}
      />
      <ListRow
        icon="document-text-outline"
        title={translate('legal.terms.title')}
        onPress={() => router.navigate('/legal/terms')}
      />
      <ListRow
        icon="map-outline"
        title={translate('legal.credits.title')}
        onPress={() => router.navigate('/legal/credits')}
      />
      <SupportRow />
    </ListGroup>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';

import notFoundIllustration from '@assets/illustrations/state-not-found.webp';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { translate } from '@/locales/translate';

export default function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        illustration={notFoundIllustration}
        title={translate('common.notFoundTitle')}
        message={translate('common.notFoundMessage')}
        action={{
          label: translate('common.backToMap'),
          icon: 'map-outline',
          onPress: () => router.dismissTo('/'),
        }}
      />
    </Screen>
  );
}

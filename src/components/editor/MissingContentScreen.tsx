import type { ReactNode } from 'react';

import notFoundIllustration from '@assets/illustrations/state-not-found.webp';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/hooks/app/goBack';
import { translate } from '@/locales/translate';

export function MissingContentScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        illustration={notFoundIllustration}
        title={translate('common.notFoundTitle')}
        message={translate('editor.refusals.recordMissing')}
        action={{ label: translate('common.back'), variant: 'secondary', onPress: goBack }}
      />
    </Screen>
  );
}

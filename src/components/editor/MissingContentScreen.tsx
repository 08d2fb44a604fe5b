import type { ReactNode } from 'react';

import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { translate } from '@/locales/translate';

export function MissingContentScreen(): ReactNode {
  return (
    <Screen>
      <NotFoundState
        title={translate('common.notFoundTitle')}
        message={translate('editor.refusals.recordMissing')}
      />
    </Screen>
  );
}

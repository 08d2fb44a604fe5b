import type { ReactNode } from 'react';

import lockedIllustration from '@assets/illustrations/state-locked.webp';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { translate } from '@/locales/translate';

import { SupportRow } from './SupportRow';

export function SuspendedAccount(): ReactNode {
  return (
    <>
      <EmptyState
        illustration={lockedIllustration}
        title={translate('signIn.link.suspendedTitle')}
        message={translate('signIn.errors.userDisabled')}
      />
      <ListGroup>
        <SupportRow />
      </ListGroup>
    </>
  );
}

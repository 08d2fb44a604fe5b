import type { ReactNode } from 'react';

import type { EventStatus } from '@domain/events/agenda';

import { PendingSyncTag } from '@/components/sync/PendingSyncTag';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { translate } from '@/locales/translate';

const STATUS_TONES = { current: 'green', past: 'neutral', cancelled: 'red' } as const;

export function EventTags({ status, isPending }: { status: EventStatus; isPending: boolean }): ReactNode {
  if (status === 'upcoming' && !isPending) {
    return null;
  }
  return (
    <Row isWrapping gap="xs">
      {status !== 'upcoming' && (
        <Tag tone={STATUS_TONES[status]} label={translate(`events.statuses.${status}`)} />
      )}
      {isPending && <PendingSyncTag />}
    </Row>
  );
}

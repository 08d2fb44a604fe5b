import type { ReactNode } from 'react';

import eventsIllustration from '@assets/illustrations/state-events.webp';
import savedIllustration from '@assets/illustrations/state-saved.webp';

import { EmptyState } from '@/components/ui/EmptyState';
import { requireAccount } from '@/hooks/account/requireAccount';
import { translate } from '@/locales/translate';

export type EmptyReason = 'upcoming' | 'filter' | 'saved' | 'guest';

interface EmptyAgendaProps {
  reason: EmptyReason;
  onRefresh: () => void;
  onClearFilter: () => void;
  onShowUpcoming: () => void;
}

export function EmptyAgenda({
  reason,
  onRefresh,
  onClearFilter,
  onShowUpcoming,
}: EmptyAgendaProps): ReactNode {
  const { illustration, onPress } = {
    upcoming: { illustration: eventsIllustration, onPress: onRefresh },
    filter: { illustration: eventsIllustration, onPress: onClearFilter },
    saved: { illustration: savedIllustration, onPress: onShowUpcoming },
    guest: { illustration: savedIllustration, onPress: () => requireAccount(onClearFilter) },
  }[reason];

  return (
    <EmptyState
      illustration={illustration}
      title={translate(`events.empty.${reason}.title`)}
      message={translate(`events.empty.${reason}.message`)}
      action={{
        label: translate(`events.empty.${reason}.action`),
        variant: reason === 'upcoming' ? 'secondary' : 'primary',
        onPress,
      }}
    />
  );
}

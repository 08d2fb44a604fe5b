import type { ReactNode } from 'react';

import type { CityEvent } from '@domain/events/event';

import { IconButton } from '@/components/ui/IconButton';
import { useToggleEventSaved } from '@/hooks/events/useToggleEventSaved';
import { translate } from '@/locales/translate';

interface SaveEventButtonProps {
  event: CityEvent;
  isSaved: boolean;
  variant: 'surface' | 'plain';
}

export function SaveEventButton({ event, isSaved, variant }: SaveEventButtonProps): ReactNode {
  const toggleSaved = useToggleEventSaved(event, isSaved);
  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={translate(isSaved ? 'events.unsaveLabel' : 'events.saveLabel', { title: event.title })}
      variant={variant}
      onPress={toggleSaved}
    />
  );
}

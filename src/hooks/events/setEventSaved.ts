import type { CityEvent } from '@domain/events/event';

import { translate } from '@/locales/translate';

import { requireAccount } from '../account/requireAccount';
import { submitAction } from '../sync/submitAction';

export function setEventSaved(event: CityEvent, isSaved: boolean): void {
  const message = translate(isSaved ? 'events.savedToast' : 'events.unsavedToast');
  requireAccount(() => void submitAction({ type: 'setEventSaved', payload: { event, isSaved } }, message));
}

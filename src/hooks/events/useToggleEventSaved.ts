import type { CityEvent } from '@domain/events/event';

import { translate } from '@/locales/translate';

import { requireAccount } from '../account/requireAccount';
import { useSinglePress } from '../app/useSinglePress';
import { submitAction } from '../sync/submitAction';

/** The button has no busy state, so the second tap of a double tap would undo the first. */
const DOUBLE_TAP_INTERVAL_MS = 400;

function setEventSaved(event: CityEvent, isSaved: boolean): void {
  const message = translate(isSaved ? 'events.savedToast' : 'events.unsavedToast');
  requireAccount(() => void submitAction({ type: 'setEventSaved', payload: { event, isSaved } }, message));
}

export function useToggleEventSaved(event: CityEvent, isSaved: boolean): () => void {
  return useSinglePress(() => setEventSaved(event, !isSaved), DOUBLE_TAP_INTERVAL_MS);
}

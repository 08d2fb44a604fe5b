import { z } from 'zod';

import type { SyncActionDefinition } from './definition';
import { setEventSavedAction } from './eventActions';
import { requestFriendAction } from './friendActions';
import { deleteRatingAction, saveRatingAction } from './ratingActions';
import { sendReportAction } from './reportActions';

/** The keys are stored on devices: renaming one makes its pending items unreadable. */
const DEFINITIONS = {
  requestFriend: requestFriendAction,
  saveRating: saveRatingAction,
  deleteRating: deleteRatingAction,
  sendReport: sendReportAction,
  setEventSaved: setEventSavedAction,
};

export type SyncActionType = keyof typeof DEFINITIONS;

type Payloads = { [Type in SyncActionType]: z.output<(typeof DEFINITIONS)[Type]['schema']> };

export type SyncAction<Type extends SyncActionType = SyncActionType> = {
  [Key in Type]: { type: Key; payload: Payloads[Key] };
}[Type];

// The mapped type lets TypeScript pair each definition with the payload of the same action type.
const definitionsByType: { [Type in SyncActionType]: SyncActionDefinition<Payloads[Type]> } = DEFINITIONS;

export const syncActionTypeSchema = z.custom<SyncActionType>(
  (type) => typeof type === 'string' && Object.keys(DEFINITIONS).includes(type),
  'type is not a registered action type',
);

export function getDefinition<Type extends SyncActionType>(type: Type): SyncActionDefinition<Payloads[Type]> {
  return definitionsByType[type];
}

export function parseAction<Type extends SyncActionType>(type: Type, payload: unknown): SyncAction<Type> {
  return { type, payload: getDefinition(type).schema.parse(payload) };
}

export function getActionLabel({ type, payload }: SyncAction): string {
  return getDefinition(type).getLabel(payload);
}

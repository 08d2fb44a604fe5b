import * as dogData from '../dogs/userData';
import * as savedEventData from '../events/userData';
import * as friendData from '../friends/userData';
import * as ratingData from '../ratings/userData';
import * as walkData from '../walks/userData';
import * as profileData from './userData';

/** What one feature holds about a user. */
interface UserDataModule {
  /** Must be idempotent: a deletion that fails midway runs again from the start. */
  deleteUserData(userId: string): Promise<void>;
  /** Returns JSON values under keys that no other module uses, as in `{ ratings: […] }`. */
  exportUserData(userId: string): Promise<Record<string, unknown>>;
}

/** Deletion runs in this order. The profile is last, so that the other modules can still read it. */
export const USER_DATA_MODULES: UserDataModule[] = [
  friendData,
  walkData,
  savedEventData,
  ratingData,
  dogData,
  profileData,
];

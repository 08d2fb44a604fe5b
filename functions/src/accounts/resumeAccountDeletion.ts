import { resumeAccountDeletionContract } from '../../../domain/accounts/accountContracts';
import { defineCallable } from '../runtime/defineCallable';
import { deleteUserAccount, DELETION_OPTIONS, findDeletedUserId } from './accountDeletion';

/** Completes a deletion that has started, and never starts one, so the app can call it without asking. */
export const resumeAccountDeletion = defineCallable({
  contract: resumeAccountDeletionContract,
  authorize: findDeletedUserId,
  options: DELETION_OPTIONS,
  async handle(_input, deletedUserId) {
    if (deletedUserId !== null) {
      await deleteUserAccount(deletedUserId);
    }
    return { isDeleted: deletedUserId !== null };
  },
});

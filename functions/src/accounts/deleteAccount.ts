import { deleteAccountContract } from '../../../domain/accounts/accountContracts';
import { requireUserId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { deleteUserAccount, DELETION_OPTIONS, findDeletedUserId } from './accountDeletion';

export const deleteAccount = defineCallable({
  contract: deleteAccountContract,
  authorize: async (request) => (await findDeletedUserId(request)) ?? requireUserId(request),
  options: DELETION_OPTIONS,
  async handle(_input, userId) {
    await deleteUserAccount(userId);
    return {};
  },
});

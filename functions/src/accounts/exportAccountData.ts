import { exportAccountDataContract } from '../../../domain/accounts/accountContracts';
import { requireUserId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { auth } from '../runtime/firebaseAdmin';
import { USER_DATA_MODULES } from './userDataModules';

export const exportAccountData = defineCallable({
  contract: exportAccountDataContract,
  authorize: requireUserId,
  async handle(_input, userId) {
    const { email, emailVerified, metadata } = await auth.getUser(userId);
    const sections = await Promise.all(
      USER_DATA_MODULES.map((userDataModule) => userDataModule.exportUserData(userId)),
    );
    return {
      exportedAt: Date.now(),
      account: {
        id: userId,
        email,
        isEmailVerified: emailVerified,
        createdAt: Date.parse(metadata.creationTime),
        lastSignInAt: Date.parse(metadata.lastSignInTime),
      },
      ...Object.fromEntries(sections.flatMap((section) => Object.entries(section))),
    };
  },
});

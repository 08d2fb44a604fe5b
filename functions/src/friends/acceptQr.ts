import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import {
  acceptQrContract,
  parseQrPayload,
  type QrCode,
  type QrRefusal,
} from '../../../domain/friends/qrCode';
import { toPlainRecord } from '../../../domain/records/toPlainRecord';
import { addMatchExclusion } from '../matches/excludedOwners';
import { requireUserId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { firestore } from '../runtime/firebaseAdmin';
import { createRefusal } from '../runtime/refusal';
import { getBlockReference, getFriendshipReference, readFriendship } from './friendshipStore';
import { readContacts } from './readContacts';

async function findRefusal(
  transaction: Transaction,
  { userId: ownerId, nonce }: QrCode,
  scannerId: string,
): Promise<QrRefusal | null> {
  if (ownerId === scannerId) {
    return 'ownCode';
  }
  const [nonceSnapshot, blockByScanner, blockByOwner, friendship] = await Promise.all([
    transaction.get(firestore.collection('qrNonces').doc(nonce)),
    transaction.get(getBlockReference(scannerId, ownerId)),
    transaction.get(getBlockReference(ownerId, scannerId)),
    readFriendship(transaction, getFriendshipReference(scannerId, ownerId)),
  ]);
  const issuedCode = toPlainRecord(nonceSnapshot);

  if (issuedCode.userId !== ownerId) {
    return 'invalidCode';
  }
  if (Number(issuedCode.expiresAt) <= Date.now()) {
    return 'expiredCode';
  }
  if (blockByScanner.exists) {
    return 'blockedByCaller';
  }
  // A blocked user gets the same refusal as for a forged nonce, so that the block stays undisclosed.
  if (blockByOwner.exists) {
    return 'invalidCode';
  }
  return friendship?.status === 'accepted' ? 'alreadyFriends' : null;
}

export const acceptQr = defineCallable({
  contract: acceptQrContract,
  authorize: requireUserId,
  handle: async ({ payload }, scannerId) => {
    const code = parseQrPayload(payload);
    if (code === null) {
      throw createRefusal<QrRefusal>('foreignCode', 'payload must match dogapp:friend:{userId}:{nonce}');
    }

    await firestore.runTransaction(async (transaction) => {
      const refusal = await findRefusal(transaction, code, scannerId);
      if (refusal !== null) {
        throw createRefusal(refusal, `The code of user ${code.userId} is refused: ${refusal}`);
      }
      // Both users are present and consent, so this replaces a pending or declined request.
      transaction.set(getFriendshipReference(scannerId, code.userId), {
        fromUserId: scannerId,
        toUserId: code.userId,
        status: 'accepted',
        createdAt: FieldValue.serverTimestamp(),
        respondedAt: FieldValue.serverTimestamp(),
      });
      addMatchExclusion(transaction, scannerId, code.userId);
    });

    const [friend] = await readContacts([{ userId: code.userId, isFriend: true }]);
    if (friend === undefined) {
      throw createRefusal<QrRefusal>('invalidCode', `User ${code.userId} has no profile`);
    }
    return { friend };
  },
});

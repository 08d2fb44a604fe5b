import { randomBytes } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { createQrPayloadContract, formatQrPayload, QR_LIFETIME_MS } from '../../../domain/friends/qrCode';
import { requireUserId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { firestore } from '../runtime/firebaseAdmin';
import { consumeRateLimit } from '../runtime/rateLimit';

const RATE_LIMIT = { name: 'createQrPayload', maxCount: 120, windowMs: 60 * 60 * 1000 };

export const createQrPayload = defineCallable({
  contract: createQrPayloadContract,
  authorize: requireUserId,
  handle: async (_input, userId) => {
    await consumeRateLimit(RATE_LIMIT, userId);
    const nonce = randomBytes(16).toString('hex');
    const expiresAt = Date.now() + QR_LIFETIME_MS;
    await firestore.doc(`qrNonces/${nonce}`).create({ userId, expiresAt: Timestamp.fromMillis(expiresAt) });
    return { payload: formatQrPayload({ userId, nonce }), expiresAt };
  },
});

import { z } from 'zod';

import { instantSchema } from '../records/fields';
import { contactSchema } from './network';

export const QR_LIFETIME_MS = 5 * 60 * 1000;

const PAYLOAD_PATTERN = /^dogapp:friend:([A-Za-z0-9]{1,128}):([A-Za-z0-9-]{1,64})$/;

export interface QrCode {
  userId: string;
  nonce: string;
}

export const qrRefusalSchema = z.enum([
  'foreignCode',
  'ownCode',
  'invalidCode',
  'expiredCode',
  'alreadyFriends',
  'blockedByCaller',
]);

export type QrRefusal = z.infer<typeof qrRefusalSchema>;

export const createQrPayloadContract = {
  name: 'createQrPayload',
  input: z.null(),
  output: z.object({ payload: z.string(), expiresAt: instantSchema }),
};

export const acceptQrContract = {
  name: 'acceptQr',
  input: z.object({ payload: z.string().max(256) }),
  output: z.object({ friend: contactSchema }),
};

export function formatQrPayload({ userId, nonce }: QrCode): string {
  return `dogapp:friend:${userId}:${nonce}`;
}

/** Returns null when `payload` is not a friend code. */
export function parseQrPayload(payload: string): QrCode | null {
  const [, userId, nonce] = PAYLOAD_PATTERN.exec(payload) ?? [];
  return userId === undefined || nonce === undefined ? null : { userId, nonce };
}

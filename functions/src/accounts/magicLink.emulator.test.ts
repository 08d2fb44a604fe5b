import {
  createUserWithEmailAndPassword,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { Timestamp } from 'firebase-admin/firestore';

import { callFunction } from '@/services/backend/callFunction';
import { fetchProfile } from '@/services/backend/userProfiles';

import { getFunctionsUrl } from '../../../dev/config';
import {
  deleteAccountContract,
  redeemMagicLinkContract,
  requestMagicLinkContract,
} from '../../../domain/accounts/accountContracts';
import { adminFirestore, createId, insertUser } from '../../../testing/emulator/admin';
import { createGuestClient } from '../../../testing/emulator/clients';
import { readEmails, readMagicLink } from '../../../testing/emulator/inbox';
import { hashText } from '../runtime/hashText';

const INVALID_LINK = { details: { reason: 'invalidMagicLink' } };
const PAGE_URL = `${getFunctionsUrl('127.0.0.1')}/openMagicLink`;

let client;
let email;

beforeEach(() => {
  client = createGuestClient();
  email = `${createId()}@example.org`;
});

function requestLink(address) {
  return callFunction(client, requestMagicLinkContract, { email: address });
}

async function requestToken(address = email) {
  await requestLink(address);
  return (await readMagicLink(address.trim().toLowerCase())).searchParams.get('token');
}

function redeemToken(token) {
  return callFunction(client, redeemMagicLinkContract, { token });
}

async function signInByLink(address = email) {
  const { customToken } = await redeemToken(await requestToken(address));
  return (await signInWithCustomToken(client.auth, customToken)).user;
}

describe('requestMagicLink', () => {
  it('sends a French e-mail with a text part and an HTML part', async () => {
    await requestLink(email);

    expect(await readEmails(email)).toMatchObject([
      {
        subject: 'Votre lien de connexion à Cabot',
        text: expect.stringContaining('pendant 15\u00a0minutes'),
        html: expect.stringContaining('Me connecter'),
      },
    ]);
  });

  it('gives the same reply with and without an account', async () => {
    const user = await insertUser();

    expect([await requestLink(user.email), await requestLink(email)]).toEqual([{}, {}]);
  });

  it('stores the hash of the token and not the token', async () => {
    const token = await requestToken();

    const { docs } = await adminFirestore.collection('magicLinks').where('email', '==', email).get();
    expect(docs.map((snapshot) => [snapshot.id, snapshot.data()])).toEqual([
      [hashText(token), { email, expiresAt: expect.any(Timestamp) }],
    ]);
  });

  it('rejects an address followed by a mail header', async () => {
    await expect(requestLink(`${email}\r\nBcc: other@example.org`)).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });

  describe('after five requests for one address', () => {
    beforeEach(async () => {
      for (let requestIndex = 0; requestIndex < 5; requestIndex += 1) {
        await requestLink(email);
      }
    });

    it('rejects the sixth, in any letter case', async () => {
      await expect(requestLink(email.toUpperCase())).rejects.toMatchObject({
        code: 'functions/resource-exhausted',
      });
    });

    it('accepts another once the window has ended', async () => {
      await adminFirestore
        .doc(`rateLimits/magicLinkByEmail_${hashText(email)}`)
        .update({ expiresAt: Timestamp.fromMillis(0) });

      await expect(requestLink(email)).resolves.toEqual({});
    });
  });
});

describe('openMagicLink', () => {
  it('links to the app', async () => {
    const token = await requestToken();

    const page = await fetch(`${PAGE_URL}?token=${token}`);

    expect(await page.text()).toContain(`/magic-link?token=${token}"`);
  });

  it('does not consume the token', async () => {
    const token = await requestToken();

    await (await fetch(`${PAGE_URL}?token=${token}`)).text();

    await expect(redeemToken(token)).resolves.toHaveProperty('customToken');
  });

  it('rejects a malformed token without echoing it', async () => {
    const page = await fetch(`${PAGE_URL}?token=${encodeURIComponent('"><b>markup')}`);

    expect(page.status).toBe(400);
    expect(await page.text()).not.toContain('markup');
  });
});

describe('redeemMagicLink', () => {
  it('creates a verified account for a new address', async () => {
    expect(await signInByLink()).toMatchObject({ email, emailVerified: true });
  });

  it('opens the existing account for another spelling of its address', async () => {
    const user = await insertUser();

    expect((await signInByLink(` ${user.email.toUpperCase()} `)).uid).toBe(user.userId);
  });

  it('keeps the password of a verified account', async () => {
    const user = await insertUser();

    await signInByLink(user.email);

    await expect(signInWithEmailAndPassword(client.auth, user.email, user.password)).resolves.toHaveProperty(
      'user.uid',
      user.userId,
    );
  });

  it('refuses a used token', async () => {
    const token = await requestToken();
    await redeemToken(token);

    await expect(redeemToken(token)).rejects.toMatchObject(INVALID_LINK);
  });

  it('refuses an expired token', async () => {
    const token = await requestToken();
    await adminFirestore.doc(`magicLinks/${hashText(token)}`).update({ expiresAt: Timestamp.now() });

    await expect(redeemToken(token)).rejects.toMatchObject(INVALID_LINK);
  });

  it('accepts exactly one of two simultaneous redemptions', async () => {
    const token = await requestToken();

    const results = await Promise.allSettled([redeemToken(token), redeemToken(token)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  describe('for an address that someone else registered', () => {
    let registrant;
    let userId;

    beforeEach(async () => {
      registrant = createGuestClient();
      await createUserWithEmailAndPassword(registrant.auth, email, 'registrant-password');
      userId = (await signInByLink()).uid;
    });

    it('gives the owner a working session', async () => {
      await expect(fetchProfile(client, userId)).resolves.toBeNull();
    });

    it('disables the password', async () => {
      await expect(
        signInWithEmailAndPassword(createGuestClient().auth, email, 'registrant-password'),
      ).rejects.toMatchObject({ code: 'auth/wrong-password' });
    });

    it('denies the earlier session in the rules', async () => {
      await expect(fetchProfile(registrant, userId)).rejects.toMatchObject({ code: 'permission-denied' });
    });

    it('denies the earlier session in functions', async () => {
      await expect(callFunction(registrant, deleteAccountContract, {})).rejects.toMatchObject({
        details: { reason: 'sessionRevoked' },
      });
    });
  });
});

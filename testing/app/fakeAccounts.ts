import { FirebaseError } from 'firebase/app';

import * as authentication from '@/services/backend/authentication';
import * as userProfiles from '@/services/backend/userProfiles';

export const NETWORK_ERROR = new FirebaseError('auth/network-request-failed', 'Network request failed');

/**
 * Gives one account, Camille's, to the `authentication` and `userProfiles` modules, which the test file
 * must mock. Returns the server's state.
 */
export function stubAccount({ hasProfile = true, isAuthenticated = false, ...identity } = {}) {
  const server = {
    isAuthenticated,
    profile: hasProfile ? { displayName: 'Camille', alertsEnabled: true } : null,
  };

  async function authenticate() {
    server.isAuthenticated = true;
  }

  authentication.authenticateWithPassword.mockImplementation(authenticate);
  authentication.authenticateWithCustomToken.mockImplementation(authenticate);
  authentication.registerCredentials.mockImplementation(authenticate);
  authentication.signOutOfFirebase.mockImplementation(async () => {
    server.isAuthenticated = false;
  });
  authentication.getAuthenticatedUserId.mockImplementation(() =>
    server.isAuthenticated ? 'camille' : undefined,
  );
  authentication.fetchIdentity.mockResolvedValue({
    id: 'camille',
    email: 'camille@example.org',
    isEditor: false,
    isEmailVerified: true,
    ...identity,
  });
  authentication.requestVerificationEmail.mockResolvedValue();
  userProfiles.fetchProfile.mockImplementation(async () => server.profile);
  userProfiles.createProfile.mockImplementation(async (_backend, _userId, fields) => {
    server.profile ??= fields;
  });
  userProfiles.updateProfile.mockImplementation(async (_backend, _userId, changes) => {
    Object.assign(server.profile, changes);
  });
  return server;
}

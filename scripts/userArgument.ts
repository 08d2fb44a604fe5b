import type { Auth, UserRecord } from 'firebase-admin/auth';

import { emailSchema } from '../domain/accounts/credentials';

/** Returns the normalized address, or throws with `usage` unless `positionals` is exactly one address. */
export function parseEmailArgument(positionals: string[], usage: string): string {
  const email = emailSchema.safeParse(positionals[0]).data;
  if (email === undefined || positionals.length > 1) {
    throw new Error(`EMAIL must be one e-mail address, received "${positionals.join(' ')}".\n${usage}`);
  }
  return email;
}

export async function requireUserByEmail(auth: Auth, email: string): Promise<UserRecord> {
  const [user] = (await auth.getUsers([{ email }])).users;
  if (user === undefined) {
    throw new Error(`No account has the address ${email}.`);
  }
  return user;
}

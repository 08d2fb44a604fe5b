import { browserLocalPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { type ReactNode, useState } from 'react';

import { createEmulatorBackend } from '../../backend/createEmulatorBackend';
import { TEST_LOGINS, TEST_PASSWORD } from '../../seed/testLogins';

/** The panel and the app share the browser's storage, so the app finds this session when it restarts. */
export function TestLoginsSection({ onRestart }: { onRestart: () => void }): ReactNode {
  const [{ auth }] = useState(() => createEmulatorBackend(location.hostname, browserLocalPersistence));
  const [failure, setFailure] = useState<string | null>(null);

  function signIn(email: string): void {
    setFailure(null);
    signInWithEmailAndPassword(auth, email, TEST_PASSWORD).then(onRestart, (error: unknown) =>
      setFailure(String(error)),
    );
  }

  return (
    <section>
      <h2>Test logins</h2>
      {Object.values(TEST_LOGINS).map(({ email, description }) => (
        <div key={email} className="row">
          <span>{description}</span>
          <button onClick={() => signIn(email)}>{email}</button>
        </div>
      ))}
      <p role="status">{failure ?? `Click one to sign in, or type the password ${TEST_PASSWORD}.`}</p>
    </section>
  );
}

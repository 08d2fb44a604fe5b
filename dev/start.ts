import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { getFunctionsUrl, getTileUrlTemplate, LOOPBACK_HOST, PORTS } from './config';
import { startDemoBackend, watchFunctions } from './processes/backend';
import { serverFailure } from './processes/childProcesses';
import { runPhoneMetro, startPreviewMetro } from './processes/metro';
import { assertPortsAreFree } from './processes/prerequisites';
import { runMain } from './processes/runMain';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/testLogins';

const COMPONENTS = ['backend', 'preview', 'phone'] as const;

type Component = (typeof COMPONENTS)[number];

function parseComponents(): Component[] {
  const { values } = parseArgs({ options: { only: { type: 'string', default: COMPONENTS.join() } } });
  return values.only.split(',').map((name) => {
    const component = COMPONENTS.find((candidate) => candidate === name);
    if (!component) {
      throw new Error(`--only accepts ${COMPONENTS.join(', ')}; received "${name}".`);
    }
    return component;
  });
}

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

function printAddresses(components: Component[], host: string): void {
  const addresses: Record<Component, Record<string, string>> = {
    preview: { 'Browser preview': `http://localhost:${PORTS.preview}` },
    phone: { Phone: `exp://${host}:${PORTS.metro}` },
    backend: {
      'Mail inbox': `http://${host}:${PORTS.inbox}`,
      Functions: getFunctionsUrl(host),
      Firestore: `${host}:${PORTS.firestore}`,
      Auth: `${host}:${PORTS.auth}`,
      'Map tiles': getTileUrlTemplate(host),
    },
  };
  const lines = components
    .flatMap((component) => Object.entries(addresses[component]))
    .map(([label, address]) => `  ${label.padEnd(17)}${address}`);
  console.log(`\nCabot is ready. Ctrl-C stops everything.\n\n${lines.join('\n')}\n`);
}

function printTestLogins(): void {
  const lines = Object.values(TEST_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(22)}${description}`,
  );
  console.log(`Test logins, with the password "${TEST_PASSWORD}":\n\n${lines.join('\n')}\n`);
}

runMain(async () => {
  const components = parseComponents();
  const host = findLanAddress() ?? LOOPBACK_HOST;

  if (components.includes('phone')) {
    await assertPortsAreFree(['metro']);
  }
  if (components.includes('preview')) {
    await assertPortsAreFree(['preview']);
  }
  if (components.includes('backend')) {
    await startDemoBackend(host);
    await watchFunctions();
  }
  if (components.includes('preview')) {
    await startPreviewMetro();
  }
  printAddresses(components, host);
  if (components.includes('backend')) {
    printTestLogins();
  }
  await (components.includes('phone') ? runPhoneMetro() : serverFailure);
});

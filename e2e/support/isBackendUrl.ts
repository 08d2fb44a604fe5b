import { PORTS } from '../../dev/config';

export function isBackendUrl(url: URL): boolean {
  return [PORTS.auth, PORTS.firestore, PORTS.functions].some((port) => url.port === String(port));
}

import { onlineManager } from '@tanstack/react-query';

import { translate } from '@/locales/translate';

import { getErrorCode, isConnectionError } from './backend/backendErrors';

/** Returns the translated message for a failure that the calling feature has no specific message for. */
export function getErrorMessage(error: unknown): string {
  if (isConnectionError(error)) {
    return translate(onlineManager.isOnline() ? 'common.errors.unreachable' : 'common.errors.offline');
  }
  switch (getErrorCode(error)) {
    case 'permission-denied':
      return translate('common.errors.forbidden');
    case 'resource-exhausted':
    case 'too-many-requests':
      return translate('common.errors.rateLimited');
    default:
      return translate('common.errors.unexpected');
  }
}

import { translate } from '@/locales/translate';
import { getErrorCode } from '@/services/backend/backendErrors';
import { getErrorMessage } from '@/services/errorMessage';

export function getSignInErrorMessage(error: unknown): string {
  switch (getErrorCode(error)) {
    case 'invalid-credential':
    case 'wrong-password':
    case 'user-not-found':
      return translate('signIn.errors.invalidCredentials');
    case 'email-already-in-use':
      return translate('signIn.errors.emailInUse');
    case 'invalid-email':
      return translate('common.validation.email');
    case 'weak-password':
    case 'password-does-not-meet-requirements':
      return translate('signIn.errors.weakPassword');
    case 'user-disabled':
      return translate('signIn.errors.userDisabled');
    default:
      return getErrorMessage(error);
  }
}

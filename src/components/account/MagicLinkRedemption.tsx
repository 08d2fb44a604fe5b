import { onlineManager, useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useRef, useState } from 'react';

import mailIllustration from '@assets/illustrations/state-mail.webp';
import {
  type MagicLinkRedemptionResult,
  type MagicLinkRefusal,
  redeemMagicLinkContract,
} from '@domain/accounts/accountContracts';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { useServices } from '@/hooks/app/useServices';
import { useSinglePress } from '@/hooks/app/useSinglePress';
import { translate } from '@/locales/translate';
import { getErrorCode, getRefusalReason, isConnectionError } from '@/services/backend/backendErrors';
import { callFunction } from '@/services/backend/callFunction';
import { useSessionStore } from '@/stores/session';
import { signInWithRedemption } from '@/stores/sessionActions';

import { InvalidMagicLink } from './InvalidMagicLink';
import { SuspendedAccount } from './SuspendedAccount';

const INVALID_LINK_REASON: MagicLinkRefusal = 'invalidMagicLink';

/** The custom token of a redemption expires after an hour, which a late retry can exceed. */
function isInvalidLinkError(error: unknown): boolean {
  return getRefusalReason(error) === INVALID_LINK_REASON || getErrorCode(error) === 'invalid-custom-token';
}

/** Redeems `token` at once for a guest. A signed-in user confirms first, since the link may be another account's. */
export function MagicLinkRedemption({ token }: { token: string }): ReactNode {
  const { backend } = useServices();
  const [initialUser] = useState(useSessionStore.getState().user);
  const resultRef = useRef<MagicLinkRedemptionResult>(null);
  const {
    mutate: redeem,
    error,
    isIdle,
  } = useMutation({
    async mutationFn() {
      // A token works once, so a retry after a later step has failed reuses its result.
      resultRef.current ??= await callFunction(backend, redeemMagicLinkContract, { token });
      await signInWithRedemption(backend, resultRef.current);
    },
  });
  const redeemOnce = useSinglePress(redeem);

  useEffect(() => {
    if (initialUser === null) {
      redeem();
    }
  }, [initialUser, redeem]);

  useEffect(
    () => onlineManager.subscribe((isOnline) => isOnline && isConnectionError(error) && redeem()),
    [error, redeem],
  );

  if (isInvalidLinkError(error)) {
    return <InvalidMagicLink />;
  }
  if (getErrorCode(error) === 'user-disabled') {
    return <SuspendedAccount />;
  }
  if (error !== null) {
    return <ErrorState error={error} onRetry={redeemOnce} />;
  }
  const isConfirming = initialUser !== null && isIdle;
  return (
    <EmptyState
      illustration={mailIllustration}
      title={translate(isConfirming ? 'signIn.link.switchTitle' : 'signIn.link.redeemingTitle')}
      message={
        isConfirming
          ? translate('signIn.link.switchMessage', { email: initialUser.email })
          : translate('signIn.link.redeemingMessage')
      }
      action={{ label: translate('signIn.link.redeem'), isLoading: !isConfirming, onPress: redeemOnce }}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';

import lockedIllustration from '@assets/illustrations/state-locked.webp';
import mailIllustration from '@assets/illustrations/state-mail.webp';
import {
  type MagicLinkRedemptionResult,
  type MagicLinkRefusal,
  redeemMagicLinkContract,
} from '@domain/accounts/accountContracts';
import { MAGIC_LINK_LIFETIME_MINUTES } from '@domain/accounts/magicLink';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { useServices } from '@/hooks/app/useServices';
import { translate } from '@/locales/translate';
import { getRefusalReason } from '@/services/backend/backendErrors';
import { callFunction } from '@/services/backend/callFunction';
import { useSessionStore } from '@/stores/session';
import { signInWithRedemption } from '@/stores/sessionActions';

const INVALID_LINK_REASON: MagicLinkRefusal = 'invalidMagicLink';

export function InvalidMagicLink(): ReactNode {
  return (
    <EmptyState
      illustration={lockedIllustration}
      title={translate('signIn.link.invalidTitle')}
      message={translate('signIn.link.invalidMessage', { minutes: MAGIC_LINK_LIFETIME_MINUTES })}
      action={{
        label: translate('signIn.link.requestNew'),
        onPress: () => router.dismissTo('/request-link'),
      }}
    />
  );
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

  useEffect(() => {
    if (initialUser === null) {
      redeem();
    }
  }, [initialUser, redeem]);

  if (getRefusalReason(error) === INVALID_LINK_REASON) {
    return <InvalidMagicLink />;
  }
  if (error !== null) {
    return <ErrorState error={error} onRetry={() => redeem()} />;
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
      action={{ label: translate('signIn.link.redeem'), isLoading: !isConfirming, onPress: () => redeem() }}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import type { Contact } from '@domain/friends/network';
import { acceptQrContract, parseQrPayload, type QrRefusal, qrRefusalSchema } from '@domain/friends/qrCode';

import { translate } from '@/locales/translate';
import { getRefusalReason } from '@/services/backend/backendErrors';
import { callFunction } from '@/services/backend/callFunction';
import { getErrorMessage } from '@/services/errorMessage';
import { invalidateUserQueries } from '@/stores/networkQueries';

import { useServices } from '../app/useServices';

interface ScanFailure {
  title: string;
  message: string;
}

interface QrScan {
  isPending: boolean;
  friend: Contact | undefined;
  failure: ScanFailure | null;
  /** Handles the first payload, and ignores the others until `resume`. */
  submitPayload: (payload: string) => void;
  resume: () => void;
}

function describeRefusal(refusal: QrRefusal): ScanFailure {
  return {
    title: translate(`friends.scan.refusals.${refusal}.title`),
    message: translate(`friends.scan.refusals.${refusal}.message`),
  };
}

function describeError(error: unknown): ScanFailure {
  const refusal = qrRefusalSchema.safeParse(getRefusalReason(error)).data;
  return refusal === undefined
    ? { title: translate('friends.scan.failedTitle'), message: getErrorMessage(error) }
    : describeRefusal(refusal);
}

export function useQrScan(userId: string): QrScan {
  const { backend } = useServices();
  const [failure, setFailure] = useState<ScanFailure | null>(null);
  // The camera reports one code several times before the next render, which state would not stop.
  const isPausedRef = useRef(false);
  const { mutate, data, isPending } = useMutation({
    mutationFn: (payload: string) => callFunction(backend, acceptQrContract, { payload }),
    onError: (error) => setFailure(describeError(error)),
    // After a failure too: the friendship exists if only the response was lost.
    onSettled: () => void invalidateUserQueries(userId, ['network', 'matches']),
  });

  function submitPayload(payload: string): void {
    if (isPausedRef.current) {
      return;
    }
    isPausedRef.current = true;
    // The content of a foreign code, such as a Wi-Fi password, must not leave the phone.
    if (parseQrPayload(payload) === null) {
      setFailure(describeRefusal('foreignCode'));
    } else {
      mutate(payload);
    }
  }

  function resume(): void {
    isPausedRef.current = false;
    setFailure(null);
  }

  return { isPending, friend: data?.friend, failure, submitPayload, resume };
}

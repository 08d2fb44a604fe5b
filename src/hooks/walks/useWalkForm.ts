import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type FormikErrors, type FormikProps, useFormik } from 'formik';
import { useMemo, useState } from 'react';

import type { Contact } from '@domain/friends/network';
import type { Place } from '@domain/places/place';
import { getDefaultStart, getStartProblem, MAX_ADVANCE_DAYS, MAX_INVITEE_COUNT } from '@domain/walks/walk';
import { proposeWalkContract, walkProposalSchema, walkRefusalSchema } from '@domain/walks/walkContracts';
import { findBanningZone } from '@domain/walks/walkPlace';
import { createZoneIndex, type ZoneIndex } from '@domain/zones/zoneIndex';

import { translate } from '@/locales/translate';
import { getRefusalReason } from '@/services/backend/backendErrors';
import { callFunction } from '@/services/backend/callFunction';
import { playSuccessHaptic } from '@/services/device/haptics';
import { getErrorMessage } from '@/services/errorMessage';
import { getServerNow } from '@/services/serverClock';
import { invalidateUserQueries } from '@/stores/networkQueries';
import { useUser } from '@/stores/session';
import { showErrorToast, showToast } from '@/stores/toast';

import { useServices } from '../app/useServices';
import { useRedZones } from '../zones/useRedZones';

interface WalkFormValues {
  place: Place | null;
  startsAt: number;
  inviteeIds: string[];
  note: string;
}

function getErrors(values: WalkFormValues, zoneIndex: ZoneIndex): FormikErrors<WalkFormValues> {
  const errors: FormikErrors<WalkFormValues> = {};
  const startProblem = getStartProblem(values.startsAt, getServerNow());
  if (values.place === null) {
    errors.place = translate('walks.errors.placeRequired');
  } else if (findBanningZone(zoneIndex, values.place, values.startsAt) !== undefined) {
    errors.place = translate('walks.errors.placeInRedZone');
  }
  if (startProblem !== null) {
    errors.startsAt = translate(`walks.errors.${startProblem}`, { days: MAX_ADVANCE_DAYS });
  }
  if (!walkProposalSchema.shape.inviteeIds.safeParse(values.inviteeIds).success) {
    errors.inviteeIds = translate('walks.errors.inviteeCount', { maximum: MAX_INVITEE_COUNT });
  }
  return errors;
}

export function useWalkForm(
  preset: Pick<WalkFormValues, 'place' | 'inviteeIds'>,
  friends: readonly Contact[],
): FormikProps<WalkFormValues> {
  const { backend } = useServices();
  const userId = useUser()?.id;
  const zones = useRedZones().records;
  const zoneIndex = useMemo(() => createZoneIndex(zones), [zones]);
  const [walkId] = useState(() => randomUUID());
  const [initialValues] = useState(() => ({
    ...preset,
    startsAt: getDefaultStart(getServerNow()),
    note: '',
  }));

  /** A selected user who stops being a friend disappears from the picker, and could not be deselected. */
  function dropFormerFriends(values: WalkFormValues): WalkFormValues {
    const inviteeIds = values.inviteeIds.filter((id) => friends.some((friend) => friend.userId === id));
    return { ...values, inviteeIds };
  }

  function reportFailure(error: unknown): void {
    const refusal = walkRefusalSchema.safeParse(getRefusalReason(error)).data;
    showErrorToast(
      refusal === undefined
        ? getErrorMessage(error)
        : translate(`walks.errors.${refusal}`, { days: MAX_ADVANCE_DAYS }),
    );
    // An invitee may no longer be a friend, and the walk exists if only the response was lost.
    void invalidateUserQueries(userId, ['network', 'walks']);
  }

  async function proposeWalk({ place, ...fields }: WalkFormValues): Promise<void> {
    await callFunction(backend, proposeWalkContract, { ...fields, walkId, placeId: place?.id ?? '' });
    await invalidateUserQueries(userId, ['walks']);
    playSuccessHaptic();
    showToast(translate('walks.form.done'));
    router.replace(`/walks/${walkId}`);
  }

  return useFormik<WalkFormValues>({
    initialValues,
    validate: (values) => getErrors(dropFormerFriends(values), zoneIndex),
    // Formik keeps `isSubmitting` true after a success, so the discard guard does not block the navigation.
    onSubmit: (values, { setSubmitting }) => {
      proposeWalk(dropFormerFriends(values)).catch((error: unknown) => {
        reportFailure(error);
        setSubmitting(false);
      });
    },
  });
}

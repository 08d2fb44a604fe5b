import type { ReactNode } from 'react';

import type { Place } from '@domain/places/place';

import { AppText } from '@/components/ui/AppText';
import { FactLine } from '@/components/ui/FactLine';
import { SourceLink } from '@/components/ui/SourceLink';
import { callPhoneNumber } from '@/hooks/app/callPhoneNumber';
import { formatLongDate } from '@/locales/formatDates';
import { translate } from '@/locales/translate';

export function PlaceFacts({ place }: { place: Place }): ReactNode {
  const { description, openingNotes, phone, verifiedAt, sourceUrl } = place;
  return (
    <>
      {description !== '' && <AppText>{description}</AppText>}
      {openingNotes !== '' && <FactLine icon="time-outline" text={openingNotes} />}
      {phone !== null && <FactLine icon="call-outline" text={phone} onPress={() => callPhoneNumber(phone)} />}
      {verifiedAt !== null && (
        <FactLine
          icon="checkmark-circle-outline"
          text={translate('common.verifiedOn', { date: formatLongDate(verifiedAt) })}
        />
      )}
      {sourceUrl !== null && <SourceLink url={sourceUrl} />}
    </>
  );
}

import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import forbiddenCover from '@assets/illustrations/cover-alerts.webp';
import { isVenue, type Place } from '@domain/places/place';
import type { RedZone } from '@domain/zones/redZone';

import { DogWelcomeLine } from '@/components/dogs/DogWelcomeLine';
import { RateButton } from '@/components/ratings/RateButton';
import { ReviewSection } from '@/components/ratings/ReviewSection';
import { PendingReportNotice } from '@/components/reports/PendingReportNotice';
import { PolicyInvitation } from '@/components/reports/PolicyInvitation';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { Button } from '@/components/ui/Button';
import { CoverScreen } from '@/components/ui/CoverScreen';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { ProposeWalkButton } from '@/components/walks/ProposeWalkButton';
import { shareText } from '@/hooks/app/shareText';
import { getShareableMapUrl, openDirections } from '@/hooks/map/directions';
import type { ReportSubject } from '@/hooks/reports/useReportForm';
import { translate } from '@/locales/translate';

import { AccessRules } from './AccessRules';
import { PlaceCover } from './PlaceCover';
import { PlaceFacts } from './PlaceFacts';
import { PlaceHeading } from './PlaceHeading';
import { PolicyBlock } from './PolicyBlock';

interface PlaceDetailProps {
  place: Place;
  /** The red zone in force that contains the place. Its ban replaces the place's own rules. */
  enclosingZone: RedZone | undefined;
}

function sharePlace(place: Place): void {
  shareText([place.name, place.address, getShareableMapUrl(place)].filter(Boolean).join('\n'));
}

function getReportSubject(place: Place): ReportSubject {
  const { id, name, policy } = place;
  return { type: 'place', id, name, venue: isVenue(place) ? { policy } : undefined };
}

export function PlaceDetail({ place, enclosingZone }: PlaceDetailProps): ReactNode {
  const [reportSubject, setReportSubject] = useState<ReportSubject | null>(null);
  const isAllowed = enclosingZone === undefined;
  return (
    <CoverScreen
      title={place.name}
      cover={
        isAllowed ? (
          <PlaceCover place={place} />
        ) : (
          <Image source={forbiddenCover} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        )
      }
      headerAction={
        <IconButton
          icon="share-outline"
          label={translate('common.share')}
          variant="surface"
          onPress={() => sharePlace(place)}
        />
      }
      footer={
        <Row gap="md" isWrapping>
          {isAllowed && isVenue(place) && (
            <RateButton
              place={place}
              label={translate('ratings.rate')}
              icon="star-outline"
              variant="secondary"
            />
          )}
          <Button
            label={translate('common.navigate')}
            icon="navigate-outline"
            style={styles.mainAction}
            onPress={() => openDirections(place)}
          />
        </Row>
      }
    >
      <PlaceHeading place={place} isAllowed={isAllowed} />
      {!isAllowed && (
        <Notice
          icon="ban-outline"
          tone="red"
          title={translate('places.insideRedZone', { zone: enclosingZone.name })}
          message={enclosingZone.ruleText}
        />
      )}
      <DogWelcomeLine place={place} />
      {isAllowed && (isVenue(place) ? <PolicyBlock policy={place.policy} /> : <AccessRules place={place} />)}
      {isAllowed && isVenue(place) && place.policy === null && (
        <PolicyInvitation subject={getReportSubject(place)} />
      )}
      <PlaceFacts place={place} />
      <ProposeWalkButton place={place} />
      {isVenue(place) && (isAllowed || place.ratingCount > 0) && (
        <ReviewSection place={place} onReport={setReportSubject} />
      )}
      <Button
        label={translate('reports.title')}
        icon="flag-outline"
        variant="secondary"
        isSmall
        onPress={() => setReportSubject(getReportSubject(place))}
      />
      <PendingReportNotice subjectId={place.id} />
      {reportSubject && <ReportSheet subject={reportSubject} onClose={() => setReportSubject(null)} />}
    </CoverScreen>
  );
}

const styles = StyleSheet.create({
  mainAction: { flexGrow: 1 },
});

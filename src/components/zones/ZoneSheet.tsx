import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AlternativePlace } from '@domain/alerts/findAlternativePlace';

import { CATEGORY_APPEARANCE } from '@/components/places/placeAppearance';
import { PendingReportNotice } from '@/components/reports/PendingReportNotice';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { SourceLink } from '@/components/ui/SourceLink';
import { Tag } from '@/components/ui/Tag';
import { useAlternativePlace } from '@/hooks/alerts/useAlternativePlace';
import { useIsShortScreen } from '@/hooks/app/useIsShortScreen';
import { openDirections } from '@/hooks/map/directions';
import type { DatedZone } from '@/hooks/zones/useRedZones';
import { formatDistance } from '@/locales/formatNumbers';
import { translate } from '@/locales/translate';
import { colors } from '@/theme/theme';

import { formatZonePeriod } from './zoneTexts';

function AlternativeRow({ place, distanceMeters }: AlternativePlace): ReactNode {
  return (
    <ListRow
      {...CATEGORY_APPEARANCE[place.category]}
      title={place.name}
      subtitle={`${translate(`places.categories.${place.category}`)} · ${formatDistance(distanceMeters)}`}
      onPress={() => router.navigate(`/places/${place.id}`)}
    />
  );
}

export function ZoneSheet({ zone, onClose }: { zone: DatedZone; onClose: () => void }): ReactNode {
  const alternative = useAlternativePlace(zone);
  const isShortScreen = useIsShortScreen();
  const [isReporting, setIsReporting] = useState(false);

  if (isReporting) {
    return (
      <ReportSheet
        subject={{ type: 'zone', id: zone.id, name: zone.name }}
        onClose={() => setIsReporting(false)}
      />
    );
  }
  return (
    <Sheet accessibilityLabel={zone.name} isBackdropDimmed={false} onClose={onClose}>
      <Row gap="md">
        <IconTile icon="ban-outline" tone="red" size={isShortScreen ? 44 : 56} />
        <View style={styles.fill}>
          <AppText role="heading" variant="heading">
            {zone.name}
          </AppText>
          <AppText color={colors.textSecondary}>{formatZonePeriod(zone)}</AppText>
        </View>
      </Row>
      {!zone.isInSeason && <Tag label={translate('zones.outOfSeason')} icon="calendar-clear-outline" />}
      <AppText variant={isShortScreen ? 'caption' : 'body'}>{zone.ruleText}</AppText>
      {zone.sourceUrl !== null && <SourceLink url={zone.sourceUrl} />}
      {alternative && (
        <>
          <SectionTitle title={translate('zones.alternative')} />
          <ListGroup>
            <AlternativeRow {...alternative} />
          </ListGroup>
        </>
      )}
      <PendingReportNotice subjectId={zone.id} />
      <Row gap="md" isWrapping>
        <Button
          isSmall={isShortScreen}
          variant="secondary"
          icon="flag-outline"
          label={translate('zones.report')}
          style={!alternative && styles.mainAction}
          onPress={() => setIsReporting(true)}
        />
        {alternative && (
          <Button
            isSmall={isShortScreen}
            icon="navigate-outline"
            label={translate('zones.navigate')}
            style={styles.mainAction}
            onPress={() => openDirections(alternative.place)}
          />
        )}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  mainAction: { flexGrow: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SourceLink } from '@/components/ui/SourceLink';
import { Tag } from '@/components/ui/Tag';
import type { DatedZone } from '@/hooks/zones/useRedZones';
import { translate } from '@/locales/translate';
import { colors } from '@/theme/theme';

import { formatZonePeriod } from './zoneTexts';

export function ZoneSheet({ zone, onClose }: { zone: DatedZone; onClose: () => void }): ReactNode {
  return (
    <Sheet accessibilityLabel={zone.name} isBackdropDimmed={false} onClose={onClose}>
      <Row gap="md">
        <IconTile icon="ban-outline" tone="red" size={56} />
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {zone.name}
          </AppText>
          <AppText color={colors.textSecondary}>{formatZonePeriod(zone)}</AppText>
        </View>
      </Row>
      {!zone.isInSeason && <Tag label={translate('zones.outOfSeason')} icon="calendar-clear-outline" />}
      <AppText>{zone.ruleText}</AppText>
      {zone.sourceUrl !== null && <SourceLink url={zone.sourceUrl} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});

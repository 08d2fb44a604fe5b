import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DogPolicy } from '@domain/places/place';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { translate } from '@/locales/translate';
import { colors, radii, spacing, type Tone, tones } from '@/theme/theme';

/** A larger scale breaks words in a half-width tile. */
const MAX_TILE_FONT_SCALE = 1.5;

interface PolicyTileProps {
  icon: IconName;
  label: string;
  value: string;
  tone: Tone;
}

function PolicyTile({ icon, label, value, tone }: PolicyTileProps): ReactNode {
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      style={[styles.tile, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} color={tones[tone].strong} />
      <View style={styles.texts}>
        <AppText variant="caption" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} color={colors.textSecondary}>
          {label}
        </AppText>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
          {value}
        </AppText>
      </View>
    </Row>
  );
}

export function PolicyBlock({ policy }: { policy: DogPolicy | null }): ReactNode {
  if (policy === null) {
    return (
      <Notice
        icon="help-circle-outline"
        title={translate('places.unknownPolicy')}
        message={translate('places.unknownPolicyMessage')}
      />
    );
  }

  const { inside, terraceOnly, waterBowl } = policy;
  const maxSize = policy.maxSize ?? 'l';
  return (
    <Row isWrapping style={styles.grid}>
      <PolicyTile
        icon="door-open"
        label={translate('places.policy.inside')}
        value={translate(inside ? 'places.policy.accepted' : 'common.no')}
        tone={inside ? 'green' : 'neutral'}
      />
      <PolicyTile
        icon="sunny-outline"
        label={translate('places.policy.terraceOnly')}
        value={translate(terraceOnly ? 'common.yes' : 'common.no')}
        tone={terraceOnly ? 'orange' : 'neutral'}
      />
      <PolicyTile
        icon="water-outline"
        label={translate('places.policy.waterBowl')}
        value={translate(waterBowl ? 'common.yes' : 'common.no')}
        tone={waterBowl ? 'green' : 'neutral'}
      />
      <PolicyTile
        icon="ruler"
        label={translate('places.policy.size')}
        value={translate(`places.maxSizes.${maxSize}`)}
        tone={maxSize === 'l' ? 'green' : 'orange'}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '45%', padding: spacing.md, borderRadius: radii.field },
  texts: { flex: 1 },
});

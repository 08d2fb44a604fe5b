import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '@domain/dogs/dog';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { translate } from '@/locales/translate';
import { colors, sizes } from '@/theme/theme';

import { formatRadius } from './dogTexts';

interface RadiusSliderProps {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
}

export function RadiusSlider({ radiusKm, onChange }: RadiusSliderProps): ReactNode {
  const label = translate('dogs.fields.radius');
  return (
    <View>
      <SectionTitle title={label} detail={formatRadius(radiusKm)} />
      <Slider
        aria-label={label}
        aria-valuemin={MIN_RADIUS_KM}
        aria-valuemax={MAX_RADIUS_KM}
        aria-valuenow={radiusKm}
        aria-valuetext={formatRadius(radiusKm)}
        value={radiusKm}
        minimumValue={MIN_RADIUS_KM}
        maximumValue={MAX_RADIUS_KM}
        step={1}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.borderStrong}
        thumbTintColor={colors.primary}
        style={styles.slider}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});

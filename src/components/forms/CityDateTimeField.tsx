import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fromCityTime, toCityTime } from '@domain/time/cityTime';

import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/Row';

import { DateField } from './DateField';

interface CityDateTimeFieldProps {
  dateLabel: string;
  timeLabel: string;
  instant: number;
  error?: string;
  onChange: (instant: number) => void;
}

function combineCityTime(date: Date, time: Date): number {
  return fromCityTime(`${lightFormat(date, 'yyyy-MM-dd')}T${lightFormat(time, 'HH:mm')}`);
}

/** Edits an instant as a date and a time on the city's clocks, whatever the phone's time zone. */
export function CityDateTimeField({
  dateLabel,
  timeLabel,
  instant,
  error,
  onChange,
}: CityDateTimeFieldProps): ReactNode {
  const cityTime = toCityTime(instant);
  return (
    <View>
      <Row isWrapping>
        <View style={styles.field}>
          <DateField
            label={dateLabel}
            value={cityTime}
            onChange={(date) => onChange(combineCityTime(date, cityTime))}
          />
        </View>
        <View style={styles.field}>
          <DateField
            mode="time"
            label={timeLabel}
            value={cityTime}
            onChange={(time) => onChange(combineCityTime(cityTime, time))}
          />
        </View>
      </Row>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 130 },
});

import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fromCityTime, toCityTime } from '@domain/time/cityTime';

import { DateField } from '@/components/forms/DateField';
import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/Row';
import { translate } from '@/locales/translate';

interface StartFieldsProps {
  startsAt: number;
  error: string | undefined;
  onChange: (startsAt: number) => void;
}

function combineCityTime(date: Date, time: Date): number {
  return fromCityTime(`${lightFormat(date, 'yyyy-MM-dd')}T${lightFormat(time, 'HH:mm')}`);
}

/** Edits an instant as a date and a time on the city's clocks, whatever the phone's time zone. */
export function StartFields({ startsAt, error, onChange }: StartFieldsProps): ReactNode {
  const cityTime = toCityTime(startsAt);
  return (
    <View>
      <Row gap="md">
        <View style={styles.date}>
          <DateField
            label={translate('walks.form.date')}
            value={cityTime}
            onChange={(date) => onChange(combineCityTime(date, cityTime))}
          />
        </View>
        <View style={styles.time}>
          <DateField
            mode="time"
            label={translate('walks.form.time')}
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
  date: { flex: 6 },
  time: { flex: 5 },
});

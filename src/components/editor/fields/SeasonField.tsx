import { lightFormat } from 'date-fns/lightFormat';
import { useField } from 'formik';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import type { RedZone } from '@domain/zones/redZone';

import { SelectField } from '@/components/forms/SelectField';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/hooks/app/useServices';
import { formatMonthDay } from '@/locales/formatDates';
import { translate } from '@/locales/translate';

const DEFAULT_SEASON = { start: '10-01', end: '03-31' };

/** Every MM-DD value exists in a leap year. */
const PICKER_YEAR = 2028;

interface MonthDayFieldProps {
  label: string;
  monthDay: string;
  onChange: (monthDay: string) => void;
}

function MonthDayField({ label, monthDay, onChange }: MonthDayFieldProps): ReactNode {
  const { DateTimeInput } = useServices();
  const [isPicking, setIsPicking] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function confirmDate(date: Date): void {
    setIsPicking(false);
    onChange(lightFormat(date, 'MM-dd'));
  }

  return (
    <>
      <SelectField
        label={label}
        value={formatMonthDay(monthDay)}
        icon="calendar-outline"
        onPress={openPicker}
      />
      {isPicking && (
        <DateTimeInput
          label={label}
          mode="date"
          value={new Date(`${PICKER_YEAR}-${monthDay}T12:00:00`)}
          onConfirm={confirmDate}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function SeasonField(): ReactNode {
  const [{ value }, { initialValue }, { setValue }] = useField<RedZone['season']>('season');
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="leaf-outline"
          tone="green"
          title={translate('editor.fields.isSeasonal')}
          subtitle={translate(value === null ? 'zones.allYear' : 'editor.fields.seasonHint')}
          isOn={value !== null}
          onChange={(isOn) => void setValue(isOn ? (initialValue ?? DEFAULT_SEASON) : null)}
        />
      </ListGroup>
      {value !== null && (
        <>
          <MonthDayField
            label={translate('editor.fields.seasonStart')}
            monthDay={value.start}
            onChange={(start) => void setValue({ ...value, start })}
          />
          <MonthDayField
            label={translate('editor.fields.seasonEnd')}
            monthDay={value.end}
            onChange={(end) => void setValue({ ...value, end })}
          />
        </>
      )}
    </>
  );
}

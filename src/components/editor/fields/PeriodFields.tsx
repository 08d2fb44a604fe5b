import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';

import { cityConfig } from '@domain/cityConfig';
import type { Period } from '@domain/time/period';

import { CityDateTimeField } from '@/components/forms/CityDateTimeField';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { translate } from '@/locales/translate';

export function PeriodFields(): ReactNode {
  const { values, setValues, setFieldValue } = useFormikContext<Period>();

  /** A start that reaches the end moves the end too, keeping the duration. */
  function changeStart(startsAt: number): void {
    const endsAt = startsAt < values.endsAt ? values.endsAt : startsAt + values.endsAt - values.startsAt;
    void setValues({ ...values, startsAt, endsAt });
  }

  return (
    <>
      <SectionTitle
        title={translate('editor.fields.period')}
        detail={translate('editor.fields.cityTime', { city: cityConfig.name })}
      />
      <CityDateTimeField
        dateLabel={translate('editor.fields.startDate')}
        timeLabel={translate('editor.fields.startTime')}
        instant={values.startsAt}
        onChange={changeStart}
      />
      <CityDateTimeField
        dateLabel={translate('editor.fields.endDate')}
        timeLabel={translate('editor.fields.endTime')}
        instant={values.endsAt}
        error={values.endsAt > values.startsAt ? undefined : translate('editor.errors.period')}
        onChange={(endsAt) => void setFieldValue('endsAt', endsAt)}
      />
    </>
  );
}

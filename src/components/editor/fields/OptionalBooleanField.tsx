import { useField } from 'formik';
import type { ReactNode } from 'react';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { translate } from '@/locales/translate';

export function OptionalBooleanField({ name, label }: { name: string; label: string }): ReactNode {
  const [{ value }, , { setValue }] = useField<boolean | null>(name);
  return (
    <>
      <SectionTitle title={label} />
      <SegmentedControl
        label={label}
        options={[
          { value: true, label: translate('common.yes') },
          { value: false, label: translate('common.no') },
          { value: null, label: translate('editor.fields.unknown') },
        ]}
        value={value}
        onChange={(nextValue) => void setValue(nextValue)}
      />
    </>
  );
}

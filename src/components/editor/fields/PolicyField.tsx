import { useField } from 'formik';
import type { ReactNode } from 'react';

import type { DogPolicy } from '@domain/places/place';

import { PolicyInputs } from '@/components/reports/PolicyInputs';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { translate } from '@/locales/translate';

const DEFAULT_POLICY: DogPolicy = { inside: false, terraceOnly: true, waterBowl: false, maxSize: null };

export function PolicyField(): ReactNode {
  const [{ value }, { initialValue }, { setValue }] = useField<DogPolicy | null>('policy');
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="paw-outline"
          tone="orange"
          title={translate('editor.fields.isPolicyKnown')}
          subtitle={value === null ? translate('editor.fields.unknownPolicyHint') : undefined}
          isOn={value !== null}
          onChange={(isOn) => void setValue(isOn ? (initialValue ?? DEFAULT_POLICY) : null)}
        />
      </ListGroup>
      {value !== null && <PolicyInputs value={value} onChange={(policy) => void setValue(policy)} />}
    </>
  );
}

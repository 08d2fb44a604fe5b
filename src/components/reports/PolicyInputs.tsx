import type { ReactNode } from 'react';

import type { DogPolicy } from '@domain/places/place';

import { ListGroup } from '@/components/ui/ListGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { translate } from '@/locales/translate';

interface PolicyInputsProps {
  value: DogPolicy;
  onChange: (policy: DogPolicy) => void;
}

/** Edits a venue's dog policy. `inside` and `terraceOnly` are one choice, since they exclude each other. */
export function PolicyInputs({ value, onChange }: PolicyInputsProps): ReactNode {
  const areaLabel = translate('reports.policy.area');
  const sizeLabel = translate('reports.policy.size');
  return (
    <>
      <SectionTitle title={areaLabel} />
      <SegmentedControl<boolean | null>
        label={areaLabel}
        options={[
          { value: true, label: translate('places.policy.inside') },
          { value: false, label: translate('places.policy.terraceOnly') },
        ]}
        value={value.inside || value.terraceOnly ? value.inside : null}
        onChange={(isInside) => onChange({ ...value, inside: isInside === true, terraceOnly: !isInside })}
      />
      <SectionTitle title={sizeLabel} />
      <SegmentedControl<DogPolicy['maxSize']>
        label={sizeLabel}
        options={[
          { value: 's', label: translate('common.dogSizes.s') },
          { value: 'm', label: translate('common.dogSizes.m') },
          { value: null, label: translate('places.maxSizes.l') },
        ]}
        value={value.maxSize === 'l' ? null : value.maxSize}
        onChange={(maxSize) => onChange({ ...value, maxSize })}
      />
      <ListGroup>
        <SwitchRow
          icon="water-outline"
          tone="blue"
          title={translate('places.policy.waterBowl')}
          isOn={value.waterBowl}
          onChange={(waterBowl) => onChange({ ...value, waterBowl })}
        />
      </ListGroup>
    </>
  );
}

import { useField } from 'formik';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import type { ListRowProps } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';

interface SwitchFieldProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  name: string;
}

export function SwitchField({ name, ...rowProps }: SwitchFieldProps): ReactNode {
  const [{ value }, , { setValue }] = useField<boolean>(name);
  return (
    <ListGroup>
      <SwitchRow {...rowProps} isOn={value} onChange={(isOn) => void setValue(isOn)} />
    </ListGroup>
  );
}

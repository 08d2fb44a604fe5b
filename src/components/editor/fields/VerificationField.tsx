import { useField } from 'formik';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatLongDate } from '@/locales/formatDates';
import { translate } from '@/locales/translate';
import { getServerNow } from '@/services/serverClock';

export function VerificationField(): ReactNode {
  const [{ value }, { initialValue = null }, { setValue }] = useField<number | null>('verifiedAt');
  return (
    <ListGroup>
      <SwitchRow
        icon="checkmark-done-outline"
        tone="green"
        title={translate('editor.fields.isVerifiedToday')}
        subtitle={
          value === null
            ? translate('editor.verification.neverVerified')
            : translate('common.verifiedOn', { date: formatLongDate(value) })
        }
        isOn={value !== initialValue}
        onChange={(isOn) => void setValue(isOn ? getServerNow() : initialValue)}
      />
    </ListGroup>
  );
}

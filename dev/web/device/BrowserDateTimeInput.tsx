import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { type ReactNode, type SyntheticEvent, useEffect, useRef, useState } from 'react';

import { translate } from '@/locales/translate';
import type { DateTimeInputProps } from '@/services/device/dateTimeInputProps';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function formatLimit(mode: DateTimeInputProps['mode'], limit?: Date): string | undefined {
  return mode === 'date' && limit ? format(limit, INPUT_FORMATS.date) : undefined;
}

export function BrowserDateTimeInput({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimeInputProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [text, setText] = useState(format(value, INPUT_FORMATS[mode]));

  useEffect(() => dialogRef.current?.showModal(), []);

  // As in the native pickers, the fields that `mode` does not edit keep their value.
  function confirmValue(event: SyntheticEvent): void {
    event.preventDefault();
    const fields = {
      date: format(value, INPUT_FORMATS.date),
      time: format(value, INPUT_FORMATS.time),
      [mode]: text,
    };
    onConfirm(parse(`${fields.date} ${fields.time}`, `${INPUT_FORMATS.date} ${INPUT_FORMATS.time}`, value));
  }

  return (
    <dialog ref={dialogRef} className="date-dialog" onCancel={onCancel}>
      <form onSubmit={confirmValue}>
        <label>
          {label}
          <input
            type={mode}
            required
            value={text}
            min={formatLimit(mode, minimumDate)}
            max={formatLimit(mode, maximumDate)}
            onChange={(event) => setText(event.target.value)}
          />
        </label>
        <button type="button" onClick={onCancel}>
          {translate('common.cancel')}
        </button>
        <button type="submit">{translate('common.confirm')}</button>
      </form>
    </dialog>
  );
}

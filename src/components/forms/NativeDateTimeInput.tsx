import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { currentLocale, translate } from '@/locales/translate';
import type { DateTimeInputProps } from '@/services/device/dateTimeInputProps';

function AndroidDateTimeInput({ onConfirm, onCancel, ...pickerProps }: DateTimeInputProps): ReactNode {
  // A new listener makes the library reset the open dialog to `value`, which discards the user's selection.
  const callbacksRef = useRef({ onConfirm, onCancel });
  useEffect(() => {
    callbacksRef.current = { onConfirm, onCancel };
  });
  const confirmValue = useCallback(
    (_event: unknown, value: Date) => callbacksRef.current.onConfirm(value),
    [],
  );
  const cancelInput = useCallback(() => callbacksRef.current.onCancel(), []);

  return <DateTimePicker {...pickerProps} is24Hour onValueChange={confirmValue} onDismiss={cancelInput} />;
}

function IosDateTimeInput({ label, onConfirm, onCancel, ...pickerProps }: DateTimeInputProps): ReactNode {
  const [draftValue, setDraftValue] = useState(pickerProps.value);
  return (
    <Sheet title={label} canSwipeToClose={false} onClose={onCancel}>
      <DateTimePicker
        {...pickerProps}
        value={draftValue}
        display="spinner"
        locale={currentLocale}
        themeVariant="light"
        style={styles.wheel}
        onValueChange={(_event, value) => setDraftValue(value)}
      />
      <Button label={translate('common.confirm')} onPress={() => onConfirm(draftValue)} />
    </Sheet>
  );
}

/** Android's picker is a system dialog. The one of iOS is an inline wheel, so it is wrapped in a sheet. */
export function NativeDateTimeInput(props: DateTimeInputProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidDateTimeInput {...props} /> : <IosDateTimeInput {...props} />;
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});

import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { currentLocale, translate } from '@/locales/translate';
import type { DateTimeInputProps } from '@/services/device/dateTimeInputProps';

/** Android's picker is a system dialog. The one of iOS is an inline wheel, so it is wrapped in a sheet. */
export function NativeDateTimeInput({
  label,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimeInputProps): ReactNode {
  const [draftValue, setDraftValue] = useState(pickerProps.value);

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        is24Hour
        onValueChange={(_event, value) => onConfirm(value)}
        onDismiss={onCancel}
      />
    );
  }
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

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});

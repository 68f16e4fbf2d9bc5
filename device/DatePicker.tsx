import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DatePickerProps } from '@/core/services/datePicker';

import { getLocaleSettings } from './locale';

function InlinePicker({ mode, value, label, colorScheme, accentColor, onChange }: DatePickerProps) {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      accessibilityLabel={label}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.inlinePicker}
    />
  );
}

/** The library's component reopens the dialog whenever a callback changes, losing the selection. */
function DialogPicker({ mode, value, onChange, onClose }: DatePickerProps) {
  const getValue = useEffectEvent(() => value);
  const closeDialog = useEffectEvent((confirmedValue?: Date) => {
    if (confirmedValue) onChange(confirmedValue);
    onClose();
  });

  useEffect(() => {
    let isOpen = true;
    function handleClose(confirmedValue?: Date) {
      if (!isOpen) return;
      isOpen = false;
      closeDialog(confirmedValue);
    }

    DateTimePickerAndroid.open({
      mode,
      value: getValue(),
      is24Hour: getLocaleSettings().uses24HourClock,
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(),
    });
    return () => {
      if (isOpen) void DateTimePickerAndroid.dismiss(mode);
      isOpen = false;
    };
  }, [mode]);

  return null;
}

export const DatePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});

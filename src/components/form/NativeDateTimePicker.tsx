import SystemDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '@/theme';

import type { DateTimePickerProps } from './DateTimePickerContext';
import { DateTimePickerSheet } from './DateTimePickerSheet';

function AndroidPicker({ mode, onConfirm, ...pickerProps }: DateTimePickerProps): null {
  // Opening again on a re-render would reset the dialog to `value`.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({ ...pickerProps, mode, onValueChange: (_event, date) => onConfirm(date) });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPicker({ mode, value, onConfirm, onDismiss, ...bounds }: DateTimePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [draftValue, setDraftValue] = useState(value);
  return (
    <DateTimePickerSheet mode={mode} onConfirm={() => onConfirm(draftValue)} onDismiss={onDismiss}>
      <SystemDateTimePicker
        {...bounds}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={draftValue}
        onValueChange={(_event, date) => setDraftValue(date)}
        accentColor={colors.primary}
        textColor={colors.text}
        themeVariant={scheme}
        style={styles.picker}
      />
    </DateTimePickerSheet>
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

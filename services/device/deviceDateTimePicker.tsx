import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePicker, DateTimePickerProps } from '@/services/interfaces/DateTimePicker';
import { deviceLocale } from './deviceLocale';

/** Uses the imperative API, because the component resets the open dialog whenever a callback changes. */
function AndroidPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: deviceLocale.uses24HourClock(),
      onValueChange: (_, date) => onChange(date),
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker({ languageCode, colorScheme, onChange, ...props }: DateTimePickerProps): ReactNode {
  return (
    <SystemPicker
      {...props}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      // The time wheel keeps the system locale, which carries the user's 12- or 24-hour setting.
      locale={props.mode === 'date' ? `${languageCode}-IN` : undefined}
      themeVariant={colorScheme}
      onValueChange={(_, date) => onChange(date)}
    />
  );
}

export const deviceDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', View: AndroidPicker }
    : { presentation: 'inline', View: IosPicker };

import SystemDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { DateTimePickerProps } from '../controls';

/** Opens the system dialog once. The library's component reopens it on each render, which resets the selection. */
export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  is24Hour,
  onChange,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);
  const getOptions = useEffectEvent(() => ({ value, minimumDate, maximumDate, is24Hour }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      mode,
      onValueChange: (_event, selectedValue) => handleChange(selectedValue),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export function IosDateTimePicker({
  label,
  isDark,
  is24Hour,
  onChange,
  ...pickerProps
}: DateTimePickerProps): ReactNode {
  return (
    <SystemDateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
      // iOS takes the hour cycle from the locale.
      locale={is24Hour ? 'en-GB' : 'en-US'}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

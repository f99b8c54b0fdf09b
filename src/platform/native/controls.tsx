import SystemDateTimePicker from '@react-native-community/datetimepicker';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { AppleButtonProps, Controls, DateTimePickerProps } from '../controls';

function DateTimePicker({
  label,
  isDark,
  accentColor,
  is24Hour,
  onChange,
  ...pickerProps
}: DateTimePickerProps): ReactNode {
  const sharedProps = { ...pickerProps, onValueChange: (_event: unknown, value: Date) => onChange(value) };
  if (Platform.OS === 'android') return <SystemDateTimePicker {...sharedProps} is24Hour={is24Hour} />;
  return (
    <SystemDateTimePicker
      {...sharedProps}
      accessibilityLabel={label}
      display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
      // iOS takes the hour cycle from the locale.
      locale={is24Hour ? 'en-GB' : 'en-US'}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
    />
  );
}

function AppleButton({ height, cornerRadius, onPress }: AppleButtonProps): ReactNode {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={cornerRadius}
      style={{ height }}
      onPress={onPress}
    />
  );
}

export const nativeControls: Controls = {
  DateTimePicker,
  isPickerModal: Platform.OS === 'android',
  AppleButton,
};

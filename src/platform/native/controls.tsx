import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { AppleButtonProps, Controls } from '../controls';
import { AndroidDateTimePicker, IosDateTimePicker } from './date-time-pickers';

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
  DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  isPickerModal: Platform.OS === 'android',
  AppleButton,
};

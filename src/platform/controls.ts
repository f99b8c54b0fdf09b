import { createContext, use, type ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  is24Hour?: boolean;
  isDark: boolean;
  accentColor: string;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

export interface AppleButtonProps {
  height: number;
  cornerRadius: number;
  onPress: () => void;
}

/** Views that the operating system draws. The entry point supplies them with the adapters. */
export interface Controls {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** True when mounting `DateTimePicker` opens a system dialog (Android) and false when it draws in place. */
  isPickerModal: boolean;
  AppleButton: ComponentType<AppleButtonProps>;
}

export const ControlsContext = createContext<Controls | null>(null);

export function useControls(): Controls {
  const controls = use(ControlsContext);
  if (!controls) throw new Error('useControls requires a ControlsContext provider');
  return controls;
}

import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';
import { Button } from '../../../src/components/ui/button';
import type { AppleButtonProps, Controls, DateTimePickerProps } from '../../../src/platform/controls';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function DateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  isDark,
  onChange,
}: DateTimePickerProps): ReactNode {
  const pattern = INPUT_PATTERNS[mode];
  return (
    <input
      required
      type={mode}
      aria-label={label}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={({ target }) => {
        if (target.checkValidity()) onChange(parse(target.value, pattern, value));
      }}
      style={{
        padding: 14,
        border: 'none',
        borderRadius: 14,
        font: '20px Inter_400Regular',
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}

function AppleButton({ onPress }: AppleButtonProps): ReactNode {
  return <Button label="Continue with Apple" icon="logo-apple" variant="outline" onPress={onPress} />;
}

export const browserControls: Controls = { DateTimePicker, isPickerModal: false, AppleButton };

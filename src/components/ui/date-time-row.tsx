import { formatLocalDate, formatTime } from '@tonelle/engine/dates/format';
import { toLocalDate } from '@tonelle/engine/dates/local-date';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useControls, type DateTimePickerProps } from '../../platform/controls';
import { Button } from './button';
import type { IconName } from './icon';
import { ListRow } from './list';
import { Sheet } from './sheet';
import { useIsDark, usePalette } from './theme';

interface DateTimeRowProps extends Omit<DateTimePickerProps, 'isDark' | 'accentColor' | 'onDismiss'> {
  icon?: IconName;
}

/** A row of a `ListGroup` that shows a date or a time, and edits it with the system's picker. */
export function DateTimeRow({ icon, value, onChange, ...options }: DateTimeRowProps): ReactNode {
  const { DateTimePicker, isPickerModal } = useControls();
  const isDark = useIsDark();
  const palette = usePalette();
  const [draft, setDraft] = useState<Date | null>(null);
  const { label, mode, is24Hour } = options;
  const valueText =
    mode === 'date'
      ? formatLocalDate(toLocalDate(value), 'year')
      : formatTime(value, is24Hour ? '24h' : '12h');

  const closePicker = (): void => setDraft(null);
  const confirmValue = (nextValue: Date): void => {
    closePicker();
    onChange(nextValue);
  };
  const pickerProps = { ...options, isDark, accentColor: palette.brand, onDismiss: closePicker };

  return (
    <>
      <ListRow title={label} icon={icon} value={valueText} onPress={() => setDraft(value)} />
      {draft && isPickerModal && <DateTimePicker {...pickerProps} value={draft} onChange={confirmValue} />}
      {draft && !isPickerModal && (
        <Sheet
          title={label}
          isVisible
          onDismiss={closePicker}
          footer={<Button label="Done" onPress={() => confirmValue(draft)} />}
        >
          <View style={styles.picker}>
            <DateTimePicker {...pickerProps} value={draft} onChange={setDraft} />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });

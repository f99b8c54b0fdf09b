import { ALL_WEEKDAYS } from '@tonelle/engine/routine/schedule';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/ui/text';
import { createThemedStyles } from '../../components/ui/theme';
import { Touchable } from '../../components/ui/touchable';
import { MIN_TOUCH_SIZE, NARROW_SCREEN_WIDTH, RADIUS } from '../../constants/tokens';
import { WEEKDAYS } from './routine-text';

interface WeekdayPickerProps {
  weekdays: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;

  function setWeekday(dayIndex: number, isSelected: boolean): void {
    onChange(ALL_WEEKDAYS.filter((index) => (index === dayIndex ? isSelected : weekdays.includes(index))));
  }

  return (
    <View style={[styles.row, isNarrow && styles.narrowRow]}>
      {WEEKDAYS.map(({ name, dayIndex }) => {
        const isSelected = weekdays.includes(dayIndex);
        return (
          <Touchable
            key={name}
            role="checkbox"
            label={name}
            aria-checked={isSelected}
            onPress={() => setWeekday(dayIndex, !isSelected)}
            style={styles.target}
          >
            <View style={[styles.day, isSelected && styles.selectedDay]}>
              <Text
                variant={isSelected ? 'smallLabel' : 'small'}
                color={isSelected ? 'onBrand' : 'secondaryText'}
                maxFontSizeMultiplier={1.4}
              >
                {name.slice(0, 2)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  // Seven touch targets need 308 points, so on a 320-point screen the row extends into the screen's inset.
  narrowRow: { marginHorizontal: -14 },
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 2 },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selectedDay: { borderColor: palette.brand, backgroundColor: palette.brand },
}));

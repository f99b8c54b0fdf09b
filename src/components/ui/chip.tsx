import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_INSET, SPACE } from '../../constants/tokens';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `checkbox` for multiple selection, which also shows a check mark. */
  role?: 'radio' | 'checkbox';
  icon?: IconName;
}

export function Chip({ label, isSelected, onPress, role = 'radio', icon }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onBrand' : 'text';
  const shownIcon = role === 'checkbox' && isSelected ? 'checkmark' : icon;
  return (
    <Touchable label={label} role={role} aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {shownIcon && <Icon name={shownIcon} size={15} color={color} />}
        <Text variant={isSelected ? 'smallLabel' : 'small'} color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export interface Option<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface SingleChoiceProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

function renderChips<Value extends string>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  return options.map((option) => (
    <Chip
      key={option.value}
      label={option.label}
      icon={option.icon}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** A single choice in a row that scrolls to the screen's edges. Its parent must have the screen's horizontal inset. */
export function ChipRow<Value extends string>(props: SingleChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={props.label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {renderChips(props)}
    </ScrollView>
  );
}

/** A single choice in wrapping lines. */
export function ChipGroup<Value extends string>(props: SingleChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {renderChips(props)}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 38,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.xxl,
    borderWidth: 1,
    borderColor: `${palette.accent}4D`,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.brand, backgroundColor: palette.brand },
  label: { flexShrink: 1, fontSize: 14 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_INSET },
  rowContent: { gap: SPACE.sm, paddingHorizontal: SCREEN_INSET },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: 2 },
}));

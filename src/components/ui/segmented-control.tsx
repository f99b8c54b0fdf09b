import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../constants/tokens';
import { ChipGroup, type SingleChoiceProps } from './chip';
import { Icon } from './icon';
import { useScaledWidth } from './large-text';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { Touchable } from './touchable';

/** This many segments fit at any text size. More of them need a scaled width of `MIN_ROW_WIDTH`. */
const MAX_COMPACT_OPTION_COUNT = 3;
const MIN_ROW_WIDTH = 300;

interface SegmentedControlProps<Value extends string> extends SingleChoiceProps<Value> {
  /** Divides the parent's width between the segments; otherwise each is as wide as its label. */
  isStretched?: boolean;
}

/** A single choice in one row. When the scaled width is too small for its options, it renders wrapping chips. */
export function SegmentedControl<Value extends string>({
  isStretched = false,
  ...choice
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const scaledWidth = useScaledWidth();
  const { label, options, value, onChange } = choice;
  if (options.length > MAX_COMPACT_OPTION_COUNT && scaledWidth < MIN_ROW_WIDTH)
    return <ChipGroup {...choice} />;
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'secondaryText';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, isStretched && styles.stretched]}
          >
            <View
              style={[styles.segment, isStretched && styles.stretchedSegment, isSelected && styles.selected]}
            >
              {option.icon && <Icon name={option.icon} size={15} color={color} />}
              <Text
                variant={isSelected ? 'smallLabel' : 'small'}
                color={color}
                maxFontSizeMultiplier={1.4}
                align="center"
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  control: { flexDirection: 'row', paddingHorizontal: 3 },
  track: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: RADIUS.md,
    backgroundColor: palette.input,
  },
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingVertical: 6 },
  stretched: { flexGrow: 1, flexShrink: 1 },
  stretchedSegment: { paddingHorizontal: 0 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md - 2,
    borderRadius: RADIUS.sm + 1,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: palette.card, borderColor: `${palette.accent}80` },
}));

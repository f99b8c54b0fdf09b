import type { NamedColor } from '@tonelle/engine/schemas/archetype';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '../../components/ui/text';
import { createThemedStyles } from '../../components/ui/theme';
import { Touchable } from '../../components/ui/touchable';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_INSET, SPACE } from '../../constants/tokens';
import { ShadeDot } from '../looks/shade-dot';

interface HairColorPickerProps {
  colors: readonly NamedColor[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function HairColorPicker({ colors, selectedIndex, onSelect }: HairColorPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Hair color"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {colors.map(({ name, hex }, index) => (
        <Touchable
          key={index}
          role="radio"
          label={name}
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
        >
          <View style={[styles.option, index === selectedIndex && styles.selected]}>
            <ShadeDot hex={hex} size={30} />
            <Text variant="small">{name}</Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_INSET },
  content: { gap: SPACE.sm, paddingHorizontal: SCREEN_INSET },
  option: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: 5,
    paddingRight: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.brand },
}));

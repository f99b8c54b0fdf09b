import { sortSwatchesForDisplay } from '@tonelle/engine/profile/palette-order';
import type { Swatch } from '@tonelle/engine/schemas/archetype';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { getContrastTextColor } from '../../components/palette/contrast-text-color';
import { Icon } from '../../components/ui/icon';
import { createThemedStyles } from '../../components/ui/theme';
import { Touchable } from '../../components/ui/touchable';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_INSET } from '../../constants/tokens';

/** On a shorter screen the swatches form one scrolling row, so that the photos stay in view. */
const MIN_GRID_SCREEN_HEIGHT = 800;

interface SwatchPickerProps {
  palette: readonly Swatch[];
  selectedSwatch: Swatch;
  onSelect: (swatchIndex: number) => void;
}

export function SwatchPicker({ palette, selectedSwatch, onSelect }: SwatchPickerProps): ReactNode {
  const styles = useStyles();
  const isGrid = useWindowDimensions().height >= MIN_GRID_SCREEN_HEIGHT;
  const swatches = (
    <View role="radiogroup" aria-label="Color" style={[styles.swatches, isGrid ? styles.grid : styles.row]}>
      {sortSwatchesForDisplay(palette).map((swatch, index) => (
        <Touchable
          key={index}
          role="radio"
          label={swatch.name}
          aria-checked={swatch === selectedSwatch}
          onPress={() => onSelect(index)}
          style={[styles.swatch, { backgroundColor: swatch.hex }]}
        >
          {swatch === selectedSwatch && <Icon name="checkmark" tint={getContrastTextColor(swatch.hex)} />}
        </Touchable>
      ))}
    </View>
  );
  if (isGrid) return swatches;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroll}>
      {swatches}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scroll: { flexGrow: 0, marginHorizontal: -SCREEN_INSET },
  swatches: { flexDirection: 'row', gap: 4 },
  grid: { flexWrap: 'wrap', justifyContent: 'center' },
  row: { paddingHorizontal: SCREEN_INSET },
  swatch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
  },
}));

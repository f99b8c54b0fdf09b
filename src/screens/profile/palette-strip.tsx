import { sortSwatchesForDisplay } from '@tonelle/engine/profile/palette-order';
import type { Swatch } from '@tonelle/engine/schemas/archetype';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/ui/text';
import { createThemedStyles } from '../../components/ui/theme';
import { RADIUS, SCREEN_INSET, SPACE } from '../../constants/tokens';

const PILL_MARGIN = 5;
/** Fits a ten-letter word at the default text size. */
const ITEM_WIDTH = 68;

export function PaletteStrip({ palette }: { palette: readonly Swatch[] }): ReactNode {
  const styles = useStyles();
  const width = ITEM_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroll}>
      <View role="list" aria-label="Your palette" style={styles.list}>
        {sortSwatchesForDisplay(palette).map((swatch, index) => (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={swatch.name}
            style={[styles.item, { width }]}
          >
            <View style={[styles.pill, { backgroundColor: swatch.hex }]} />
            <Text variant="caption" color="secondaryText" align="center">
              {swatch.name}
            </Text>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scroll: { flexGrow: 0, marginHorizontal: -SCREEN_INSET },
  list: { flexDirection: 'row', paddingHorizontal: SCREEN_INSET - PILL_MARGIN },
  item: { gap: SPACE.xs },
  pill: {
    height: 76,
    marginHorizontal: PILL_MARGIN,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
  },
}));

import { sortSwatchesForDisplay } from '@tonelle/engine/profile/palette-order';
import type { Swatch } from '@tonelle/engine/schemas/archetype';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent with the first `stripeCount` signature colors of a palette. */
export function PaletteStripes({
  palette,
  stripeCount,
}: {
  palette: readonly Swatch[];
  stripeCount: number;
}): ReactNode {
  return (
    <View style={styles.row}>
      {sortSwatchesForDisplay(palette)
        .slice(0, stripeCount)
        .map((swatch, index) => (
          <View key={index} style={[styles.stripe, { backgroundColor: swatch.hex }]} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, alignSelf: 'stretch', flexDirection: 'row' },
  stripe: { flex: 1 },
});

import { sortSwatchesByHue, sortSwatchesForDisplay } from '@tonelle/engine/profile/palette-order';
import type { Swatch } from '@tonelle/engine/schemas/archetype';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const BLADE_COUNT = 13;
const SPREAD_DEGREES = 150;
/** Lengths as fractions of the fan's width. */
const BLADE_LENGTH = 0.49;
const BLADE_WIDTH = 0.125;
const HEIGHT = 0.57;
const PIN_SIZE = 0.04;

interface PaletteFanProps {
  palette: readonly Swatch[];
  width: number;
  /** The color behind the fan, which separates its blades. */
  backgroundColor: string;
}

/** A color analyst's swatch fan of a palette's signature colors. */
export function PaletteFan({ palette, width, backgroundColor }: PaletteFanProps): ReactNode {
  const swatches = sortSwatchesByHue(sortSwatchesForDisplay(palette).slice(0, BLADE_COUNT));
  const bladeWidth = width * BLADE_WIDTH;
  const bladeLength = width * BLADE_LENGTH;
  const pinSize = width * PIN_SIZE;
  const bladeStyle = {
    width: bladeWidth,
    height: bladeLength + bladeWidth / 2,
    borderRadius: bladeWidth / 2,
    borderWidth: 1.5,
    borderColor: backgroundColor,
  };
  return (
    <View aria-hidden style={[styles.fan, { width, height: width * HEIGHT }]}>
      {swatches.map((swatch, index) => {
        const degrees = SPREAD_DEGREES * ((index + 0.5) / swatches.length - 0.5);
        // The arm is twice as long as the blade, so that it turns about the pin.
        return (
          <View
            key={index}
            style={[styles.layer, { height: 2 * bladeLength, transform: [{ rotate: `${degrees}deg` }] }]}
          >
            <View style={[bladeStyle, { backgroundColor: swatch.hex }]} />
          </View>
        );
      })}
      <View
        style={[
          styles.layer,
          {
            top: bladeLength - pinSize / 2,
            width: pinSize,
            height: pinSize,
            borderRadius: pinSize,
            backgroundColor,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignSelf: 'center', alignItems: 'center', overflow: 'hidden' },
  layer: { position: 'absolute', top: 0 },
});

import { convertHexToLch } from '../color/color';
import type { Swatch, SwatchRole } from '../schemas/archetype';

const TRAILING_ROLES: readonly SwatchRole[] = ['cheek', 'eye', 'neutral', 'metal'];
const VIOLET_HUE_DEGREES = 305;

/** Alternates accents with lip colors, most vivid first, so that the first few swatches characterize the palette. */
export function sortSwatchesForDisplay(palette: readonly Swatch[]): Swatch[] {
  const listRole = (role: SwatchRole): Swatch[] => palette.filter((swatch) => swatch.role === role);
  const accents = listRole('accent');
  const lips = listRole('lip').sort(
    (first, second) => convertHexToLch(second.hex).c - convertHexToLch(first.hex).c,
  );
  const pairs = Array.from({ length: Math.max(accents.length, lips.length) }, (_, index) => [
    accents[index],
    lips[index],
  ]);
  return [...pairs.flat().filter((swatch) => swatch !== undefined), ...TRAILING_ROLES.flatMap(listRole)];
}

/** Runs from violet through red and yellow to green and blue, so that pinks and reds stay together. */
export function sortSwatchesByHue(palette: readonly Swatch[]): Swatch[] {
  const getHueOffset = ({ hex }: Swatch): number => (convertHexToLch(hex).h - VIOLET_HUE_DEGREES + 360) % 360;
  return [...palette].sort((first, second) => getHueOffset(first) - getHueOffset(second));
}

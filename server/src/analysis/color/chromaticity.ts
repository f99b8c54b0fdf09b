import { median } from 'simple-statistics';
import { getLuminance } from '../image/srgb';
import type { LinearRgb } from './sampling';

/** Keeps the logarithm of a black channel finite. */
const MIN_CHANNEL_VALUE = 1e-4;

/** Color without brightness: ln(R/G) and ln(B/G). A color cast adds the same offset to every surface. */
export interface Chromaticity {
  red: number;
  blue: number;
}

export function getChromaticity([red, green, blue]: LinearRgb): Chromaticity {
  const computeLog = (value: number): number => Math.log(Math.max(value, MIN_CHANNEL_VALUE));
  return { red: computeLog(red) - computeLog(green), blue: computeLog(blue) - computeLog(green) };
}

/** Returns the absolute natural logarithm of the ratio of two colors' luminances. */
export function computeLuminanceDistance(first: LinearRgb, second: LinearRgb): number {
  return Math.abs(
    Math.log((getLuminance(...first) + MIN_CHANNEL_VALUE) / (getLuminance(...second) + MIN_CHANNEL_VALUE)),
  );
}

export function subtractChromaticity(first: Chromaticity, second: Chromaticity): Chromaticity {
  return { red: first.red - second.red, blue: first.blue - second.blue };
}

/** A 10% change of the red or the blue channel is a distance of about 0.1. */
export function computeChromaticityDistance(first: Chromaticity, second: Chromaticity): number {
  return Math.hypot(first.red - second.red, first.blue - second.blue);
}

export function computeMedianChromaticity(values: readonly Chromaticity[]): Chromaticity {
  return { red: median(values.map(({ red }) => red)), blue: median(values.map(({ blue }) => blue)) };
}

/** Returns `color` as it would appear under white light of the same luminance, multiplied by `gain`. */
export function removeCast([red, green, blue]: LinearRgb, cast: Chromaticity, gain: number): LinearRgb {
  const redGain = Math.exp(cast.red);
  const blueGain = Math.exp(cast.blue);
  const scale = gain * getLuminance(redGain, 1, blueGain);
  return [(scale * red) / redGain, scale * green, (scale * blue) / blueGain];
}

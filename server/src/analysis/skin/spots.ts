import { excludePixels, type Patch } from './patch';
import { filterBand } from './plane';

const RED_SPOT_BAND_MM = [1, 3] as const;
const MIN_RED_SPOT_CONTRAST = 0.1;
/** A mole, a freckle or a hair changes luminance far more than it changes redness. */
const MIN_REDNESS_PER_LUMINANCE = 0.5;

const PIGMENT_SPOT_BAND_MM = [0.6, 2] as const;
const MIN_PIGMENT_SPOT_CONTRAST = 0.05;
const MIN_MOLE_DARKENING = 0.4;
const FRECKLE_MARGIN_MM = 2.7;
/** The filters spread a darker spot farther. */
const MOLE_MARGIN_MM = 5;

/** Color noise grows as pixels darken. The contrasts above hold at this log luminance. */
const REFERENCE_LOG_LUMINANCE = -1;
const COLOR_NOISE_EXPONENT = -0.4;

/** Returns the factor by which color contrasts at `logLuminance` exceed those of the reference. */
export function getColorNoiseFactor(logLuminance: number): number {
  return Math.exp(COLOR_NOISE_EXPONENT * (logLuminance - REFERENCE_LOG_LUMINANCE));
}

/** Counts the local peaks of redness, a few millimeters wide, that brown pigment does not explain. */
export function countRedSpots(patch: Patch): number {
  const { width, values: redness } = filterBand(patch.redness, RED_SPOT_BAND_MM);
  const luminance = filterBand(patch.logLuminance, RED_SPOT_BAND_MM).values;
  const neighborOffsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];

  return patch.pixelIndices.filter((index) => {
    const contrast = redness[index] ?? 0;
    return (
      contrast > MIN_RED_SPOT_CONTRAST * getColorNoiseFactor(patch.shading.values[index] ?? 0) &&
      contrast > MIN_REDNESS_PER_LUMINANCE * Math.abs(luminance[index] ?? 0) &&
      neighborOffsets.every((offset) => contrast > (redness[index + offset] ?? 0))
    );
  }).length;
}

/** Excludes freckles and moles, which are both darker and browner than the skin around them. */
export function excludePigmentSpots(patch: Patch): Patch {
  const blueness = filterBand(patch.blueness, PIGMENT_SPOT_BAND_MM).values;
  const luminance = filterBand(patch.logLuminance, PIGMENT_SPOT_BAND_MM).values;
  const isPigmented = (index: number): boolean =>
    -Math.max(blueness[index] ?? 0, luminance[index] ?? 0) >
    MIN_PIGMENT_SPOT_CONTRAST * getColorNoiseFactor(patch.shading.values[index] ?? 0);
  const isMole = (index: number): boolean =>
    (luminance[index] ?? 0) < -MIN_MOLE_DARKENING && isPigmented(index);
  return excludePixels(excludePixels(patch, FRECKLE_MARGIN_MM, isPigmented), MOLE_MARGIN_MM, isMole);
}

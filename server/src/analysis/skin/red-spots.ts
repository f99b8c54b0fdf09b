import { getColorNoiseFactor } from './color-noise';
import type { Patch } from './patch';
import { filterBand } from './plane';

const RED_SPOT_BAND_MM = [1, 3] as const;
const MIN_RED_SPOT_CONTRAST = 0.1;
/** A mole, a freckle or a hair changes luminance far more than it changes redness. */
const MIN_REDNESS_PER_LUMINANCE = 0.5;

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

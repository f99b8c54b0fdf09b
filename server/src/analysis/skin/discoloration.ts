import type { LinearRgb } from '../color/sampling';
import { getColorNoiseFactor } from './color-noise';
import { measureLevel, type Patch } from './patch';
import { filterBand } from './plane';
import { estimateQuantile } from './statistics';
import { sumExcess, type WeightedRegions } from './weighted-patches';

/** Means of the London Set. None depends much on skin depth. */
const TYPICAL_CHEEK_REDNESS = 0.25;
const TYPICAL_SCLERA_REDNESS = 0.13;
const TYPICAL_BLOTCHINESS = 0.019;
const BLOTCH_BAND_MM = [2, 5] as const;
const BLOTCH_QUANTILE = 0.2;

/** Returns how much redder `cheeks` are than the rest of the face or, if it is more, than typical skin. */
export function measureExcessRedness(
  cheeks: readonly Patch[],
  { forehead, underEyes }: WeightedRegions,
  [scleraRed, scleraGreen, scleraBlue]: LinearRgb,
): number {
  // A magenta light reddens the whites of the eyes as much as the skin.
  const scleraRedness = scleraGreen > 0 ? Math.log((scleraRed * scleraBlue) / scleraGreen ** 2) : 0;
  const typicalRedness = TYPICAL_CHEEK_REDNESS + Math.max(scleraRedness - TYPICAL_SCLERA_REDNESS, 0);
  const cheekRedness = measureLevel(cheeks, 'redness');
  const measureExcess = (patch: Patch): number => cheekRedness - measureLevel([patch], 'redness');
  const excessOverFace = (sumExcess(forehead, measureExcess) + sumExcess(underEyes, measureExcess)) / 2;
  return Math.max(excessOverFace, cheekRedness - typicalRedness);
}

export function measureUnderEyeDarkness(cheeks: readonly Patch[], { underEyes }: WeightedRegions): number {
  const cheekLuminance = measureLevel(cheeks, 'logLuminance');
  return sumExcess(underEyes, (patch) => cheekLuminance - measureLevel([patch], 'logLuminance'));
}

function measureExcessBlotchiness(patch: Patch): number {
  const band = filterBand(patch.blueness, BLOTCH_BAND_MM);
  const noiseFactor = getColorNoiseFactor(measureLevel([patch], 'logLuminance'));
  return -estimateQuantile(band, patch.pixelIndices, BLOTCH_QUANTILE) / noiseFactor - TYPICAL_BLOTCHINESS;
}

/** Measures browner areas about a centimeter wide, as a mean of the two cheeks and the forehead. */
export function measureBlotchiness({ cheeks, forehead }: WeightedRegions): number {
  const excess =
    2 * sumExcess(cheeks, measureExcessBlotchiness) + sumExcess(forehead, measureExcessBlotchiness);
  return TYPICAL_BLOTCHINESS + excess / 3;
}

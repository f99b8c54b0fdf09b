import { mean } from 'simple-statistics';
import type { LinearRgb } from '../color/sampling';
import { measureLevel } from './patch';
import { filterBand, selectValues } from './plane';
import { getColorNoiseFactor } from './spots';
import { estimateQuantile } from './statistics';
import type { RegionPatches } from './visible-skin';

/** Means of the London Set. Neither depends much on skin depth. */
const TYPICAL_CHEEK_REDNESS = 0.25;
const TYPICAL_SCLERA_REDNESS = 0.13;
const BLOTCH_BAND_MM = [2, 5] as const;
const BLOTCH_QUANTILE = 0.2;

/** Returns how much redder the cheeks are than the rest of the face or, if it is more, than typical skin. */
export function measureExcessRedness(
  { cheeks, forehead, underEyes }: RegionPatches,
  [scleraRed, scleraGreen, scleraBlue]: LinearRgb,
): number {
  // A magenta light reddens the whites of the eyes as much as the skin.
  const scleraRedness = scleraGreen > 0 ? Math.log((scleraRed * scleraBlue) / scleraGreen ** 2) : 0;
  const typicalRedness = TYPICAL_CHEEK_REDNESS + Math.max(scleraRedness - TYPICAL_SCLERA_REDNESS, 0);
  const otherLevels = [forehead, underEyes]
    .filter((patches) => patches.length > 0)
    .map((patches) => measureLevel(patches, 'redness'));
  const ownRedness = otherLevels.length > 0 ? mean(otherLevels) : typicalRedness;
  return measureLevel(cheeks, 'redness') - Math.min(ownRedness, typicalRedness);
}

export function measureUnderEyeDarkness({ cheeks, underEyes }: RegionPatches): number {
  return measureLevel(cheeks, 'logLuminance') - measureLevel(underEyes, 'logLuminance');
}

/** Measures browner areas about a centimeter wide on the cheeks and forehead. Returns 0 without a cheek. */
export function measureBlotchiness({ cheeks, forehead }: RegionPatches): number {
  if (cheeks.length === 0) return 0;
  return mean(
    [...cheeks, ...forehead].map((patch) => {
      const contrasts = selectValues(filterBand(patch.blueness, BLOTCH_BAND_MM), patch.pixelIndices);
      return (
        -estimateQuantile(contrasts, BLOTCH_QUANTILE) /
        getColorNoiseFactor(measureLevel([patch], 'logLuminance'))
      );
    }),
  );
}

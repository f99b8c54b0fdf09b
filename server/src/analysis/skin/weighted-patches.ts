import type { SkinRegion } from '@tonelle/engine/schemas/skin-check';
import { sum } from 'simple-statistics';
import { getMeasuredFraction, type Patch } from './patch';
import { excludeSpots, removePigmentSpots } from './pigment-spots';
import { REGION_OUTLINES } from './regions';
import { mapRegions, type RegionPatches } from './visible-skin';

/** Either share of a patch leaves it no weight. Occluders are not inpainted, so less of them is tolerated. */
const MAX_SPOTTED_FRACTION = 0.45;
const MAX_OCCLUDED_FRACTION = 0.3;

/** A patch with its freckles and moles inpainted. */
export interface WeightedPatch extends Patch {
  region: SkinRegion;
  /** A region's weights sum to 1 when all of it is clear, and fall as spots or occluders cover it. */
  weight: number;
}

export type WeightedRegions = Record<SkinRegion, WeightedPatch[]>;

/** Returns 1 for a clear patch, and 0 for one whose spots or occluders would dominate its features. */
function measureReliability(patch: Patch): number {
  const visibleFraction = getMeasuredFraction(patch);
  const spottedFraction = visibleFraction - getMeasuredFraction(excludeSpots(patch));
  const coverage = spottedFraction / MAX_SPOTTED_FRACTION + (1 - visibleFraction) / MAX_OCCLUDED_FRACTION;
  return Math.max(1 - coverage ** 2, 0);
}

export function createWeightedRegions(patches: RegionPatches): WeightedRegions {
  return mapRegions((region) =>
    patches[region].map((patch) => ({
      ...removePigmentSpots(patch),
      region,
      weight: measureReliability(patch) / REGION_OUTLINES[region].length,
    })),
  );
}

/**
 * Returns the weighted sum of `measureExcess` over `patches`. A negative excess counts as 0, so that covering
 * a patch can only lower the sum.
 */
export function sumExcess(
  patches: readonly WeightedPatch[],
  measureExcess: (patch: WeightedPatch) => number,
): number {
  return sum(patches.map((patch) => patch.weight * Math.max(measureExcess(patch), 0)));
}

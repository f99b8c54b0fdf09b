import type { SkinRegion } from '@tonelle/engine/schemas/skin-check';
import { mean, median } from 'simple-statistics';
import type { FacePhoto } from '../face-photo';
import { measureVerticalLines } from './features';
import { excludePixels, extractPatch, measureLevel, type Patch } from './patch';
import { REGION_OUTLINES } from './regions';

/** Limits on a pixel's difference from the face's own skin, in natural logarithms of linear light. */
const MAX_DARKENING = 1.2;
const MAX_BLUENESS_DIFFERENCE = 1;
/** The edge of a frame or a lock of hair exceeds this; the deepest wrinkle does not. */
const MAX_DETAIL = 0.22;
const OCCLUDER_MARGIN_MM = 1.7;
const MIN_VISIBLE_FRACTION = 0.35;
/** A fringe also casts shadows between its locks, so little of it is tolerated. */
const MIN_VISIBLE_FOREHEAD_FRACTION = 0.8;
/** A fair fringe has the color of skin, but far more vertical lines than the cheeks and nose have. */
const MAX_STRAND_RATIO = 2;

export type RegionPatches = Record<SkinRegion, Patch[]>;

export interface SkinLevels {
  logLuminance: number;
  blueness: number;
}

export interface VisibleSkin {
  /** Every patch, covered or not. */
  allPatches: RegionPatches;
  /** Without hair, frames and fabric. A patch that is mostly covered is absent. */
  patches: RegionPatches;
  levels: SkinLevels;
}

export function mapRegions<Value>(getValue: (region: SkinRegion) => Value): Record<SkinRegion, Value> {
  return {
    forehead: getValue('forehead'),
    cheeks: getValue('cheeks'),
    nose: getValue('nose'),
    underEyes: getValue('underEyes'),
  };
}

/** Removes the pixels that are not skin, and the patches of which less than `minVisibleFraction` remains. */
export function removeOccluders(
  patches: readonly Patch[],
  levels: SkinLevels,
  minVisibleFraction = MIN_VISIBLE_FRACTION,
): Patch[] {
  return patches.flatMap((patch) => {
    const visiblePatch = excludePixels(
      patch,
      OCCLUDER_MARGIN_MM,
      (index) =>
        (patch.shading.values[index] ?? 0) < levels.logLuminance - MAX_DARKENING ||
        Math.abs(patch.detail.values[index] ?? 0) > MAX_DETAIL ||
        (patch.blueness.values[index] ?? 0) > levels.blueness + MAX_BLUENESS_DIFFERENCE,
    );
    return visiblePatch.pixelIndices.length > minVisibleFraction * patch.pixelIndices.length
      ? [visiblePatch]
      : [];
  });
}

export function findVisibleSkin(face: FacePhoto): VisibleSkin {
  const allPatches = mapRegions((region) =>
    REGION_OUTLINES[region].map((outline) => extractPatch(face, outline)),
  );
  const midFace = [...allPatches.cheeks, ...allPatches.nose];
  const levels = {
    logLuminance: median(midFace.map((patch) => measureLevel([patch], 'logLuminance'))),
    blueness: median(midFace.map((patch) => measureLevel([patch], 'blueness'))),
  };

  const maxStrandAmplitude = MAX_STRAND_RATIO * mean(midFace.map(measureVerticalLines));
  const patches = mapRegions((region) =>
    region === 'forehead'
      ? removeOccluders(allPatches.forehead, levels, MIN_VISIBLE_FOREHEAD_FRACTION).filter(
          (patch) => measureVerticalLines(patch) <= maxStrandAmplitude,
        )
      : removeOccluders(allPatches[region], levels),
  );
  return { allPatches, patches, levels };
}

import type { SkinRegion } from '@tonelle/engine/schemas/skin-check';
import { mean } from 'simple-statistics';
import type { FacePhoto } from '../face-photo';
import { measureVerticalLines } from './features';
import { createMask } from './mask';
import { excludePixels, extractPatch, getMeasuredFraction, measureLevel, type Patch } from './patch';
import { REGION_OUTLINES } from './regions';

/** Limits on a pixel's difference from the face's own skin, in natural logarithms of linear light. */
const MAX_DARKENING = 1.25;
const MAX_BLUENESS_DIFFERENCE = 1.05;
/** The edge of a frame or a lock of hair exceeds this; the deepest wrinkle does not. */
const MAX_DETAIL = 0.22;
const OCCLUDER_MARGIN_MM = 2.7;
const MIN_VISIBLE_FRACTION = 0.3;
/** A fringe also casts shadows between its locks, so little of it is tolerated. */
const MIN_VISIBLE_FOREHEAD_FRACTION = 0.8;
/** A fair fringe has the color of skin, but far more vertical lines than the cheeks and nose have. */
const MAX_STRAND_RATIO = 2;

export type RegionPatches = Record<SkinRegion, Patch[]>;

interface SkinLevels {
  logLuminance: number;
  blueness: number;
}

export interface VisibleSkin {
  /** Every patch, covered or not. */
  allPatches: RegionPatches;
  /** Without hair, frames and fabric. A patch that is mostly covered is absent. */
  patches: RegionPatches;
}

export function mapRegions<Value>(getValue: (region: SkinRegion) => Value): Record<SkinRegion, Value> {
  return {
    forehead: getValue('forehead'),
    cheeks: getValue('cheeks'),
    nose: getValue('nose'),
    underEyes: getValue('underEyes'),
  };
}

/** Takes the second brightest and the second least blue patch, so that it holds with most of the face covered. */
function estimateSkinLevels(patches: readonly Patch[]): SkinLevels {
  const listLevels = (planeName: keyof SkinLevels): number[] =>
    patches.map((patch) => measureLevel([patch], planeName)).sort((first, second) => first - second);
  return { logLuminance: listLevels('logLuminance').at(-2) ?? 0, blueness: listLevels('blueness')[1] ?? 0 };
}

/** Excludes the pixels that are too dark, too sharp or too blue to be this face's skin. */
function excludeOccluders(patch: Patch, levels: SkinLevels): Patch {
  const isOccluder = (index: number): boolean =>
    (patch.shading.values[index] ?? 0) < levels.logLuminance - MAX_DARKENING ||
    Math.abs(patch.detail.values[index] ?? 0) > MAX_DETAIL ||
    (patch.blueness.values[index] ?? 0) > levels.blueness + MAX_BLUENESS_DIFFERENCE;
  const mask = createMask(patch.detail, (index) => (isOccluder(index) ? OCCLUDER_MARGIN_MM : 0));
  return excludePixels(patch, mask);
}

export function findVisibleSkin(face: FacePhoto): VisibleSkin {
  const allPatches = mapRegions((region) =>
    REGION_OUTLINES[region].map((outline) => extractPatch(face, outline)),
  );
  const midFace = [...allPatches.cheeks, ...allPatches.nose];
  const levels = estimateSkinLevels(Object.values(allPatches).flat());

  const maxStrandAmplitude = MAX_STRAND_RATIO * mean(midFace.map(measureVerticalLines));
  const isVisible = (region: SkinRegion, patch: Patch): boolean =>
    region === 'forehead'
      ? getMeasuredFraction(patch) >= MIN_VISIBLE_FOREHEAD_FRACTION &&
        measureVerticalLines(patch) <= maxStrandAmplitude
      : getMeasuredFraction(patch) >= MIN_VISIBLE_FRACTION;
  const patches = mapRegions((region) =>
    allPatches[region]
      .map((patch) => excludeOccluders(patch, levels))
      .filter((patch) => isVisible(region, patch)),
  );
  return { allPatches, patches };
}

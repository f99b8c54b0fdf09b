import type { ScanAnswers, ScanResult } from '@tonelle/engine/schemas/scan';
import type { Metric } from '@tonelle/engine/schemas/vocabulary';
import { sum } from 'simple-statistics';
import { measureSclera } from '../color/eyes';
import type { FacePhoto } from '../face-photo';
import { gradeConcerns } from './concerns';
import { measureBlotchiness, measureExcessRedness, measureUnderEyeDarkness } from './discoloration';
import { extractPatch } from './patch';
import { removePigmentSpots } from './pigment-spots';
import { countRedSpots } from './red-spots';
import { LOWER_FACE_OUTLINES, REGION_OUTLINES } from './regions';
import { measureRegionTerm } from './scores';
import { averageZones, classifySkinType, estimateOiliness, type Oiliness } from './skin-type';
import { findVisibleSkin } from './visible-skin';
import {
  sumExcess,
  createWeightedRegions,
  type WeightedPatch,
  type WeightedRegions,
} from './weighted-patches';

/** The between-person SD of each zone's terms in the hydration standard score, in the London Set. */
const SHEEN_SDS: Oiliness = { tZone: 0.91, cheeks: 0.39 };

/** Sums the hydration terms of each zone's patches, after `scaleTerm`. */
function measureZoneSheen(
  { forehead, nose, cheeks }: WeightedRegions,
  tone: number,
  scaleTerm: (term: number, patch: WeightedPatch) => number,
): Oiliness {
  const measureTerm = (patch: WeightedPatch): number =>
    scaleTerm(measureRegionTerm('hydration', patch.region, patch, tone), patch);
  return {
    tZone: sum([...forehead, ...nose].map(measureTerm)) / SHEEN_SDS.tZone,
    cheeks: sum(cheeks.map(measureTerm)) / SHEEN_SDS.cheeks,
  };
}

/**
 * Reads the skin type and concerns from a scan's photo, and from `answers` when there are any.
 *
 * @param tone The linear luminance of the cheeks at the London Set's exposure, from `estimateTone`.
 */
export function assessSkin(
  face: FacePhoto,
  tone: number,
  answers: ScanAnswers | null,
): Pick<ScanResult, 'skinType' | 'concerns'> {
  const { allPatches, patches } = findVisibleSkin(face);
  const regions = createWeightedRegions(patches);
  // As in `sumExcess`, each concern reads one sign only, so that covering a patch cannot raise it.
  const glossyPart = measureZoneSheen(regions, tone, (term, { weight }) => weight * Math.max(term, 0));
  const mattePart = measureZoneSheen(regions, tone, (term, { weight }) => weight * Math.min(term, 0));
  const measureDeficit = (metric: Metric): number =>
    sumExcess(
      Object.values(regions).flat(),
      (patch) => -measureRegionTerm(metric, patch.region, patch, tone),
    );

  // Inflamed skin can be dark enough to be masked as an occluder, so breakouts and redness read whole
  // patches. Hair and dark frames are not red, and raise neither.
  const wholeCheeks = allPatches.cheeks.map(removePigmentSpots);
  const lowerFace = LOWER_FACE_OUTLINES.map((outline) => extractPatch(face, outline));

  const concerns = gradeConcerns({
    breakouts: sum([...allPatches.forehead, ...allPatches.cheeks, ...lowerFace].map(countRedSpots)),
    redness: measureExcessRedness(wholeCheeks, regions, measureSclera(face).color),
    dryness: -averageZones(estimateOiliness(mattePart, answers)),
    shine: estimateOiliness(glossyPart, answers).tZone,
    visible_pores: measureDeficit('pores'),
    uneven_texture: measureDeficit('texture'),
    uneven_tone: measureBlotchiness(regions),
    dark_circles: measureUnderEyeDarkness(wholeCheeks, regions),
    fine_lines: measureDeficit('aging'),
  });
  // Compression changes which spots are detected, so the weights would make the skin type less stable.
  const sheen = measureZoneSheen(regions, tone, (term, { region }) => term / REGION_OUTLINES[region].length);
  return { skinType: classifySkinType(estimateOiliness(sheen, answers), concerns, answers), concerns };
}

import type { ScanAnswers, ScanResult } from '@tonelle/engine/schemas/scan';
import type { SkinRegion } from '@tonelle/engine/schemas/skin-check';
import { sum } from 'simple-statistics';
import { measureSclera } from '../color/eyes';
import type { FacePhoto } from '../face-photo';
import { gradeConcerns } from './concerns';
import { measureBlotchiness, measureExcessRedness, measureUnderEyeDarkness } from './discoloration';
import { extractPatch, getMeasuredFraction, measureLevel } from './patch';
import { LOWER_FACE_OUTLINES } from './regions';
import { computeStandardScore, measureLogFeatures, REFERENCE_TONE } from './scores';
import { averageZones, classifySkinType, estimateOiliness, type Oiliness } from './skin-type';
import { countRedSpots, excludePigmentSpots } from './spots';
import { findVisibleSkin, mapRegions } from './visible-skin';

/** Of the cheeks' luminance to that of the whites of the eyes, at `REFERENCE_TONE` in the London Set. */
const TYPICAL_SCLERA_RATIO = 1.03;
/** The whites of the eyes are slightly darker with deeper skin, so the ratio spans less than the tone. */
const SCLERA_RATIO_EXPONENT = 1.2;
/** Skin between dense freckles or beside a frame still reads rough, so such a patch raises no concern. */
const MIN_CLEAR_FRACTION = 0.8;
/** `sheenSd` is the between-person SD of the zone's share of the hydration standard score. */
const ZONES: Record<keyof Oiliness, { regions: readonly SkinRegion[]; sheenSd: number }> = {
  tZone: { regions: ['forehead', 'nose'], sheenSd: 1.2 },
  cheeks: { regions: ['cheeks'], sheenSd: 0.45 },
};

/** Reads the skin type and concerns from a scan's photo, and from `answers` when there are any. */
export function assessSkin(
  face: FacePhoto,
  answers: ScanAnswers | null,
): Pick<ScanResult, 'skinType' | 'concerns'> {
  const { allPatches, patches } = findVisibleSkin(face);
  const clearPatches = mapRegions((region) =>
    patches[region]
      .map(excludePigmentSpots)
      .filter((patch) => getMeasuredFraction(patch) >= MIN_CLEAR_FRACTION),
  );
  const sclera = measureSclera(face);
  const tone = Math.exp(measureLevel(allPatches.cheeks, 'logLuminance'));
  // The skin type must hold from scan to scan, so the whites of the eyes take the exposure out of its tone.
  const sheenTone =
    REFERENCE_TONE * (tone / sclera.luminance / TYPICAL_SCLERA_RATIO) ** SCLERA_RATIO_EXPONENT;

  const measureZoneSheen = (zone: keyof Oiliness): number => {
    const { regions, sheenSd } = ZONES[zone];
    const zonePatches = mapRegions((region) => (regions.includes(region) ? clearPatches[region] : []));
    return computeStandardScore('hydration', measureLogFeatures(zonePatches), sheenTone) / sheenSd;
  };
  const sheen = { tZone: measureZoneSheen('tZone'), cheeks: measureZoneSheen('cheeks') };
  const oiliness = estimateOiliness(sheen, answers);

  const features = measureLogFeatures(clearPatches);
  // Inflamed skin can be dark enough to be masked as an occluder, so breakouts and redness read whole
  // patches. Hair and dark frames are not red, and raise neither.
  const lowerFace = LOWER_FACE_OUTLINES.map((outline) => extractPatch(face, outline));
  const spotPatches = [...allPatches.forehead, ...allPatches.cheeks, ...lowerFace];

  const concerns = gradeConcerns({
    breakouts: sum(spotPatches.map(countRedSpots)),
    redness: measureExcessRedness({ ...patches, cheeks: allPatches.cheeks }, sclera.color),
    dryness: -averageZones(oiliness),
    shine: oiliness.tZone,
    visible_pores: -computeStandardScore('pores', features, tone),
    uneven_texture: -computeStandardScore('texture', features, tone),
    uneven_tone: measureBlotchiness(clearPatches),
    dark_circles: measureUnderEyeDarkness(allPatches),
    fine_lines: -computeStandardScore('aging', features, tone),
  });
  return { skinType: classifySkinType(oiliness, concerns, answers), concerns };
}

import type { ScanAnswers, ScanResult } from '@tonelle/engine/schemas/scan';
import type { SkinRegion } from '@tonelle/engine/schemas/skin-check';
import type { Metric } from '@tonelle/engine/schemas/vocabulary';
import { sum } from 'simple-statistics';
import { measureSclera } from '../color/eyes';
import type { FacePhoto } from '../face-photo';
import { gradeConcerns } from './concerns';
import { measureBlotchiness, measureExcessRedness, measureUnderEyeDarkness } from './discoloration';
import { extractPatch } from './patch';
import { LOWER_FACE_OUTLINES } from './regions';
import { computeStandardScore, measureLogFeatures } from './scores';
import { averageZones, classifySkinType, estimateOiliness } from './skin-type';
import { countRedSpots, removePigmentSpots } from './spots';
import { findVisibleSkin, mapRegions } from './visible-skin';

/** The median of the London Set, on which the tone slopes were fitted. */
const CALIBRATION_SCLERA_LUMINANCE = 0.32;

/** Reads the skin type and concerns from a scan's photo, and from `answers` when there are any. */
export function assessSkin(
  face: FacePhoto,
  answers: ScanAnswers | null,
): Pick<ScanResult, 'skinType' | 'concerns'> {
  const { allPatches, patches, levels } = findVisibleSkin(face);
  const unspotted = mapRegions((region) => removePigmentSpots(patches[region]));
  const sclera = measureSclera(face);
  // A scan has no baseline, so the whites of the eyes separate the skin's depth from the exposure.
  const tone = levels.logLuminance - Math.log(sclera.luminance / CALIBRATION_SCLERA_LUMINANCE);

  const measureZoneSheen = (zone: readonly SkinRegion[]): number => {
    const zonePatches = mapRegions((region) => (zone.includes(region) ? unspotted[region] : []));
    return computeStandardScore('hydration', measureLogFeatures(zonePatches), tone);
  };
  const sheen = { tZone: measureZoneSheen(['forehead', 'nose']), cheeks: measureZoneSheen(['cheeks']) };
  const oiliness = estimateOiliness(sheen, answers);

  const features = measureLogFeatures(unspotted);
  const measureDeficit = (metric: Metric, mainRegion: SkinRegion): number =>
    unspotted[mainRegion].length === 0 ? 0 : -computeStandardScore(metric, features, tone);
  // An inflamed spot can be dark enough to be masked as an occluder, and countRedSpots ignores hair itself.
  const lowerFace = LOWER_FACE_OUTLINES.map((outline) => extractPatch(face, outline));
  const spotPatches = [...allPatches.forehead, ...allPatches.cheeks, ...lowerFace];

  const concerns = gradeConcerns({
    breakouts: sum(spotPatches.map(countRedSpots)),
    redness: measureExcessRedness(patches, sclera.color),
    dryness: -averageZones(oiliness),
    shine: oiliness.tZone,
    visible_pores: measureDeficit('pores', 'nose'),
    uneven_texture: measureDeficit('texture', 'cheeks'),
    uneven_tone: measureBlotchiness(unspotted),
    dark_circles: measureUnderEyeDarkness(patches),
    fine_lines: measureDeficit('aging', 'underEyes'),
  });
  return { skinType: classifySkinType(oiliness, concerns, answers), concerns };
}

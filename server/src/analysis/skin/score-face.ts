import type { Point } from '@tonelle/engine/schemas/primitives';
import type { CheckGeometry, SkinRegion } from '@tonelle/engine/schemas/skin-check';
import type { Metric } from '@tonelle/engine/schemas/vocabulary';
import type { BaselineMeasurements, ScoredCheck } from '../analyzer';
import type { FacePhoto } from '../face-photo';
import { getPoint } from '../landmarks/landmark';
import {
  classifyQuality,
  getTone,
  measureConditions,
  photoConditionsSchema,
  type QualityResult,
} from './conditions';
import { computeStandardChange, computeStandardScore, convertToScore, measureLogFeatures } from './scores';
import { findVisibleSkin, mapRegions, type RegionPatches } from './visible-skin';

const LEFT_EYE_CORNERS = [33, 133] as const;
const RIGHT_EYE_CORNERS = [263, 362] as const;
/** Every score can do without the forehead. */
const REQUIRED_REGIONS: readonly SkinRegion[] = ['cheeks', 'nose', 'underEyes'];
const COVERED_RESULT: QualityResult = { quality: 'not_comparable', mismatch: 'covered' };

function roundPoint([x, y]: Point): Point {
  return [Math.round(x), Math.round(y)];
}

function describeGeometry({ image, landmarks }: FacePhoto, patches: RegionPatches): CheckGeometry {
  const getEyeCenter = ([outerIndex, innerIndex]: readonly [number, number]): Point => {
    const [outerX, outerY] = getPoint(landmarks, outerIndex);
    const [innerX, innerY] = getPoint(landmarks, innerIndex);
    return roundPoint([(outerX + innerX) / 2, (outerY + innerY) / 2]);
  };
  return {
    photoSize: { width: image.width, height: image.height },
    eyeCenters: [getEyeCenter(LEFT_EYE_CORNERS), getEyeCenter(RIGHT_EYE_CORNERS)],
    regions: mapRegions((region) => patches[region].map(({ polygon }) => polygon.map(roundPoint))),
  };
}

/** Scores a daily check, and classifies its quality against `baseline`. With null, it is its own baseline. */
export function scoreFace(face: FacePhoto, baseline: BaselineMeasurements | null): ScoredCheck {
  const skin = findVisibleSkin(face);
  const conditions = measureConditions(face, skin);
  const baselineConditions = baseline ? photoConditionsSchema.parse(baseline) : conditions;
  const result = classifyQuality(conditions, baselineConditions);
  const isCovered =
    result.mismatch === 'covered' || REQUIRED_REGIONS.some((region) => skin.patches[region].length === 0);

  // A covered check does not count, but is stored with the scores of whatever the photo shows.
  const features = measureLogFeatures(isCovered ? skin.allPatches : skin.patches);
  // The tone comes from the baseline, so that a day's exposure does not move the scores.
  const tone = getTone(baselineConditions);
  const baselineFeatures = baseline ?? features;
  const computeScore = (metric: Metric): number =>
    convertToScore(
      computeStandardScore(metric, baselineFeatures, tone) +
        computeStandardChange(metric, features, baselineFeatures),
    );

  return {
    errorCode: null,
    scores: {
      hydration: computeScore('hydration'),
      texture: computeScore('texture'),
      pores: computeScore('pores'),
      aging: computeScore('aging'),
    },
    ...(result.quality === 'ok' && isCovered ? COVERED_RESULT : result),
    geometry: describeGeometry(face, skin.patches),
    measurements: { ...features, ...conditions },
  };
}

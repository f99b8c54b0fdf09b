import { SKIN_REGIONS, type SkinRegion } from '@tonelle/engine/schemas/skin-check';
import { METRICS, type Metric } from '@tonelle/engine/schemas/vocabulary';
import { mean, median } from 'simple-statistics';
import { METRIC_MODELS, transformTone } from './metric-models';
import type { Patch } from './patch';
import { removePigmentSpots } from './pigment-spots';
import type { RegionPatches } from './visible-skin';

/**
 * The natural logarithm of each feature: `<metric>.<region>` with freckles and moles removed, and
 * `<metric>.<region>.raw` as photographed. A covered region has neither.
 */
type LogFeatures = Record<string, number>;

/** Typical skin scores 61, and one standard deviation is about 13 points. */
const SCALE_OFFSET = 0.36;
const SCALE_GAIN = 0.52;

function measureLogFeature(metric: Metric, patches: readonly Patch[]): number {
  // Perfectly flat pixels, as in a clipped highlight, have an amplitude of 0.
  return Math.log(mean(patches.map(METRIC_MODELS[metric].measureFeature)) + Number.EPSILON);
}

export function measureLogFeatures(patches: RegionPatches): LogFeatures {
  const features: LogFeatures = {};
  for (const region of SKIN_REGIONS) {
    if (patches[region].length === 0) continue;
    const inpaintedPatches = patches[region].map(removePigmentSpots);
    for (const metric of METRICS) {
      if (!METRIC_MODELS[metric].regions[region]) continue;
      features[`${metric}.${region}`] = measureLogFeature(metric, inpaintedPatches);
      features[`${metric}.${region}.raw`] = measureLogFeature(metric, patches[region]);
    }
  }
  return features;
}

/** Returns the term of `region` in the standard score of `metric`. */
function computeRegionTerm(metric: Metric, region: SkinRegion, logFeature: number, tone: number): number {
  const { direction, regions, toneSlope, betweenPersonSd } = METRIC_MODELS[metric];
  if (!regions[region]) return 0;
  const { weight, typicalValue } = regions[region];
  const toneOffset = toneSlope * transformTone(metric, tone);
  return (direction * weight * (logFeature - typicalValue - toneOffset)) / betweenPersonSd;
}

/** Returns the term of `region` in the standard score of `metric`, if all of the region were like `patch`. */
export function measureRegionTerm(metric: Metric, region: SkinRegion, patch: Patch, tone: number): number {
  if (!METRIC_MODELS[metric].regions[region]) return 0;
  return computeRegionTerm(metric, region, measureLogFeature(metric, [patch]), tone);
}

/** Returns the standard deviations by which `features` are better than typical skin of `tone`. */
export function computeStandardScore(metric: Metric, features: LogFeatures, tone: number): number {
  let standardScore = 0;
  for (const region of SKIN_REGIONS) {
    const logFeature = features[`${metric}.${region}`];
    // A covered region counts as typical.
    if (logFeature !== undefined) standardScore += computeRegionTerm(metric, region, logFeature, tone);
  }
  return standardScore;
}

/**
 * Returns the standard deviations by which `features` are better than `baseline`. It reads the regions that
 * both have, so a fringe in only one of the two photos is not a change.
 */
export function computeStandardChange(metric: Metric, features: LogFeatures, baseline: LogFeatures): number {
  const { direction, regions, betweenPersonSd } = METRIC_MODELS[metric];
  const getChange = (key: string): number | null =>
    features[key] === undefined || baseline[key] === undefined ? null : features[key] - baseline[key];
  let change = 0;
  let totalWeight = 0;
  for (const [region, { weight }] of Object.entries(regions)) {
    const inpaintedChange = getChange(`${metric}.${region}`);
    const rawChange = getChange(`${metric}.${region}.raw`);
    if (inpaintedChange === null || rawChange === null) continue;
    // New freckles move only the raw feature, and freckles that compression hides from the detector move only
    // the inpainted one. A change of the skin moves both, so the smaller of the two counts.
    change += weight * median([inpaintedChange, rawChange, 0]);
    totalWeight += weight;
  }
  if (totalWeight === 0) throw new RangeError(`features and baseline share no region for ${metric}`);
  return (direction * change) / totalWeight / betweenPersonSd;
}

/** Converts a standard score to an integer, 0-100. The long tails of the arctangent leave room for any camera. */
export function convertToScore(standardScore: number): number {
  return Math.round(50 + (100 / Math.PI) * Math.atan(SCALE_OFFSET + SCALE_GAIN * standardScore));
}

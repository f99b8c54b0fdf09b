import { SKIN_REGIONS, type SkinRegion } from '@tonelle/engine/schemas/skin-check';
import { METRICS, type Metric } from '@tonelle/engine/schemas/vocabulary';
import { mean } from 'simple-statistics';
import { measureHorizontalLines, measurePores, measureRoughness, measureSheen } from './features';
import type { Patch } from './patch';
import type { RegionPatches } from './visible-skin';

/** The natural logarithm of each measured feature, keyed by `<metric>.<region>`. A covered region has none. */
type LogFeatures = Record<string, number>;

interface MetricModel {
  measureFeature: (patch: Patch) => number;
  /** 1 when more of the feature is better, -1 when less is. */
  direction: 1 | -1;
  /** `typicalValue` is the mean log feature at `REFERENCE_TONE`. */
  regions: Partial<Record<SkinRegion, { weight: number; typicalValue: number }>>;
  /** Per unit of tone. The same relief and gloss have more contrast on deeper skin. */
  toneSlope: number;
  betweenPersonSd: number;
}

/** A tone is the log luminance of the cheeks. */
const REFERENCE_TONE = -1.2;
const MIN_CALIBRATED_TONE = -2.7;
const MAX_CALIBRATED_TONE = -0.65;

/** Least-squares fits to 51 neutral photos of the Face Research Lab London Set. The weights are chosen. */
const METRIC_MODELS: Record<Metric, MetricModel> = {
  hydration: {
    measureFeature: measureSheen,
    direction: 1,
    regions: {
      cheeks: { weight: 0.3, typicalValue: -0.82 },
      forehead: { weight: 0.3, typicalValue: -0.68 },
      nose: { weight: 0.4, typicalValue: -0.45 },
    },
    toneSlope: -0.46,
    betweenPersonSd: 0.145,
  },
  texture: {
    measureFeature: measureRoughness,
    direction: -1,
    regions: { cheeks: { weight: 1, typicalValue: -4.48 } },
    toneSlope: -0.47,
    betweenPersonSd: 0.201,
  },
  pores: {
    measureFeature: measurePores,
    direction: -1,
    regions: { nose: { weight: 0.65, typicalValue: -4.23 }, cheeks: { weight: 0.35, typicalValue: -4.46 } },
    toneSlope: -0.36,
    betweenPersonSd: 0.17,
  },
  aging: {
    measureFeature: measureHorizontalLines,
    direction: -1,
    regions: {
      underEyes: { weight: 0.75, typicalValue: -4.8 },
      forehead: { weight: 0.25, typicalValue: -5.07 },
    },
    toneSlope: -0.54,
    betweenPersonSd: 0.191,
  },
};

/** A logistic scale: typical skin scores 63, one SD is about 13 points, and no camera reaches 0 or 100. */
const TYPICAL_LOGIT = 0.53;
const LOGIT_PER_SD = 0.58;

export function measureLogFeatures(patches: RegionPatches): LogFeatures {
  const features: LogFeatures = {};
  for (const metric of METRICS) {
    const { measureFeature, regions } = METRIC_MODELS[metric];
    for (const region of SKIN_REGIONS) {
      if (!regions[region] || patches[region].length === 0) continue;
      // Perfectly flat pixels, as in a clipped highlight, have an amplitude of 0.
      features[`${metric}.${region}`] = Math.log(mean(patches[region].map(measureFeature)) + Number.EPSILON);
    }
  }
  return features;
}

/** Returns the weighted mean of `features - reference` over the regions that both have, or 0 without any. */
function averageDifference(
  metric: Metric,
  features: LogFeatures,
  reference: LogFeatures | 'typical',
): number {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const [region, { weight, typicalValue }] of Object.entries(METRIC_MODELS[metric].regions)) {
    const value = features[`${metric}.${region}`];
    const referenceValue = reference === 'typical' ? typicalValue : reference[`${metric}.${region}`];
    if (value === undefined || referenceValue === undefined) continue;
    weightedSum += weight * (value - referenceValue);
    totalWeight += weight;
  }
  return totalWeight === 0 ? 0 : weightedSum / totalWeight;
}

/**
 * Returns the standard deviations by which `features` are better than typical skin of `tone`. It adds the
 * change since `baseline` to the baseline's level, so a fringe in only one of two photos is not a change.
 */
export function computeStandardScore(
  metric: Metric,
  features: LogFeatures,
  tone: number,
  baseline = features,
): number {
  const { direction, toneSlope, betweenPersonSd } = METRIC_MODELS[metric];
  const calibratedTone = Math.min(Math.max(tone, MIN_CALIBRATED_TONE), MAX_CALIBRATED_TONE);
  const baselineLevel = averageDifference(metric, baseline, 'typical') - toneSlope * (calibratedTone - REFERENCE_TONE);
  return (direction * (baselineLevel + averageDifference(metric, features, baseline))) / betweenPersonSd;
}

/** Converts a standard score to an integer, 0-100. */
export function convertToScore(standardScore: number): number {
  return Math.round(100 / (1 + Math.exp(-TYPICAL_LOGIT - LOGIT_PER_SD * standardScore)));
}

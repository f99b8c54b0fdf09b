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
  /** The same relief and gloss have more contrast on deeper skin, by `toneSlope * tone ** toneExponent`. */
  toneExponent: number;
  toneSlope: number;
  betweenPersonSd: number;
}

/** A tone is the linear luminance of the cheeks, 0-1. */
export const REFERENCE_TONE = 0.33;
const MAX_CALIBRATED_TONE = 0.52;

/** Least-squares fits to 51 neutral photos of the Face Research Lab London Set. Weights and exponents are chosen. */
const METRIC_MODELS: Record<Metric, MetricModel> = {
  hydration: {
    measureFeature: measureSheen,
    direction: 1,
    regions: {
      cheeks: { weight: 0.2, typicalValue: -0.61 },
      forehead: { weight: 0.35, typicalValue: -0.62 },
      nose: { weight: 0.45, typicalValue: -0.33 },
    },
    toneExponent: 0.5,
    toneSlope: -1.86,
    betweenPersonSd: 0.119,
  },
  texture: {
    measureFeature: measureRoughness,
    direction: -1,
    regions: { cheeks: { weight: 1, typicalValue: -4.58 } },
    toneExponent: 1,
    toneSlope: -2.07,
    betweenPersonSd: 0.187,
  },
  pores: {
    measureFeature: measurePores,
    direction: -1,
    regions: { nose: { weight: 0.65, typicalValue: -4.27 }, cheeks: { weight: 0.35, typicalValue: -4.57 } },
    toneExponent: 1,
    toneSlope: -1.49,
    betweenPersonSd: 0.152,
  },
  aging: {
    measureFeature: measureHorizontalLines,
    direction: -1,
    regions: {
      underEyes: { weight: 0.75, typicalValue: -5.01 },
      forehead: { weight: 0.25, typicalValue: -5.3 },
    },
    toneExponent: 1,
    toneSlope: -2.42,
    betweenPersonSd: 0.208,
  },
};

/** Typical skin scores 61, and one standard deviation is about 13 points. */
const SCALE_OFFSET = 0.36;
const SCALE_GAIN = 0.52;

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

/** Returns the standard deviations by which `features` are better than typical skin of `tone`. */
export function computeStandardScore(metric: Metric, features: LogFeatures, tone: number): number {
  const { direction, regions, toneExponent, toneSlope, betweenPersonSd } = METRIC_MODELS[metric];
  const toneOffset =
    toneSlope * (Math.min(tone, MAX_CALIBRATED_TONE) ** toneExponent - REFERENCE_TONE ** toneExponent);
  let deviation = 0;
  for (const [region, { weight, typicalValue }] of Object.entries(regions)) {
    const value = features[`${metric}.${region}`];
    // A covered region counts as typical.
    if (value !== undefined) deviation += weight * (value - typicalValue - toneOffset);
  }
  return (direction * deviation) / betweenPersonSd;
}

/**
 * Returns the standard deviations by which `features` are better than `baseline`. It reads the regions that
 * both have, so a fringe in only one of the two photos is not a change.
 */
export function computeStandardChange(metric: Metric, features: LogFeatures, baseline: LogFeatures): number {
  const { direction, regions, betweenPersonSd } = METRIC_MODELS[metric];
  let change = 0;
  let totalWeight = 0;
  for (const [region, { weight }] of Object.entries(regions)) {
    const value = features[`${metric}.${region}`];
    const baselineValue = baseline[`${metric}.${region}`];
    if (value === undefined || baselineValue === undefined) continue;
    change += weight * (value - baselineValue);
    totalWeight += weight;
  }
  if (totalWeight === 0) throw new RangeError(`features and baseline share no region for ${metric}`);
  return (direction * change) / totalWeight / betweenPersonSd;
}

/** Converts a standard score to an integer, 0-100. The long tails of the arctangent leave room for any camera. */
export function convertToScore(standardScore: number): number {
  return Math.round(50 + (100 / Math.PI) * Math.atan(SCALE_OFFSET + SCALE_GAIN * standardScore));
}

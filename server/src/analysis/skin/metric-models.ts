import type { SkinRegion } from '@tonelle/engine/schemas/skin-check';
import type { Metric } from '@tonelle/engine/schemas/vocabulary';
import { measureHorizontalLines, measurePores, measureRoughness, measureSheen } from './features';
import type { Patch } from './patch';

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
const REFERENCE_TONE = 0.33;
const MAX_CALIBRATED_TONE = 0.52;

/**
 * Least-squares fits to 51 neutral photos of the Face Research Lab London Set; `npm run evaluate` prints a new
 * fit. Weights and exponents are chosen.
 */
export const METRIC_MODELS: Record<Metric, MetricModel> = {
  hydration: {
    measureFeature: measureSheen,
    direction: 1,
    regions: {
      cheeks: { weight: 0.2, typicalValue: -0.61 },
      forehead: { weight: 0.35, typicalValue: -0.62 },
      nose: { weight: 0.45, typicalValue: -0.32 },
    },
    toneExponent: 0.5,
    toneSlope: -1.84,
    betweenPersonSd: 0.118,
  },
  texture: {
    measureFeature: measureRoughness,
    direction: -1,
    regions: { cheeks: { weight: 1, typicalValue: -5.42 } },
    toneExponent: 1,
    toneSlope: -2.08,
    betweenPersonSd: 0.182,
  },
  pores: {
    measureFeature: measurePores,
    direction: -1,
    regions: { nose: { weight: 0.65, typicalValue: -4.28 }, cheeks: { weight: 0.35, typicalValue: -4.59 } },
    toneExponent: 1,
    toneSlope: -1.45,
    betweenPersonSd: 0.142,
  },
  aging: {
    measureFeature: measureHorizontalLines,
    direction: -1,
    regions: {
      underEyes: { weight: 0.75, typicalValue: -5.02 },
      forehead: { weight: 0.25, typicalValue: -5.31 },
    },
    toneExponent: 1,
    toneSlope: -2.37,
    betweenPersonSd: 0.207,
  },
};

/** Returns the variable that `toneSlope` multiplies, which is 0 at `REFERENCE_TONE`. */
export function transformTone(metric: Metric, tone: number): number {
  const { toneExponent } = METRIC_MODELS[metric];
  return Math.min(tone, MAX_CALIBRATED_TONE) ** toneExponent - REFERENCE_TONE ** toneExponent;
}

import type { ScanFeatures } from './features';

export const REFERENCE_SKIN_LIGHTNESS = 60;

export type CalibratedFeature = Exclude<keyof ScanFeatures, 'skinLightness'>;

export interface Norm {
  /** At `REFERENCE_SKIN_LIGHTNESS`. */
  mean: number;
  /** The change of the mean per unit of skin lightness; 0 for a feature that is not judged by depth. */
  slope: number;
  sd: number;
}

export type Calibration = Record<CalibratedFeature, Norm>;

/** Fitted on 51 people of the Face Research Lab London Set; `npm run evaluate` prints a new fit. */
export const CALIBRATION: Calibration = {
  length: { mean: 1.231, slope: 0, sd: 0.0393 },
  forehead: { mean: 0.8726, slope: 0, sd: 0.0166 },
  jaw: { mean: 0.7952, slope: 0, sd: 0.0164 },
  eyeAspectRatio: { mean: 0.3409, slope: 0, sd: 0.0342 },
  eyeTilt: { mean: 0.03384, slope: 0, sd: 0.0221 },
  lidHeight: { mean: 0.1495, slope: 0, sd: 0.0244 },
  goldenness: { mean: -15.58, slope: -0.388, sd: 6.92 },
  saturation: { mean: -1.442, slope: -0.0174, sd: 0.16 },
  overallLightness: { mean: 45.54, slope: 0, sd: 8.85 },
  contrast: { mean: 37.03, slope: 0, sd: 7.79 },
};

/** Returns how many SDs the feature `name` lies above its norm. */
export function standardizeFeature(
  features: ScanFeatures,
  name: CalibratedFeature,
  calibration: Calibration,
): number {
  const { mean, slope, sd } = calibration[name];
  return (features[name] - mean - slope * (features.skinLightness - REFERENCE_SKIN_LIGHTNESS)) / sd;
}

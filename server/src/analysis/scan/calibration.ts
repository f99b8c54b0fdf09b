import type { ScanFeatures } from './features';

export const REFERENCE_SKIN_LIGHTNESS = 60;

export type CalibratedFeature = Exclude<keyof ScanFeatures, 'skinLightness'>;

export interface Norm {
  /** At `REFERENCE_SKIN_LIGHTNESS`. */
  mean: number;
  /** The change of the mean per unit of skin lightness; 0 for a feature whose norm does not depend on skin depth. */
  slope: number;
  sd: number;
}

export type Calibration = Record<CalibratedFeature, Norm>;

/** Fitted on 51 people of the Face Research Lab London Set; `npm run evaluate` prints a new fit. */
export const CALIBRATION: Calibration = {
  length: { mean: 1.222, slope: 0, sd: 0.0388 },
  forehead: { mean: 0.8728, slope: 0, sd: 0.0155 },
  jaw: { mean: 0.7969, slope: 0, sd: 0.0157 },
  eyeAspectRatio: { mean: 0.3422, slope: 0, sd: 0.032 },
  eyeTilt: { mean: 0.03469, slope: 0, sd: 0.0214 },
  lidHeight: { mean: 0.1525, slope: 0, sd: 0.0238 },
  goldenness: { mean: -15.47, slope: -0.397, sd: 6.94 },
  saturation: { mean: -1.444, slope: -0.0175, sd: 0.162 },
  overallLightness: { mean: 45.66, slope: 0, sd: 8.83 },
  contrast: { mean: 36.84, slope: 0, sd: 7.72 },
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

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
  length: { mean: 1.233, slope: 0, sd: 0.0392 },
  forehead: { mean: 0.873, slope: 0, sd: 0.0165 },
  jaw: { mean: 0.7951, slope: 0, sd: 0.0164 },
  eyeAspectRatio: { mean: 0.3402, slope: 0, sd: 0.0345 },
  eyeTilt: { mean: 0.03335, slope: 0, sd: 0.022 },
  lidHeight: { mean: 0.1498, slope: 0, sd: 0.0242 },
  goldenness: { mean: -15.44, slope: -0.398, sd: 6.93 },
  saturation: { mean: -1.443, slope: -0.0175, sd: 0.161 },
  overallLightness: { mean: 45.57, slope: 0, sd: 8.86 },
  contrast: { mean: 36.96, slope: 0, sd: 7.84 },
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

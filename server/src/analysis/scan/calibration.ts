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
  length: { mean: 1.231, slope: 0, sd: 0.0392 },
  forehead: { mean: 0.8727, slope: 0, sd: 0.0165 },
  jaw: { mean: 0.7953, slope: 0, sd: 0.0163 },
  eyeAspectRatio: { mean: 0.3411, slope: 0, sd: 0.034 },
  eyeTilt: { mean: 0.03385, slope: 0, sd: 0.0221 },
  lidHeight: { mean: 0.1495, slope: 0, sd: 0.0244 },
  goldenness: { mean: -4.033, slope: -0.169, sd: 2.31 },
  saturation: { mean: 0.5737, slope: -0.0501, sd: 1.78 },
  overallLightness: { mean: 45.76, slope: 0, sd: 8.85 },
  contrast: { mean: 36.65, slope: 0, sd: 8.32 },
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

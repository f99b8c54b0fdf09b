import type { FacePhoto } from '../face-photo';
import { extractPatch, measureLevel } from './patch';
import { removePigmentSpots } from './pigment-spots';
import { REGION_OUTLINES } from './regions';

/** The mean `exposureGain` of the London Set, at whose exposure the skin features are calibrated. */
const CALIBRATION_EXPOSURE_GAIN = 1.13;

/** Returns the linear luminance that the cheeks would have at the calibration's exposure. */
export function estimateTone(face: FacePhoto, exposureGain: number): number {
  const cheeks = REGION_OUTLINES.cheeks.map((outline) => removePigmentSpots(extractPatch(face, outline)));
  return (Math.exp(measureLevel(cheeks, 'logLuminance')) * exposureGain) / CALIBRATION_EXPOSURE_GAIN;
}

import { frontalizeLandmarks } from './head-pose';
import { getLandmark, measureDistance, OUTER_EYE_CORNERS, type Landmark } from './landmark';

export interface Proportions {
  /** Face length, forehead width and jaw width, each over the cheekbone width. */
  length: number;
  forehead: number;
  jaw: number;
  eyeAspectRatio: number;
  /** The rise from the inner to the outer eye corner, over the eye width. */
  eyeTilt: number;
  /** The distance from the upper lash line to the brow, over the eye span. */
  lidHeight: number;
}

function sumEyeWidths(landmarks: readonly Landmark[]): number {
  return measureDistance(landmarks, 33, 133) + measureDistance(landmarks, 362, 263);
}

/** Returns the mean height of the two eyes over their mean width. */
export function measureEyeAspectRatio(landmarks: readonly Landmark[]): number {
  return (
    (measureDistance(landmarks, 159, 145) + measureDistance(landmarks, 386, 374)) / sumEyeWidths(landmarks)
  );
}

/** Measures the face as if it looked straight into the camera. */
export function measureProportions(photoLandmarks: readonly Landmark[]): Proportions {
  const landmarks = frontalizeLandmarks(photoLandmarks);
  const getY = (index: number): number => getLandmark(landmarks, index).y;
  const cheekboneWidth = measureDistance(landmarks, 234, 454);
  const meanLidHeight = (getY(159) - getY(52) + getY(386) - getY(282)) / 2;
  return {
    length: measureDistance(landmarks, 10, 152) / cheekboneWidth,
    forehead: measureDistance(landmarks, 54, 284) / cheekboneWidth,
    jaw: measureDistance(landmarks, 172, 397) / cheekboneWidth,
    eyeAspectRatio: measureEyeAspectRatio(landmarks),
    eyeTilt: (getY(133) - getY(33) + getY(362) - getY(263)) / sumEyeWidths(landmarks),
    lidHeight: meanLidHeight / measureDistance(landmarks, ...OUTER_EYE_CORNERS),
  };
}

export function averageProportions(first: Proportions, second: Proportions): Proportions {
  const getMean = (name: keyof Proportions): number => (first[name] + second[name]) / 2;
  return {
    length: getMean('length'),
    forehead: getMean('forehead'),
    jaw: getMean('jaw'),
    eyeAspectRatio: getMean('eyeAspectRatio'),
    eyeTilt: getMean('eyeTilt'),
    lidHeight: getMean('lidHeight'),
  };
}

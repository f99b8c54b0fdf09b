import type { CaptureErrorCode } from '@tonelle/engine/schemas/vocabulary';
import { measureHeadPose } from './head-pose';
import { measureDistance, OUTER_EYE_CORNERS, type Landmark } from './landmark';

/** Frontal studio portraits have a yaw within 6 degrees and a pitch from -9 to 13 degrees. */
const MAX_YAW_DEGREES = 15;
const MAX_PITCH_DEGREES = 22;
const MAX_ROLL_DEGREES = 25;
/** Lip gap over the distance between the outer eye corners. */
const MAX_LIP_GAP_RATIO = 0.04;
/** Eye height over eye width is about 0.10 when closed and at least 0.20 when open. */
const MIN_EYE_ASPECT_RATIO = 0.15;

/** Returns the mean height of the two eyes over their mean width. */
export function measureEyeAspectRatio(landmarks: readonly Landmark[]): number {
  const heightSum = measureDistance(landmarks, 159, 145) + measureDistance(landmarks, 386, 374);
  return heightSum / (measureDistance(landmarks, 33, 133) + measureDistance(landmarks, 362, 263));
}

/** Checks that the head faces the camera, with lips closed and eyes open. */
export function checkPose(landmarks: readonly Landmark[]): CaptureErrorCode | null {
  const { yawDegrees, pitchDegrees, rollDegrees } = measureHeadPose(landmarks);
  const isFrontal =
    Math.abs(yawDegrees) <= MAX_YAW_DEGREES &&
    Math.abs(pitchDegrees) <= MAX_PITCH_DEGREES &&
    Math.abs(rollDegrees) <= MAX_ROLL_DEGREES;
  if (!isFrontal) return 'not_frontal';

  const lipGapRatio = measureDistance(landmarks, 13, 14) / measureDistance(landmarks, ...OUTER_EYE_CORNERS);
  const isNeutral =
    lipGapRatio <= MAX_LIP_GAP_RATIO && measureEyeAspectRatio(landmarks) >= MIN_EYE_ASPECT_RATIO;
  return isNeutral ? null : 'not_neutral';
}

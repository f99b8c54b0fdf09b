import { getArea, getBounds, intersectRectangles } from '@tonelle/engine/capture/rectangle';
import type { CaptureErrorCode } from '@tonelle/engine/schemas/vocabulary';
import { measureSclera, MIN_SCLERA_LUMINANCE } from './color/eyes';
import { areTeethVisible } from './color/mouth';
import { measureClippedSkinFraction } from './color/skin-color';
import type { FacePhoto } from './face-photo';
import { measureHeadPose } from './landmarks/head-pose';
import { getLandmarkBounds, measureDistance, OUTER_EYE_CORNERS } from './landmarks/landmark';
import { measureEyeAspectRatio } from './landmarks/proportions';

/** The mesh extrapolates the part of a face that the frame cuts off. */
const MIN_FRAMED_FACE_FRACTION = 0.93;
/** Frontal studio portraits have a yaw within 8 degrees and a pitch from -9 to 13 degrees. */
const MAX_YAW_DEGREES = 15;
const MAX_PITCH_DEGREES = 22;
const MAX_ROLL_DEGREES = 25;
/** Lip gap over eye span. The mesh puts a gap of up to 0.09 between full lips that are closed. */
const MIN_PARTED_LIP_GAP = 0.035;
const MAX_CLOSED_LIP_GAP = 0.14;
/** Eye height over eye width is about 0.10 when closed and at least 0.20 when open. */
const MIN_EYE_ASPECT_RATIO = 0.14;
const MAX_CLIPPED_SKIN_FRACTION = 0.6;

function hasNeutralExpression(face: FacePhoto): boolean {
  const { landmarks } = face;
  const lipGap = measureDistance(landmarks, 13, 14) / measureDistance(landmarks, ...OUTER_EYE_CORNERS);
  const isMouthOpen = lipGap > MAX_CLOSED_LIP_GAP || (lipGap > MIN_PARTED_LIP_GAP && areTeethVisible(face));
  return !isMouthOpen && measureEyeAspectRatio(landmarks) >= MIN_EYE_ASPECT_RATIO;
}

/** Checks that the whole face is in the frame and faces the camera, with lips closed and eyes open. */
export function checkPose(face: FacePhoto): CaptureErrorCode | null {
  const bounds = getLandmarkBounds(face.landmarks);
  const framedArea = getArea(intersectRectangles(bounds, getBounds(face.image)));
  if (framedArea < MIN_FRAMED_FACE_FRACTION * getArea(bounds)) return 'no_face';

  const { yawDegrees, pitchDegrees, rollDegrees } = measureHeadPose(face.landmarks);
  const isFrontal =
    Math.abs(yawDegrees) <= MAX_YAW_DEGREES &&
    Math.abs(pitchDegrees) <= MAX_PITCH_DEGREES &&
    Math.abs(rollDegrees) <= MAX_ROLL_DEGREES;
  if (!isFrontal) return 'not_frontal';
  return hasNeutralExpression(face) ? null : 'not_neutral';
}

/** Checks the light on the face itself: the frame's mean hides backlight and a dark background. */
export function checkFaceLight(face: FacePhoto): CaptureErrorCode | null {
  if (measureSclera(face).luminance < MIN_SCLERA_LUMINANCE) return 'low_light';
  return measureClippedSkinFraction(face) > MAX_CLIPPED_SKIN_FRACTION ? 'overexposed' : null;
}

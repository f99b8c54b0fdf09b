import { checkCapture } from '@tonelle/engine/capture/check-capture';
import type { RgbaImage } from '@tonelle/engine/capture/rgba-image';
import type { CaptureErrorCode, CaptureKind } from '@tonelle/engine/schemas/vocabulary';
import { checkFaceLight, checkPose } from './check-face';
import { decodePhoto } from './image/codec';
import { reduceImage } from './image/reduce';
import { locateLandmarks } from './landmarks/face-mesh';
import type { Landmark } from './landmarks/landmark';
import type { Models } from './models/models';

export interface FacePhoto {
  /** Upright sRGB, at the size at which the photo is stored. */
  image: RgbaImage;
  landmarks: Landmark[];
}

/** A refused photo keeps whatever could be read from it. */
export type PhotoReading =
  | { errorCode: null; image: RgbaImage; face: FacePhoto | null }
  | { errorCode: CaptureErrorCode; image: RgbaImage | null; face: FacePhoto | null };

/** The checks that need landmarks, which the phone does not compute. */
function checkLandmarks(kind: CaptureKind, face: FacePhoto | null): CaptureErrorCode | null {
  switch (kind) {
    case 'face_shape':
    case 'skin':
      // Pose first: closed eyes would otherwise read as dim light.
      return face ? (checkPose(face) ?? checkFaceLight(face)) : 'no_face';
    case 'daily_check':
      // A badly lit check is stored, and its quality says so.
      return face ? checkPose(face) : 'no_face';
    default:
      return null;
  }
}

/** Decodes a photo, runs the capture checks of its `kind`, and locates the member's landmarks. */
export async function readPhoto(models: Models, kind: CaptureKind, bytes: Uint8Array): Promise<PhotoReading> {
  const { errorCode, output: image } = await decodePhoto(bytes);
  if (errorCode) return { errorCode, image, face: null };

  const reducedImage = reduceImage(image);
  const check = await checkCapture(kind, reducedImage, models.detector);
  const landmarks = check.face && (await locateLandmarks(models.mesh, reducedImage, check.face));
  const face = landmarks && { image, landmarks };
  return { errorCode: check.errorCode ?? checkLandmarks(kind, face), image, face };
}

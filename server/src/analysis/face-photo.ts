import { checkCapture } from '@tonelle/engine/capture/check-capture';
import type { RgbaImage } from '@tonelle/engine/capture/rgba-image';
import type { CaptureErrorCode, CaptureKind } from '@tonelle/engine/schemas/vocabulary';
import { decodePhoto } from './image/codec';
import { reduceImage } from './image/reduce';
import { checkPose } from './landmarks/check-pose';
import { locateLandmarks } from './landmarks/face-mesh';
import type { Landmark } from './landmarks/landmark';
import type { Models } from './models/models';

export interface FacePhoto {
  /** Upright sRGB, at the size at which the photo is stored. */
  image: RgbaImage;
  landmarks: Landmark[];
}

/** A refused photo keeps whatever could be read from it. */
export interface PhotoReading {
  errorCode: CaptureErrorCode | null;
  image: RgbaImage | null;
  face: FacePhoto | null;
}

/** Decodes a photo, runs the capture checks of its `kind`, and locates the member's landmarks. */
export async function readPhoto(models: Models, kind: CaptureKind, bytes: Uint8Array): Promise<PhotoReading> {
  const { errorCode, image } = await decodePhoto(bytes);
  if (!image) return { errorCode, image, face: null };

  const reducedImage = reduceImage(image);
  const check = await checkCapture(kind, reducedImage, models.detector);
  const landmarks = check.face && (await locateLandmarks(models.mesh, reducedImage, check.face));
  const face = landmarks && { image, landmarks };
  if (check.errorCode || !check.face || kind === 'white_balance')
    return { errorCode: check.errorCode, image, face };
  return { errorCode: face ? checkPose(face.landmarks) : 'no_face', image, face };
}

import type { Point } from '../../schemas/primitives';
import { convertToPhotoPoint, normalizeLandmarks } from '../geometry';
import type { PhotoFace } from '../photo-overlay';
import { REFERENCE_FACES } from '../reference-faces';

/** Returns the medium reference face in a 600 x 800 photo, with the point between its eyes at `origin`. */
export function createTestPhotoFace({
  origin = [300, 350],
  rollRadians = 0,
  scale = 1.5,
}: { origin?: Point; rollRadians?: number; scale?: number } = {}): PhotoFace {
  const { landmarks, coloring, faceShape, eyeShape } = REFERENCE_FACES.medium;
  return {
    landmarks: normalizeLandmarks(landmarks).map((point) =>
      convertToPhotoPoint(point, { origin, rollRadians, scale }),
    ),
    photoSize: { width: 600, height: 800 },
    coloring,
    faceShape,
    eyeShape,
  };
}

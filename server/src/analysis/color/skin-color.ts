import type { FacePhoto } from '../face-photo';
import { averageColors, sampleRegion, selectQuantileRange, type LinearRgb } from './sampling';

const CHEEKS = [
  [117, 118, 119, 100, 142, 36, 205, 187],
  [346, 347, 348, 329, 371, 266, 425, 411],
];

export function measureCheekColor(face: FacePhoto): LinearRgb {
  return averageColors(
    CHEEKS.flatMap((cheek) => selectQuantileRange(sampleRegion(face, cheek), [0.25, 0.75])),
  );
}

import type { FacePhoto } from '../face-photo';
import { measureRegionColor, type LinearRgb } from './sampling';

const LOWER_LIP = [88, 178, 87, 14, 317, 402, 318, 321, 405, 314, 17, 84, 181, 91];
const LIP_GAP = [80, 81, 82, 13, 312, 311, 310, 318, 402, 317, 14, 87, 178, 88];
/** Green channel of the gap over that of the lip. On the London Set: closed lips up to 1.15, teeth from 1.8. */
const MIN_TEETH_GREEN_RATIO = 1.6;

export function measureLipColor(face: FacePhoto): LinearRgb {
  return measureRegionColor(face, [LOWER_LIP], [0.25, 0.75]);
}

/** Returns whether the area between the mesh's inner lip contours holds teeth rather than lips. */
export function areTeethVisible(face: FacePhoto): boolean {
  const [, gapGreen] = measureRegionColor(face, [LIP_GAP], [0.7, 0.95]);
  const [, lipGreen] = measureLipColor(face);
  return gapGreen > MIN_TEETH_GREEN_RATIO * lipGreen;
}

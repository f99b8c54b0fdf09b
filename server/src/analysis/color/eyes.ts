import type { FacePhoto } from '../face-photo';
import { getLuminance } from '../image/srgb';
import { measureRegionColor, type LinearRgb } from './sampling';

const EYE_OPENINGS = [
  [33, 246, 161, 160, 159, 158, 157, 173, 155, 154, 153, 145, 144, 163, 7],
  [263, 466, 388, 387, 386, 385, 384, 398, 382, 381, 380, 374, 373, 390, 249],
];
/** The brightest part of the eye opening, without the catchlight. */
const SCLERA_QUANTILES = [0.82, 0.97] as const;

/** Selfies in a dim room measure 0.02-0.07; studio photos of every skin depth at -0.6 EV, 0.10 or more. */
export const MIN_SCLERA_LUMINANCE = 0.08;

interface Sclera {
  color: LinearRgb;
  /** Linear, 0-1: about the 90th percentile of the eye openings. */
  luminance: number;
}

/** Measures the whites of the eyes, which show the light on the face whatever the skin's depth. */
export function measureSclera(face: FacePhoto): Sclera {
  const color = measureRegionColor(face, EYE_OPENINGS, SCLERA_QUANTILES);
  return { color, luminance: getLuminance(...color) };
}

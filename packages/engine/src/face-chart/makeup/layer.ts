import type { Intensity, LookZone, Technique } from '../../schemas/look-template';
import type { EyeShape, FaceShape } from '../../schemas/vocabulary';
import type { EyeState } from '../features/eye-geometry';
import type { FaceGeometry } from '../geometry';

export type Finish = 'matte' | 'satin' | 'dewy' | 'shimmer';

/** Where a product goes. The default technique is `classic`. */
export interface ZoneTarget {
  zone: LookZone;
  technique?: Technique;
}

export interface MakeupLayer extends ZoneTarget {
  hex: string;
  intensity: Intensity;
  /** The default is `satin`. */
  finish?: Finish;
  /** How much of the layer is applied, 0-1. The default is 1. */
  progress?: number;
}

/** The face that makeup is fitted to. */
export interface MakeupSurface {
  geometry: FaceGeometry;
  faceShape: FaceShape;
  eyeShape: EyeShape;
  eyeState: EyeState;
}

const EYE_ZONES: readonly LookZone[] = [
  'brows',
  'lids',
  'crease',
  'inner_corners',
  'lower_lash_line',
  'liner',
  'lashes',
];

export function isEyeZone(zone: LookZone): boolean {
  return EYE_ZONES.includes(zone);
}

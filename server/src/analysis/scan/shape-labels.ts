import { FACE_SHAPES, type EyeShape, type FaceShape } from '@tonelle/engine/schemas/vocabulary';
import { findNearestTwo, type Vector } from './nearest-prototype';

/**
 * Length, forehead width and jaw width in SDs. Oblong, round and square point the way that the means of
 * labeled photos do (Pasupa, Sunhem and Loo 2018); the others follow the shapes' definitions.
 */
const FACE_PROTOTYPES: Record<FaceShape, Vector> = {
  oval: [0.1, 0.2, -0.2],
  oblong: [1.6, 0.1, -0.1],
  round: [-1.3, 0, -0.1],
  square: [-0.6, -0.8, 0.8],
  heart: [0.2, 1.4, -1.4],
  diamond: [0.3, -0.7, -0.8],
  triangle: [0.3, -1.6, 1.6],
};

/** An eye with no feature this many SDs from the norm is almond-shaped. */
const MIN_DISTINCT_EYE_SCORE = 1;

/** Takes length, forehead width and jaw width in SDs; returns the nearest shape and the runner-up. */
export function classifyFaceShape(scores: Vector): [FaceShape, FaceShape] {
  return findNearestTwo(FACE_SHAPES, FACE_PROTOTYPES, scores);
}

/** Takes scores in SDs. Landmarks do not show the lid crease, so `monolid` is only ever the member's choice. */
export function classifyEyeShape(scores: { aspectRatio: number; tilt: number; lidHeight: number }): EyeShape {
  const evidence: [EyeShape, number][] = [
    ['almond', MIN_DISTINCT_EYE_SCORE],
    ['round', scores.aspectRatio],
    ['upturned', scores.tilt],
    ['downturned', -scores.tilt],
    ['hooded', -scores.lidHeight],
  ];
  const [eyeShape] = evidence.reduce((strongest, candidate) =>
    candidate[1] > strongest[1] ? candidate : strongest,
  );
  return eyeShape;
}

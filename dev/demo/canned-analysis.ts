import { getPoint, interpolatePoint } from '@tonelle/engine/face-chart/curves';
import { REFERENCE_ARCHETYPE_IDS } from '@tonelle/engine/face-chart/reference-archetypes';
import { REFERENCE_FACES } from '@tonelle/engine/face-chart/reference-faces';
import type { Point } from '@tonelle/engine/schemas/primitives';
import type { ScanResult } from '@tonelle/engine/schemas/scan';
import type { CheckGeometry, Scores } from '@tonelle/engine/schemas/skin-check';
import type { SkinDepth } from '@tonelle/engine/schemas/vocabulary';
import type { Portrait } from '../portraits/render-portrait';

export const CANNED_CONFIDENCE = 0.92;
export const CANNED_SCORES: Required<Scores> = { hydration: 72, texture: 68, pores: 61, aging: 84 };

type ColorTraits = Pick<ScanResult, 'undertone' | 'contrast' | 'secondaryArchetypeId'>;

const COLOR_TRAITS: Record<SkinDepth, ColorTraits> = {
  very_fair: { undertone: 'cool', contrast: 'low', secondaryArchetypeId: 'light-spring' },
  fair: { undertone: 'warm', contrast: 'medium', secondaryArchetypeId: 'light-spring' },
  light: { undertone: 'neutral', contrast: 'high', secondaryArchetypeId: 'bright-spring' },
  medium: { undertone: 'warm', contrast: 'medium', secondaryArchetypeId: 'warm-autumn' },
  tan: { undertone: 'olive', contrast: 'medium', secondaryArchetypeId: 'deep-autumn' },
  deep: { undertone: 'warm', contrast: 'medium', secondaryArchetypeId: 'deep-winter' },
  very_deep: { undertone: 'cool', contrast: 'high', secondaryArchetypeId: 'cool-winter' },
};

/** Returns fixed traits, with the landmarks and coloring that `portrait` was drawn from. */
export function createCannedScanResult(
  portrait: Portrait,
  skinDepth: SkinDepth,
  traits: Partial<ScanResult> = {},
): ScanResult {
  const faceShape = traits.faceShape ?? REFERENCE_FACES[skinDepth].faceShape;
  return {
    ...COLOR_TRAITS[skinDepth],
    archetypeId: REFERENCE_ARCHETYPE_IDS[skinDepth],
    faceShape,
    secondaryFaceShape: faceShape === 'oval' ? 'heart' : 'oval',
    faceRatios: { length: 1.2, forehead: 0.85, jaw: 0.8 },
    eyeShape: REFERENCE_FACES[skinDepth].eyeShape,
    skinDepth,
    skinType: 'combination',
    concerns: [
      { type: 'dryness', severity: 'moderate' },
      { type: 'visible_pores', severity: 'mild' },
      { type: 'fine_lines', severity: 'mild' },
    ],
    coloring: portrait.coloring,
    landmarks: portrait.landmarks,
    photoSize: portrait.size,
    ...traits,
  };
}

function roundPoint([x, y]: Point): Point {
  return [Math.round(x), Math.round(y)];
}

/** Returns regions whose corners are face mesh landmarks of `portrait`. */
export function createCannedGeometry({ landmarks, size }: Portrait): CheckGeometry {
  function getMidpoint(firstIndex: number, secondIndex: number): Point {
    return roundPoint(
      interpolatePoint(getPoint(landmarks, firstIndex), getPoint(landmarks, secondIndex), 0.5),
    );
  }
  function getPolygon(...landmarkIndices: number[]): Point[] {
    return landmarkIndices.map((index) => roundPoint(getPoint(landmarks, index)));
  }
  return {
    photoSize: size,
    eyeCenters: [getMidpoint(33, 133), getMidpoint(362, 263)],
    regions: {
      forehead: [getPolygon(67, 109, 10, 338, 297, 299, 337, 9, 108, 69)],
      cheeks: [getPolygon(117, 118, 101, 36, 205, 187, 123), getPolygon(346, 347, 330, 266, 425, 411, 352)],
      nose: [getPolygon(196, 197, 419, 363, 4, 134)],
      underEyes: [
        getPolygon(31, 229, 231, 120, 119, 118, 117),
        getPolygon(261, 449, 451, 349, 348, 347, 346),
      ],
    },
  };
}

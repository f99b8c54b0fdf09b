import {
  SEASONAL_ARCHETYPE_IDS,
  type ContrastLevel,
  type SeasonalArchetypeId,
  type SkinDepth,
  type Undertone,
} from '@tonelle/engine/schemas/vocabulary';
import { findNearestTwo, type Vector } from './nearest-prototype';

/** In SDs: about a quarter of people lie beyond this on each side. */
const MIN_DISTINCT_SCORE = 0.7;
/** In SDs: how much more golden than saturated olive skin is. */
const MIN_OLIVE_GAP = 1;

/** The lowest CIELAB lightness of each depth, lightest first. */
const MIN_DEPTH_LIGHTNESS: readonly [SkinDepth, number][] = [
  ['very_fair', 76],
  ['fair', 69],
  ['light', 62],
  ['medium', 55],
  ['tan', 46],
  ['deep', 35],
];

/** Warmth, lightness and clarity in SDs. Each archetype has one dominant quality and one secondary. */
const ARCHETYPE_PROTOTYPES: Record<SeasonalArchetypeId, Vector> = {
  'bright-spring': [0.5, 0, 1],
  'warm-spring': [1, 0.3, 0.3],
  'light-spring': [0.5, 1, 0],
  'light-summer': [-0.5, 1, 0],
  'cool-summer': [-1, 0.3, -0.3],
  'soft-summer': [-0.5, 0, -1],
  'soft-autumn': [0.5, 0, -1],
  'warm-autumn': [1, -0.3, -0.3],
  'deep-autumn': [0.5, -1, 0],
  'deep-winter': [-0.5, -1, 0],
  'cool-winter': [-1, -0.3, 0.3],
  'bright-winter': [-0.5, 0, 1],
};

/** Takes scores in SDs. Olive skin is on the yellow side, yet grayer than golden skin usually is. */
export function classifyUndertone({
  goldenness,
  saturation,
}: {
  goldenness: number;
  saturation: number;
}): Undertone {
  if (goldenness >= 0 && goldenness - saturation >= MIN_OLIVE_GAP) return 'olive';
  if (goldenness >= MIN_DISTINCT_SCORE) return 'warm';
  return goldenness <= -MIN_DISTINCT_SCORE ? 'cool' : 'neutral';
}

export function classifySkinDepth(skinLightness: number): SkinDepth {
  return MIN_DEPTH_LIGHTNESS.find(([, minLightness]) => skinLightness >= minLightness)?.[0] ?? 'very_deep';
}

export function classifyContrast(contrastScore: number): ContrastLevel {
  if (contrastScore >= MIN_DISTINCT_SCORE) return 'high';
  return contrastScore <= -MIN_DISTINCT_SCORE ? 'low' : 'medium';
}

/** Takes warmth, lightness and clarity in SDs; returns the nearest archetype and the runner-up. */
export function classifyArchetype(scores: Vector): [SeasonalArchetypeId, SeasonalArchetypeId] {
  return findNearestTwo(SEASONAL_ARCHETYPE_IDS, ARCHETYPE_PROTOTYPES, scores);
}

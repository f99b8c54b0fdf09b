import {
  SEASONAL_ARCHETYPE_IDS,
  type ContrastLevel,
  type SeasonalArchetypeId,
  type SkinDepth,
  type Undertone,
} from '@tonelle/engine/schemas/vocabulary';
import { findNearestTwo, type Vector } from './nearest-prototype';

/** In SDs: about half of people lie within this distance of the center. */
const MIN_DISTINCT_SCORE = 0.7;
/** In SDs. Above 0, because yellow skin is usually more saturated than average. */
const MIN_WARM_SATURATION = 0.45;

/** The lowest CIELAB lightness of each depth, lightest first. */
const MIN_DEPTH_LIGHTNESS: readonly [SkinDepth, number][] = [
  ['very_fair', 72],
  ['fair', 66],
  ['light', 60],
  ['medium', 53],
  ['tan', 44],
  ['deep', 32],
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

/** Takes scores in SDs. Olive skin is as yellow as warm skin, but grayer. */
export function classifyUndertone(warmth: number, saturation: number): Undertone {
  if (warmth >= MIN_DISTINCT_SCORE) return saturation < MIN_WARM_SATURATION ? 'olive' : 'warm';
  return warmth <= -MIN_DISTINCT_SCORE ? 'cool' : 'neutral';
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

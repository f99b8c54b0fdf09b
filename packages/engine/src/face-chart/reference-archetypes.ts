import type { SeasonalArchetypeId, SkinDepth } from '../schemas/vocabulary';

/** The archetype that suits each reference face's coloring. */
export const REFERENCE_ARCHETYPE_IDS: Record<SkinDepth, SeasonalArchetypeId> = {
  very_fair: 'light-summer',
  fair: 'warm-spring',
  light: 'bright-winter',
  medium: 'soft-autumn',
  tan: 'warm-autumn',
  deep: 'deep-autumn',
  very_deep: 'deep-winter',
};

import type { ConcernType } from '@tonelle/engine/schemas/vocabulary';

/** `sign` says what the scan looks for, and `advice` what helps. Neither is a diagnosis. */
export const CONCERN_TEXT: Record<ConcernType, { sign: string; advice: string }> = {
  breakouts: {
    sign: 'Small spots that are redder than the skin around them.',
    advice: 'Cleanse gently, and give one treatment several weeks.',
  },
  redness: {
    sign: 'Cheeks or nose that look flushed.',
    advice: 'Lukewarm water and fragrance-free products keep skin calmer.',
  },
  dryness: {
    sign: 'Skin that feels tight or reflects little light.',
    advice: 'Moisturize while your skin is still damp.',
  },
  shine: {
    sign: 'A glossy forehead and nose.',
    advice: 'Blot instead of washing again, and keep moisturizer light.',
  },
  visible_pores: {
    sign: 'Pores that show on and beside the nose.',
    advice: 'They look smaller when you cleanse every evening.',
  },
  uneven_texture: {
    sign: 'Cheeks that look a little rough or bumpy.',
    advice: 'Steady hydration smooths more than scrubbing does.',
  },
  uneven_tone: {
    sign: 'Patches that differ in color. Freckles and moles don’t count.',
    advice: 'Daily sunscreen does the most to even them.',
  },
  dark_circles: {
    sign: 'Under-eyes that look deeper in tone than the cheeks.',
    advice: 'They often run in families. Sleep and a cool compress can help.',
  },
  fine_lines: {
    sign: 'Faint lines around the eyes or on the forehead.',
    advice: 'Sunscreen and a good moisturizer soften their look.',
  },
};

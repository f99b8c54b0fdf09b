import type { Finish } from '../face-chart/makeup/layer';
import type { LookZone } from '../schemas/look-template';
import type { ConcernType, SkinType } from '../schemas/vocabulary';

export const SKIN_TYPE_ADVICE: Record<
  SkinType,
  { finish: Finish; preparation: string; base: string; setting: string }
> = {
  dry: {
    finish: 'dewy',
    preparation: 'Press in a rich moisturizer and give it two minutes to settle.',
    base: 'A dewy, hydrating formula moves with dry skin and won’t cling.',
    setting: 'Skip powder and finish with a hydrating mist.',
  },
  oily: {
    finish: 'matte',
    preparation: 'Use a light gel moisturizer, then a thin layer of mattifying primer.',
    base: 'Thin layers of a soft-matte formula last longest on oily skin.',
    setting: 'Press on loose powder, and blot later instead of adding more.',
  },
  combination: {
    finish: 'satin',
    preparation: 'Moisturize your cheeks well and prime only the forehead, nose and chin.',
    base: 'A satin formula suits both the drier and the shinier parts of combination skin.',
    setting: 'Powder the T-zone and leave your cheeks fresh.',
  },
  normal: {
    finish: 'satin',
    preparation: 'Smooth on your usual moisturizer and let it sink in for a minute.',
    base: 'Balanced skin needs little: a satin formula lets it show through.',
    setting: 'A light mist is enough to hold everything in place.',
  },
  sensitive: {
    finish: 'satin',
    preparation: 'Start with a fragrance-free moisturizer and freshly washed brushes.',
    base: 'Press instead of rubbing, and choose a fragrance-free formula for sensitive skin.',
    setting: 'Set with a little mineral powder and skip scented sprays.',
  },
};

/** What a concern adds to the preparation, and to the step for `zone`. */
export const CONCERN_ADVICE: Record<ConcernType, { preparation: string; zone: LookZone; tip: string }> = {
  breakouts: {
    preparation: 'Choose non-comedogenic formulas.',
    zone: 'base',
    tip: 'Dot extra cover only on blemishes.',
  },
  redness: {
    preparation: 'A little green primer calms any redness.',
    zone: 'blush',
    tip: 'Go lightly, since your cheeks bring color of their own.',
  },
  dryness: {
    preparation: 'Tap balm onto any dry patches.',
    zone: 'lips',
    tip: 'A layer of balm first keeps it smooth.',
  },
  shine: {
    preparation: 'Blot with a tissue before you begin.',
    zone: 'highlight',
    tip: 'Go lightest wherever you tend to shine.',
  },
  visible_pores: {
    preparation: 'Press blurring primer in beside the nose.',
    zone: 'base',
    tip: 'Stipple over pores instead of sweeping.',
  },
  uneven_texture: {
    preparation: 'A smoothing primer evens the surface.',
    zone: 'highlight',
    tip: 'A balm looks smoother on texture than glitter.',
  },
  uneven_tone: {
    preparation: 'Tap corrector over any darker patches.',
    zone: 'base',
    tip: 'Add a second thin layer only where tone varies.',
  },
  dark_circles: {
    preparation: 'Pat on eye cream, then a touch of peach or orange corrector.',
    zone: 'under_eyes',
    tip: 'With corrector underneath, you need very little.',
  },
  fine_lines: {
    preparation: 'A hydrating serum plumps fine lines.',
    zone: 'under_eyes',
    tip: 'Leave it unpowdered, so it doesn’t settle.',
  },
};

import type { TraitName } from '@tonelle/engine/profile/corrections';
import type {
  ContrastLevel,
  EyeShape,
  FaceShape,
  SkinType,
  Undertone,
} from '@tonelle/engine/schemas/vocabulary';

export const TRAIT_TITLES: Record<TraitName, string> = {
  archetypeId: 'Color archetype',
  undertone: 'Undertone',
  contrast: 'Contrast',
  faceShape: 'Face shape',
  eyeShape: 'Eye shape',
  skinType: 'Skin type',
};

export const TRAIT_EFFECTS: Record<TraitName, string> = {
  archetypeId: 'Your palette, picks, looks and lessons follow your choice.',
  undertone: 'Your foundation and color picks follow your choice.',
  contrast: 'Contrast tells you how far apart the colors of an outfit can be.',
  faceShape: 'Blush, contour, brows and hairstyles follow your choice.',
  eyeShape: 'Liner and shadow placement follow your choice.',
  skinType: 'Skincare suggestions and makeup prep follow your choice.',
};

export const FACE_SHAPE_SIGNS: Record<FaceShape, string> = {
  oval: 'Your face is a little longer than it is wide, and tapers gently to the jaw.',
  round: 'Your face is nearly as wide as it is long, with soft curves.',
  square: 'Your jaw is about as wide as your forehead, with straight sides.',
  heart: 'Your forehead is wider than your jaw, which tapers to the chin.',
  oblong: 'Your face is clearly longer than it is wide, with an even width.',
  diamond: 'Your cheekbones are the widest point, with a narrower forehead and jaw.',
  triangle: 'Your jaw is strong, and your face narrows toward the temples.',
};

export const EYE_SHAPE_SIGNS: Record<EyeShape, string> = {
  almond: 'Your eyes are wider than they are tall, and taper at both corners.',
  round: 'Your eyes open tall for their width, so much of the iris shows.',
  upturned: 'Your outer corners sit higher than the inner ones.',
  downturned: 'Your outer corners sit level with the inner ones, or below them.',
  hooded: 'Your brow sits close to your lashes, so little of the lid shows.',
  monolid: 'Your lids are smooth, with little or no crease. A scan can’t see this.',
};

export const CONTRAST_SIGNS: Record<ContrastLevel, string> = {
  low: 'Your features are close to your skin in depth, so tonal outfits suit you.',
  medium: 'Your features stand out gently, so one light and one mid tone suit you.',
  high: 'Your features stand out sharply, so light and dark together suit you.',
};

export const UNDERTONE_SIGNS: Record<Undertone, string> = {
  warm: 'Golden or peachy. Gold jewelry and cream flatter you.',
  cool: 'Pink, red or bluish. Silver and pure white flatter you.',
  neutral: 'An even mix. Gold and silver both work.',
  olive: 'A soft green-gray cast. Foundation often looks too pink or orange.',
};

export const UNDERTONE_REASONS: Record<Undertone, string> = {
  warm: 'In balanced light, your skin reads more golden than most skin of its depth.',
  cool: 'In balanced light, your skin reads rosier than most skin of its depth.',
  neutral: 'In balanced light, your skin reads midway between golden and rosy.',
  olive: 'In balanced light, your skin reads golden with a soft, muted cast.',
};

export const SKIN_TYPE_SIGNS: Record<SkinType, string> = {
  dry: 'Tight after washing, and sometimes flaky.',
  oily: 'Shiny all over by midday.',
  combination: 'A shiny forehead and nose, with drier cheeks.',
  normal: 'Comfortable most days, neither tight nor shiny.',
  sensitive: 'Stings or flushes with new products.',
};

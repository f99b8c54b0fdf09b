import type {
  AgeBand,
  ConcernType,
  ContrastLevel,
  EyeShape,
  FaceShape,
  Goal,
  LessonKind,
  LookCategory,
  Metric,
  Period,
  ProductCategory,
  Severity,
  SkillLevel,
  SkinDepth,
  SkinType,
  Undertone,
} from './vocabulary';

export const AGE_BAND_LABELS: Record<AgeBand, string> = {
  '13-17': '13–17',
  '18-29': '18–29',
  '30-44': '30–44',
  '45-59': '45–59',
  '60+': '60+',
};

export const SKILL_LEVEL_LABELS: Record<SkillLevel, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const GOAL_LABELS: Record<Goal, string> = {
  clear_skin: 'Clear skin',
  hydration: 'Hydration',
  even_tone: 'Even tone',
  smooth_texture: 'Smooth texture',
  sun_protection: 'Sun protection',
  fine_lines: 'Fine lines',
  everyday_makeup: 'Everyday makeup',
  occasion_makeup: 'Occasion makeup',
  creative_makeup: 'Creative makeup',
  sculpting: 'Sculpting',
};

export const FACE_SHAPE_LABELS: Record<FaceShape, string> = {
  oval: 'Oval',
  round: 'Round',
  square: 'Square',
  heart: 'Heart',
  oblong: 'Oblong',
  diamond: 'Diamond',
  triangle: 'Triangle',
};

export const EYE_SHAPE_LABELS: Record<EyeShape, string> = {
  almond: 'Almond',
  round: 'Round',
  upturned: 'Upturned',
  downturned: 'Downturned',
  hooded: 'Hooded',
  monolid: 'Monolid',
};

export const SKIN_TYPE_LABELS: Record<SkinType, string> = {
  dry: 'Dry',
  oily: 'Oily',
  combination: 'Combination',
  normal: 'Normal',
  sensitive: 'Sensitive',
};

export const UNDERTONE_LABELS: Record<Undertone, string> = {
  warm: 'Warm',
  cool: 'Cool',
  neutral: 'Neutral',
  olive: 'Olive',
};

export const SKIN_DEPTH_LABELS: Record<SkinDepth, string> = {
  very_fair: 'Very fair',
  fair: 'Fair',
  light: 'Light',
  medium: 'Medium',
  tan: 'Tan',
  deep: 'Deep',
  very_deep: 'Very deep',
};

export const CONTRAST_LABELS: Record<ContrastLevel, string> = { low: 'Low', medium: 'Medium', high: 'High' };

export const CONCERN_LABELS: Record<ConcernType, string> = {
  breakouts: 'Breakouts',
  redness: 'Redness',
  dryness: 'Dryness',
  shine: 'Shine',
  visible_pores: 'Visible pores',
  uneven_texture: 'Uneven texture',
  uneven_tone: 'Uneven tone',
  dark_circles: 'Dark circles',
  fine_lines: 'Fine lines',
};

export const SEVERITY_LABELS: Record<Severity, string> = {
  mild: 'Mild',
  moderate: 'Moderate',
  severe: 'Severe',
};

export const METRIC_LABELS: Record<Metric, string> = {
  hydration: 'Hydration',
  texture: 'Texture',
  pores: 'Pores',
  aging: 'Fine lines',
};

export const PERIOD_LABELS: Record<Period, string> = { AM: 'Morning', PM: 'Evening' };

export const PRODUCT_CATEGORY_LABELS: Record<ProductCategory, string> = {
  makeup_remover: 'Makeup remover',
  cleanser: 'Cleanser',
  mask: 'Mask',
  exfoliant: 'Exfoliant',
  toner: 'Toner',
  serum: 'Serum',
  eye_care: 'Eye care',
  treatment: 'Treatment',
  moisturizer: 'Moisturizer',
  face_oil: 'Face oil',
  lip_care: 'Lip care',
  sunscreen: 'Sunscreen',
  foundation: 'Foundation',
  concealer: 'Concealer',
  blush: 'Blush',
  contour: 'Contour',
  highlighter: 'Highlighter',
  eyeshadow: 'Eyeshadow',
  eyeliner: 'Eyeliner',
  mascara: 'Mascara',
  brow: 'Brow',
  lipstick: 'Lipstick',
  clothing_accent: 'Clothing accent',
  primer: 'Primer',
  powder: 'Powder',
  tool: 'Tool',
  other: 'Other',
};

export const LOOK_CATEGORY_LABELS: Record<LookCategory, string> = {
  natural: 'Everyday',
  date_night: 'Date night',
  creative: 'Creative',
};

export const LESSON_KIND_LABELS: Record<LessonKind, string> = {
  epic: 'Epic',
  article: 'Article',
  massage: 'Massage',
};

// Stored step ids and review fingerprints hold indexes into these lists: append, and never reorder.

export const AGE_BANDS = ['13-17', '18-29', '30-44', '45-59', '60+'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

export const SKILL_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type SkillLevel = (typeof SKILL_LEVELS)[number];

export const GOALS = [
  'clear_skin',
  'hydration',
  'even_tone',
  'smooth_texture',
  'sun_protection',
  'fine_lines',
  'everyday_makeup',
  'occasion_makeup',
  'creative_makeup',
  'sculpting',
] as const;
export type Goal = (typeof GOALS)[number];

export const FACE_SHAPES = ['oval', 'round', 'square', 'heart', 'oblong', 'diamond', 'triangle'] as const;
export type FaceShape = (typeof FACE_SHAPES)[number];

export const EYE_SHAPES = ['almond', 'round', 'upturned', 'downturned', 'hooded', 'monolid'] as const;
export type EyeShape = (typeof EYE_SHAPES)[number];

export const SKIN_TYPES = ['dry', 'oily', 'combination', 'normal', 'sensitive'] as const;
export type SkinType = (typeof SKIN_TYPES)[number];

export const UNDERTONES = ['warm', 'cool', 'neutral', 'olive'] as const;
export type Undertone = (typeof UNDERTONES)[number];

export const SKIN_DEPTHS = ['very_fair', 'fair', 'light', 'medium', 'tan', 'deep', 'very_deep'] as const;
export type SkinDepth = (typeof SKIN_DEPTHS)[number];

export const CONTRAST_LEVELS = ['low', 'medium', 'high'] as const;
export type ContrastLevel = (typeof CONTRAST_LEVELS)[number];

/** The archetypes that the analyzer assigns, in color-wheel order: adjacent entries are neighbors. */
export const SEASONAL_ARCHETYPE_IDS = [
  'bright-spring',
  'warm-spring',
  'light-spring',
  'light-summer',
  'cool-summer',
  'soft-summer',
  'soft-autumn',
  'warm-autumn',
  'deep-autumn',
  'deep-winter',
  'cool-winter',
  'bright-winter',
] as const;
export type SeasonalArchetypeId = (typeof SEASONAL_ARCHETYPE_IDS)[number];

export const CONCERN_TYPES = [
  'breakouts',
  'redness',
  'dryness',
  'shine',
  'visible_pores',
  'uneven_texture',
  'uneven_tone',
  'dark_circles',
  'fine_lines',
] as const;
export type ConcernType = (typeof CONCERN_TYPES)[number];

export const SEVERITIES = ['mild', 'moderate', 'severe'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const METRICS = ['hydration', 'texture', 'pores', 'aging'] as const;
export type Metric = (typeof METRICS)[number];

export const CHECK_QUALITIES = ['ok', 'low_light', 'blurred', 'not_comparable'] as const;
export type CheckQuality = (typeof CHECK_QUALITIES)[number];

/** How a `not_comparable` check differs from the member's baseline. `covered` needs no baseline. */
export const BASELINE_MISMATCHES = [
  'darker',
  'brighter',
  'light_color',
  'light_direction',
  'closer',
  'farther',
  'sharper',
  'covered',
  'uncovered',
] as const;
export type BaselineMismatch = (typeof BASELINE_MISMATCHES)[number];

export const PERIODS = ['AM', 'PM'] as const;
export type Period = (typeof PERIODS)[number];

/** The captures of a full scan, in capture order. */
export const SCAN_CAPTURE_KINDS = ['face_shape', 'white_balance', 'cheek', 'jaw', 'wrist', 'skin'] as const;
export type ScanCaptureKind = (typeof SCAN_CAPTURE_KINDS)[number];

export const CAPTURE_KINDS = [...SCAN_CAPTURE_KINDS, 'daily_check'] as const;
export type CaptureKind = (typeof CAPTURE_KINDS)[number];

export const CAPTURE_ERROR_CODES = [
  'unreadable_image',
  'image_too_large',
  'low_light',
  'overexposed',
  'no_face',
  'multiple_faces',
  'face_too_small',
  'blurred',
  'not_frontal',
  'not_neutral',
  'grayscale_image',
  'low_confidence',
  'analysis_error',
] as const;
export type CaptureErrorCode = (typeof CAPTURE_ERROR_CODES)[number];

/** In layering order. */
export const SKINCARE_CATEGORIES = [
  'makeup_remover',
  'cleanser',
  'mask',
  'exfoliant',
  'toner',
  'serum',
  'eye_care',
  'treatment',
  'moisturizer',
  'face_oil',
  'lip_care',
  'sunscreen',
] as const;
export type SkincareCategory = (typeof SKINCARE_CATEGORIES)[number];

export const COLOR_CATEGORIES = [
  'foundation',
  'concealer',
  'blush',
  'contour',
  'highlighter',
  'eyeshadow',
  'eyeliner',
  'mascara',
  'brow',
  'lipstick',
  'clothing_accent',
] as const;
export type ColorCategory = (typeof COLOR_CATEGORIES)[number];

export const PRODUCT_CATEGORIES = [
  ...SKINCARE_CATEGORIES,
  ...COLOR_CATEGORIES,
  'primer',
  'powder',
  'tool',
  'other',
] as const;
export type ProductCategory = (typeof PRODUCT_CATEGORIES)[number];

export const LOOK_CATEGORIES = ['natural', 'date_night', 'creative'] as const;
export type LookCategory = (typeof LOOK_CATEGORIES)[number];

export const LESSON_KINDS = ['epic', 'article', 'massage'] as const;
export type LessonKind = (typeof LESSON_KINDS)[number];

export const REMINDER_TYPES = ['routine', 'skin_check', 'uv_reapply', 'rescan', 'tip'] as const;

export const HARSH_ACTIVES = ['retinoid', 'exfoliating_acid', 'hydroquinone', 'other_irritant'] as const;
export type HarshActive = (typeof HARSH_ACTIVES)[number];

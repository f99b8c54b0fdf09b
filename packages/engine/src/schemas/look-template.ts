import { z } from 'zod';
import { contentIdSchema, createRequiredTextSchema, createTextSchema, mediaKeySchema } from './primitives';
import { FACE_SHAPES, LOOK_CATEGORIES } from './vocabulary';

export const LOOK_ZONES = [
  'base',
  'under_eyes',
  'contour',
  'blush',
  'highlight',
  'brows',
  'lids',
  'crease',
  'inner_corners',
  'lower_lash_line',
  'liner',
  'lashes',
  'lips',
] as const;
export type LookZone = (typeof LOOK_ZONES)[number];

export const LOOK_ZONE_LABELS: Record<LookZone, string> = {
  base: 'Base',
  under_eyes: 'Under eyes',
  contour: 'Contour',
  blush: 'Blush',
  highlight: 'Highlight',
  brows: 'Brows',
  lids: 'Lids',
  crease: 'Crease',
  inner_corners: 'Inner corners',
  lower_lash_line: 'Lower lash line',
  liner: 'Liner',
  lashes: 'Lashes',
  lips: 'Lips',
};

/** A template names a role; the member's archetype and skin depth turn it into a shade for the step's zone. */
const COLOR_ROLES = ['natural', 'soft', 'rich', 'deep', 'accent', 'second_accent', 'metallic'] as const;
export type ColorRole = (typeof COLOR_ROLES)[number];

export const COLOR_ROLE_LABELS: Record<ColorRole, string> = {
  natural: 'Close to natural',
  soft: 'Soft',
  rich: 'Rich',
  deep: 'Deep',
  accent: 'Accent color',
  second_accent: 'Second accent',
  metallic: 'Metallic',
};

export const INTENSITIES = ['sheer', 'medium', 'bold'] as const;
export type Intensity = (typeof INTENSITIES)[number];

export const INTENSITY_LABELS: Record<Intensity, string> = { sheer: 'Sheer', medium: 'Medium', bold: 'Bold' };

const TECHNIQUES = [
  'classic',
  'freckled',
  'draped',
  'sun_kissed',
  'dotted',
  'smoky',
  'halo',
  'winged',
  'double_wing',
  'floating',
  'blotted',
  'glossy',
  'ombre',
] as const;
export type Technique = (typeof TECHNIQUES)[number];

export const TECHNIQUE_LABELS: Record<Technique, string> = {
  classic: 'Classic',
  freckled: 'Faux freckles',
  draped: 'Draped to the temple',
  sun_kissed: 'Across the nose',
  dotted: 'Dotted',
  smoky: 'Smoky',
  halo: 'Center of the lid',
  winged: 'Winged',
  double_wing: 'Double wing',
  floating: 'Floating line',
  blotted: 'Blotted',
  glossy: 'Glossy',
  ombre: 'Ombré',
};

/** The techniques that the face chart can draw in each zone. */
export const ZONE_TECHNIQUES: Record<LookZone, readonly Technique[]> = {
  base: ['classic'],
  under_eyes: ['classic'],
  contour: ['classic', 'freckled'],
  blush: ['classic', 'draped', 'sun_kissed'],
  highlight: ['classic', 'dotted'],
  brows: ['classic'],
  lids: ['classic', 'smoky', 'halo', 'winged'],
  crease: ['classic'],
  inner_corners: ['classic'],
  lower_lash_line: ['classic', 'dotted'],
  liner: ['classic', 'smoky', 'winged', 'double_wing', 'floating'],
  lashes: ['classic'],
  lips: ['classic', 'blotted', 'glossy', 'ombre'],
};

const lookStepSchema = z
  .object({
    title: createRequiredTextSchema(80),
    text: createRequiredTextSchema(600),
    zone: z.enum(LOOK_ZONES),
    technique: z.enum(TECHNIQUES),
    colorRole: z.enum(COLOR_ROLES),
    intensity: z.enum(INTENSITIES),
    imageKey: mediaKeySchema.nullable(),
  })
  .refine((step) => ZONE_TECHNIQUES[step.zone].includes(step.technique), {
    path: ['technique'],
    error: 'Choose a technique that fits this zone',
  });
export type LookStep = z.infer<typeof lookStepSchema>;

export const lookTemplateSchema = z.object({
  id: contentIdSchema,
  title: createRequiredTextSchema(60),
  summary: createTextSchema(300),
  category: z.enum(LOOK_CATEGORIES),
  durationMin: z.int().min(1).max(120),
  /** An empty list matches everyone. */
  archetypeIds: z.array(contentIdSchema).max(50),
  /** An empty list matches everyone. */
  faceShapes: z.array(z.enum(FACE_SHAPES)).max(FACE_SHAPES.length),
  steps: z.array(lookStepSchema).min(1, 'Add at least one step').max(20),
  published: z.boolean(),
});
export type LookTemplate = z.infer<typeof lookTemplateSchema>;

export const favoriteLookSchema = z.object({ isFavorite: z.boolean() });

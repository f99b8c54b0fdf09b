import { z } from 'zod';
import {
  contentIdSchema,
  createRequiredTextSchema,
  createTextSchema,
  hexColorSchema,
  mediaKeySchema,
} from './primitives';

const MIN_PUBLISHED_SWATCH_COUNT = 5;
export const MAX_MOODBOARD_IMAGE_COUNT = 12;

/** The hairstyles that the face chart can draw. */
export const HAIR_STYLE_IDS = [
  'sleek-bun',
  'pixie',
  'textured-crop',
  'chin-bob',
  'long-bob',
  'curtain-bangs',
  'full-fringe',
  'long-layers',
  'side-swept-waves',
  'shoulder-curls',
  'rounded-afro',
  'box-braids',
] as const;
export type HairStyleId = (typeof HAIR_STYLE_IDS)[number];

export const HAIR_STYLE_LABELS: Record<HairStyleId, string> = {
  'sleek-bun': 'Sleek bun',
  pixie: 'Pixie',
  'textured-crop': 'Textured crop',
  'chin-bob': 'Chin-length bob',
  'long-bob': 'Long bob',
  'curtain-bangs': 'Curtain bangs',
  'full-fringe': 'Full fringe',
  'long-layers': 'Long layers',
  'side-swept-waves': 'Side-swept waves',
  'shoulder-curls': 'Shoulder curls',
  'rounded-afro': 'Rounded afro',
  'box-braids': 'Box braids',
};

/** Where look generation uses a swatch. */
export const SWATCH_ROLES = ['lip', 'cheek', 'eye', 'neutral', 'accent', 'metal'] as const;
export type SwatchRole = (typeof SWATCH_ROLES)[number];

export const SWATCH_ROLE_LABELS: Record<SwatchRole, string> = {
  lip: 'Lips',
  cheek: 'Cheeks',
  eye: 'Eyes',
  neutral: 'Neutrals',
  accent: 'Accents',
  metal: 'Metals',
};

const namedColorSchema = z.object({ name: createRequiredTextSchema(40), hex: hexColorSchema });
export type NamedColor = z.infer<typeof namedColorSchema>;

const swatchSchema = namedColorSchema.extend({ role: z.enum(SWATCH_ROLES) });
export type Swatch = z.infer<typeof swatchSchema>;

export const archetypeSchema = z
  .object({
    id: contentIdSchema,
    name: createRequiredTextSchema(40),
    /** For example "Warm, muted and gentle." */
    tagline: createTextSchema(80),
    description: createTextSchema(600),
    palette: z.array(swatchSchema).max(48),
    moodboardKeys: z.array(mediaKeySchema).max(MAX_MOODBOARD_IMAGE_COUNT),
    celebrityMatches: z.array(createRequiredTextSchema(80)).max(24),
    hairStyleIds: z.array(z.enum(HAIR_STYLE_IDS)).max(HAIR_STYLE_IDS.length),
    hairColors: z.array(namedColorSchema).max(12),
    published: z.boolean(),
  })
  .refine((archetype) => !archetype.published || archetype.palette.length >= MIN_PUBLISHED_SWATCH_COUNT, {
    path: ['palette'],
    error: `Add at least ${MIN_PUBLISHED_SWATCH_COUNT} swatches before publishing`,
  });
export type Archetype = z.infer<typeof archetypeSchema>;

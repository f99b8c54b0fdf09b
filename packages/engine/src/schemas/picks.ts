import { z } from 'zod';
import { contentIdSchema } from './primitives';
import { productSchema } from './product';
import { UNDERTONES } from './vocabulary';

export const PICK_CATEGORIES = ['foundation', 'lipstick', 'blush', 'eyeshadow', 'clothing_accent'] as const;
export type PickCategory = (typeof PICK_CATEGORIES)[number];

/** The phone sends its traits, so that a correction applies before it has synced. */
export const picksQuerySchema = z.object({
  archetypeId: contentIdSchema,
  undertone: z.enum(UNDERTONES),
  /** CIELAB lightness of the member's skin. */
  skinLightness: z
    .string()
    .regex(/^(100|\d{1,2})$/, 'skinLightness must be an integer from 0 to 100')
    .transform(Number),
});
export type PicksQuery = z.infer<typeof picksQuerySchema>;

const productPickSchema = z.object({ product: productSchema, reason: z.string() });
export type ProductPick = z.infer<typeof productPickSchema>;

/** Each list starts with its best match. */
export const picksSchema = z.record(z.enum(PICK_CATEGORIES), z.array(productPickSchema));
export type Picks = z.infer<typeof picksSchema>;

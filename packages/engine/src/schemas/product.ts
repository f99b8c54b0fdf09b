import { z } from 'zod';
import {
  antiAgingAnswerCheck,
  contentIdSchema,
  createRequiredTextSchema,
  createTextSchema,
  hexColorSchema,
  mediaKeySchema,
  webUrlSchema,
} from './primitives';
import { CONCERN_TYPES, PRODUCT_CATEGORIES, SKIN_TYPES, UNDERTONES } from './vocabulary';

export const MAX_PRODUCT_NAME_LENGTH = 300;
export const MAX_INGREDIENT_LENGTH = 120;
const MAX_KEY_INGREDIENT_COUNT = 20;

export const productSchema = z
  .object({
    id: contentIdSchema,
    name: createRequiredTextSchema(MAX_PRODUCT_NAME_LENGTH),
    brand: createTextSchema(120),
    category: z.enum(PRODUCT_CATEGORIES),
    description: createTextSchema(1000),
    keyIngredients: z
      .array(createRequiredTextSchema(MAX_INGREDIENT_LENGTH))
      .max(MAX_KEY_INGREDIENT_COUNT, `Keep this to ${MAX_KEY_INGREDIENT_COUNT} or fewer`),
    shadeHex: hexColorSchema.nullable(),
    price: z.number().min(0).max(100_000_000).nullable(),
    currency: z.string().regex(/^[A-Z]{3}$/, 'Use a three-letter currency code such as USD'),
    linkUrl: webUrlSchema,
    imageKey: mediaKeySchema.nullable(),
    /** An empty list suits everyone. */
    suitsSkinTypes: z.array(z.enum(SKIN_TYPES)).max(SKIN_TYPES.length),
    /** An empty list suits everyone. */
    suitsUndertones: z.array(z.enum(UNDERTONES)).max(UNDERTONES.length),
    targetConcerns: z.array(z.enum(CONCERN_TYPES)).max(CONCERN_TYPES.length),
    /** Null until an editor decides. */
    isAntiAging: z.boolean().nullable(),
    published: z.boolean(),
  })
  .check(antiAgingAnswerCheck);
export type Product = z.infer<typeof productSchema>;

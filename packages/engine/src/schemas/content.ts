import { z } from 'zod';
import { archetypeSchema } from './archetype';
import { lessonSchema, tipSchema } from './lesson';
import { lookTemplateSchema } from './look-template';
import { productSchema } from './product';

export const contentBundleSchema = z.object({
  archetypes: z.array(archetypeSchema),
  products: z.array(productSchema),
  looks: z.array(lookTemplateSchema),
  lessons: z.array(lessonSchema),
  tips: z.array(tipSchema),
});
export type ContentBundle = z.infer<typeof contentBundleSchema>;

export const CONTENT_KINDS = ['archetypes', 'products', 'looks', 'lessons', 'tips'] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];
export type ContentItem<Kind extends ContentKind = ContentKind> = ContentBundle[Kind][number];

import type { z } from 'zod';
import { archetypeSchema } from '../schemas/archetype';
import type { ContentItem, ContentKind } from '../schemas/content';
import { lessonSchema, tipSchema } from '../schemas/lesson';
import { lookTemplateSchema } from '../schemas/look-template';
import { productSchema } from '../schemas/product';

export const CONTENT_SCHEMAS: { [Kind in ContentKind]: z.ZodType<ContentItem<Kind>> } = {
  archetypes: archetypeSchema,
  products: productSchema,
  looks: lookTemplateSchema,
  lessons: lessonSchema,
  tips: tipSchema,
};

const MEDIA_KEY_GETTERS: { [Kind in ContentKind]: (item: ContentItem<Kind>) => (string | null)[] } = {
  archetypes: (archetype) => archetype.moodboardKeys,
  products: (product) => [product.imageKey],
  looks: (look) => look.steps.map((step) => step.imageKey),
  lessons: (lesson) => [lesson.coverKey, lesson.videoKey],
  tips: () => [],
};

export function getContentTitle(item: ContentItem): string {
  return 'name' in item ? item.name : item.title;
}

export function listMediaKeys<Kind extends ContentKind>(kind: Kind, item: ContentItem<Kind>): string[] {
  return MEDIA_KEY_GETTERS[kind](item).filter((key) => key !== null);
}

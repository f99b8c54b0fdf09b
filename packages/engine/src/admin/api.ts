import { z } from 'zod';
import { CONTENT_KINDS, type ContentItem, type ContentKind } from '../schemas/content';
import { contentIdSchema, createTextSchema, timestampSchema } from '../schemas/primitives';
import {
  FACE_SHAPES,
  LESSON_KINDS,
  LOOK_CATEGORIES,
  PERIODS,
  PRODUCT_CATEGORIES,
  SKILL_LEVELS,
  SKIN_TYPES,
  UNDERTONES,
} from '../schemas/vocabulary';
import { CONTENT_SCHEMAS } from './content-items';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_VIDEO_MEGABYTES = 500;
export const MAX_IMAGE_MEGABYTES = 15;
export const MAX_SELECTION_COUNT = 20_000;
export const MAX_SEARCH_LENGTH = 100;
const PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 200;

export const editorSchema = z.object({ email: z.string().nullable() });

export const contentFilterSchema = z
  .object({
    search: createTextSchema(MAX_SEARCH_LENGTH),
    status: z.enum(['published', 'draft']),
    lessonKind: z.enum(LESSON_KINDS),
    category: z.enum([...PRODUCT_CATEGORIES, ...LOOK_CATEGORIES]),
    level: z.enum(SKILL_LEVELS),
    period: z.enum(PERIODS),
    archetypeId: contentIdSchema,
    faceShape: z.enum(FACE_SHAPES),
    skinType: z.enum(SKIN_TYPES),
    undertone: z.enum(UNDERTONES),
    antiAging: z.enum(['yes', 'no', 'unanswered']),
  })
  .partial();
export type ContentFilter = z.infer<typeof contentFilterSchema>;

export const listQuerySchema = contentFilterSchema.extend({
  page: z.coerce.number().int().min(1).max(100_000).default(1),
  pageSize: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
  sort: z.enum(['updated', 'title']).default('updated'),
});
export type ListQuery = z.infer<typeof listQuerySchema>;

export interface ContentRecord<Kind extends ContentKind = ContentKind> {
  item: ContentItem<Kind>;
  /** Increases with every change. */
  version: number;
  updatedAt: string;
  /** The editor's email address; null for starter content. */
  updatedBy: string | null;
}

export function createRecordSchema<Kind extends ContentKind>(kind: Kind): z.ZodType<ContentRecord<Kind>> {
  const itemSchema: z.ZodType<ContentItem> = CONTENT_SCHEMAS[kind];
  return z.object({
    item: itemSchema,
    version: z.int(),
    updatedAt: timestampSchema,
    updatedBy: z.string().nullable(),
  });
}

export interface ContentPage<Kind extends ContentKind = ContentKind> {
  records: ContentRecord<Kind>[];
  totalCount: number;
}

export function createPageSchema<Kind extends ContentKind>(kind: Kind): z.ZodType<ContentPage<Kind>> {
  return z.object({ records: z.array(createRecordSchema(kind)), totalCount: z.int() });
}

export const selectionSchema = z.object({ ids: z.array(contentIdSchema).max(MAX_SELECTION_COUNT) });

export const bulkUpdateSchema = selectionSchema.extend({
  changes: z.strictObject({ published: z.boolean(), isAntiAging: z.boolean() }).partial(),
});
export type BulkUpdate = z.infer<typeof bulkUpdateSchema>;

const contentLinkSchema = z.object({
  kind: z.enum(CONTENT_KINDS),
  lessonKind: z.enum(LESSON_KINDS).nullable(),
  id: contentIdSchema,
  title: z.string(),
});
export type ContentLink = z.infer<typeof contentLinkSchema>;

export const usagesSchema = z.object({
  usages: z.array(contentLinkSchema.extend({ willBeUnpublished: z.boolean() })),
  /** The selected archetypes that the color scan assigns. They cannot be deleted. */
  scanArchetypeIds: z.array(contentIdSchema),
});
export type Usages = z.infer<typeof usagesSchema>;

export const bulkResultSchema = z.object({
  changedCount: z.int(),
  /** The items that were left as they were, grouped by the validation message. */
  refusals: z.array(z.object({ reason: z.string(), count: z.int() })),
});
export type BulkResult = z.infer<typeof bulkResultSchema>;

export const overviewSchema = z.object({
  counts: z.array(
    contentLinkSchema
      .pick({ kind: true, lessonKind: true })
      .extend({ publishedCount: z.int(), draftCount: z.int() }),
  ),
  recentEdits: z.array(
    contentLinkSchema.extend({
      published: z.boolean(),
      updatedAt: timestampSchema,
      updatedBy: z.string().nullable(),
    }),
  ),
});
export type Overview = z.infer<typeof overviewSchema>;

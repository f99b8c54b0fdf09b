import { z } from 'zod';
import { productSchema } from '../../schemas/product';
import { BYTES_PER_MEGABYTE } from '../api';
import { EXPORT_FIELDS, IMPORT_FIELDS } from './import-fields';

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_IMPORT_COLUMN_COUNT = 250;
/** The header must be among this many rows at the top of the file. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** Values for new products whose row has no such column, or an empty cell. */
const importDefaultsSchema = z.object({
  brand: productSchema.shape.brand.default(''),
  category: productSchema.shape.category.nullable().default(null),
  currency: productSchema.shape.currency.default('USD'),
  /** Null links each product to a web search for its brand and name. */
  linkUrl: productSchema.shape.linkUrl.nullable().default(null),
  isAntiAging: productSchema.shape.isAntiAging.default(null),
});
export type ImportDefaults = z.infer<typeof importDefaultsSchema>;

const mappingSchema = z
  .array(z.enum(IMPORT_FIELDS).nullable())
  .max(MAX_IMPORT_COLUMN_COUNT)
  .refine(
    (mapping) => mapping.every((field, index) => field === null || mapping.indexOf(field) === index),
    'mapping must name each field at most once',
  );

export const importOptionsSchema = z.object({
  /** Null finds the header by its headings. */
  headerRowNumber: z.int().min(1).max(HEADER_SEARCH_ROW_COUNT).nullable().default(null),
  /** Null maps the columns by their headings. */
  mapping: mappingSchema.nullable().default(null),
  /** Null accepts both, and refuses a price such as 1,250 that reads either way. */
  decimalSeparator: z.enum(['.', ',']).nullable().default(null),
  shouldUpdateExisting: z.boolean().default(true),
  defaults: importDefaultsSchema.prefault({}),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const importRequestSchema = z.object({
  csv: z.string().max(MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE),
  options: importOptionsSchema.prefault({}),
});
export type ImportRequest = z.infer<typeof importRequestSchema>;

const plannedRowSchema = z.object({
  rowNumber: z.int(),
  action: z.enum(['create', 'update', 'keep']),
  product: productSchema,
  changedFields: z.array(z.enum(EXPORT_FIELDS)),
});
export type PlannedRow = z.infer<typeof plannedRowSchema>;

const rejectedRowSchema = z.object({ rowNumber: z.int(), name: z.string(), messages: z.array(z.string()) });
export type RejectedRow = z.infer<typeof rejectedRowSchema>;

export const importReportSchema = z.object({
  headerRowNumber: z.int(),
  columns: z.array(z.object({ header: z.string(), samples: z.array(z.string()) })),
  mapping: mappingSchema,
  counts: z.object({ create: z.int(), update: z.int(), keep: z.int() }),
  /** The first rows of each action. */
  sampleRows: z.array(plannedRowSchema),
  rejectedRows: z.array(rejectedRowSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;

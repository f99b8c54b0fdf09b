import { z } from 'zod';
import { localDateSchema } from '../dates/local-date';
import {
  contentIdSchema,
  createRequiredTextSchema,
  createTextSchema,
  datedIdSchema,
  webUrlSchema,
} from './primitives';
import { MAX_PRODUCT_NAME_LENGTH } from './product';
import { HARSH_ACTIVES, METRICS, PERIODS, SKINCARE_CATEGORIES } from './vocabulary';

export const MAX_STEPS_PER_PERIOD = 20;

/** A copy of a product's text, so that it outlives unpublishing. `productId` is null for the member's own product. */
export const productReferenceSchema = z.object({
  productId: contentIdSchema.nullable(),
  name: createRequiredTextSchema(MAX_PRODUCT_NAME_LENGTH),
  linkUrl: webUrlSchema.nullable(),
  isAntiAging: z.boolean(),
  /** Absent for the member's own product, and in records from version 1.0.0. */
  actives: z.array(z.enum(HARSH_ACTIVES)).max(HARSH_ACTIVES.length).optional(),
});
export type ProductReference = z.infer<typeof productReferenceSchema>;

export const routineStepSchema = z.object({
  period: z.enum(PERIODS),
  title: createRequiredTextSchema(60),
  category: z.enum(SKINCARE_CATEGORIES).nullable(),
  reason: createTextSchema(400),
  product: productReferenceSchema.nullable(),
  /** 0 is Sunday, as in `Date.getDay`. */
  weekdays: z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day').max(7),
  startedOn: localDateSchema,
  active: z.boolean(),
});
export type RoutineStep = z.infer<typeof routineStepSchema>;

export const routineOrderSchema = z.object({ stepIds: z.array(z.uuid()).max(100) });

/** The record id is `createDatedId(date, stepId)`. */
export const routineCompletionSchema = z.object({ done: z.boolean() });

/** What the routine was generated for, or the member last answered proposed changes for. */
export const routineReviewSchema = z.object({
  scanId: datedIdSchema,
  /** Encodes the traits and profile answers of that time. Without it only a rescan outdates the review. */
  fingerprint: z
    .string()
    .regex(/^[\d.]{1,100}$/)
    .optional(),
});
export type RoutineReview = z.infer<typeof routineReviewSchema>;

export const productSwitchSchema = z.object({
  stepId: z.uuid(),
  oldProduct: productReferenceSchema.nullable(),
  newProduct: productReferenceSchema,
  startedOn: localDateSchema,
  targetMetric: z.enum(METRICS),
  /** The day on which the step was paused or deleted while the verdict was running. */
  pausedOn: localDateSchema.optional(),
});
export type ProductSwitch = z.infer<typeof productSwitchSchema>;

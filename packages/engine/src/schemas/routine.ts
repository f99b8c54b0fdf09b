import { z } from 'zod';
import { localDateSchema } from '../dates/local-date';
import {
  contentIdSchema,
  createRequiredTextSchema,
  createTextSchema,
  datedIdSchema,
  webUrlSchema,
} from './primitives';
import { METRICS, PERIODS, SKINCARE_CATEGORIES } from './vocabulary';

export const MAX_STEPS_PER_PERIOD = 20;

/** A copy of a product's text, so that it outlives unpublishing. `productId` is null for the member's own product. */
export const productReferenceSchema = z.object({
  productId: contentIdSchema.nullable(),
  name: createRequiredTextSchema(300),
  linkUrl: webUrlSchema.nullable(),
  isAntiAging: z.boolean(),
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

/** The latest scan whose routine was generated, or whose proposed changes the member has answered. */
export const routineReviewSchema = z.object({ scanId: datedIdSchema });

export const productSwitchSchema = z.object({
  stepId: z.uuid(),
  oldProduct: productReferenceSchema.nullable(),
  newProduct: productReferenceSchema,
  startedOn: localDateSchema,
  targetMetric: z.enum(METRICS),
});
export type ProductSwitch = z.infer<typeof productSwitchSchema>;

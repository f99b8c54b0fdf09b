import { z } from 'zod';
import { localDateSchema } from '../dates/local-date';
import { imageSizeSchema, mediaKeySchema, pointSchema, timestampSchema } from './primitives';
import { BASELINE_MISMATCHES, CHECK_QUALITIES } from './vocabulary';

const scoreSchema = z.int().min(0).max(100);

export const scoresSchema = z.object({
  hydration: scoreSchema,
  texture: scoreSchema,
  pores: scoreSchema,
  /** Absent for members aged 13-17. */
  aging: scoreSchema.optional(),
});
export type Scores = z.infer<typeof scoresSchema>;

export const SKIN_REGIONS = ['forehead', 'cheeks', 'nose', 'underEyes'] as const;
export type SkinRegion = (typeof SKIN_REGIONS)[number];

/** Integer pixel coordinates in the stored photo; the phone stores one of these per day. */
export const checkGeometrySchema = z.object({
  photoSize: imageSizeSchema,
  /** Image-left eye first. */
  eyeCenters: z.tuple([pointSchema, pointSchema]),
  /** The polygons that were measured; an occluded region has none. */
  regions: z.record(z.enum(SKIN_REGIONS), z.array(z.array(pointSchema))),
});
export type CheckGeometry = z.infer<typeof checkGeometrySchema>;

export const skinCheckSchema = scoresSchema.extend({
  date: localDateSchema,
  capturedAt: timestampSchema,
  photoKey: mediaKeySchema,
  quality: z.enum(CHECK_QUALITIES),
  /** Set only when `quality` is `not_comparable`. */
  mismatch: z.enum(BASELINE_MISMATCHES).nullable(),
  analyzerVersion: z.int().positive(),
  /** Null for a low-quality check that precedes the member's first baseline. */
  baselineId: z.uuid().nullable(),
  geometry: checkGeometrySchema,
});
export type SkinCheck = z.infer<typeof skinCheckSchema>;

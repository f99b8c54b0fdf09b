import { z } from 'zod';
import {
  contentIdSchema,
  datedIdSchema,
  hexColorSchema,
  imageSizeSchema,
  mediaKeySchema,
  pointSchema,
  timestampSchema,
} from './primitives';
import {
  CAPTURE_ERROR_CODES,
  CONCERN_TYPES,
  CONTRAST_LEVELS,
  EYE_SHAPES,
  FACE_SHAPES,
  SCAN_CAPTURE_KINDS,
  SEVERITIES,
  SKIN_DEPTHS,
  SKIN_TYPES,
  UNDERTONES,
} from './vocabulary';

export const MIN_SCAN_CONFIDENCE = 0.6;
export const LANDMARK_COUNT = 468;

const concernSchema = z.object({ type: z.enum(CONCERN_TYPES), severity: z.enum(SEVERITIES) });
export type Concern = z.infer<typeof concernSchema>;

/** What a photo cannot show. */
export const scanAnswersSchema = z.object({
  hair: z.enum(['natural', 'dyed', 'covered', 'absent']),
  feelAfterCleansing: z.enum(['tight', 'comfortable', 'oily']),
  middayShine: z.enum(['none', 't_zone', 'all_over']),
  productReactions: z.enum(['rarely', 'sometimes', 'often']),
});
export type ScanAnswers = z.infer<typeof scanAnswersSchema>;

/** White-balanced sRGB colors. `hairHex` is null when no hair is visible. */
const coloringSchema = z.object({
  skinHex: hexColorSchema,
  hairHex: hexColorSchema.nullable(),
  eyeHex: hexColorSchema,
  lipHex: hexColorSchema,
});
export type Coloring = z.infer<typeof coloringSchema>;

/** Each distance divided by the cheekbone width (landmarks 234-454). */
const faceRatiosSchema = z.object({
  /** Landmarks 10-152. */
  length: z.number(),
  /** Landmarks 54-284. */
  forehead: z.number(),
  /** Landmarks 172-397. */
  jaw: z.number(),
});

export const scanResultSchema = z.object({
  faceShape: z.enum(FACE_SHAPES),
  secondaryFaceShape: z.enum(FACE_SHAPES),
  faceRatios: faceRatiosSchema,
  eyeShape: z.enum(EYE_SHAPES),
  undertone: z.enum(UNDERTONES),
  skinDepth: z.enum(SKIN_DEPTHS),
  contrast: z.enum(CONTRAST_LEVELS),
  archetypeId: contentIdSchema,
  secondaryArchetypeId: contentIdSchema,
  coloring: coloringSchema,
  skinType: z.enum(SKIN_TYPES),
  concerns: z.array(concernSchema).max(CONCERN_TYPES.length),
  /** MediaPipe face mesh points, in pixels of the stored `face_shape` photo. */
  landmarks: z.array(pointSchema).length(LANDMARK_COUNT),
  photoSize: imageSizeSchema,
});
export type ScanResult = z.infer<typeof scanResultSchema>;

export const scanPhotoKeysSchema = z.record(z.enum(SCAN_CAPTURE_KINDS), mediaKeySchema);
export type ScanPhotoKeys = z.infer<typeof scanPhotoKeysSchema>;

const scanBaseSchema = z.object({
  createdAt: timestampSchema,
  photoKeys: scanPhotoKeysSchema,
  answers: scanAnswersSchema,
});
const confidenceSchema = z.number().min(0).max(1);

/** The server's record of a scan. `capturing` and `uploading` are states of the draft on the phone. */
export const scanSchema = z.discriminatedUnion('status', [
  scanBaseSchema.extend({ status: z.literal('analyzing') }),
  scanBaseSchema.extend({
    status: z.literal('failed'),
    errorCode: z.enum(CAPTURE_ERROR_CODES),
    confidence: confidenceSchema,
  }),
  scanBaseSchema.extend({
    status: z.literal('done'),
    confidence: confidenceSchema,
    /** Absent in the scans of analyzer version 1. */
    analyzerVersion: z.int().optional(),
    ...scanResultSchema.shape,
  }),
]);
export type Scan = z.infer<typeof scanSchema>;
export type DoneScan = Extract<Scan, { status: 'done' }>;

/** The member's corrections. Each holds across rescans, except `concerns`, which corrects one scan. */
export const traitOverridesSchema = scanResultSchema
  .pick({
    faceShape: true,
    eyeShape: true,
    undertone: true,
    contrast: true,
    archetypeId: true,
    skinType: true,
  })
  .extend({ concerns: z.object({ scanId: datedIdSchema, items: scanResultSchema.shape.concerns }) })
  .partial();
export type TraitOverrides = z.infer<typeof traitOverridesSchema>;

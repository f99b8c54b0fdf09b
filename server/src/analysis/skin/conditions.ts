import type { BaselineMismatch, CheckQuality } from '@tonelle/engine/schemas/vocabulary';
import { mean, sum } from 'simple-statistics';
import { z } from 'zod';
import { measureSclera, MIN_SCLERA_LUMINANCE } from '../color/eyes';
import type { FacePhoto } from '../face-photo';
import { extractPatch, getMeasuredFraction, measureLevel, measurePixelsPerMm } from './patch';
import { filterBand } from './plane';
import { EYE_AND_BROW_OUTLINES, REGION_OUTLINES } from './regions';
import { measureRootMeanSquare } from './statistics';
import type { VisibleSkin } from './visible-skin';

const FINEST_BAND_MM = [0.25, 0.5] as const;
const SIDE_PATCH_COUNT = REGION_OUTLINES.cheeks.length + REGION_OUTLINES.underEyes.length;

/** All but the first two are natural logarithms, so a difference between two photos is a ratio. */
export const photoConditionsSchema = z.object({
  scleraLuminance: z.number(),
  /** The share of the cheeks and under-eyes that nothing covers. */
  visibleFraction: z.number(),
  cheekLuminance: z.number(),
  cheekBlueness: z.number(),
  /** Left cheek over right cheek. */
  sideLight: z.number(),
  /** Nose over under-eyes, which a ceiling light shades. */
  topLight: z.number(),
  /** Face size over frame size. */
  faceSize: z.number(),
  sharpness: z.number(),
});
type PhotoConditions = z.infer<typeof photoConditionsSchema>;

interface Tolerance {
  condition: keyof PhotoConditions;
  maxDifference: number;
  below: BaselineMismatch | 'blurred';
  above: BaselineMismatch;
}

/**
 * In reporting order: distance precedes sharpness, because a distant face also has less detail. The limits
 * admit the simulated re-captures of the London Set, and refuse a blur of one pixel.
 */
const BASELINE_TOLERANCES: readonly Tolerance[] = [
  { condition: 'cheekLuminance', maxDifference: 0.72, below: 'darker', above: 'brighter' },
  { condition: 'cheekBlueness', maxDifference: 0.52, below: 'light_color', above: 'light_color' },
  { condition: 'sideLight', maxDifference: 0.5, below: 'light_direction', above: 'light_direction' },
  { condition: 'topLight', maxDifference: 0.35, below: 'light_direction', above: 'light_direction' },
  { condition: 'faceSize', maxDifference: 0.34, below: 'farther', above: 'closer' },
  { condition: 'sharpness', maxDifference: 0.115, below: 'blurred', above: 'sharper' },
  { condition: 'visibleFraction', maxDifference: 0.18, below: 'covered', above: 'uncovered' },
];

export interface QualityResult {
  quality: CheckQuality;
  mismatch: BaselineMismatch | null;
}

/** Blur and smoother skin both lower the skin's detail, so sharpness is measured on the eyes and brows. */
function measureSharpness(face: FacePhoto): number {
  const ratios = EYE_AND_BROW_OUTLINES.map((outline) => {
    const { logLuminance, detail, pixelIndices } = extractPatch(face, outline);
    const finest = measureRootMeanSquare(filterBand(logLuminance, FINEST_BAND_MM), pixelIndices);
    return (finest + Number.EPSILON) / (measureRootMeanSquare(detail, pixelIndices) + Number.EPSILON);
  });
  return Math.log(mean(ratios));
}

/** Light is read from whole patches: a cheek in deep shadow is masked as covered, yet shows side light. */
export function measureConditions(face: FacePhoto, { allPatches, patches }: VisibleSkin): PhotoConditions {
  const { cheeks, nose, underEyes } = allPatches;
  return {
    scleraLuminance: measureSclera(face).luminance,
    visibleFraction:
      sum([...patches.cheeks, ...patches.underEyes].map(getMeasuredFraction)) / SIDE_PATCH_COUNT,
    cheekLuminance: measureLevel(cheeks, 'logLuminance'),
    cheekBlueness: measureLevel(cheeks, 'blueness'),
    sideLight:
      measureLevel(cheeks.slice(0, 1), 'logLuminance') - measureLevel(cheeks.slice(-1), 'logLuminance'),
    topLight: measureLevel(nose, 'logLuminance') - measureLevel(underEyes, 'logLuminance'),
    faceSize: Math.log(measurePixelsPerMm(face.landmarks) / Math.min(face.image.width, face.image.height)),
    sharpness: measureSharpness(face),
  };
}

/** Returns the linear luminance of the cheeks, 0-1. */
export function getTone({ cheekLuminance }: PhotoConditions): number {
  return Math.exp(cheekLuminance);
}

export function classifyQuality(conditions: PhotoConditions, baseline: PhotoConditions): QualityResult {
  if (conditions.scleraLuminance < MIN_SCLERA_LUMINANCE) return { quality: 'low_light', mismatch: null };

  for (const { condition, maxDifference, below, above } of BASELINE_TOLERANCES) {
    const difference = conditions[condition] - baseline[condition];
    if (Math.abs(difference) <= maxDifference) continue;
    const reason = difference < 0 ? below : above;
    return reason === 'blurred'
      ? { quality: reason, mismatch: null }
      : { quality: 'not_comparable', mismatch: reason };
  }
  return { quality: 'ok', mismatch: null };
}

import type { ScanResult } from '@tonelle/engine/schemas/scan';
import { CALIBRATION, standardizeFeature, type CalibratedFeature } from './calibration';
import { classifyArchetype, classifyContrast, classifySkinDepth, classifyUndertone } from './color-labels';
import type { ScanFeatures } from './features';
import { classifyEyeShape, classifyFaceShape } from './shape-labels';

/** The studio renders skin about 10 degrees pinker than spectrophotometers read it, so neutral lies above its mean. */
const NEUTRAL_GOLDENNESS_SCORE = 0.35;

type ScanLabels = Pick<
  ScanResult,
  | 'faceShape'
  | 'secondaryFaceShape'
  | 'eyeShape'
  | 'undertone'
  | 'skinDepth'
  | 'contrast'
  | 'archetypeId'
  | 'secondaryArchetypeId'
>;

/** Turns measured features into the labels that a member reads. */
export function assignLabels(features: ScanFeatures, calibration = CALIBRATION): ScanLabels {
  const getScore = (name: CalibratedFeature): number => standardizeFeature(features, name, calibration);
  const warmth = getScore('goldenness') - NEUTRAL_GOLDENNESS_SCORE;
  const [faceShape, secondaryFaceShape] = classifyFaceShape([
    getScore('length'),
    getScore('forehead'),
    getScore('jaw'),
  ]);
  const [archetypeId, secondaryArchetypeId] = classifyArchetype([
    warmth,
    getScore('overallLightness'),
    getScore('contrast'),
  ]);
  return {
    faceShape,
    secondaryFaceShape,
    eyeShape: classifyEyeShape({
      aspectRatio: getScore('eyeAspectRatio'),
      tilt: getScore('eyeTilt'),
      lidHeight: getScore('lidHeight'),
    }),
    undertone: classifyUndertone(warmth, getScore('saturation')),
    skinDepth: classifySkinDepth(features.skinLightness),
    contrast: classifyContrast(getScore('contrast')),
    archetypeId,
    secondaryArchetypeId,
  };
}

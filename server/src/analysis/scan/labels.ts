import type { ScanResult } from '@tonelle/engine/schemas/scan';
import { CALIBRATION, standardizeFeature, type CalibratedFeature } from './calibration';
import { classifyArchetype, classifyContrast, classifySkinDepth, classifyUndertone } from './color-labels';
import type { ScanFeatures } from './features';
import { classifyEyeShape, classifyFaceShape } from './shape-labels';

export type ScanLabels = Pick<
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
  const [faceShape, secondaryFaceShape] = classifyFaceShape([
    getScore('length'),
    getScore('forehead'),
    getScore('jaw'),
  ]);
  const [archetypeId, secondaryArchetypeId] = classifyArchetype([
    getScore('goldenness'),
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
    undertone: classifyUndertone({ goldenness: getScore('goldenness'), saturation: getScore('saturation') }),
    skinDepth: classifySkinDepth(features.skinLightness),
    contrast: classifyContrast(getScore('contrast')),
    archetypeId,
    secondaryArchetypeId,
  };
}

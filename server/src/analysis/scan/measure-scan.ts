import { convertLabToHex } from '@tonelle/engine/color/color';
import type { Coloring, ScanAnswers, ScanResult } from '@tonelle/engine/schemas/scan';
import { checkFaceLight, checkPose } from '../check-face';
import { measureColoring, type MeasuredColoring } from '../color/coloring';
import { estimateIlluminant, measurePaper } from '../color/illuminant';
import type { FacePhoto, PhotoReading } from '../face-photo';
import { refineLandmarks } from '../landmarks/face-mesh';
import { averageProportions, measureProportions } from '../landmarks/proportions';
import type { Models } from '../models/models';
import { assessSkin } from '../skin/assess-skin';
import { estimateTone } from '../skin/tone';
import { blendCloseUpHue, measureCloseUpHueOffsets, type CloseUp } from './close-ups';
import { computeConfidence } from './confidence';
import { computeColorFeatures, type ScanFeatures } from './features';
import { assignLabels } from './labels';

interface ScanCaptures {
  shapeFace: FacePhoto;
  skinFace: FacePhoto;
  whiteBalance: PhotoReading | null;
  closeUps: CloseUp[];
  /** Null when a photo is analyzed without a member to ask. */
  answers: ScanAnswers | null;
}

export interface MeasuredScan {
  confidence: number;
  result: ScanResult;
  features: ScanFeatures;
}

function roundToDigits(value: number, digitCount: number): number {
  return Number(value.toFixed(digitCount));
}

/** Returns the face in the paper's own frame if it is usable, since only it shares the paper's white balance. */
function findFaceBesidePaper(whiteBalance: PhotoReading | null): FacePhoto | null {
  const face = whiteBalance?.face;
  return face && !checkFaceLight(face) && !checkPose(face) ? face : null;
}

function formatColoring({ skin, hair, iris, lip }: MeasuredColoring, answers: ScanAnswers | null): Coloring {
  const isHairHidden = answers?.hair === 'covered' || answers?.hair === 'absent';
  return {
    skinHex: convertLabToHex(skin),
    hairHex: hair && !isHairHidden ? convertLabToHex(hair) : null,
    eyeHex: convertLabToHex(iris),
    lipHex: convertLabToHex(lip),
  };
}

/** Computes every field of a scan from photos that have been read. It does not refuse any. */
export async function measureScan(models: Models, captures: ScanCaptures): Promise<MeasuredScan> {
  const { shapeFace, skinFace, whiteBalance, closeUps, answers } = captures;
  const landmarks = await refineLandmarks(models.mesh, shapeFace.image, shapeFace.landmarks);
  const skinLandmarks =
    skinFace === shapeFace
      ? landmarks
      : await refineLandmarks(models.mesh, skinFace.image, skinFace.landmarks);
  // Two photos average out some of the pose and expression of each.
  const proportions = averageProportions(measureProportions(landmarks), measureProportions(skinLandmarks));

  const paperColor = whiteBalance?.image ? measurePaper(whiteBalance.image, whiteBalance.face) : null;
  const faceBesidePaper = findFaceBesidePaper(whiteBalance);
  const colorFace = faceBesidePaper ?? { image: shapeFace.image, landmarks };
  const illuminant = estimateIlluminant(
    colorFace,
    paperColor && { color: paperColor, isSameFrame: faceBesidePaper !== null },
  );
  const faceColoring = await measureColoring(models.segmenter, colorFace, illuminant);
  const closeUpHueOffsets = measureCloseUpHueOffsets(closeUps, illuminant.cast, faceColoring.skin);
  const coloring = { ...faceColoring, skin: blendCloseUpHue(faceColoring.skin, closeUpHueOffsets) };

  const features = {
    ...proportions,
    ...computeColorFeatures(coloring, !answers || answers.hair === 'natural'),
  };
  const confidence = computeConfidence({
    shapeFace,
    skinFace,
    colorFace,
    paperColor,
    closeUpHueOffsets,
  });
  const result: ScanResult = {
    ...assignLabels(features),
    ...assessSkin(skinFace, estimateTone(colorFace, illuminant.exposureGain), answers),
    faceRatios: {
      length: roundToDigits(proportions.length, 3),
      forehead: roundToDigits(proportions.forehead, 3),
      jaw: roundToDigits(proportions.jaw, 3),
    },
    coloring: formatColoring(coloring, answers),
    landmarks: landmarks.map(({ x, y }) => [roundToDigits(x, 1), roundToDigits(y, 1)]),
    photoSize: { width: shapeFace.image.width, height: shapeFace.image.height },
  };
  return { confidence: roundToDigits(confidence, 2), result, features };
}

import { MIN_SCAN_CONFIDENCE } from '@tonelle/engine/schemas/scan';
import {
  computeChromaticityDistance,
  computeLuminanceDistance,
  getChromaticity,
} from '../color/chromaticity';
import { estimateCastFromSclera } from '../color/illuminant';
import type { LinearRgb } from '../color/sampling';
import {
  measureClippedSkinFraction,
  measureSideColorDifference,
  measureSkinColor,
} from '../color/skin-color';
import type { FacePhoto } from '../face-photo';
import { measureHeadPose } from '../landmarks/head-pose';
import { measureProportions } from '../landmarks/proportions';
import { computeHueDisagreement } from './close-ups';

/** The value at which each defect alone brings confidence down to the pass mark. */
const LIMITS = {
  sideColorDifference: 0.17,
  paperToScleraDistance: 0.33,
  clippedSkinFraction: 0.7,
  headTurnDegrees: 35,
  closeUpHueDegrees: 35,
  skinChromaticityDistance: 0.35,
  skinLuminanceDistance: 0.9,
  proportionDistance: 0.1,
};
/** A missing white reference counts as this fraction of a failing defect. */
const MISSING_PAPER_SEVERITY = 0.65;

interface ScanEvidence {
  shapeFace: FacePhoto;
  skinFace: FacePhoto;
  /** The face on which colors were measured. */
  colorFace: FacePhoto;
  paperColor: LinearRgb | null;
  closeUpHueOffsets: readonly number[];
}

function listLightSeverities({ colorFace, paperColor }: ScanEvidence): number[] {
  const paperSeverity = paperColor
    ? computeChromaticityDistance(getChromaticity(paperColor), estimateCastFromSclera(colorFace)) /
      LIMITS.paperToScleraDistance
    : MISSING_PAPER_SEVERITY;
  return [
    paperSeverity,
    measureSideColorDifference(colorFace) / LIMITS.sideColorDifference,
    measureClippedSkinFraction(colorFace) / LIMITS.clippedSkinFraction,
  ];
}

function listDisagreementSeverities({ shapeFace, skinFace, closeUpHueOffsets }: ScanEvidence): number[] {
  const firstSkin = measureSkinColor(shapeFace);
  const secondSkin = measureSkinColor(skinFace);
  const first = measureProportions(shapeFace.landmarks);
  const second = measureProportions(skinFace.landmarks);
  return [
    computeHueDisagreement(closeUpHueOffsets) / LIMITS.closeUpHueDegrees,
    computeChromaticityDistance(getChromaticity(firstSkin), getChromaticity(secondSkin)) /
      LIMITS.skinChromaticityDistance,
    computeLuminanceDistance(firstSkin, secondSkin) / LIMITS.skinLuminanceDistance,
    Math.hypot(first.length - second.length, first.forehead - second.forehead, first.jaw - second.jaw) /
      LIMITS.proportionDistance,
  ];
}

/**
 * Returns 1 for a scan without defects and `MIN_SCAN_CONFIDENCE` for one defect at its limit. Severities are
 * cubed, so that several slight defects cost little and one plain defect fails the scan.
 */
export function computeConfidence(evidence: ScanEvidence): number {
  const { yawDegrees, pitchDegrees } = measureHeadPose(evidence.shapeFace.landmarks);
  const severities = [
    Math.hypot(yawDegrees, pitchDegrees) / LIMITS.headTurnDegrees,
    ...listLightSeverities(evidence),
    ...listDisagreementSeverities(evidence),
  ];
  return MIN_SCAN_CONFIDENCE ** severities.reduce((sum, severity) => sum + severity ** 3, 0);
}

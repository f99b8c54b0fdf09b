import { getSkinGuideArea, isSkinColor } from '@tonelle/engine/capture/check-capture';
import { sampleArea } from '@tonelle/engine/capture/image-statistics';
import type { RgbaImage } from '@tonelle/engine/capture/rgba-image';
import type { Lab } from '@tonelle/engine/color/color';
import { clampValue } from '@tonelle/engine/math/scalar';
import { median } from 'simple-statistics';
import { removeCast, type Chromaticity } from '../color/chromaticity';
import { computeHueDifferenceDegrees, rotateHue } from '../color/hue';
import { averageQuantileRange, convertLinearToLab, convertRgbToLinear } from '../color/sampling';
import { BARE_SKIN_QUANTILES } from '../color/skin-color';

export const CLOSE_UP_KINDS = ['cheek', 'jaw', 'wrist'] as const;
type CloseUpKind = (typeof CLOSE_UP_KINDS)[number];

/** Hue relative to the face: the inner arm averages 67 degrees and the cheek 55 (Lu et al. 2025). */
const SITE_HUE_OFFSET_DEGREES: Record<CloseUpKind, number> = { cheek: 0, jaw: 0, wrist: 12 };
/** Small, because the camera white-balances each close-up separately and no paper is in its frame. */
const CLOSE_UP_WEIGHT = 0.15;
const MAX_HUE_ADJUSTMENT_DEGREES = 1.5;

export interface CloseUp {
  kind: CloseUpKind;
  image: RgbaImage;
}

/** Returns the hue of each white-balanced close-up relative to `faceSkin`, in degrees. */
export function measureCloseUpHueOffsets(
  closeUps: readonly CloseUp[],
  cast: Chromaticity,
  faceSkin: Lab,
): number[] {
  return closeUps.map(({ kind, image }) => {
    const colors = sampleArea(image, getSkinGuideArea(image)).filter(isSkinColor).map(convertRgbToLinear);
    const skin = convertLinearToLab(removeCast(averageQuantileRange(colors, BARE_SKIN_QUANTILES), cast, 1));
    return computeHueDifferenceDegrees(faceSkin, skin) - SITE_HUE_OFFSET_DEGREES[kind];
  });
}

/** Takes magnitudes, so that opposite offsets do not cancel, and their median, so that one outlier passes. */
export function computeHueDisagreement(hueOffsets: readonly number[]): number {
  return hueOffsets.length === 0 ? 0 : median(hueOffsets.map(Math.abs));
}

/** Rotates the hue of the facial skin color part of the way toward the close-ups, as far as all agree. */
export function blendCloseUpHue(faceSkin: Lab, hueOffsets: readonly number[]): Lab {
  if (hueOffsets.length === 0) return faceSkin;
  const commonOffset = clampValue(0, Math.min(...hueOffsets), Math.max(...hueOffsets));
  const limit = MAX_HUE_ADJUSTMENT_DEGREES;
  return rotateHue(faceSkin, clampValue(CLOSE_UP_WEIGHT * commonOffset, -limit, limit));
}

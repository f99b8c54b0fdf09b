import { convertLabToLch, type Lab } from '@tonelle/engine/color/color';
import type { MeasuredColoring } from '../color/coloring';
import { computeHueDifferenceDegrees } from '../color/hue';
import type { Proportions } from '../landmarks/proportions';

/** Chroma stabilizes the feature against JPEG noise, but weighs little because cameras differ in saturation. */
const GOLDENNESS_DEGREES_PER_SATURATION = 12;
/** CIELAB chroma and lightness plus this offset scale alike with exposure. */
const LIGHTNESS_OFFSET = 16;
/** Hues are measured from 45 degrees, where skin lies, so that they do not wrap around. */
const REFERENCE_HUE: Lab = { l: 0, a: 1, b: 1 };
const DARK_FEATURE_WEIGHTS = { hair: 0.45, brow: 0.35, iris: 0.2 };
const SCLERA_CONTRAST_WEIGHT = 0.6;
/** CIELAB lightness of the whites of the eyes at the standard exposure. */
const SCLERA_LIGHTNESS = 65;
/** Natural hair is gray, or lies between red and yellow. */
const MAX_GRAY_HAIR_CHROMA = 7;
const NATURAL_HAIR_HUE_DEGREES = { min: 25, max: 100 };

interface ColorFeatures {
  /** CIELAB lightness. */
  skinLightness: number;
  /** Mostly hue, in degrees: low for pink skin and high for golden skin. */
  goldenness: number;
  /** The natural logarithm of chroma over lightness, which exposure does not change. */
  saturation: number;
  /** Of skin, hair, brows and eyes together. */
  overallLightness: number;
  /** How far the skin's lightness is from the dark features and, on deep skin, from the whites of the eyes. */
  contrast: number;
}

export type ScanFeatures = Proportions & ColorFeatures;

function isNaturalHairColor(hair: Lab): boolean {
  const { c, h } = convertLabToLch(hair);
  return (
    c <= MAX_GRAY_HAIR_CHROMA || (h >= NATURAL_HAIR_HUE_DEGREES.min && h <= NATURAL_HAIR_HUE_DEGREES.max)
  );
}

/** Brow lightness replaces that of hair that is absent, covered, dyed or outside the natural hues. */
export function computeColorFeatures(
  { skin, hair, brow, iris }: MeasuredColoring,
  isHairNatural: boolean,
): ColorFeatures {
  const hairLightness = isHairNatural && hair && isNaturalHairColor(hair) ? hair.l : brow.l;
  const weights = DARK_FEATURE_WEIGHTS;
  const featureLightness = weights.hair * hairLightness + weights.brow * brow.l + weights.iris * iris.l;
  const saturation = Math.log(Math.max(convertLabToLch(skin).c, 1) / (skin.l + LIGHTNESS_OFFSET));
  return {
    skinLightness: skin.l,
    goldenness:
      computeHueDifferenceDegrees(REFERENCE_HUE, skin) + GOLDENNESS_DEGREES_PER_SATURATION * saturation,
    saturation,
    overallLightness: (skin.l + featureLightness) / 2,
    contrast:
      Math.abs(skin.l - featureLightness) + SCLERA_CONTRAST_WEIGHT * Math.max(SCLERA_LIGHTNESS - skin.l, 0),
  };
}

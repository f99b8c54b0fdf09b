import { convertLabToLch, type Lab } from '@tonelle/engine/color/color';
import type { MeasuredColoring } from '../color/coloring';
import type { Proportions } from '../landmarks/proportions';

/** Mean skin color by lightness: International Skin Spectra Archive (Lu et al. 2025, CC BY 4.0). */
const TYPICAL_SKIN_COLORS: readonly [Lab, ...Lab[]] = [
  { l: 28.5, a: 6.6, b: 7.7 },
  { l: 32.9, a: 8.4, b: 10.0 },
  { l: 37.6, a: 10.1, b: 13.7 },
  { l: 42.7, a: 10.9, b: 16.8 },
  { l: 47.8, a: 11.1, b: 18.2 },
  { l: 52.8, a: 11.4, b: 18.5 },
  { l: 57.7, a: 11.1, b: 17.7 },
  { l: 62.3, a: 10.2, b: 16.4 },
  { l: 66.8, a: 8.1, b: 15.4 },
  { l: 71.0, a: 5.9, b: 13.8 },
];
/** Redness counts for less than yellowness because it comes and goes with flushing. */
const REDNESS_WEIGHT = 0.6;
/** CIELAB lightness of the whites of the eyes at the standard exposure. */
const SCLERA_LIGHTNESS = 65;
/** Natural hair is gray, or lies between red and yellow. */
const MAX_GRAY_HAIR_CHROMA = 7;
const NATURAL_HAIR_HUE_DEGREES = { min: 25, max: 100 };

export interface ColorFeatures {
  /** CIELAB lightness. */
  skinLightness: number;
  /** Yellowness minus redness, relative to typical skin of the same lightness. */
  goldenness: number;
  /** Chroma, relative to typical skin of the same lightness. */
  saturation: number;
  /** Of skin, hair, brows and eyes together. */
  overallLightness: number;
  /** How far the skin's lightness is from the dark features and, on deep skin, from the whites of the eyes. */
  contrast: number;
}

export type ScanFeatures = Proportions & ColorFeatures;

function getTypicalSkinColor(lightness: number): Lab {
  let [lower] = TYPICAL_SKIN_COLORS;
  if (lightness <= lower.l) return lower;
  for (const upper of TYPICAL_SKIN_COLORS) {
    if (lightness <= upper.l) {
      const ratio = (lightness - lower.l) / (upper.l - lower.l);
      return {
        l: lightness,
        a: lower.a + ratio * (upper.a - lower.a),
        b: lower.b + ratio * (upper.b - lower.b),
      };
    }
    lower = upper;
  }
  return lower;
}

function isNaturalHairColor(hair: Lab): boolean {
  const { c, h } = convertLabToLch(hair);
  return (
    c <= MAX_GRAY_HAIR_CHROMA || (h >= NATURAL_HAIR_HUE_DEGREES.min && h <= NATURAL_HAIR_HUE_DEGREES.max)
  );
}

/** The brows stand in for hair that is absent, covered, dyed or of a color that hair does not grow. */
export function computeColorFeatures(
  { skin, hair, brow, iris }: MeasuredColoring,
  isHairNatural: boolean,
): ColorFeatures {
  const hairLightness = isHairNatural && hair && isNaturalHairColor(hair) ? hair.l : brow.l;
  const featureLightness = 0.45 * hairLightness + 0.35 * brow.l + 0.2 * iris.l;
  const typical = getTypicalSkinColor(skin.l);
  return {
    skinLightness: skin.l,
    goldenness: skin.b - typical.b - REDNESS_WEIGHT * (skin.a - typical.a),
    saturation: convertLabToLch(skin).c - convertLabToLch(typical).c,
    overallLightness: (skin.l + featureLightness) / 2,
    contrast: Math.abs(skin.l - featureLightness) + Math.max(SCLERA_LIGHTNESS - skin.l, 0) * 0.6,
  };
}

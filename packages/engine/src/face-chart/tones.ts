import { convertHexToLch, convertLchToHex, mixColors } from '../color/color';
import { clampValue } from '../math/scalar';
import type { Coloring } from '../schemas/scan';

/** Every color of a bare face. */
export interface FaceTones {
  skin: string;
  light: string;
  shadow: string;
  flush: string;
  line: string;
  lip: string;
  iris: string;
  sclera: string;
  brow: string;
  lash: string;
}

const LASH_HEX = '#1F1512';

/** Returns `hex` with `lightnessDelta` added to its CIELAB lightness and its chroma scaled. */
export function adjustColor(hex: string, lightnessDelta: number, chromaScale = 1): string {
  const { l, c, h } = convertHexToLch(hex);
  return convertLchToHex({ l: clampValue(l + lightnessDelta, 3, 98), c: c * chromaScale, h });
}

/** Sheen makes dark hair measure as gray. Hair that is really gray is lighter, and stays as it is. */
export function removeHairSheen(hairHex: string): string {
  const { l, c } = convertHexToLch(hairHex);
  const isDarkAndGray = l < 38 && c < 12;
  return isDarkAndGray ? convertLchToHex({ l: l * 0.75, c: c + l * 0.2, h: 50 }) : hairHex;
}

/**
 * Measured skin is darker and grayer than it is perceived, and looks muddy as a flat fill on a light
 * page. This raises its lightness and chroma, and keeps the order of depths and hues.
 */
export function stylizeColoring(coloring: Coloring): Coloring {
  const skin = convertHexToLch(coloring.skinHex);
  const lip = convertHexToLch(coloring.lipHex);
  const lightness = clampValue(Math.min(skin.l * 1.14 + 3, skin.l * 0.5 + 49), 28, 92);
  const minChroma = 26 - (lightness - 52) ** 2 / 100;
  const signedLipHue = lip.h > 180 ? lip.h - 360 : lip.h;
  return {
    ...coloring,
    skinHex: convertLchToHex({
      l: lightness,
      c: clampValue(skin.c, minChroma, 36),
      h: clampValue(skin.h, 48 + lightness / 8, 72),
    }),
    lipHex: convertLchToHex({
      l: clampValue(lightness + lip.l - skin.l, lightness * 0.74, lightness * 0.88),
      c: clampValue(lip.c, Math.min(minChroma + 13, 14 + lightness * 0.28), 38),
      h: clampValue(signedLipHue, 30, 42),
    }),
  };
}

export function createFaceTones({ skinHex, lipHex, eyeHex, hairHex }: Coloring): FaceTones {
  const { l, c, h } = convertHexToLch(skinHex);
  const line = convertLchToHex({ l: l * 0.42, c: c * 0.6 + 8, h: h - 14 });
  const brow = convertHexToLch(mixColors(hairHex ?? line, line, 0.25));
  return {
    skin: skinHex,
    light: convertLchToHex({ l: Math.min(l + 18, 98), c: l > 60 ? c * 0.6 : c * 1.1, h: h + 5 }),
    shadow: convertLchToHex({ l: l * 0.66, c: c * 0.6 + l * 0.2, h: h - 10 }),
    flush: convertLchToHex({ l: l * 0.8 + 5, c: c + 18, h: 28 }),
    line,
    lip: lipHex,
    iris: eyeHex,
    sclera: mixColors('#F4F0EE', skinHex, 0.16),
    brow: convertLchToHex({ ...brow, l: Math.min(brow.l, l * 0.52) }),
    lash: LASH_HEX,
  };
}

import {
  computeHexDeltaE,
  convertHexToLab,
  convertHexToLch,
  convertLabToHex,
  convertLchToHex,
  mixColors,
} from '../color/color';
import type { FaceTones } from '../face-chart/tones';
import type { ColorRole, LookStep } from '../schemas/look-template';

/** The share of the skin's CIELAB a* and b* that shows through a layer of pigment. */
const SKIN_TINT = { a: 0.5, b: 0.26 };
/** Cheek color, and the two quiet lip roles, are blended out to these CIEDE2000 differences. */
const MAX_BLUSH_DELTA_E = 17;
const MAX_LIP_DELTA_E: Partial<Record<ColorRole, number>> = { natural: 7, soft: 10 };
const MAX_SHADOW_CHROMA = 42;
const MAX_SHADOW_LIGHTNESS_GAIN = 14;

function tintBySkin(shadeHex: string, skinHex: string, strength: number): string {
  const shade = convertHexToLab(shadeHex);
  const skin = convertHexToLab(skinHex);
  return convertLabToHex({
    l: shade.l,
    a: shade.a + skin.a * SKIN_TINT.a * strength,
    b: shade.b + skin.b * SKIN_TINT.b * strength,
  });
}

/** Keeps a gold from turning yellow and a silver from turning chalky. */
function softenShadow(hex: string, skinHex: string): string {
  const { l, c, h } = convertHexToLch(hex);
  const maxLightness = convertHexToLch(skinHex).l + MAX_SHADOW_LIGHTNESS_GAIN;
  return convertLchToHex({ l: Math.min(l, maxLightness), c: Math.min(c, MAX_SHADOW_CHROMA), h });
}

function limitDifference(shadeHex: string, baseHex: string, maxDeltaE: number): string {
  const deltaE = computeHexDeltaE(shadeHex, baseHex);
  return deltaE <= maxDeltaE ? shadeHex : mixColors(baseHex, shadeHex, maxDeltaE / deltaE);
}

/** Returns how a shade looks once applied. Drawn as in the pan, a taupe reads gray and a gold green. */
export function getWornColor({ zone, colorRole }: LookStep, shadeHex: string, tones: FaceTones): string {
  switch (zone) {
    case 'lids':
    case 'crease':
    case 'lower_lash_line':
      return colorRole === 'accent' || colorRole === 'second_accent'
        ? tintBySkin(shadeHex, tones.skin, 0.2)
        : softenShadow(tintBySkin(shadeHex, tones.skin, 1), tones.skin);
    case 'blush':
      return limitDifference(tintBySkin(shadeHex, tones.skin, 1), tones.skin, MAX_BLUSH_DELTA_E);
    case 'lips':
      return limitDifference(
        tintBySkin(shadeHex, tones.skin, 0.4),
        tones.lip,
        MAX_LIP_DELTA_E[colorRole] ?? Infinity,
      );
    default:
      return shadeHex;
  }
}

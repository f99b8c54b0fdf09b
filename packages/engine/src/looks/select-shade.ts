import { convertHexToLch, convertLchToHex } from '../color/color';
import { adjustColor } from '../face-chart/tones';
import type { ColorRole, LookZone } from '../schemas/look-template';
import {
  darkenShade,
  MAX_DEEP_SKIN_LIGHTNESS,
  selectPaletteShade,
  type Shade,
  type ShadeContext,
} from './palette-shades';

/** Silver and platinum are below this chroma; gold and copper are above it. */
const MIN_WARM_METAL_CHROMA = 22;
const LINER_TO_SKIN_LIGHTNESS = 0.4;
const BLACK: Shade = { name: 'Black', hex: '#151316', source: 'coloring' };

/** From fair to deep: a pale highlighter turns gray on deep skin. */
const HIGHLIGHTERS = [
  { minSkinLightness: 76, warm: ['Champagne', '#FFF0DC'], cool: ['Pearl', '#FFF3F0'] },
  { minSkinLightness: 62, warm: ['Champagne', '#F6DBB8'], cool: ['Pink opal', '#F6D8CC'] },
  { minSkinLightness: 42, warm: ['Honey gold', '#E2AE74'], cool: ['Rose gold', '#DDA88C'] },
] as const;
const DEEPEST_HIGHLIGHTER = { warm: ['Copper', '#C0824F'], cool: ['Rose bronze', '#B87C60'] } as const;

function createColoringShade(name: string, hex: string): Shade {
  return { name, hex, source: 'coloring' };
}

function isVividRole(role: ColorRole): boolean {
  return role === 'accent' || role === 'second_accent' || role === 'metallic';
}

function selectHighlighter({ palette, skinHex }: ShadeContext): Shade {
  const skinLightness = convertHexToLch(skinHex).l;
  const isWarm = palette.some(
    ({ role, hex }) => role === 'metal' && convertHexToLch(hex).c >= MIN_WARM_METAL_CHROMA,
  );
  const pair =
    HIGHLIGHTERS.find(({ minSkinLightness }) => skinLightness >= minSkinLightness) ?? DEEPEST_HIGHLIGHTER;
  const [name, hex] = isWarm ? pair.warm : pair.cool;
  return createColoringShade(name, hex);
}

function selectContour(role: ColorRole, skinHex: string): Shade {
  const { l, c, h } = convertHexToLch(skinHex);
  const isBronzer = role === 'rich';
  return createColoringShade(
    isBronzer ? 'Sun-warmed bronze' : 'Two shades deeper than you',
    convertLchToHex({ l: l * 0.82 - 10, c: c * 0.6 + l * (isBronzer ? 0.3 : 0.17), h: h - 5 }),
  );
}

/** A shadow adds depth only if it is darker than the skin, which on deep skin takes the deepest swatch. */
function selectDefiningShadow(role: ColorRole, context: ShadeContext): Shade {
  const shade = selectPaletteShade('eye', role, context);
  const isDarkerThanSkin = convertHexToLch(shade.hex).l < convertHexToLch(context.skinHex).l;
  return isVividRole(role) || isDarkerThanSkin ? shade : selectPaletteShade('eye', 'deep', context);
}

function selectLiner(role: ColorRole, context: ShadeContext): Shade {
  if (isVividRole(role)) return selectPaletteShade('eye', role, context);
  if (role === 'deep') return BLACK;
  const maxLightness = convertHexToLch(context.skinHex).l * LINER_TO_SKIN_LIGHTNESS;
  return darkenShade(selectPaletteShade('eye', 'deep', context), maxLightness);
}

function selectMascara(role: ColorRole, context: ShadeContext): Shade {
  if (isVividRole(role)) return selectPaletteShade('eye', role, context);
  const isSoft =
    (role === 'natural' || role === 'soft') && convertHexToLch(context.skinHex).l > MAX_DEEP_SKIN_LIGHTNESS;
  return isSoft ? createColoringShade('Brown black', '#2E221D') : BLACK;
}

/** Turns a template's color role into a shade for one zone of one face. */
export function selectShade(
  zone: LookZone,
  role: ColorRole,
  context: ShadeContext & { browHex: string },
): Shade {
  switch (zone) {
    case 'base':
      return createColoringShade('Your skin match', context.skinHex);
    case 'under_eyes':
      return createColoringShade('Half a shade lighter than you', adjustColor(context.skinHex, 5, 1.05));
    case 'contour':
      return selectContour(role, context.skinHex);
    case 'highlight':
      return selectHighlighter(context);
    case 'blush':
      return selectPaletteShade('cheek', role, context);
    case 'lips':
      return selectPaletteShade('lip', role, context);
    case 'brows':
      return isVividRole(role)
        ? selectPaletteShade('eye', role, context)
        : createColoringShade('Your brow shade', context.browHex);
    case 'inner_corners':
      return isVividRole(role) ? selectPaletteShade('eye', role, context) : selectHighlighter(context);
    case 'liner':
      return selectLiner(role, context);
    case 'lashes':
      return selectMascara(role, context);
    case 'crease':
    case 'lower_lash_line':
      return selectDefiningShadow(role, context);
    case 'lids':
      return selectPaletteShade('eye', role, context);
  }
}

import { computeHexDeltaE, convertHexToLch, convertLchToHex } from '../color/color';
import { interpolateValue } from '../math/scalar';
import type { NamedColor, Swatch, SwatchRole } from '../schemas/archetype';
import type { ColorRole } from '../schemas/look-template';

export interface Shade extends NamedColor {
  /** `deepened` is a palette swatch made richer for deep skin; `coloring` follows the member's skin or hair. */
  source: 'palette' | 'deepened' | 'coloring';
}

export interface ShadeContext {
  palette: readonly Swatch[];
  /** The skin as it is perceived, which is comparable with a product swatch. */
  skinHex: string;
  /** Differs between templates, so that they spread over the palette's accents and metals. */
  variant: number;
}

type Feature = 'lip' | 'cheek' | 'eye';
type ShadeFamily = Exclude<SwatchRole, 'neutral'>;
type TonalRole = Exclude<ColorRole, 'accent' | 'second_accent' | 'metallic'>;

/** CIELAB lightness of perceived skin. */
const VERY_DEEP_SKIN_LIGHTNESS = 30;
const VERY_FAIR_SKIN_LIGHTNESS = 85;
export const MAX_DEEP_SKIN_LIGHTNESS = 56;
/** The CIEDE2000 difference from the skin below which a sheer layer no longer shows. */
const MIN_VISIBLE_DELTA_E = 9;
/** A smaller change than this keeps the swatch's own name and color. */
const MIN_DEEPENING_DELTA_E = 3;
/** In lightness units. An unaltered swatch is preferred, since a product matches it exactly. */
const DEEPENED_SHADE_PENALTY = 6;

/** The lightness to aim for on very deep and on very fair skin. */
const TARGET_LIGHTNESS: Record<Feature, Record<TonalRole, readonly [number, number]>> = {
  lip: { natural: [32, 66], soft: [44, 60], rich: [38, 47], deep: [20, 30] },
  cheek: { natural: [38, 72], soft: [46, 68], rich: [44, 58], deep: [34, 46] },
  eye: { natural: [42, 70], soft: [52, 62], rich: [30, 44], deep: [12, 20] },
};

/** On deep skin, a shade looks ashy when it is much lighter than the skin, or lighter and gray. */
const DEEP_SKIN_LIMITS: Record<ShadeFamily, { maxLightnessGain: number; minChroma: number }> = {
  lip: { maxLightnessGain: 7, minChroma: 36 },
  cheek: { maxLightnessGain: 14, minChroma: 46 },
  eye: { maxLightnessGain: 9, minChroma: 27 },
  accent: { maxLightnessGain: 28, minChroma: 38 },
  metal: { maxLightnessGain: 22, minChroma: 0 },
};

const DEFAULT_SWATCHES: Record<ShadeFamily, Record<string, string>> = {
  lip: { 'Rosy nude': '#C48A7E', 'Classic rose': '#B35F62', Berry: '#7E2F3F' },
  cheek: { 'Soft rose': '#DE958C', 'Warm berry': '#AC4E55' },
  eye: { Taupe: '#A48872', Cocoa: '#74503E', Espresso: '#38271F' },
  accent: { Teal: '#2F7C7E', Plum: '#7A3C6B' },
  metal: { Champagne: '#D3B485' },
};

function deepenForSkin(shade: Shade, family: ShadeFamily, skinHex: string): Shade {
  const skinLightness = convertHexToLch(skinHex).l;
  const { l, c, h } = convertHexToLch(shade.hex);
  const isClearlyDarker = l < skinLightness * 0.7;
  if (skinLightness > MAX_DEEP_SKIN_LIGHTNESS || isClearlyDarker) return shade;

  const { maxLightnessGain, minChroma } = DEEP_SKIN_LIMITS[family];
  const hex = convertLchToHex({
    l: Math.min(l, skinLightness + maxLightnessGain),
    c: Math.max(c, minChroma),
    h,
  });
  return renameDeepenedShade(shade, hex);
}

function renameDeepenedShade(shade: Shade, hex: string): Shade {
  if (computeHexDeltaE(shade.hex, hex) < MIN_DEEPENING_DELTA_E) return shade;
  return {
    name: shade.source === 'deepened' ? shade.name : `${shade.name}, deepened`,
    hex,
    source: 'deepened',
  };
}

/** Returns `shade` at no more than `maxLightness`. */
export function darkenShade(shade: Shade, maxLightness: number): Shade {
  const lch = convertHexToLch(shade.hex);
  return renameDeepenedShade(shade, convertLchToHex({ ...lch, l: Math.min(lch.l, maxLightness) }));
}

/** Returns the family's shades, fitted to the skin, without those that vanish on it. The list is never empty. */
function listShades(family: ShadeFamily, { palette, skinHex }: ShadeContext): Shade[] {
  const paletteShades = palette
    .filter((swatch) => swatch.role === family)
    .map(({ name, hex }): Shade => ({ name, hex, source: 'palette' }));
  const defaultShades = Object.entries(DEFAULT_SWATCHES[family]).map(([name, hex]): Shade => ({
    name,
    hex,
    source: 'coloring',
  }));
  const shades = (paletteShades.length > 0 ? paletteShades : defaultShades).map((shade) =>
    deepenForSkin(shade, family, skinHex),
  );
  const visibleShades = shades.filter((shade) => computeHexDeltaE(shade.hex, skinHex) >= MIN_VISIBLE_DELTA_E);
  return visibleShades.length > 0 ? visibleShades : shades;
}

function findLowestCost(shades: Shade[], getCost: (shade: Shade, index: number) => number): Shade {
  return shades
    .map((shade, index) => ({ shade, cost: getCost(shade, index) }))
    .reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best)).shade;
}

function selectVariant(shades: Shade[], variant: number): Shade {
  return findLowestCost(shades, (_, index) => (index + variant) % shades.length);
}

function selectTonalShade(feature: Feature, role: TonalRole, context: ShadeContext): Shade {
  const [deepSkinTarget, fairSkinTarget] = TARGET_LIGHTNESS[feature][role];
  const skinLightness = convertHexToLch(context.skinHex).l;
  const lightnessRatio =
    (skinLightness - VERY_DEEP_SKIN_LIGHTNESS) / (VERY_FAIR_SKIN_LIGHTNESS - VERY_DEEP_SKIN_LIGHTNESS);
  const targetLightness = interpolateValue(deepSkinTarget, fairSkinTarget, lightnessRatio);
  const shade = findLowestCost(
    listShades(feature, context),
    ({ hex, source }) =>
      Math.abs(convertHexToLch(hex).l - targetLightness) +
      (source === 'deepened' ? DEEPENED_SHADE_PENALTY : 0),
  );
  // A light palette's darkest shadow can be lighter than deep skin.
  return feature === 'eye' && role === 'deep' ? darkenShade(shade, skinLightness * 0.5) : shade;
}

/** Accepts clear hues from magenta through red to orange; a muted violet on the cheek looks like a bruise. */
function isFlushHue({ hex }: Shade): boolean {
  const { c, h } = convertHexToLch(hex);
  return c >= 30 && (h >= 335 || h <= 58);
}

/** Deep skin gets the most colorful metal, since the grayest would look ashy. */
function selectMetal(context: ShadeContext): Shade {
  const metals = listShades('metal', context);
  if (convertHexToLch(context.skinHex).l > MAX_DEEP_SKIN_LIGHTNESS)
    return selectVariant(metals, context.variant);
  return findLowestCost(metals, ({ hex }) => -convertHexToLch(hex).c);
}

export function selectPaletteShade(feature: Feature, role: ColorRole, context: ShadeContext): Shade {
  if (role === 'metallic') return selectMetal(context);
  if (role !== 'accent' && role !== 'second_accent') return selectTonalShade(feature, role, context);

  const accents = listShades('accent', context).filter((shade) => feature === 'eye' || isFlushHue(shade));
  if (accents.length === 0) return selectTonalShade(feature, 'rich', context);
  const accent = selectVariant(accents, context.variant);
  return role === 'accent'
    ? accent
    : findLowestCost(accents, ({ hex }) => -computeHexDeltaE(hex, accent.hex));
}

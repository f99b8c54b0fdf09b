import { convertHexToLab } from '../color/color';
import { interpolateValue } from '../math/scalar';
import type { Archetype, SwatchRole } from '../schemas/archetype';
import type { PickCategory, ProductPick } from '../schemas/picks';
import { findClosestShade, type ProductShade } from './shades';

/** Below this CIEDE2000 difference a product and a swatch look the same. */
const SAME_COLOR_DELTA_E = 2;

interface PaletteRule {
  role: SwatchRole;
  pickCount: number;
  /** The CIELAB lightness of the easiest shade to wear on skin of lightness 0 and of lightness 100. */
  lightnessRange: readonly [number, number];
  advice: { first: string; lighter: string; deeper: string };
}

const PALETTE_RULES = {
  lipstick: {
    role: 'lip',
    pickCount: 3,
    lightnessRange: [18, 72],
    advice: {
      first: 'An everyday depth for your skin.',
      lighter: 'Softer on you, for a bare-lip look.',
      deeper: 'Bolder on you, for evenings.',
    },
  },
  blush: {
    role: 'cheek',
    pickCount: 2,
    lightnessRange: [24, 86],
    advice: {
      first: 'Reads as a natural flush on your skin.',
      lighter: 'A lighter, fresher flush on you.',
      deeper: 'A richer flush on you, so start small.',
    },
  },
  eyeshadow: {
    role: 'eye',
    pickCount: 3,
    lightnessRange: [34, 74],
    advice: {
      first: 'Shapes your eyes in one sweep.',
      lighter: 'Brightens your lids.',
      deeper: 'Defines your crease and lash line.',
    },
  },
  clothing_accent: {
    role: 'accent',
    pickCount: 5,
    // Clothing flatters by contrast, so this range falls as the skin gets lighter.
    lightnessRange: [76, 36],
    advice: {
      first: 'The first one to try near your face.',
      lighter: 'Lifts a dark outfit.',
      deeper: 'Grounds a light outfit.',
    },
  },
} satisfies Partial<Record<PickCategory, PaletteRule>>;

export type PaletteCategory = keyof typeof PALETTE_RULES;

/** Takes the palette's swatches that best suit the skin's depth, and matches one distinct product to each. */
export function pickPaletteShades(
  category: PaletteCategory,
  shades: readonly ProductShade[],
  archetype: Archetype,
  skinLightness: number,
): ProductPick[] {
  const { role, pickCount, lightnessRange, advice } = PALETTE_RULES[category];
  const idealLightness = interpolateValue(...lightnessRange, skinLightness / 100);
  const targets = archetype.palette
    .filter((swatch) => swatch.role === role)
    .map((swatch) => ({ swatch, offset: convertHexToLab(swatch.hex).l - idealLightness }))
    .sort((first, second) => Math.abs(first.offset) - Math.abs(second.offset))
    .slice(0, pickCount);

  const picks: ProductPick[] = [];
  for (const { swatch, offset } of targets) {
    const unusedShades = shades.filter((shade) => picks.every((pick) => pick.product !== shade.product));
    const match = findClosestShade(unusedShades, swatch.hex);
    if (match === null) continue;
    const relativeAdvice = offset > 0 ? advice.lighter : advice.deeper;
    const depthAdvice = swatch === targets[0]?.swatch ? advice.first : relativeAdvice;
    picks.push({
      product: match.product,
      reason:
        match.deltaE < SAME_COLOR_DELTA_E
          ? depthAdvice
          : `${depthAdvice} Close to ${swatch.name} in your palette.`,
    });
  }
  return picks;
}

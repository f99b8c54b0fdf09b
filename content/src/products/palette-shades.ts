import type { Archetype, SwatchRole } from '@tonelle/engine/schemas/archetype';
import type { Product } from '@tonelle/engine/schemas/product';
import type { Undertone } from '@tonelle/engine/schemas/vocabulary';
import { AUTUMN_ARCHETYPES } from '../archetypes/autumn';
import { SPRING_ARCHETYPES } from '../archetypes/spring';
import { SUMMER_ARCHETYPES } from '../archetypes/summer';
import { WINTER_ARCHETYPES } from '../archetypes/winter';
import { createShadeProduct, type ShadeRange } from './create-product';

export const SHIMMER_EYESHADOW: ShadeRange = {
  category: 'eyeshadow',
  productType: 'shimmer eyeshadow',
  description: 'Press it on with a fingertip for the most shine.',
};

const RANGE_BY_ROLE: Partial<Record<SwatchRole, ShadeRange>> = {
  lip: {
    category: 'lipstick',
    productType: 'lipstick',
    description: 'Tap it on for a stain, or apply two coats for full color.',
  },
  cheek: {
    category: 'blush',
    productType: 'cream blush',
    description: 'Warm it on a fingertip and build it in thin layers.',
  },
  eye: {
    category: 'eyeshadow',
    productType: 'eyeshadow',
    description: 'A soft matte powder for the lid, crease or lash line.',
  },
  accent: {
    category: 'clothing_accent',
    productType: 'scarf',
    description: 'Color does the most when it is worn close to the face.',
  },
  metal: SHIMMER_EYESHADOW,
};

function createPaletteProducts(archetypes: Archetype[], suitsUndertones: Undertone[]): Product[] {
  return archetypes
    .flatMap((archetype) => archetype.palette)
    .flatMap((swatch) => {
      const range = RANGE_BY_ROLE[swatch.role];
      return range ? [createShadeProduct(range, swatch, suitsUndertones)] : [];
    });
}

/** One product for every swatch of the starter palettes, except the neutrals. */
export const PALETTE_SHADES: Product[] = [
  ...createPaletteProducts([...SPRING_ARCHETYPES, ...AUTUMN_ARCHETYPES], ['warm', 'neutral', 'olive']),
  ...createPaletteProducts([...SUMMER_ARCHETYPES, ...WINTER_ARCHETYPES], ['cool', 'neutral', 'olive']),
];

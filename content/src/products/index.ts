import type { Product } from '@tonelle/engine/schemas/product';
import { CLEANSING_PRODUCTS } from './cleansing';
import { COMPLEXION_SHADES } from './complexion-shades';
import { MAKEUP_BASICS } from './makeup-basics';
import { MOISTURIZING_PRODUCTS } from './moisturizers';
import { PALETTE_SHADES } from './palette-shades';
import { TREATMENT_PRODUCTS } from './treatments';
import { UNIVERSAL_SHADES } from './universal-shades';

export const STARTER_PRODUCTS: Product[] = [
  ...CLEANSING_PRODUCTS,
  ...TREATMENT_PRODUCTS,
  ...MOISTURIZING_PRODUCTS,
  ...MAKEUP_BASICS,
  ...COMPLEXION_SHADES,
  ...PALETTE_SHADES,
  ...UNIVERSAL_SHADES,
];

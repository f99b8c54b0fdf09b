import type { Product } from '../schemas/product';
import type { ProductCategory } from '../schemas/vocabulary';
import { findClosestShade, listProductShades } from './shades';

/** Returns the product of `category` whose shade is nearest to `shadeHex`, or null when none is close. */
export function findClosestProduct(
  products: readonly Product[],
  category: ProductCategory,
  shadeHex: string,
): Product | null {
  const shades = listProductShades(products.filter((product) => product.category === category));
  return findClosestShade(shades, shadeHex)?.product ?? null;
}

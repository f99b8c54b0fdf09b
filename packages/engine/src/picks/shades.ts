import { computeDeltaE, convertHexToLab, type Lab } from '../color/color';
import type { Product } from '../schemas/product';

/** Beyond this CIEDE2000 difference a product reads as another color and is not offered. */
const MAX_MATCH_DELTA_E = 15;
/** CIEDE2000 divides a lightness difference by at most this, which gives a cheap lower bound. */
const MAX_LIGHTNESS_WEIGHT = 1.75;

/** A product with its color converted once. */
export interface ProductShade {
  product: Product;
  lab: Lab;
}

export interface ShadeMatch {
  product: Product;
  deltaE: number;
}

export function listProductShades(products: readonly Product[]): ProductShade[] {
  return products.flatMap((product) =>
    product.shadeHex === null ? [] : [{ product, lab: convertHexToLab(product.shadeHex) }],
  );
}

/** Returns the shade nearest to `targetHex`, the earlier one on a tie, or null when none is close. */
export function findClosestShade(shades: readonly ProductShade[], targetHex: string): ShadeMatch | null {
  const targetLab = convertHexToLab(targetHex);
  let closest: ShadeMatch | null = null;
  for (const { product, lab } of shades) {
    const deltaELimit = closest?.deltaE ?? MAX_MATCH_DELTA_E;
    if (Math.abs(lab.l - targetLab.l) / MAX_LIGHTNESS_WEIGHT >= deltaELimit) continue;
    const deltaE = computeDeltaE(lab, targetLab);
    if (deltaE < deltaELimit) closest = { product, deltaE };
  }
  return closest;
}

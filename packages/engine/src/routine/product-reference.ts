import type { Product } from '../schemas/product';
import type { ProductReference } from '../schemas/routine';
import { foldText } from '../text/fold-text';
import { detectProductActives } from './actives';

export function createProductReference(product: Product): ProductReference {
  return {
    productId: product.id,
    name: product.name,
    linkUrl: product.linkUrl,
    isAntiAging: product.isAntiAging !== false,
    actives: detectProductActives(product),
  };
}

/** A catalog product is identified by its id, and the member's own product by its folded name. */
export function getProductKey({ productId, name }: ProductReference): string {
  return productId === null ? `own:${foldText(name)}` : `catalog:${productId}`;
}

export function isSameProduct(first: ProductReference | null, second: ProductReference | null): boolean {
  if (first === null || second === null) return first === second;
  return getProductKey(first) === getProductKey(second);
}

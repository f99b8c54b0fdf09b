import type { Product } from '../schemas/product';
import type { ProductReference } from '../schemas/routine';
import { foldText } from '../text/fold-text';

export function createProductReference(product: Product): ProductReference {
  return {
    productId: product.id,
    name: product.name,
    linkUrl: product.linkUrl,
    isAntiAging: product.isAntiAging !== false,
  };
}

/** Catalog products are compared by id, and the member's own products by folded name. */
export function isSameProduct(first: ProductReference | null, second: ProductReference | null): boolean {
  if (first === null || second === null) return first === second;
  if (first.productId !== null || second.productId !== null) return first.productId === second.productId;
  return foldText(first.name) === foldText(second.name);
}

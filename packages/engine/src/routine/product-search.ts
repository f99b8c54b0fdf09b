import { PRODUCT_CATEGORY_LABELS } from '../schemas/labels';
import type { Product } from '../schemas/product';
import { SKINCARE_CATEGORIES, type SkincareCategory } from '../schemas/vocabulary';
import { foldText } from '../text/fold-text';
import { rankProducts } from './product-ranking';
import type { RoutineMember } from './skin-needs';

interface IndexedProduct {
  product: Product;
  isSuitable: boolean;
  searchText: string;
}

export function getSkincareCategory(product: Product): SkincareCategory | null {
  return SKINCARE_CATEGORIES.find((category) => category === product.category) ?? null;
}

/** Returns the skincare products, with those that suit `member` first and in ranking order. */
export function createSkincareIndex(
  products: readonly Product[],
  member: RoutineMember | null,
): IndexedProduct[] {
  const skincareProducts = products.filter((product) => getSkincareCategory(product) !== null);
  const suitableProducts = new Set(member && rankProducts(skincareProducts, member));
  return [...new Set([...suitableProducts, ...skincareProducts])].map((product) => ({
    product,
    isSuitable: suitableProducts.has(product),
    searchText: foldText(
      [
        product.name,
        product.brand,
        PRODUCT_CATEGORY_LABELS[product.category],
        ...product.keyIngredients,
      ].join(' '),
    ),
  }));
}

/** Returns the products that contain every word of `text` or, when it is empty, those of `category`. */
export function searchSkincare(
  index: readonly IndexedProduct[],
  text: string,
  category: SkincareCategory | null,
): IndexedProduct[] {
  const query = foldText(text);
  if (query === '') return index.filter(({ product }) => category === null || product.category === category);
  const words = query.split(' ');
  return index.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}

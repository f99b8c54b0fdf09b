import type { NamedColor } from '@tonelle/engine/schemas/archetype';
import type { Product } from '@tonelle/engine/schemas/product';
import type { ColorCategory, Undertone } from '@tonelle/engine/schemas/vocabulary';
import { createSearchUrl } from '@tonelle/engine/text/search-url';

type ProductDefinition = Pick<Product, 'id' | 'name' | 'category' | 'description'> & Partial<Product>;

/** Returns a published, brand-neutral product with no price and a web search as its link. */
export function createProduct(definition: ProductDefinition): Product {
  return {
    brand: '',
    keyIngredients: [],
    shadeHex: null,
    price: null,
    currency: 'USD',
    linkUrl: createSearchUrl(definition.name),
    imageKey: `products/${definition.id}.webp`,
    suitsSkinTypes: [],
    suitsUndertones: [],
    targetConcerns: [],
    isAntiAging: false,
    published: true,
    ...definition,
  };
}

/** What all shades of one product type share. */
export interface ShadeRange {
  category: ColorCategory;
  /** Follows the shade name in the product name, for example "cream blush". */
  productType: string;
  description: string;
}

export function createShadeProduct(
  range: ShadeRange,
  shade: NamedColor,
  suitsUndertones: Undertone[] = [],
): Product {
  return createProduct({
    id: `${range.category} ${shade.name}`.toLowerCase().replace(/[^a-z0-9]+/g, '-'),
    name: `${shade.name} ${range.productType}`,
    category: range.category,
    description: range.description,
    shadeHex: shade.hex,
    suitsUndertones,
  });
}

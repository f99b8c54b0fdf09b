import { productSchema } from '@tonelle/engine/schemas/product';
import { COLOR_CATEGORIES, SKIN_TYPES, SKINCARE_CATEGORIES } from '@tonelle/engine/schemas/vocabulary';
import { describe, expect, it } from 'vitest';
import { STARTER_PRODUCTS } from '.';

const skincareProducts = STARTER_PRODUCTS.filter((product) =>
  SKINCARE_CATEGORIES.some((category) => category === product.category),
);

describe('starter products', () => {
  it('satisfy the product schema', () => {
    expect(STARTER_PRODUCTS.filter((product) => !productSchema.safeParse(product).success)).toEqual([]);
  });

  it('have unique ids', () => {
    const ids = STARTER_PRODUCTS.map((product) => product.id);

    expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
  });

  it('include at least 50 skincare products', () => {
    expect(skincareProducts.length).toBeGreaterThanOrEqual(50);
  });

  it.each(SKIN_TYPES)('cover every skincare step for %s skin', (skinType) => {
    const categories = skincareProducts
      .filter(({ suitsSkinTypes }) => suitsSkinTypes.length === 0 || suitsSkinTypes.includes(skinType))
      .map((product) => product.category);

    expect(new Set(categories)).toEqual(new Set(SKINCARE_CATEGORIES));
  });

  it.each(COLOR_CATEGORIES)('include at least 5 %s shades', (category) => {
    const shades = STARTER_PRODUCTS.filter((product) => product.category === category && product.shadeHex);

    expect(shades.length).toBeGreaterThanOrEqual(5);
  });

  it('have no brand and no price', () => {
    expect(STARTER_PRODUCTS.filter((product) => product.brand !== '' || product.price !== null)).toEqual([]);
  });

  it('mention retinoids and fine lines only when flagged as anti-aging', () => {
    const unflaggedProducts = STARTER_PRODUCTS.filter((product) => !product.isAntiAging);

    expect(JSON.stringify(unflaggedProducts)).not.toMatch(/retin|fine.lines|wrinkle/i);
  });
});

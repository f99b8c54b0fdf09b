import { expect, it } from 'vitest';
import type { SkincareCategory } from '../schemas/vocabulary';
import { createSkincareIndex, searchSkincare } from './product-search';
import { createCatalogProduct, createRoutineMember } from './testing/routine-fixtures';

const index = createSkincareIndex(
  [
    createCatalogProduct({ id: 'foam', category: 'cleanser', suitsSkinTypes: ['oily'] }),
    createCatalogProduct({ id: 'milk', category: 'cleanser', suitsSkinTypes: ['dry'] }),
    createCatalogProduct({
      id: 'cream',
      category: 'moisturizer',
      name: 'Crème riche',
      keyIngredients: ['Urea'],
    }),
    createCatalogProduct({ id: 'red', category: 'lipstick' }),
  ],
  createRoutineMember({ skinType: 'dry' }),
);

function searchIds(text: string, category: SkincareCategory | null): string[] {
  return searchSkincare(index, text, category).map(({ product }) => product.id);
}

it('lists the step’s category with suitable products first', () => {
  expect(searchIds('', 'cleanser')).toEqual(['milk', 'foam']);
});

it('searches names and ingredients of every category, ignoring case and accents', () => {
  expect(searchIds(' UREA creme', 'cleanser')).toEqual(['cream']);
});

it('omits makeup', () => {
  expect(searchIds('red', null)).toEqual([]);
});

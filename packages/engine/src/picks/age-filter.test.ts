import { expect, it } from 'vitest';
import { createCatalogProduct } from '../routine/testing/routine-fixtures';
import { filterPicksForAge } from './age-filter';

const foundation = [
  createCatalogProduct({ id: 'firming', category: 'foundation', isAntiAging: true }),
  createCatalogProduct({ id: 'plain', category: 'foundation' }),
].map((product) => ({ product, reason: '' }));

it.each([
  ['13-17', ['plain']],
  ['18-29', ['firming', 'plain']],
] as const)('for the age band %s keeps %j', (ageBand, expectedIds) => {
  const picks = filterPicksForAge(
    { foundation, lipstick: [], blush: [], eyeshadow: [], clothing_accent: [] },
    ageBand,
  );

  expect(picks.foundation.map((pick) => pick.product.id)).toEqual(expectedIds);
});

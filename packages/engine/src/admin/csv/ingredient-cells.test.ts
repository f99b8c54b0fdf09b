import { describe, expect, it } from 'vitest';
import { appendActives, listDescribedActives, parseActiveIngredients } from './ingredient-cells';

const LONG_FORMULA = Array.from({ length: 20 }, (_, index) => `Polymer-${index}`).join(', ');

describe('parseActiveIngredients', () => {
  it.each([
    ['a retinoid at the end of a long list', `${LONG_FORMULA}, Retinol.`, ['Retinol']],
    ['an acid in a short list', 'Aqua, Glycerin, Salicylic Acid*', ['Salicylic Acid']],
    ['lactic acid as a main ingredient', 'Aqua, Lactic Acid, Glycerin, Xanthan Gum', ['Lactic Acid']],
    ['an acid with a stated strength', `${LONG_FORMULA}, Lactic Acid 5.5%`, ['Lactic Acid 5.5%']],
    ['entries separated by periods', 'Benzoyl Peroxide 2.5%. Water. Glycerin', ['Benzoyl Peroxide 2.5%']],
    ['entries separated by spaces', `${LONG_FORMULA.replaceAll(',', '')} Retinol`, ['Retinol']],
  ])('finds %s', (_description, cell, expectedIngredients) => {
    expect(parseActiveIngredients(cell)).toEqual(expectedIngredients);
  });

  it.each([
    ['pH adjusters', 'Aqua, Glycerin, Squalane, Citric Acid, Lactic Acid'],
    ['salicylic acid as a preservative', `${LONG_FORMULA}, Salicylic Acid`],
    ['the antioxidant BHA', 'Petrolatum, BHA, Parfum'],
  ])('ignores %s', (_description, cell) => {
    expect(parseActiveIngredients(cell)).toEqual([]);
  });
});

describe('listDescribedActives', () => {
  it.each([
    ['Night cream with 0.5% retinol and 5% squalane', ['0.5% retinol']],
    ['Clears pores with 2% salicylic acid.', ['2% salicylic acid']],
    ['Soothes skin after retinol', []],
    ['0% retinol, 100% retinol free', []],
  ])('reads %j as %j', (description, expectedIngredients) => {
    expect(listDescribedActives(description)).toEqual(expectedIngredients);
  });
});

describe('appendActives', () => {
  it('does not repeat an active that the list names', () => {
    expect(appendActives(['Retinol 0.3%'], ['RETINOL'])).toEqual(['Retinol 0.3%']);
  });

  it('appends a second retinoid, which may be the stronger one', () => {
    expect(appendActives(['Retinol'], ['Retinal'])).toEqual(['Retinol', 'Retinal']);
  });

  it('appends an active that the list only negates', () => {
    expect(appendActives(['Retinol alternative'], ['Retinol'])).toEqual(['Retinol alternative', 'Retinol']);
  });
});

import { describe, expect, it } from 'vitest';
import { parsePrice } from './price-cell';

describe('parsePrice', () => {
  it.each([
    ['12', 12],
    ['12.5', 12.5],
    ['12,50', 12.5],
    ['.99', 0.99],
    ['0.125', 0.125],
    ['1,299.00', 1299],
    ['1.299,00', 1299],
    ['1 299,50', 1299.5],
    ['1’299.50', 1299.5],
    ['1,250,000', 1_250_000],
    ['1,25,000.00', 125_000],
    ['3.075E+01', 30.75],
    ['１２．５', 12.5],
  ])('reads %s as %d', (cell, expectedPrice) => {
    expect(parsePrice(cell, 'USD', null).price).toBe(expectedPrice);
  });

  it.each([
    ['12,50 €', 'EUR'],
    ['£9', 'GBP'],
    ['chf 30', 'CHF'],
    ['12 EUR', 'EUR'],
    ['$12', 'CAD'],
  ])('reads the currency of %s as %s when the default is CAD', (cell, expectedCurrency) => {
    expect(parsePrice(cell, 'CAD', null).currency).toBe(expectedCurrency);
  });

  it('names both readings of an ambiguous price', () => {
    expect(() => parsePrice('1,250', 'USD', null)).toThrow('“1,250” could mean 1250 or 1.25.');
  });

  it.each([
    ['.', 1250],
    [',', 1.25],
  ] as const)('reads 1,250 with the decimal separator "%s" as %d', (separator, expectedPrice) => {
    expect(parsePrice('1,250', 'USD', separator).price).toBe(expectedPrice);
  });

  it.each(['about 12', 'NaN', '-5', '12-15', '1.2.3', '.', '12 50'])('refuses %s', (cell) => {
    expect(() => parsePrice(cell, 'USD', null)).toThrow('isn’t a price');
  });

  it('refuses a dollar sign when the currency is the euro', () => {
    expect(() => parsePrice('$12', 'EUR', null)).toThrow('“$12” isn’t in EUR.');
  });
});

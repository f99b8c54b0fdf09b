import { expect, it } from 'vitest';
import { formatCount, formatPrice } from './format-number';

it.each([
  [0, '0 products'],
  [1, '1 product'],
  [6390, '6,390 products'],
])('formats the count %d as %s', (count, expectedText) => {
  expect(formatCount(count, 'product')).toBe(expectedText);
});

it.each([
  [12.5, 'EUR', '€12.50'],
  [1800, 'JPY', '¥1,800'],
  [null, 'USD', null],
])('formats the price %s in %s as %s', (price, currency, expectedText) => {
  expect(formatPrice({ price, currency })).toBe(expectedText);
});

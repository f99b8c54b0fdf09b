import { expect, it } from 'vitest';
import { createCatalogProduct } from '../routine/testing/routine-fixtures';
import { findClosestProduct } from './closest-product';

const PRODUCTS = [
  createCatalogProduct({ id: 'clear-lipstick', category: 'lipstick' }),
  createCatalogProduct({ id: 'red-lipstick', category: 'lipstick', shadeHex: '#C02030' }),
  createCatalogProduct({ id: 'rose-lipstick', category: 'lipstick', shadeHex: '#C05060' }),
  createCatalogProduct({ id: 'rose-blush', category: 'blush', shadeHex: '#C05565' }),
];

it('returns the nearest shade', () => {
  expect(findClosestProduct(PRODUCTS, 'lipstick', '#C02838')?.id).toBe('red-lipstick');
});

it('ignores a nearer shade of another category', () => {
  expect(findClosestProduct(PRODUCTS, 'lipstick', '#C05565')?.id).toBe('rose-lipstick');
});

it('returns null when every shade is another color', () => {
  expect(findClosestProduct(PRODUCTS, 'lipstick', '#2050C0')).toBeNull();
});

import type { Product } from '../schemas/product';

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** Returns, for example, "1 look" or "6,390 products". The plural of `noun` must add an "s". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns null for a product without a price. */
export function formatPrice({ price, currency }: Pick<Product, 'price' | 'currency'>): string | null {
  return price === null
    ? null
    : new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(price);
}

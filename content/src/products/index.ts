import type { Product } from '@tonelle/engine/schemas/product';

export const STARTER_PRODUCTS: Product[] = [];

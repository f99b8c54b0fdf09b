import { STARTER_PRODUCTS } from '@tonelle/content/products/index';
import { getSkincareCategory } from '@tonelle/engine/routine/product-search';
import type { CollectionName } from '@tonelle/engine/schemas/collections';
import { pushRequestSchema, type Mutation } from '@tonelle/engine/schemas/sync';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from '../../../testing/test-device';

const SKINCARE_PRODUCTS = STARTER_PRODUCTS.filter((product) => getSkincareCategory(product) !== null);

/** Returns the phone of a beginner who scanned today, and whose routine the app generates at start. */
export function createRoutineDevice({ content, ...options }: TestDeviceOptions = {}): TestDevice {
  return createTestDevice({ scan: {}, content: { products: SKINCARE_PRODUCTS, ...content }, ...options });
}

export function listPushedMutations({ api }: TestDevice, collection: CollectionName): Mutation[] {
  return api.requests
    .filter(({ route }) => route === 'POST /sync/push')
    .flatMap(({ body }) => pushRequestSchema.parse(body).mutations)
    .filter((mutation) => mutation.collection === collection);
}

import { STARTER_PRODUCTS } from '@tonelle/content/products/index';
import { getSkincareCategory } from '@tonelle/engine/routine/product-search';
import type { CollectionName } from '@tonelle/engine/schemas/collections';
import { pushRequestSchema, type Mutation } from '@tonelle/engine/schemas/sync';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from '../../../testing/render-app';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from '../../../testing/test-device';

const SYNC_DELAY_MS = 1000;
const SKINCARE_PRODUCTS = STARTER_PRODUCTS.filter((product) => getSkincareCategory(product) !== null);

/** Returns the phone of a beginner who scanned today, and whose routine the app generates at start. */
export function createRoutineDevice({ content, ...options }: TestDeviceOptions = {}): TestDevice {
  return createTestDevice({ scan: {}, content: { products: SKINCARE_PRODUCTS, ...content }, ...options });
}

/** Presses a control, and waits until an edit that it makes has been pushed. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(SYNC_DELAY_MS);
}

export function listPushedMutations({ api }: TestDevice, collection: CollectionName): Mutation[] {
  return api.requests
    .filter(({ route }) => route === 'POST /sync/push')
    .flatMap(({ body }) => pushRequestSchema.parse(body).mutations)
    .filter((mutation) => mutation.collection === collection);
}

import { STARTER_PRODUCTS } from '@tonelle/content/products/index';
import { computePicks } from '@tonelle/engine/picks/compute-picks';
import { listProductShades } from '@tonelle/engine/picks/shades';
import { picksQuerySchema } from '@tonelle/engine/schemas/picks';
import { createErrorResponse, createJsonResponse, type MemoryApi } from '../../dev/memory/memory-api';
import { createTestDevice, type TestDevice } from './test-device';

export function servePicks(api: MemoryApi): void {
  api.setHandler('GET /picks', ({ query }) => {
    const { archetypeId, ...skin } = picksQuerySchema.parse(Object.fromEntries(query));
    const archetype = api.content.archetypes.find(({ id }) => id === archetypeId);
    if (!archetype) return createErrorResponse(404, 'not_found');
    return createJsonResponse(computePicks(listProductShades(api.content.products), archetype, skin));
  });
}

/** Returns a scanned member's device whose API computes picks from a catalog of the starter lipsticks. */
export function createPicksDevice(): TestDevice {
  const products = STARTER_PRODUCTS.filter((product) => product.category === 'lipstick');
  const device = createTestDevice({ scan: {}, content: { products } });
  servePicks(device.api);
  return device;
}

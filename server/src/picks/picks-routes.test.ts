import { STARTER_CONTENT } from '@tonelle/content/starter-content';
import type { ErrorResponse } from '@tonelle/engine/schemas/api';
import type { PickCategory, Picks } from '@tonelle/engine/schemas/picks';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { loadStarterContent } from '../content/load-starter-content';
import { createTestServer, type TestServer } from '../testing/test-server';
import { createTestUser, type TestUser } from '../testing/test-users';

const ANTI_AGING_ID = 'foundation-warm-honey';
const UNPUBLISHED_ID = 'lipstick-clay-rose';
const QUERY = { archetypeId: 'soft-autumn', undertone: 'warm', skinLightness: '58' };

let server: TestServer;
let adult: TestUser;

beforeAll(async () => {
  server = await createTestServer();
  const products = STARTER_CONTENT.products.map((product) => ({
    ...product,
    isAntiAging: product.id === ANTI_AGING_ID,
    published: product.id !== UNPUBLISHED_ID,
  }));
  await loadStarterContent(server.database, { ...STARTER_CONTENT, products });
  adult = await createTestUser(server);
});
afterAll(() => server.stop());

function requestPicks(user: TestUser, overrides: Partial<typeof QUERY> = {}) {
  return server.app.inject({ url: '/picks', query: { ...QUERY, ...overrides }, headers: user.headers });
}

async function listPickedIds(user: TestUser, category: PickCategory) {
  const response = await requestPicks(user);
  return response.json<Picks>()[category].map((pick) => pick.product.id);
}

it('matches foundations to the undertone and lightness of the query', async () => {
  expect(await listPickedIds(adult, 'foundation')).toEqual([
    ANTI_AGING_ID,
    'foundation-warm-sand',
    'foundation-warm-caramel',
  ]);
});

it('omits an anti-aging product for a member aged 13-17', async () => {
  const teenager = await createTestUser(server, { ageBand: '13-17' });

  expect(await listPickedIds(teenager, 'foundation')).toEqual([
    'foundation-warm-sand',
    'foundation-warm-caramel',
    'foundation-warm-beige',
  ]);
});

it('omits an unpublished product', async () => {
  expect(await listPickedIds(adult, 'lipstick')).toEqual([
    'lipstick-soft-terracotta',
    'lipstick-spiced-nude',
    'lipstick-rosewood',
  ]);
});

it('answers 404 for an unknown archetype', async () => {
  expect((await requestPicks(adult, { archetypeId: 'monsoon' })).statusCode).toBe(404);
});

it.each(['', '-1', '101', '58.5', 'pale'])('refuses the skinLightness "%s"', async (skinLightness) => {
  const response = await requestPicks(adult, { skinLightness });

  expect(response.statusCode).toBe(400);
  expect(response.json<ErrorResponse>().error.message).toContain(
    'skinLightness must be an integer from 0 to 100',
  );
});

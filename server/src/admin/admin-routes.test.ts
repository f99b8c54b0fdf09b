import { CONTENT_KINDS } from '@tonelle/engine/schemas/content';
import { expect } from 'vitest';
import { listRoutes } from '../testing/route-list';
import { createTestUser } from '../testing/test-users';
import { it } from './testing/admin-test';

const GET_PATHS = [
  ...CONTENT_KINDS.flatMap((kind) => [kind, `${kind}/ids`, `${kind}/items/{id}`]),
  ...['editor', 'overview', 'coverage', 'products/export'],
];
const POST_PATHS = [
  ...CONTENT_KINDS.flatMap((kind) =>
    ['save', 'update', 'usages', 'delete'].map((action) => `${kind}/${action}`),
  ),
  ...['products/import-preview', 'products/import', 'images', 'videos'],
];
const ROUTES = [
  ...GET_PATHS.map((path) => ({ method: 'get' as const, url: `/admin/api/${path}` })),
  ...POST_PATHS.map((path) => ({ method: 'post' as const, url: `/admin/api/${path}` })),
];

it('has every admin route in the table', ({ server }) => {
  const registeredRoutes = listRoutes(server)
    .filter(({ path }) => path.startsWith('/admin'))
    .map(({ method, path }) => `${method.toLowerCase()} ${path}`);

  expect(ROUTES.map(({ method, url }) => `${method} ${url}`).sort()).toEqual(registeredRoutes.sort());
});

it.for(ROUTES)('answers $method $url with 401 without a token', async (route, { server }) => {
  const response = await server.app.inject(route);

  expect(response.statusCode).toBe(401);
});

it.for(ROUTES)("answers $method $url with 403 for a member's token", async (route, { server }) => {
  const member = await createTestUser(server);

  const response = await server.app.inject({ ...route, headers: member.headers });

  expect(response.statusCode).toBe(403);
});

it('answers an unknown API path with 404 instead of the page', async ({ editor }) => {
  const response = await editor.get('members');

  expect(response.json()).toMatchObject({ error: { code: 'not_found' } });
});

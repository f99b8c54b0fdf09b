import { expect } from 'vitest';
import { listRoutes } from '../testing/route-list';
import { it } from './testing/admin-test';

it("answers every admin route with 403 for a member's token", async ({ server, member }) => {
  expect.hasAssertions();

  for (const { method, path } of listRoutes(server).filter((route) => route.path.startsWith('/admin'))) {
    const response = await fetch(server.url + path, { method, headers: member.headers });

    expect(response.status, `${method} ${path}`).toBe(403);
  }
});

it('answers an unknown API path with 404 instead of the page', async ({ editor }) => {
  const response = await editor.get('members');

  expect(response.json()).toMatchObject({ error: { code: 'not_found' } });
});

import { afterAll, beforeAll, expect, it } from 'vitest';
import { createServer } from './create-server';
import { createTestServer, type TestServer } from './testing/test-server';

let server: TestServer;

beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.stop());

it('reports health while the database answers', async () => {
  const response = await server.app.inject('/health');

  expect(response.json()).toEqual({ status: 'ok' });
});

it('describes its routes in OpenAPI', async () => {
  const response = await server.app.inject('/openapi.json');

  expect(response.json()).toHaveProperty(['paths', '/auth/verify', 'post', 'requestBody']);
});

it('refuses a route that declares no access level', async () => {
  const app = await createServer(server);
  app.get('/undeclared', () => 'private');

  const response = await app.inject('/undeclared');

  expect(response.statusCode).toBe(403);
});

it('answers an unknown path in the error format', async () => {
  const response = await server.app.inject('/unknown');

  expect(response.json()).toEqual({
    error: { code: 'not_found', message: 'No route matches this GET request' },
  });
});

it('sends security headers', async () => {
  const response = await server.app.inject('/health');

  expect(response.headers['x-content-type-options']).toBe('nosniff');
});

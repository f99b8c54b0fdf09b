import { expect } from 'vitest';
import { createServer } from './create-server';
import { it } from './testing/server-test';

it('reports health while the database answers', async ({ server }) => {
  const response = await server.app.inject('/health');

  expect(response.json()).toEqual({ status: 'ok' });
});

it('describes its routes in OpenAPI', async ({ server }) => {
  const response = await server.app.inject('/openapi.json');

  expect(response.json()).toHaveProperty(['paths', '/auth/verify', 'post', 'requestBody']);
});

it('refuses a route that declares no access level', async ({ server }) => {
  const app = await createServer(server);
  app.get('/undeclared', () => 'private');

  const response = await app.inject('/undeclared');

  expect(response.statusCode).toBe(403);
});

it('answers an unknown path in the error format', async ({ server }) => {
  const response = await server.app.inject('/unknown');

  expect(response.json()).toEqual({
    error: { code: 'not_found', message: 'No route matches this GET request' },
  });
});

it('sends security headers', async ({ server }) => {
  const response = await server.app.inject('/health');

  expect(response.headers['x-content-type-options']).toBe('nosniff');
});

it('keeps the connection open after refusing an oversized body', async ({ guest }) => {
  const body = { email: 'x'.repeat(2_000_000) };

  const response = await guest.post('/auth/code', body);

  expect(response.status).toBe(413);
  expect(response.headers.get('connection')).not.toBe('close');
});

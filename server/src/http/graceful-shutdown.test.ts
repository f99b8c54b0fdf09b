import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { expect, vi } from 'vitest';
import { createServer } from '../create-server';
import { storeEditorUpload } from '../media/editor-uploads';
import { createSignedUrl } from '../media/signed-urls';
import { ApiClient } from '../testing/api-client';
import { countBlockedConnections } from '../testing/database-rows';
import { it as serverTest } from '../testing/server-test';
import { createStepMutation } from '../testing/test-mutations';
import type { TestServer } from '../testing/test-server';

const it = serverTest.extend<{ app: FastifyInstance; client: ApiClient }>({
  app: async ({ server }, use) => {
    await use(await createServer(server));
    vi.useRealTimers();
  },
  client: async ({ app, member }, use) =>
    use(new ApiClient(await app.listen({ host: '127.0.0.1', port: 0 }), member.token)),
});

function postMutation(client: ApiClient) {
  return client.post('/sync/push', { mutations: [createStepMutation(randomUUID())] });
}

/** Closes `app` while the request's handler waits for a lock in its first query, and returns the outcome. */
async function closeDuringRequest(
  { database }: TestServer,
  app: FastifyInstance,
  sendRequest: () => Promise<Response>,
  { isDisconnected }: { isDisconnected: boolean },
) {
  const { outcomes, closing } = await database.transaction(async (transaction) => {
    await transaction.execute(sql`lock table rate_limit_counters`);
    const pendingOutcomes = Promise.allSettled([sendRequest()]);
    await expect.poll(() => countBlockedConnections(database)).toBe(1);

    const pendingClose = app.close();
    await expect.poll(() => app.server.listening).toBe(false);
    if (isDisconnected) {
      app.server.closeAllConnections();
      await pendingOutcomes;
    }
    return { outcomes: pendingOutcomes, closing: pendingClose };
  });
  await closing;
  return (await outcomes)[0];
}

it('answers a request that is in progress', async ({ server, app, client }) => {
  const outcome = await closeDuringRequest(server, app, () => postMutation(client), {
    isDisconnected: false,
  });

  expect(outcome).toMatchObject({ value: { status: 200 } });
});

it('closes a keep-alive connection after its response, before the deadline', async ({
  server,
  app,
  client,
}) => {
  const forcedCloseSpy = vi.spyOn(app.server, 'closeAllConnections');

  await closeDuringRequest(server, app, () => postMutation(client), { isDisconnected: false });

  expect(forcedCloseSpy).not.toHaveBeenCalled();
});

it('waits for a handler whose client has disconnected', async ({ server, app, client, member }) => {
  const { $client: pool } = server.database;

  await closeDuringRequest(server, app, () => postMutation(client), { isDisconnected: true });

  expect(pool.idleCount).toBe(pool.totalCount);
  expect(await member.pullData('routineSteps')).toHaveLength(1);
});

it.for<[string, (client: ApiClient) => Promise<Response>]>([
  ['an upload', (client) => client.postPhoto()],
  ['a download', (client) => client.get('/me/export')],
  ['a request with an empty reply', (client) => client.post('/auth/code', { email: 'maya@example.com' })],
])('closes after the client of %s has disconnected', async ([, sendRequest], { server, app, client }) => {
  const closing = closeDuringRequest(server, app, () => sendRequest(client), { isDisconnected: true });

  // A handler that never ends makes this time out.
  await expect(closing).resolves.toBeDefined();
});

it('closes after a download was canceled midway', async ({ server, app, client }) => {
  const key = await storeEditorUpload(server, 'mp4', Buffer.alloc(32 * 1024 * 1024));
  const response = await client.get(createSignedUrl(server.secret, key, server.clock.now()));

  await response.body?.cancel();

  await expect(app.close()).resolves.toBeUndefined();
});

it('ends a connection that is still open after 15 seconds', async ({ app, client }) => {
  const request = createRequest(`${client.url}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
  });
  request.write('{');
  await once(app.server, 'request');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const closing = app.close();
  await expect.poll(() => app.server.listening).toBe(false);

  vi.advanceTimersByTime(15_000);

  expect(await once(request, 'error')).toMatchObject([{ code: 'ECONNRESET' }]);
  await closing;
});

import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createServer } from '../create-server';
import { rateLimitCounters } from '../database/schema';
import { readError, type ApiClient } from '../testing/api-client';
import { it } from '../testing/server-test';
import { requestCode } from '../testing/sign-in-requests';
import { createTestEmail, createTestMember } from '../testing/test-members';
import { createStepMutation } from '../testing/test-mutations';
import type { RateLimits } from './rate-limits';

it.beforeEach(async ({ server }) => {
  await server.database.delete(rateLimitCounters);
});

function postMutation(member: ApiClient) {
  return member.post('/sync/push', { mutations: [createStepMutation(randomUUID())] });
}

it.for<[keyof RateLimits, (member: ApiClient) => Promise<Response>]>([
  ['codesPerAddress', (member) => member.post('/auth/code', { email: 'maya@example.com' })],
  ['codesPerClient', (member) => member.post('/auth/code', { email: createTestEmail() })],
  ['signInsPerClient', (member) => member.post('/auth/verify', { email: createTestEmail(), code: '1' })],
  ['pushesPerMember', postMutation],
  ['uploadsPerMember', (member) => member.postPhoto()],
  ['analysesPerMember', async (member) => member.post('/checks', await member.prepareCheck())],
  ['exportsPerMember', (member) => member.get('/me/export')],
])(
  'refuses two of five concurrent requests when %s is 3',
  async ([name, sendRequest], { server, member }) => {
    server.rateLimits[name] = 3;

    const responses = await Promise.all(Array.from({ length: 5 }, () => sendRequest(member)));

    expect(responses.filter((response) => response.status === 429)).toHaveLength(2);
  },
);

it('says when to retry', async ({ server, guest }) => {
  server.rateLimits.codesPerAddress = 1;
  const { email } = await requestCode(server);

  const response = await guest.post('/auth/code', { email });

  expect(await readError(response)).toBe('429 rate_limited');
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(3500);
});

it('resets a limit after an hour', async ({ server, guest }) => {
  server.rateLimits.codesPerAddress = 1;
  const { email } = await requestCode(server);
  server.clock.advanceTime({ hours: 1 });

  expect((await guest.post('/auth/code', { email })).status).toBe(204);
});

it('counts each member separately', async ({ server, member }) => {
  server.rateLimits.pushesPerMember = 1;
  await postMutation(member);

  expect((await postMutation(await createTestMember(server))).status).toBe(200);
});

it('refuses any request past the limit per minute', async ({ server }) => {
  const rateLimits = { ...server.rateLimits, requestsPerClientPerMinute: 1 };
  const app = await createServer({ ...server, rateLimits });
  await app.inject('/health');

  const response = await app.inject('/sync/pull');

  expect(response.json()).toMatchObject({ error: { code: 'rate_limited' } });
});

it.for([
  { sender: 'a trusted proxy', remoteAddress: '192.0.2.1', expectedStatus: 204 },
  { sender: 'any other client', remoteAddress: '192.0.2.2', expectedStatus: 429 },
])(
  'answers $expectedStatus to a second forwarded address from $sender',
  async ({ remoteAddress, expectedStatus }, { server }) => {
    server.rateLimits.codesPerClient = 1;
    const app = await createServer({ ...server, trustedProxies: ['192.0.2.1'] });
    const requestCodeFrom = (clientAddress: string) =>
      app.inject({
        method: 'POST',
        url: '/auth/code',
        remoteAddress,
        headers: { 'x-forwarded-for': clientAddress },
        body: { email: createTestEmail() },
      });
    await requestCodeFrom('198.51.100.1');

    const response = await requestCodeFrom('198.51.100.2');

    expect(response.statusCode).toBe(expectedStatus);
  },
);

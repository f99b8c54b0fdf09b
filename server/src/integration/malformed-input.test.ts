import { randomUUID } from 'node:crypto';
import { errorResponseSchema } from '@tonelle/engine/schemas/api';
import fc from 'fast-check';
import { expect } from 'vitest';
import { finishRestore } from '../restore/finish-restore';
import { createLostRecords } from '../restore/testing/lost-records';
import { readError, type ApiClient } from '../testing/api-client';
import { listRoutes } from '../testing/route-list';
import { it } from '../testing/server-test';
import { createSocialRequest } from '../testing/sign-in-requests';
import { createProfileMutation, createStepMutation } from '../testing/test-members';
import type { TestServer } from '../testing/test-server';
import { createTestEditor } from '../testing/test-users';

const SEED = 104;
/** The later items of an array, such as a scan's landmarks, have the same schema. */
const MAX_VARIED_ITEM_COUNT = 2;
const EDGE_VALUES: unknown[] = [
  null,
  '',
  '\0',
  '\uD800',
  'x'.repeat(5000),
  -1,
  0.5,
  2 ** 53,
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
  [],
  {},
];

/** Returns a copy of `value` for each of its nodes, in which that node is `replacement`. */
function replaceEachNode(value: unknown, replacement: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [replacement];
  const entries = Object.entries(Array.isArray(value) ? value.slice(0, MAX_VARIED_ITEM_COUNT) : value);
  const copies = entries.flatMap(([key, child]) =>
    replaceEachNode(child, replacement).map((newChild) =>
      Object.assign(structuredClone(value), { [key]: newChild }),
    ),
  );
  return [replacement, ...copies];
}

async function prepareRecovery(server: TestServer) {
  await finishRestore(server);
  return { records: Object.values(await createLostRecords(server)) };
}

async function expectNoServerError(response: Response, description: string) {
  expect(response.status, description).toBeLessThan(500);
  if (!response.ok)
    expect(errorResponseSchema.safeParse(await response.json()).success, description).toBe(true);
}

it('answers random parameters and bodies on every route without a server error', async ({ server }) => {
  const requestArbitrary = fc.record({
    parameter: fc
      .oneof(fc.string({ unit: 'binary', minLength: 1 }), fc.constant('\0'))
      .map(encodeURIComponent),
    body: fc.oneof(fc.json(), fc.string({ unit: 'binary' })),
    contentType: fc.constantFrom(
      'application/json',
      'application/json',
      'text/plain',
      'application/octet-stream',
    ),
  });

  for (const { method, path } of listRoutes(server)) {
    const { headers } = await createTestEditor(server);
    for (const { parameter, body, contentType } of fc.sample(requestArbitrary, { seed: SEED, numRuns: 12 })) {
      const url = `${path.replace(/\{.*?\}/g, parameter)}?cursor=${parameter}&id=${parameter}`;
      const response = await fetch(server.url + url, {
        method,
        headers: { ...headers, 'content-type': contentType },
        body: method === 'GET' ? undefined : body,
      });
      await expectNoServerError(response, `${method} ${url} ${contentType} ${body}`);
    }
  }
});

it.for<[string, (member: ApiClient, server: TestServer) => unknown]>([
  ['/auth/code', () => ({ email: 'member@example.com' })],
  [
    '/auth/verify',
    () => ({
      email: 'member@example.com',
      code: '123456',
      previousAccount: { userId: randomUUID(), email: 'member@example.com' },
    }),
  ],
  [
    '/auth/social',
    async (_member, server) => ({
      authorizationCode: 'code',
      ...(await createSocialRequest(server, 'apple')),
    }),
  ],
  ['/sync/push', () => ({ mutations: [createStepMutation(randomUUID()), createProfileMutation({})] })],
  ['/sync/recover', (_member, server) => prepareRecovery(server)],
  ['/media/urls', () => ({ keys: ['videos/example.mp4'] })],
  ['/scans/2025-03-01_11111111-1111-4111-8111-111111111111/analyze', (member) => member.prepareScan()],
  ['/checks', (member) => member.prepareCheck()],
])(
  'answers an edge value in each field of %s without a server error',
  async ([path, createBody], { member, server }) => {
    for (const edgeValue of EDGE_VALUES) {
      for (const body of replaceEachNode(await createBody(member, server), edgeValue)) {
        await expectNoServerError(await member.post(path, body), JSON.stringify(body));
      }
    }
  },
);

it.for([
  ['truncated JSON', '{"email":', '400 invalid_request'],
  ['deep nesting', '['.repeat(200_000) + ']'.repeat(200_000), '400 invalid_request'],
  ['a __proto__ key', '{"email":"member@example.com","__proto__":{}}', '400 invalid_request'],
  ['a body over 1 MB', `"${'x'.repeat(1_100_000)}"`, '413 payload_too_large'],
] as const)('answers %s with a client error', async ([, body, expectedError], { server }) => {
  const response = await server.app.inject({
    method: 'POST',
    url: '/auth/code',
    headers: { 'content-type': 'application/json' },
    body,
  });

  expect(await readError(new Response(response.body, { status: response.statusCode }))).toBe(expectedError);
});

it('answers an invalid percent-encoding in the error format', async ({ guest }) => {
  expect(await readError(await guest.get('/media/%E0%A4%A'))).toBe('400 invalid_request');
});

it('names the invalid field', async ({ guest }) => {
  const response = await guest.post('/auth/code', { email: 'maya at example.com' });

  expect(await response.json()).toMatchObject({ error: { message: 'body/email Invalid email address' } });
});

import { randomUUID } from 'node:crypto';
import { importOptionsSchema } from '@tonelle/engine/admin/csv/import-api';
import {
  createDraftArchetype,
  createDraftLesson,
  createDraftLook,
  createDraftProduct,
  createDraftTip,
} from '@tonelle/engine/admin/testing/content-fixtures';
import { errorResponseSchema } from '@tonelle/engine/schemas/api';
import fc from 'fast-check';
import { expect } from 'vitest';
import { contentItems } from '../database/schema';
import { finishRestore } from '../restore/finish-restore';
import { createLostRecords } from '../restore/testing/lost-records';
import { ApiClient, readError } from '../testing/api-client';
import { listRoutes } from '../testing/route-list';
import { it } from '../testing/server-test';
import { createSocialRequest } from '../testing/sign-in-requests';
import { createProfileMutation, createStepMutation } from '../testing/test-mutations';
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
const EDGE_TEXTS = EDGE_VALUES.map(String);

const IMPORT_REQUEST = { csv: 'name,category\nGel,cleanser', options: importOptionsSchema.parse({}) };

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

async function createEditorClient(server: TestServer) {
  return new ApiClient(server.url, (await createTestEditor(server)).token);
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

it('answers an edge value in each field of a resent scan or check without a server error', async ({
  server,
  member,
}) => {
  await finishRestore(server);

  for (const record of Object.values(await createLostRecords(server))) {
    for (const edgeValue of EDGE_VALUES) {
      const dataVariants = replaceEachNode(record.data, edgeValue).map((data) => ({
        ...record,
        id: `2025-03-01_${randomUUID()}`,
        data,
      }));
      // The first variant replaces all of `data`, which can refuse the whole request.
      const requests = [dataVariants.slice(0, 1), dataVariants.slice(1), [{ ...record, id: edgeValue }]];
      for (const records of requests) {
        const response = await member.post('/sync/recover', { records });
        await expectNoServerError(response, `${record.collection} with ${JSON.stringify(edgeValue)}`);
      }
    }
  }
});

it.for<[string, object]>([
  ['archetypes/save', { item: createDraftArchetype(), baseVersion: null }],
  ['products/save', { item: createDraftProduct(), baseVersion: null }],
  ['looks/save', { item: createDraftLook(), baseVersion: null }],
  ['lessons/save', { item: createDraftLesson(), baseVersion: null }],
  ['tips/save', { item: createDraftTip(), baseVersion: null }],
  ['products/update', { ids: ['gel'], changes: { published: true } }],
  ['products/usages', { ids: ['gel'] }],
  ['products/delete', { ids: ['gel'], shouldRemoveReferences: true }],
  ['products/import-preview', IMPORT_REQUEST],
  ['products/import', IMPORT_REQUEST],
])(
  'answers an edge value in each field of the admin route %s without a server error',
  async ([path, validBody], { server }) => {
    const editor = await createEditorClient(server);

    for (const body of EDGE_VALUES.flatMap((edgeValue) => replaceEachNode(validBody, edgeValue))) {
      const response = await editor.post(`/admin/api/${path}`, body);
      await expectNoServerError(response, JSON.stringify(body));
      // A stored item would end the next request early, with a version conflict.
      if (response.ok) await server.database.delete(contentItems);
    }
  },
);

it('answers an edge value in each cell of an imported row without a server error', async ({ server }) => {
  const editor = await createEditorClient(server);
  const validCells = ['Gel', 'Brand', 'cleanser', '9.50', 'https://example.com'];

  for (const edgeText of EDGE_TEXTS) {
    const rows = validCells.map((replacedCell) =>
      validCells.map((cell) => (cell === replacedCell ? edgeText : cell)).join(),
    );
    const csv = ['name,brand,category,price,link', ...rows].join('\n');
    await expectNoServerError(await editor.post('/admin/api/products/import', { csv }), csv);
  }
});

it.for([
  '/sync/pull?cursor=0',
  '/uv?lat=48.1&lon=11.6',
  '/picks?archetypeId=soft-autumn&undertone=warm&skinLightness=60',
  '/media/videos/example.mp4?expires=1&signature=a',
  '/admin/api/products?search=gel&status=draft&page=1&pageSize=20&sort=title',
  '/admin/api/products/export?search=gel',
])('answers an edge value in each parameter of %s without a server error', async (validUrl, { server }) => {
  const editor = await createEditorClient(server);
  const { pathname, searchParams } = new URL(validUrl, server.url);

  for (const name of searchParams.keys()) {
    for (const edgeText of EDGE_TEXTS) {
      const query = new URLSearchParams({ ...Object.fromEntries(searchParams), [name]: edgeText }).toString();
      await expectNoServerError(await editor.get(`${pathname}?${query}`), query);
    }
  }
});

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

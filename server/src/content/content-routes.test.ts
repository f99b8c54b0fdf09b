import { createTestLesson, createTestTip } from '@tonelle/engine/learn/testing/lesson-fixtures';
import { createCatalogProduct } from '@tonelle/engine/routine/testing/routine-fixtures';
import { contentBundleSchema, type ContentKind } from '@tonelle/engine/schemas/content';
import { expect } from 'vitest';
import { contentItems } from '../database/schema';
import { readBody, type ApiClient } from '../testing/api-client';
import { it } from '../testing/server-test';
import { createTestMember } from '../testing/test-members';
import { createProfileMutation } from '../testing/test-mutations';
import { EMPTY_CONTENT } from '../testing/test-server';
import { loadStarterContent } from './load-starter-content';

it.beforeEach(({ server }) =>
  loadStarterContent(server.database, {
    ...EMPTY_CONTENT,
    products: [
      createCatalogProduct({ id: 'cleanser', category: 'cleanser' }),
      createCatalogProduct({ id: 'linked-shade', category: 'foundation' }),
      createCatalogProduct({ id: 'other-shade', category: 'foundation' }),
    ],
    lessons: [
      createTestLesson({ id: 'base', productIds: ['linked-shade'] }),
      createTestLesson({ id: 'draft', published: false }),
      createTestLesson({ id: 'anti-aging', isAntiAging: true }),
    ],
  }),
);

async function listIds(client: ApiClient, kind: ContentKind) {
  const content = await readBody(await client.get('/content'), contentBundleSchema);
  return content[kind].map((item) => item.id);
}

async function readEtag(client: ApiClient) {
  return (await client.get('/content')).headers.get('etag') ?? '';
}

it('lists published items in the order of their creation', async ({ member }) => {
  expect(await listIds(member, 'lessons')).toEqual(['base', 'anti-aging']);
});

it('omits anti-aging items for a member aged 13-17', async ({ server }) => {
  const teenager = await createTestMember(server, { ageBand: '13-17' });

  expect(await listIds(teenager, 'lessons')).toEqual(['base']);
});

it('omits foundation shades that no lesson links', async ({ member }) => {
  expect(await listIds(member, 'products')).toEqual(['cleanser', 'linked-shade']);
});

it.for(['', 'W/'])('answers 304 to the current ETag with the prefix "%s"', async (prefix, { member }) => {
  const response = await member.get('/content', { 'if-none-match': prefix + (await readEtag(member)) });

  expect(response.status).toBe(304);
});

it('sends new content after a write to the table', async ({ server, member }) => {
  const etag = await readEtag(member);
  await server.database
    .insert(contentItems)
    .values({ kind: 'tips', id: 'new', data: createTestTip({ id: 'new' }) });

  const response = await member.get('/content', { 'if-none-match': etag });

  expect(await response.json()).toMatchObject({ tips: [{ id: 'new' }] });
});

it('changes the ETag when the member becomes a minor', async ({ member }) => {
  const etag = await readEtag(member);

  await member.pushMutations(createProfileMutation({ ageBand: '13-17' }));

  expect(await readEtag(member)).not.toBe(etag);
});

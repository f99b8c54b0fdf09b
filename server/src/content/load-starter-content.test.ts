import { STARTER_CONTENT } from '@tonelle/content/starter-content';
import { createTestTip } from '@tonelle/engine/learn/testing/lesson-fixtures';
import { expect } from 'vitest';
import { contentItems, contentRevision, loadedStarterItems } from '../database/schema';
import { it } from '../testing/server-test';
import { EMPTY_CONTENT, type TestServer } from '../testing/test-server';
import { loadStarterContent } from './load-starter-content';

function loadTip({ database }: TestServer, title: string) {
  return loadStarterContent(database, { ...EMPTY_CONTENT, tips: [createTestTip({ id: 'tip', title })] });
}

it.beforeEach(async ({ server }) => {
  await server.database.delete(contentItems);
  await server.database.delete(loadedStarterItems);
  await loadTip(server, 'First release');
});

it('updates an untouched item and its version', async ({ server }) => {
  await loadTip(server, 'Second release');

  expect(await server.database.select().from(contentItems)).toMatchObject([
    { version: 2, data: { title: 'Second release' } },
  ]);
});

it("keeps an editor's change", async ({ server }) => {
  await server.database.update(contentItems).set({ data: createTestTip({ id: 'tip', title: 'Edited' }) });

  await loadTip(server, 'Second release');

  expect(await server.database.select().from(contentItems)).toMatchObject([{ data: { title: 'Edited' } }]);
});

it('does not restore an item that an editor deleted', async ({ server }) => {
  await server.database.delete(contentItems);

  await loadTip(server, 'Second release');

  expect(await server.database.$count(contentItems)).toBe(0);
});

it('writes nothing when the starter content is unchanged', async ({ server }) => {
  await loadStarterContent(server.database, STARTER_CONTENT);
  const revision = await server.database.select().from(contentRevision);

  await loadStarterContent(server.database, STARTER_CONTENT);

  expect(await server.database.select().from(contentRevision)).toEqual(revision);
});

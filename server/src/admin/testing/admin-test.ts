import { test } from 'vitest';
import { contentItems } from '../../database/schema';
import { createTestServer } from '../../testing/test-server';
import { createTestEditor } from '../../testing/test-users';
import { EditorClient } from './editor-client';

/** `it` with one server per file and, for each test, no content and a new signed-in editor. */
export const it = test
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  .extend('server', { scope: 'file' }, async ({}, { onCleanup }) => {
    const server = await createTestServer();
    onCleanup(() => server.stop());
    return server;
  })
  .extend('editor', async ({ server }) => {
    await server.database.delete(contentItems);
    return new EditorClient(server, await createTestEditor(server));
  });

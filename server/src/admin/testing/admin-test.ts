import { contentItems } from '../../database/schema';
import { it as serverTest } from '../../testing/server-test';
import { createTestEditor } from '../../testing/test-users';
import { EditorClient } from './editor-client';

/** Adds `editor`, a new signed-in editor on a server without content. */
export const it = serverTest.extend<{ editor: EditorClient }>({
  editor: async ({ server }, use) => {
    await server.database.delete(contentItems);
    await use(new EditorClient(server, await createTestEditor(server)));
  },
});

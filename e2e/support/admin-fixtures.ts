import { EditorClient } from '@tonelle/server/admin/testing/editor-client';
import { createTestUser } from '@tonelle/server/testing/test-users';
import { AdminBrowser } from './admin-browser';
import { test as appTest, expect } from './fixtures';

const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

/** Adds `admin`, a desktop browser of its own, so that `page` can stay the member's phone. */
export const test = appTest.extend<{ admin: AdminBrowser }>({
  admin: async ({ browser, server }, provide) => {
    const editor = await createTestUser(server, { email: 'editor@example.com', isEditor: true });
    const context = await browser.newContext({ viewport: DESKTOP_VIEWPORT, deviceScaleFactor: 1 });
    const page = await context.newPage();
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) problems.push(message.text());
    });

    await provide(new AdminBrowser(page, new EditorClient(server, editor), server));
    await context.close();
    expect(problems, 'Uncaught errors and policy violations on the admin page').toEqual([]);
  },
});

import { test, vi } from 'vitest';
import { RAISED_RATE_LIMITS } from '../../../dev/server/raised-rate-limits';
import { createLogger } from '../logger';
import { ApiClient } from './api-client';
import { createTestMember, type TestMember } from './test-members';
import { createTestServer, type TestServer } from './test-server';

interface ServerFixtures {
  fileServer: TestServer;
  /** Shared by a file's tests. Its clock, analyzer, hourly limits and spies are restored after each. */
  server: TestServer;
  /** A new onboarded adult. */
  member: TestMember;
  /** A client without a token. */
  guest: ApiClient;
}

export const it = test.extend<ServerFixtures>({
  fileServer: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const server = await createTestServer({ logger: createLogger('silent') });
      await use(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  server: async ({ fileServer }, use) => {
    await use(fileServer);
    vi.restoreAllMocks();
    fileServer.clock.setTime(new Date());
    fileServer.analyzer.resetResults();
    Object.assign(fileServer.rateLimits, RAISED_RATE_LIMITS);
  },
  member: async ({ server }, use) => use(await createTestMember(server)),
  guest: ({ server }, use) => use(new ApiClient(server.url)),
});

import { inject, test, vi } from 'vitest';
import { RAISED_RATE_LIMITS } from '../../../dev/server/raised-rate-limits';
import { createLogger } from '../logger';
import { ApiClient } from './api-client';
import { addSecondProcess } from './second-process';
import { createTestMember, type TestMember } from './test-members';
import { createTestServer, type TestServer } from './test-server';

declare module 'vitest' {
  interface ProvidedContext {
    /** Set by the project in vitest.config.ts. With 2, requests alternate between two API processes. */
    apiProcessCount: 1 | 2;
  }
}

interface ServerFixtures {
  fileServer: TestServer;
  /** Shared by a file's tests. Its clock, stand-ins, hourly limits and spies are restored after each. */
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
      const firstServer = await createTestServer({ logger: createLogger('silent') });
      const server = inject('apiProcessCount') === 2 ? await addSecondProcess(firstServer) : firstServer;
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
    fileServer.appleApi.setAvailable(true);
    Object.assign(fileServer.rateLimits, RAISED_RATE_LIMITS);
  },
  member: async ({ server }, use) => use(await createTestMember(server)),
  guest: ({ server }, use) => use(new ApiClient(server.url)),
});

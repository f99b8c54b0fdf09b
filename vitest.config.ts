import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 40_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'default',
          include: ['{packages,server,content,admin,dev,e2e,bench,scripts}/**/*.test.ts'],
          provide: { apiProcessCount: 1 },
        },
      },
      {
        // Repeats the sign-in and sync tests with requests that alternate between two API processes.
        extends: true,
        test: {
          name: 'two-processes',
          include: [
            'server/src/auth/{email-sign-in,social-sign-in,sessions}.test.ts',
            'server/src/apple/apple-authorizations.test.ts',
            'server/src/sync/{sync-routes,age-filter}.test.ts',
            'server/src/http/rate-limits.test.ts',
            'e2e/integration/sync-convergence.test.ts',
          ],
          provide: { apiProcessCount: 2 },
        },
      },
    ],
  },
});

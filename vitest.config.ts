import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,server,content,admin,dev,e2e,bench,scripts}/**/*.test.ts'],
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});

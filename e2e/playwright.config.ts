import { defineConfig } from '@playwright/test';
import { PHONE_VIEWPORT } from './support/phone-variants';
import { MUNICH_TIME_ZONE } from './support/summer-day';

// Members are seeded in this process, whose local date must equal the browser's.
process.env.TZ = MUNICH_TIME_ZONE;

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: PHONE_VIEWPORT,
    timezoneId: MUNICH_TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts', testIgnore: 'screenshots/**' },
    {
      name: 'screens',
      testMatch: 'screenshots/*.spec.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: process.env.SCREENSHOT_DIRECTORY ? 2 : 1 },
    },
  ],
});

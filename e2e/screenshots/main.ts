import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (outputDirectory === undefined) {
  console.error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [TEST_FILE_FILTER]');
  process.exit(2);
}

const playwrightPath = createRequire(import.meta.url).resolve('@playwright/test/cli');
const { status } = spawnSync(
  process.execPath,
  [playwrightPath, 'test', '--config=e2e/playwright.config.ts', '--project=screens', ...playwrightArguments],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
  },
);
process.exit(status ?? 1);

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { inspectPhoneBundles, MAX_BUNDLE_SIZE_MB, readSizeMb } from './phone-bundles';

const ENTRY_PATH = '/src/register-app.tsx';
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|e2e|bench)\/|^\/(src|packages)\/(.*\/)?testing\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

await inspectPhoneBundles(true, async (platform, bundlePath) => {
  const { sources } = sourceMapSchema.parse(JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')));
  // Under another path format the pattern would match nothing, and the check could not fail.
  assert(sources.includes(ENTRY_PATH), `The ${platform} source map does not list ${ENTRY_PATH}`);

  const developmentPaths = sources.filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath));
  assert(developmentPaths.length === 0, `The ${platform} bundle contains ${developmentPaths.join(', ')}`);
  console.log(`The ${platform} bundle has ${sources.length} modules and no development code.`);
});

await inspectPhoneBundles(false, async (platform, bundlePath) => {
  const sizeMb = await readSizeMb(bundlePath);
  const summary = `The ${platform} bytecode is ${sizeMb.toFixed(2)} MB; the limit is ${MAX_BUNDLE_SIZE_MB} MB.`;
  assert(sizeMb <= MAX_BUNDLE_SIZE_MB, summary);
  console.log(summary);
});

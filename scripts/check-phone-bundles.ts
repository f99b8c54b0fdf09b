import { exportPhoneBundles, formatBundleSize, MAX_BYTECODE_BYTES } from './phone-bundles';

const ENTRY_PATH = '/src/register-app.tsx';
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|e2e|bench)\/|^\/(src|packages)\/(.*\/)?testing\//;

for (const bundle of await exportPhoneBundles()) {
  const { platform, bytecodeBytes, sourcePaths } = bundle;
  console.log(formatBundleSize(bundle));

  const violations = sourcePaths
    .filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath))
    .map((sourcePath) => `contains development code: ${sourcePath}`);
  // Guards against a change of the source map's path format, under which the pattern would match nothing.
  if (!sourcePaths.includes(ENTRY_PATH)) violations.push(`has no source named ${ENTRY_PATH}`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) violations.push(`exceeds ${MAX_BYTECODE_BYTES} bytes`);

  for (const violation of violations) console.error(`The ${platform} bundle ${violation}`);
  if (violations.length > 0) process.exitCode = 1;
}

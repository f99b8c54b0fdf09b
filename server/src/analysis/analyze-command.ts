import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { parseManifest, type ManifestLine } from './command/manifest';
import { reportLine } from './command/report';
import { loadModels } from './models/models';

const USAGE = `Usage: npm run -s analyze -- PHOTO...
       npm run -s analyze -- --manifest FILE

FILE holds JSON Lines of { photoPath, whiteReferencePath?, baselinePath? }.`;

async function readInputs(): Promise<ManifestLine[]> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { manifest: { type: 'string' } },
  });
  const photoLines = positionals.map((photoPath) => ({ photoPath }));
  if (values.manifest !== undefined)
    return [...photoLines, ...parseManifest(await readFile(values.manifest, 'utf8'))];
  if (photoLines.length === 0) throw new Error('Expected at least one PHOTO, or --manifest');
  return photoLines;
}

// npm runs scripts in the package root; relative paths refer to where the command was typed.
process.chdir(process.env.INIT_CWD ?? '.');

const lines = await readInputs().catch((error: unknown) => {
  console.error(`${String(error)}\n\n${USAGE}`);
  process.exit(2);
});
const models = await loadModels();
for (const line of lines) {
  const { report, warning } = await reportLine(models, line);
  if (warning) console.error(warning);
  console.log(JSON.stringify(report));
}

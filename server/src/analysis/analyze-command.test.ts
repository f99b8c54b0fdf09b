import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { renderPortrait } from '../../../dev/portraits/render-portrait';
import { mapPixels, tintPhoto } from './testing/edit-photo';

const COMMAND_PATH = fileURLToPath(new URL('analyze-command.ts', import.meta.url));
const MANIFEST_LINES = [
  '{ "photoPath": "good photo.jpg" }',
  '{ "photoPath": "dark.jpg" }',
  '',
  '{ "photoPath": "missing.jpg" }',
  '{ "path": "good photo.jpg" }',
  '{ "photoPath": "good photo.jpg", "whiteReferencePath": "yellow.jpg" }',
  '{ "photoPath": "good photo.jpg", "baselinePath": "dark.jpg" }',
  '{ "photoPath": "good photo.jpg", "baselinePath": "yellow.jpg" }',
];

const directory = await mkdtemp(path.join(os.tmpdir(), 'tonelle-analyze-'));
afterAll(() => rm(directory, { recursive: true }));

async function runCommand(...commandArguments: string[]) {
  const { stdout, stderr } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', COMMAND_PATH, ...commandArguments],
    {
      env: { ...process.env, INIT_CWD: directory },
    },
  );
  return {
    reports: stdout
      .trimEnd()
      .split('\n')
      .map((line): unknown => JSON.parse(line)),
    stderr,
  };
}

describe('with a manifest saved with a byte order mark and CRLF', () => {
  let output: Awaited<ReturnType<typeof runCommand>>;

  beforeAll(async () => {
    const { jpeg } = await renderPortrait();
    await writeFile(path.join(directory, 'good photo.jpg'), jpeg);
    await writeFile(path.join(directory, 'dark.jpg'), await tintPhoto(jpeg, [0.2, 0.2, 0.2]));
    await writeFile(path.join(directory, 'yellow.jpg'), await mapPixels(jpeg, () => [235, 215, 150]));
    await writeFile(path.join(directory, 'manifest.jsonl'), `\uFEFF${MANIFEST_LINES.join('\r\n')}`);
    output = await runCommand('--manifest', 'manifest.jsonl');
  });

  it('prints one line per input', () => {
    expect(output.reports).toHaveLength(7);
  });

  it('prints every field of an accepted photo', () => {
    const label = expect.any(String);
    const score = expect.any(Number);

    expect(output.reports[0]).toEqual({
      photoPath: 'good photo.jpg',
      errorCode: null,
      confidence: score,
      faceShape: label,
      secondaryFaceShape: label,
      eyeShape: label,
      undertone: label,
      archetypeId: label,
      contrast: label,
      skinType: label,
      concerns: expect.any(Array),
      quality: 'ok',
      scores: { hydration: score, texture: score, pores: score, aging: score },
    });
  });

  it('still measures a refused photo', () => {
    expect(output.reports[1]).toMatchObject({
      errorCode: 'low_light',
      quality: 'low_light',
      faceShape: expect.any(String),
    });
  });

  it('reports a missing file as unreadable_image', () => {
    expect(output.reports[2]).toMatchObject({
      photoPath: 'missing.jpg',
      errorCode: 'unreadable_image',
      scores: null,
    });
  });

  it('prints the cause of a missing file on stderr', () => {
    expect(output.stderr).toMatch(/missing\.jpg: .*no such file/);
  });

  it('reports an invalid line as unreadable_image', () => {
    expect(output.reports[3]).toMatchObject({ photoPath: null, errorCode: 'unreadable_image' });
  });

  it('prints the number and the field of an invalid line on stderr', () => {
    expect(output.stderr).toMatch(/Manifest line 5 is invalid: .*photoPath/s);
  });

  it('has low confidence in a white reference that is not white', () => {
    expect(output.reports[4]).toMatchObject({ errorCode: 'low_confidence' });
  });

  it('classifies quality against the baseline', () => {
    expect(output.reports[5]).toMatchObject({ errorCode: null, quality: 'not_comparable' });
  });

  it('gives no quality against a baseline without a face', () => {
    expect(output.reports[6]).toMatchObject({ errorCode: 'no_face', quality: null });
  });
});

it('analyzes the photos that are named as arguments, in order', async () => {
  const { reports } = await runCommand('second.jpg', 'first.jpg');

  expect(reports).toMatchObject([{ photoPath: 'second.jpg' }, { photoPath: 'first.jpg' }]);
});

it('exits with 2 and the usage when it has no input', async () => {
  await expect(runCommand()).rejects.toMatchObject({ code: 2, stderr: expect.stringContaining('Usage:') });
});

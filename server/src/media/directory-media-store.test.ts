import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { STARTER_CONTENT } from '@tonelle/content/starter-content';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { countMediaFiles } from '../testing/media-files';
import { DirectoryMediaStore } from './directory-media-store';

const KEY = 'videos/example.mp4';

let mediaDirectory: string;
let store: DirectoryMediaStore;

beforeEach(async () => {
  mediaDirectory = await mkdtemp(path.join(os.tmpdir(), 'tonelle-media-'));
  store = new DirectoryMediaStore(mediaDirectory);
});
afterEach(() => rm(mediaDirectory, { recursive: true }));

it('stores a stream', async () => {
  await store.writeFile(KEY, Readable.from([Buffer.from('first '), Buffer.from('second')]));

  const file = await store.findFile(KEY);

  expect(file && (await text(file.createStream()))).toBe('first second');
});

it('shows no file before the write completes', async () => {
  const source = new PassThrough();
  const write = store.writeFile(KEY, source);
  source.write('first');
  await expect.poll(() => countMediaFiles({ mediaDirectory })).toBe(1);

  const file = await store.findFile(KEY);
  source.end();
  await write;

  expect(file).toBeNull();
});

it('keeps nothing of a source that fails', async () => {
  function* readFailingSource() {
    yield Buffer.from('first');
    throw new Error('aborted');
  }

  await expect(store.writeFile(KEY, Readable.from(readFailingSource()))).rejects.toThrow('aborted');

  expect(await countMediaFiles({ mediaDirectory })).toBe(0);
});

it('refuses a key that leaves the directory', async () => {
  await expect(store.findFile('../videos/example.mp4')).rejects.toThrow('must match pattern');
});

it('reads starter media in place', async () => {
  const [moodboardKey = ''] = STARTER_CONTENT.archetypes.flatMap((archetype) => archetype.moodboardKeys);

  expect(await store.findFile(moodboardKey)).not.toBeNull();
});

import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { getVideoFixturePath } from '@tonelle/engine/admin/testing/video-fixtures';
import sharp from 'sharp';
import { assert, describe, expect } from 'vitest';
import { countMediaFiles } from '../testing/media-files';
import type { TestServer } from '../testing/test-server';
import { it } from './testing/admin-test';

const FILE_HEADERS = { 'content-type': 'application/octet-stream' };

async function readStoredFile(server: TestServer, key: string) {
  const file = await server.mediaStore.findFile(key);
  assert(file !== null);
  return buffer(file.createStream());
}

describe('video upload', () => {
  it('stores a playable video unchanged', async ({ server, editor }) => {
    const video = await readFile(getVideoFixturePath('h264.mp4'));

    const response = await editor.post('videos', video, FILE_HEADERS);

    expect(await readStoredFile(server, response.json<{ key: string }>().key)).toEqual(video);
  });

  it('refuses an unplayable video with the reason and keeps no file', async ({ server, editor }) => {
    const fileCount = await countMediaFiles(server);

    const response = await editor.post(
      'videos',
      await readFile(getVideoFixturePath('hevc.mp4')),
      FILE_HEADERS,
    );

    expect(response.json()).toEqual({
      error: { code: 'unplayable_video', message: expect.stringContaining('HEVC') },
    });
    expect(await countMediaFiles(server)).toBe(fileCount);
  });

  it('refuses a video over 500 MB by its Content-Length', async ({ editor }) => {
    const response = await editor.post('videos', Buffer.alloc(1), {
      ...FILE_HEADERS,
      'content-length': '524288001',
    });

    expect(response.statusCode).toBe(413);
  });
});

describe('image upload', () => {
  it('stores a rotated photo upright, scaled down and without metadata', async ({ server, editor }) => {
    const photo = await sharp({ create: { width: 2000, height: 1000, channels: 3, background: '#B79B6E' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const response = await editor.post('images', photo, FILE_HEADERS);

    const image = await readStoredFile(server, response.json<{ key: string }>().key);
    const { width, height, exif } = await sharp(image).metadata();
    expect({ width, height, exif }).toEqual({ width: 800, height: 1600, exif: undefined });
  });

  it.for(['', 'not an image', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
    'refuses a file that contains %j',
    async (text, { editor }) => {
      const response = await editor.post('images', Buffer.from(text), FILE_HEADERS);

      expect(response.json()).toMatchObject({ error: { code: 'unreadable_image' } });
    },
  );
});

import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { getVideoFixturePath } from './testing/video-fixtures';
import { checkVideo } from './video-check';

function checkBytes(bytes: Buffer) {
  return checkVideo({
    sizeBytes: bytes.length,
    readBytes: (start, end) => Promise.resolve(new Uint8Array(bytes.subarray(start, end)).buffer),
  });
}

describe('checkVideo', () => {
  it.each(['h264.mp4', 'h264-index-last.mov'])('accepts %s and reads its duration', async (fileName) => {
    const check = await checkBytes(await readFile(getVideoFixturePath(fileName)));

    expect(check).toEqual({ isPlayable: true, durationSeconds: 8 });
  });

  it.each([
    ['hevc.mp4', 'HEVC (H.265)'],
    ['h264-444.mp4', 'studio-grade H.264'],
    ['h264-4k.mp4', '3840 × 2160'],
    ['mpeg4.mp4', 'MPEG-4 Visual'],
    ['opus-audio.mp4', 'sound isn’t AAC'],
    ['pcm-audio.mov', 'sound isn’t AAC'],
    ['audio-only.mp4', 'no picture'],
    ['fragmented.mp4', 'streaming recording'],
    ['vp9.webm', 'isn’t an MP4 video'],
  ])('refuses %s with the reason', async (fileName, expectedReason) => {
    const check = await checkBytes(await readFile(getVideoFixturePath(fileName)));

    expect(check).toEqual({ isPlayable: false, reason: expect.stringContaining(expectedReason) });
  });

  it('refuses a file whose last bytes are missing', async () => {
    const bytes = await readFile(getVideoFixturePath('h264.mp4'));

    expect(await checkBytes(bytes.subarray(0, -20))).toMatchObject({
      reason: expect.stringContaining('end of this video'),
    });
  });

  it.each([0, 3_000_000])('refuses %d zero bytes', async (sizeBytes) => {
    expect(await checkBytes(Buffer.alloc(sizeBytes))).toMatchObject({ isPlayable: false });
  });
});

import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { STARTER_CONTENT, STARTER_MEDIA_DIRECTORY } from '../starter-content';

const { lessons } = STARTER_CONTENT;
const videos = lessons
  .filter((lesson) => lesson.kind !== 'article')
  .map((lesson) => ({
    ...lesson,
    bytes: readFileSync(path.join(STARTER_MEDIA_DIRECTORY, String(lesson.videoKey))),
  }));

/** Returns the bytes that follow the type field of the first MP4 box named `type`. */
function readBox(bytes: Buffer, type: string): Buffer {
  const typeOffset = bytes.indexOf(type);
  if (typeOffset === -1) throw new Error(`The file has no box of type "${type}"`);
  return bytes.subarray(typeOffset + type.length);
}

/** Field offsets are those of version 0 boxes in ISO/IEC 14496-12. */
function readKeyframeSeconds(bytes: Buffer): number[] {
  const movieHeader = readBox(bytes, 'mvhd');
  const durationSeconds = movieHeader.readUInt32BE(16) / movieHeader.readUInt32BE(12);
  const frameCount = readBox(bytes, 'stsz').readUInt32BE(8);
  const syncSamples = readBox(bytes, 'stss');
  return Array.from({ length: syncSamples.readUInt32BE(4) }, (_, index) => {
    const frameIndex = syncSamples.readUInt32BE(8 + 4 * index) - 1;
    return (frameIndex * durationSeconds) / frameCount;
  });
}

it('has a cover file for every starter lesson', () => {
  const coverPaths = lessons.map((lesson) => path.join(STARTER_MEDIA_DIRECTORY, String(lesson.coverKey)));

  expect(coverPaths.filter((coverPath) => !existsSync(coverPath))).toEqual([]);
});

it('keeps the starter videos within 15 MB in total', () => {
  expect(videos.reduce((sum, video) => sum + video.bytes.length, 0)).toBeLessThanOrEqual(15_000_000);
});

describe.each(videos)('the video of $id', ({ bytes, steps }) => {
  it('has a keyframe at the start of each chapter', () => {
    expect(readKeyframeSeconds(bytes)).toEqual(steps.map((step) => step.startSeconds));
  });

  it('uses the H.264 High profile, which implies 8-bit 4:2:0', () => {
    expect(readBox(bytes, 'avcC')[1]).toBe(100);
  });

  it('stores its index before its media data', () => {
    expect(readBox(bytes, 'moov').byteOffset).toBeLessThan(readBox(bytes, 'mdat').byteOffset);
  });
});

import { isTruncatedJpeg } from './truncated-jpeg';

const START_MARKER = [0xff, 0xd8];
const END_MARKER = [0xff, 0xd9];
const THUMBNAIL_SEGMENT = [0xff, 0xe1, 0x00, 0x06, ...START_MARKER, ...END_MARKER];
const IMAGE_DATA = [0xff, 0xda, 0x00, 0x02, 0x12, 0xff, 0x00, 0x34];

describe('isTruncatedJpeg', () => {
  it.each([
    ['a complete JPEG', [...START_MARKER, ...THUMBNAIL_SEGMENT, ...IMAGE_DATA, ...END_MARKER]],
    ['a JPEG with trailing data', [...START_MARKER, ...IMAGE_DATA, ...END_MARKER, ...IMAGE_DATA]],
    ['a JPEG with a fill byte', [...START_MARKER, 0xff, ...IMAGE_DATA, ...END_MARKER]],
    ['a PNG', [0x89, 0x50, 0x4e, 0x47]],
  ])('returns false for %s', (_description, bytes) => {
    expect(isTruncatedJpeg(Uint8Array.from(bytes))).toBe(false);
  });

  it.each([
    ['its image data', [...START_MARKER, ...IMAGE_DATA]],
    ['its image data, after a complete thumbnail', [...START_MARKER, ...THUMBNAIL_SEGMENT, ...IMAGE_DATA]],
    ['its header', [...START_MARKER, 0xff, 0xe1, 0x01]],
  ])('returns true for a JPEG that ends in %s', (_description, bytes) => {
    expect(isTruncatedJpeg(Uint8Array.from(bytes))).toBe(true);
  });
});

import { getPixel } from '@tonelle/engine/capture/rgba-image';
import { MAX_PHOTO_BYTES } from '@tonelle/engine/schemas/api';
import sharp, { type Sharp } from 'sharp';
import { assert, describe, expect, it } from 'vitest';
import { decodePhoto } from './codec';

function createPhoto(width = 40, height = 30): Sharp {
  return sharp({ create: { width, height, channels: 3, background: { r: 200, g: 100, b: 50 } } });
}

async function readFirstPixel(photo: Sharp) {
  const { output: image } = await decodePhoto(await photo.toBuffer());
  assert(image);
  return getPixel(image.data, 0);
}

describe('decodePhoto', () => {
  it.each([
    ['JPEG', () => createPhoto().jpeg()],
    ['progressive JPEG', () => createPhoto().jpeg({ progressive: true })],
    ['Display P3 JPEG', () => createPhoto().withIccProfile('p3').jpeg()],
    ['PNG with alpha', () => createPhoto().ensureAlpha().png()],
    ['16-bit PNG', () => createPhoto().toColorspace('rgb16').png()],
    ['WebP', () => createPhoto().webp()],
  ])('reads the sRGB color of a %s', async (_, encode) => {
    expect(await readFirstPixel(encode())).toEqual(
      [200, 100, 50].map((level): unknown => expect.closeTo(level, -1)),
    );
  });

  it('shows transparent pixels as gray', async () => {
    expect(await readFirstPixel(createPhoto().ensureAlpha(0).png())).toEqual([128, 128, 128]);
  });

  it('expands a grayscale JPEG to four channels', async () => {
    const { output: image } = await decodePhoto(await createPhoto().toColorspace('b-w').jpeg().toBuffer());

    expect(image?.data).toHaveLength(4800);
  });

  it('applies the EXIF orientation', async () => {
    const photo = await createPhoto(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect((await decodePhoto(photo)).output).toMatchObject({ width: 30, height: 40 });
  });

  it.each([
    [1600, 1600],
    [2400, 1600],
    [4032, 1344],
    [8000, 1600],
  ])('decodes a width of %i px to %i px', async (width, expectedWidth) => {
    const { output: image } = await decodePhoto(await createPhoto(width, 60).jpeg().toBuffer());

    expect(image?.width).toBe(expectedWidth);
  });

  it('reads a motion photo, whose video follows the JPEG', async () => {
    const photo = Buffer.concat([await createPhoto().jpeg().toBuffer(), Buffer.from('ftypmp42')]);

    expect((await decodePhoto(photo)).errorCode).toBeNull();
  });

  it.each([
    ['an empty file', ''],
    ['text', 'not a photo'],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="30"/>'],
  ])('refuses %s as unreadable', async (_, text) => {
    expect((await decodePhoto(Buffer.from(text))).errorCode).toBe('unreadable_image');
  });

  it('refuses a truncated JPEG as unreadable', async () => {
    const photo = await createPhoto(800, 600).jpeg().toBuffer();

    expect((await decodePhoto(photo.subarray(0, photo.length / 2))).errorCode).toBe('unreadable_image');
  });

  it('refuses a file over the byte limit', async () => {
    expect((await decodePhoto(new Uint8Array(MAX_PHOTO_BYTES + 1))).errorCode).toBe('image_too_large');
  });

  it('refuses a header that declares over 50 megapixels, without decoding', async () => {
    const photo = await createPhoto().jpeg().toBuffer();
    const frameHeaderOffset = photo.indexOf(Buffer.from([0xff, 0xc0]));
    photo.writeUInt16BE(7100, frameHeaderOffset + 5);
    photo.writeUInt16BE(7100, frameHeaderOffset + 7);

    expect((await decodePhoto(photo)).errorCode).toBe('image_too_large');
  });
});

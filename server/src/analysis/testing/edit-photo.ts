import { getBounds, scaleRectangle } from '@tonelle/engine/capture/rectangle';
import { getPixel } from '@tonelle/engine/capture/rgba-image';
import type { Rgb } from '@tonelle/engine/color/color';
import sharp from 'sharp';

const FACE_CROP_SCALE = 0.62;
const DISTANT_FACE_SCALE = 0.35;
const JPEG_QUALITY = 95;

/** Returns `photo` with a small copy of its central part, which holds the face, in the top left corner. */
export async function addDistantFace(photo: Uint8Array): Promise<Uint8Array> {
  const { x, y, width, height } = scaleRectangle(getBounds(await sharp(photo).metadata()), FACE_CROP_SCALE);
  const input = await sharp(photo)
    .extract({
      left: Math.round(x),
      top: Math.round(y),
      width: Math.round(width),
      height: Math.round(height),
    })
    .resize(Math.round(DISTANT_FACE_SCALE * width))
    .toBuffer();
  return sharp(photo)
    .composite([{ input, gravity: 'northwest' }])
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Returns `photo` with every pixel passed through `mapColor`; `x` and `y` are fractions of the frame. */
export async function mapPixels(
  photo: Uint8Array,
  mapColor: (color: Rgb, x: number, y: number) => Rgb,
): Promise<Uint8Array> {
  const { data, info } = await sharp(photo).raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const output = new Uint8ClampedArray(data.length);
  for (let index = 0; index < width * height; index += 1) {
    const color = mapColor(
      getPixel(data, index * channels),
      (index % width) / width,
      Math.floor(index / width) / height,
    );
    output.set(color, index * channels);
  }
  return sharp(output, { raw: { width, height, channels } }).jpeg({ quality: JPEG_QUALITY }).toBuffer();
}

/** Multiplies the sRGB levels of each channel. */
export function tintPhoto(photo: Uint8Array, gains: Rgb): Promise<Uint8Array> {
  return sharp(photo)
    .linear([...gains], [0, 0, 0])
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

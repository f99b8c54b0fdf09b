import type { Rgb } from '../color/color';
import type { ImageSize } from '../schemas/primitives';
import type { Rectangle } from './rectangle';

export const CHANNEL_COUNT = 4;

/** Masks two of a packed pixel's channels, leaving each a spare byte to overflow into. */
const EVEN_BYTES = 0x00ff00ff;
const ROUNDING_BIAS = 0x00800080;
const MEAN_ROUNDING_BIAS = 0x00020002;

/** 8-bit sRGB pixels in row-major RGBA order. Alpha is ignored. */
export interface RgbaImage extends ImageSize {
  data: Uint8Array;
}

interface ResampleOptions {
  /** Clockwise rotation of the source rectangle about its center. */
  angleRadians?: number;
  /** Takes four bilinear samples per output pixel, which avoids aliasing at a reduction of 2 to 4 times. */
  isSupersampled?: boolean;
}

/** Returns the color of the pixel that starts at byte `offset`. */
export function getPixel(data: Uint8Array, offset: number): Rgb {
  return [data[offset] ?? 0, data[offset + 1] ?? 0, data[offset + 2] ?? 0];
}

/** Returns the BT.601 luma, 0-255, of the pixel that starts at byte `offset`. */
export function getLuma(data: Uint8Array, offset: number): number {
  return 0.299 * (data[offset] ?? 0) + 0.587 * (data[offset + 1] ?? 0) + 0.114 * (data[offset + 2] ?? 0);
}

/** Returns a view with one 32-bit integer per pixel. `data` must start at a multiple of 4 bytes. */
function getPackedPixels({ width, height, data }: RgbaImage): Int32Array {
  return new Int32Array(data.buffer, data.byteOffset, width * height);
}

/** Interpolates two packed pixels, two channels per multiplication. `ratio` is 0 for `first` and 1 for `second`. */
function mixPackedPixels(first: number, second: number, ratio: number): number {
  const secondWeight = (ratio * 256 + 0.5) | 0;
  const firstWeight = 256 - secondWeight;
  const even = Math.imul(first & EVEN_BYTES, firstWeight) + Math.imul(second & EVEN_BYTES, secondWeight);
  const odd =
    Math.imul((first >> 8) & EVEN_BYTES, firstWeight) + Math.imul((second >> 8) & EVEN_BYTES, secondWeight);
  return (((even + ROUNDING_BIAS) >> 8) & EVEN_BYTES) | ((odd + ROUNDING_BIAS) & ~EVEN_BYTES);
}

function averagePackedPixels(a: number, b: number, c: number, d: number): number {
  const even = (a & EVEN_BYTES) + (b & EVEN_BYTES) + (c & EVEN_BYTES) + (d & EVEN_BYTES);
  const odd =
    ((a >> 8) & EVEN_BYTES) + ((b >> 8) & EVEN_BYTES) + ((c >> 8) & EVEN_BYTES) + ((d >> 8) & EVEN_BYTES);
  return (
    (((even + MEAN_ROUNDING_BIAS) >> 2) & EVEN_BYTES) | (((odd + MEAN_ROUNDING_BIAS) << 6) & ~EVEN_BYTES)
  );
}

/** Returns `image` at half its width and height, each pixel the mean of four. */
export function halveImage(image: RgbaImage): RgbaImage {
  const source = getPackedPixels(image);
  const width = Math.floor(image.width / 2);
  const height = Math.floor(image.height / 2);
  const output = new Int32Array(width * height);
  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const upper = 2 * (row * image.width + column);
      const lower = upper + image.width;
      output[row * width + column] = averagePackedPixels(
        source[upper] ?? 0,
        source[upper + 1] ?? 0,
        source[lower] ?? 0,
        source[lower + 1] ?? 0,
      );
    }
  }
  return { width, height, data: new Uint8Array(output.buffer) };
}

function sampleBilinear(
  image: RgbaImage,
  source: Rectangle,
  size: ImageSize,
  angleRadians: number,
): RgbaImage {
  const { width, height } = image;
  const pixels = getPackedPixels(image);
  const output = new Int32Array(size.width * size.height);
  const cos = Math.cos(angleRadians);
  const sin = Math.sin(angleRadians);
  // Less half a pixel, so that an integer coordinate is a pixel's center.
  const centerX = source.x + source.width / 2 - 0.5;
  const centerY = source.y + source.height / 2 - 0.5;
  const stepU = source.width / size.width;
  const stepV = source.height / size.height;
  const firstU = (stepU - source.width) / 2;

  for (let row = 0; row < size.height; row += 1) {
    const v = (row + 0.5) * stepV - source.height / 2;
    for (let column = 0; column < size.width; column += 1) {
      const u = firstU + column * stepU;
      const x = centerX + u * cos - v * sin;
      const y = centerY + u * sin + v * cos;
      if (x < -0.5 || y < -0.5 || x > width - 0.5 || y > height - 0.5) continue;

      const left = x | 0;
      const top = y | 0;
      const upper = top * width + left;
      const lower = y > 0 && top + 1 < height ? upper + width : upper;
      const rightOffset = x > 0 && left + 1 < width ? 1 : 0;
      output[row * size.width + column] = mixPackedPixels(
        mixPackedPixels(pixels[upper] ?? 0, pixels[upper + rightOffset] ?? 0, x - left),
        mixPackedPixels(pixels[lower] ?? 0, pixels[lower + rightOffset] ?? 0, x - left),
        y - top,
      );
    }
  }
  return { width: size.width, height: size.height, data: new Uint8Array(output.buffer) };
}

/** Returns the `source` area of `image` resampled to `size`. Samples outside the image are black. */
export function resampleImage(
  image: RgbaImage,
  source: Rectangle,
  size: ImageSize,
  { angleRadians = 0, isSupersampled = false }: ResampleOptions = {},
): RgbaImage {
  if (!isSupersampled) return sampleBilinear(image, source, size, angleRadians);
  return halveImage(
    sampleBilinear(image, source, { width: 2 * size.width, height: 2 * size.height }, angleRadians),
  );
}

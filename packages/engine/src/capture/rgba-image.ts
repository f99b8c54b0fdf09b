import type { Rgb } from '../color/color';
import type { ImageSize } from '../schemas/primitives';
import type { Rectangle } from './rectangle';

export const CHANNEL_COUNT = 4;

/** 8-bit sRGB pixels in row-major RGBA order. Alpha is ignored. */
export interface RgbaImage extends ImageSize {
  data: Uint8Array;
}

interface ResampleOptions {
  /** Clockwise rotation of the source rectangle about its center. */
  angleRadians?: number;
  /** Bilinear samples per output pixel along each axis. One sample averages 2 x 2 source pixels. */
  supersampling?: number;
}

/** Returns the color of the pixel that starts at byte `offset`. */
export function getPixel(data: Uint8Array, offset: number): Rgb {
  return [data[offset] ?? 0, data[offset + 1] ?? 0, data[offset + 2] ?? 0];
}

/** Returns the BT.601 luma, 0-255, of the pixel that starts at byte `offset`. */
export function getLuma(data: Uint8Array, offset: number): number {
  return 0.299 * (data[offset] ?? 0) + 0.587 * (data[offset + 1] ?? 0) + 0.114 * (data[offset + 2] ?? 0);
}

/** Returns the `source` area of `image` resampled to `size`. Samples outside the image are black. */
export function resampleImage(
  image: RgbaImage,
  source: Rectangle,
  size: ImageSize,
  { angleRadians = 0, supersampling = 1 }: ResampleOptions = {},
): RgbaImage {
  const { width, height, data } = image;
  const output = new Uint8Array(size.width * size.height * CHANNEL_COUNT);
  const cos = Math.cos(angleRadians);
  const sin = Math.sin(angleRadians);
  const centerX = source.x + source.width / 2;
  const centerY = source.y + source.height / 2;
  const stepU = source.width / size.width / supersampling;
  const stepV = source.height / size.height / supersampling;
  const firstU = (stepU - source.width) / 2;
  const firstV = (stepV - source.height) / 2;
  const sampleWeight = 1 / (supersampling * supersampling);

  for (let row = 0; row < size.height; row += 1) {
    for (let column = 0; column < size.width; column += 1) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let subRow = 0; subRow < supersampling; subRow += 1) {
        for (let subColumn = 0; subColumn < supersampling; subColumn += 1) {
          const u = firstU + (column * supersampling + subColumn) * stepU;
          const v = firstV + (row * supersampling + subRow) * stepV;
          const x = centerX + u * cos - v * sin - 0.5;
          const y = centerY + u * sin + v * cos - 0.5;
          if (x < -0.5 || y < -0.5 || x > width - 0.5 || y > height - 0.5) continue;

          const left = Math.trunc(x);
          const top = Math.trunc(y);
          const fractionX = Math.max(x - left, 0);
          const fractionY = Math.max(y - top, 0);
          // a, b, c and d are the byte offsets of the four nearest pixels, in reading order.
          const a = (top * width + left) * CHANNEL_COUNT;
          const b = left + 1 < width ? a + CHANNEL_COUNT : a;
          const c = top + 1 < height ? a + width * CHANNEL_COUNT : a;
          const d = c + b - a;
          const weightD = fractionX * fractionY;
          const weightB = fractionX - weightD;
          const weightC = fractionY - weightD;
          const weightA = 1 - fractionX - weightC;
          red += weightA * (data[a] ?? 0) + weightB * (data[b] ?? 0);
          red += weightC * (data[c] ?? 0) + weightD * (data[d] ?? 0);
          green += weightA * (data[a + 1] ?? 0) + weightB * (data[b + 1] ?? 0);
          green += weightC * (data[c + 1] ?? 0) + weightD * (data[d + 1] ?? 0);
          blue += weightA * (data[a + 2] ?? 0) + weightB * (data[b + 2] ?? 0);
          blue += weightC * (data[c + 2] ?? 0) + weightD * (data[d + 2] ?? 0);
        }
      }
      const offset = (row * size.width + column) * CHANNEL_COUNT;
      output[offset] = red * sampleWeight + 0.5;
      output[offset + 1] = green * sampleWeight + 0.5;
      output[offset + 2] = blue * sampleWeight + 0.5;
      output[offset + 3] = 255;
    }
  }
  return { width: size.width, height: size.height, data: output };
}

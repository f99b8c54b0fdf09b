import type { Rgb } from '../color/color';
import { getBounds, type Rectangle } from './rectangle';
import { CHANNEL_COUNT, getLuma, getPixel, resampleImage, type RgbaImage } from './rgba-image';

const FRAME_GRID_SIZE = { width: 48, height: 48 };
const AREA_GRID_SIZE = { width: 24, height: 24 };
const SHARPNESS_PATCH_SIZE_PX = 96;
/** Rounding and JPEG noise, in luma levels. On a dark face they would otherwise pass for detail. */
const LAPLACIAN_NOISE_FLOOR = 4;

/** Returns the mean luma of the whole frame, 0-255. */
export function measureBrightness(image: RgbaImage): number {
  const { data } = resampleImage(image, getBounds(image), FRAME_GRID_SIZE);
  let sum = 0;
  for (let offset = 0; offset < data.length; offset += CHANNEL_COUNT) sum += getLuma(data, offset);
  return sum / (data.length / CHANNEL_COUNT);
}

/** Returns the colors at an even grid of points in `area`. */
export function sampleArea(image: RgbaImage, area: Rectangle): Rgb[] {
  const { width, height, data } = resampleImage(image, area, AREA_GRID_SIZE);
  return Array.from({ length: width * height }, (_, index) => getPixel(data, index * CHANNEL_COUNT));
}

/** Returns the fraction, 0-1, of the pixels in `area` that satisfy `predicate`. */
export function measureCoverage(
  image: RgbaImage,
  area: Rectangle,
  predicate: (color: Rgb) => boolean,
): number {
  const colors = sampleArea(image, area);
  return colors.filter(predicate).length / colors.length;
}

/** Returns the Laplacian's variance over the luma's variance in `area`, which exposure does not change. */
export function measureSharpness(image: RgbaImage, area: Rectangle): number {
  const size = SHARPNESS_PATCH_SIZE_PX;
  const { data } = resampleImage(image, area, { width: size, height: size }, { isSupersampled: true });
  const lumas = new Float32Array(size * size).map((_, index) => getLuma(data, index * CHANNEL_COUNT));

  let lumaSum = 0;
  let lumaSquareSum = 0;
  let laplacianSquareSum = 0;
  for (let row = 1; row < size - 1; row += 1) {
    for (let index = row * size + 1; index < (row + 1) * size - 1; index += 1) {
      const luma = lumas[index] ?? 0;
      const neighborSum =
        (lumas[index - 1] ?? 0) +
        (lumas[index + 1] ?? 0) +
        (lumas[index - size] ?? 0) +
        (lumas[index + size] ?? 0);
      lumaSum += luma;
      lumaSquareSum += luma * luma;
      laplacianSquareSum += Math.max(Math.abs(neighborSum - 4 * luma) - LAPLACIAN_NOISE_FLOOR, 0) ** 2;
    }
  }
  const pixelCount = (size - 2) ** 2;
  const lumaVariance = lumaSquareSum / pixelCount - (lumaSum / pixelCount) ** 2;
  return laplacianSquareSum / pixelCount / Math.max(lumaVariance, 1);
}

import type { ImageSize } from '@tonelle/engine/schemas/primitives';
import { PIXELS_PER_MM, type Plane } from './plane';

/** One value per pixel of a plane: 1 where the pixel is masked, 0 elsewhere. */
export type Mask = Uint8Array;

/** Masks a square around each pixel for which `getRadiusMm` is not 0. */
export function createMask({ width, height }: ImageSize, getRadiusMm: (pixelIndex: number) => number): Mask {
  const mask = new Uint8Array(width * height);
  // The planes are smooth at this resolution, so every second pixel is enough to test.
  for (let row = 0; row < height; row += 2) {
    for (let column = 0; column < width; column += 2) {
      const radius = Math.round(getRadiusMm(row * width + column) * PIXELS_PER_MM);
      if (radius === 0) continue;
      const startColumn = Math.max(column - radius, 0);
      const endColumn = Math.min(column + radius + 1, width);
      for (let y = Math.max(row - radius, 0); y <= Math.min(row + radius, height - 1); y += 1) {
        mask.fill(1, y * width + startColumn, y * width + endColumn);
      }
    }
  }
  return mask;
}

/** Replaces each masked run of a row by linear interpolation, which preserves horizontal lines. */
export function inpaintPlane({ width, height, values }: Plane, mask: Mask): Plane {
  const output = values.slice();
  for (let row = 0; row < height; row += 1) {
    const lastIndex = (row + 1) * width - 1;
    let startIndex = row * width;
    for (let endIndex = startIndex + 1; endIndex <= lastIndex; endIndex += 1) {
      if (mask[endIndex] === 1 && endIndex < lastIndex) continue;
      for (let index = startIndex + 1; index < endIndex; index += 1) {
        const ratio = (index - startIndex) / (endIndex - startIndex);
        output[index] = (1 - ratio) * (values[startIndex] ?? 0) + ratio * (values[endIndex] ?? 0);
      }
      startIndex = endIndex;
    }
  }
  return { width, height, values: output };
}

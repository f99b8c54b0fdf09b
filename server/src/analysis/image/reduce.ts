import { CAPTURE_THUMBNAIL_WIDTH_PX } from '@tonelle/engine/capture/check-capture';
import { CHANNEL_COUNT, type RgbaImage } from '@tonelle/engine/capture/rgba-image';

export interface ReducedImage extends RgbaImage {
  /** Pixels of the original image per pixel of this one. */
  scale: number;
}

/** Halves `image` for the checks and the models, unless that would make it narrower than the phone's thumbnail. */
export function reduceImage(image: RgbaImage): ReducedImage {
  const width = Math.floor(image.width / 2);
  const height = Math.floor(image.height / 2);
  if (Math.min(width, height) < CAPTURE_THUMBNAIL_WIDTH_PX) return { ...image, scale: 1 };

  const source = image.data;
  const rowStride = image.width * CHANNEL_COUNT;
  const data = new Uint8Array(width * height * CHANNEL_COUNT);
  const averageBlock = (upper: number): number => {
    const lower = upper + rowStride;
    const upperSum = (source[upper] ?? 0) + (source[upper + CHANNEL_COUNT] ?? 0);
    return (upperSum + (source[lower] ?? 0) + (source[lower + CHANNEL_COUNT] ?? 0) + 2) >> 2;
  };
  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const sourceOffset = 2 * (row * rowStride + column * CHANNEL_COUNT);
      const offset = (row * width + column) * CHANNEL_COUNT;
      data[offset] = averageBlock(sourceOffset);
      data[offset + 1] = averageBlock(sourceOffset + 1);
      data[offset + 2] = averageBlock(sourceOffset + 2);
    }
  }
  return { width, height, data, scale: 2 };
}

import { CAPTURE_THUMBNAIL_WIDTH_PX } from '@tonelle/engine/capture/check-capture';
import { halveImage, type RgbaImage } from '@tonelle/engine/capture/rgba-image';

export interface ReducedImage extends RgbaImage {
  /** Pixels of the original image per pixel of this one. */
  scale: number;
}

/** Halves `image` for the checks and the models, unless that would make it narrower than the phone's thumbnail. */
export function reduceImage(image: RgbaImage): ReducedImage {
  const isLarge = Math.min(image.width, image.height) >= 2 * CAPTURE_THUMBNAIL_WIDTH_PX;
  return isLarge ? { ...halveImage(image), scale: 2 } : { ...image, scale: 1 };
}

import type { Rectangle } from '@tonelle/engine/capture/rectangle';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Photo } from '../photo-tools';

/** High enough that compression does not smooth the skin texture that the analyzer measures. */
const JPEG_QUALITY = 0.92;

/** Releases the native bitmaps at once; a 12-megapixel photo holds 48 MB until then. */
async function readRenderedImage<Result>(
  context: ImageManipulatorContext,
  read: (image: ImageRef) => Result | Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync();
  try {
    return await read(image);
  } finally {
    image.release();
    context.release();
  }
}

export async function pickFromGallery(): Promise<string | null> {
  const result = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
  return result.assets?.[0]?.uri ?? null;
}

export function openPhoto(uri: string): Promise<Photo> {
  return readRenderedImage(ImageManipulator.manipulate(uri), ({ width, height }) => ({ uri, width, height }));
}

export function renderJpeg(photo: Photo, crop: Rectangle, width: number): Promise<Photo> {
  const context = ImageManipulator.manipulate(photo.uri).crop({
    originX: crop.x,
    originY: crop.y,
    width: crop.width,
    height: crop.height,
  });
  // Android scales bilinearly, which aliases past a factor of two, so larger reductions go in halves.
  for (let stepWidth = crop.width / 2; stepWidth > width; stepWidth /= 2) {
    context.resize({ width: Math.round(stepWidth) });
  }
  if (width !== crop.width) context.resize({ width });
  return readRenderedImage(context, (image) =>
    image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
  );
}

import { CHANNEL_COUNT, type RgbaImage } from '@tonelle/engine/capture/rgba-image';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@tonelle/engine/schemas/api';
import sharp from 'sharp';

export const MAX_SIDE_PX = 1600;
/** From this reduction on, sharp decodes a JPEG at half size, which halves the cost of 12 megapixels. */
const MIN_FAST_REDUCTION = 3;
const MIN_REDUCED_SIDE_PX = 1280;
/** Raster formats only: a vector or document format can take unbounded time to render. */
const PHOTO_FORMATS: readonly string[] = ['jpeg', 'png', 'webp'];
const STORED_JPEG_QUALITY = 95;

type DecodedPhoto =
  { errorCode: null; image: RgbaImage } | { errorCode: 'unreadable_image' | 'image_too_large'; image: null };

function getDecodedSide(originalSidePx: number): number {
  const fastSidePx = Math.floor(originalSidePx / MIN_FAST_REDUCTION);
  return fastSidePx >= MIN_REDUCED_SIDE_PX ? Math.min(fastSidePx, MAX_SIDE_PX) : MAX_SIDE_PX;
}

/** Decodes a JPEG, PNG or WebP file to upright, opaque sRGB pixels, at most `MAX_SIDE_PX` a side. */
export async function decodePhoto(bytes: Uint8Array): Promise<DecodedPhoto> {
  if (bytes.byteLength > MAX_PHOTO_BYTES) return { errorCode: 'image_too_large', image: null };
  try {
    // Some phones write JPEGs that libjpeg decodes in full with a warning; truncation is still an error.
    const photo = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const { format, width, height } = await photo.metadata();
    if (!PHOTO_FORMATS.includes(format)) return { errorCode: 'unreadable_image', image: null };
    if (width * height > MAX_PHOTO_PIXELS) return { errorCode: 'image_too_large', image: null };

    const side = getDecodedSide(Math.max(width, height));
    const { data, info } = await photo
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: '#808080' })
      .toColorspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { errorCode: null, image: { width: info.width, height: info.height, data } };
  } catch {
    // sharp reports every kind of corrupt input as a plain Error.
    return { errorCode: 'unreadable_image', image: null };
  }
}

/** Encodes pixels as a JPEG without metadata. */
export function encodeJpeg(
  { width, height, data }: RgbaImage,
  quality = STORED_JPEG_QUALITY,
): Promise<Uint8Array> {
  return sharp(data, { raw: { width, height, channels: CHANNEL_COUNT } })
    .removeAlpha()
    .jpeg({ quality, optimizeCoding: false })
    .toBuffer();
}

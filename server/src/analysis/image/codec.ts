import type { RgbaImage } from '@tonelle/engine/capture/rgba-image';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@tonelle/engine/schemas/api';
import sharp, { type Sharp } from 'sharp';

export const MAX_SIDE_PX = 1600;
/** From this reduction on, sharp decodes a JPEG at half size, which halves the cost of 12 megapixels. */
const MIN_FAST_REDUCTION = 3;
const MIN_REDUCED_SIDE_PX = 1280;
/** Raster formats only: a vector or document format can take unbounded time to render. */
const PHOTO_FORMATS: readonly string[] = ['jpeg', 'png', 'webp'];
const STORED_JPEG_QUALITY = 95;

/** `output` is null when the file is refused. */
type Conversion<Output> =
  { errorCode: null; output: Output } | { errorCode: 'unreadable_image' | 'image_too_large'; output: null };

function getDecodedSidePx(originalSidePx: number): number {
  const fastSidePx = Math.floor(originalSidePx / MIN_FAST_REDUCTION);
  return fastSidePx >= MIN_REDUCED_SIDE_PX ? Math.min(fastSidePx, MAX_SIDE_PX) : MAX_SIDE_PX;
}

/** Passes a JPEG, PNG or WebP file to `writeOutput` as upright, opaque sRGB, at most `MAX_SIDE_PX` a side. */
async function convertPhoto<Output>(
  bytes: Uint8Array,
  writeOutput: (photo: Sharp) => Promise<Output>,
): Promise<Conversion<Output>> {
  if (bytes.byteLength > MAX_PHOTO_BYTES) return { errorCode: 'image_too_large', output: null };
  try {
    // Some phones write JPEGs that libjpeg decodes in full with a warning; truncation is still an error.
    const photo = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const { format, width, height } = await photo.metadata();
    if (!PHOTO_FORMATS.includes(format)) return { errorCode: 'unreadable_image', output: null };
    if (width * height > MAX_PHOTO_PIXELS) return { errorCode: 'image_too_large', output: null };

    const sidePx = getDecodedSidePx(Math.max(width, height));
    const normalizedPhoto = photo
      .resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: '#808080' })
      .toColorspace('srgb');
    return { errorCode: null, output: await writeOutput(normalizedPhoto) };
  } catch {
    // sharp reports every kind of corrupt input as a plain Error.
    return { errorCode: 'unreadable_image', output: null };
  }
}

export function decodePhoto(bytes: Uint8Array): Promise<Conversion<RgbaImage>> {
  return convertPhoto(bytes, async (photo) => {
    const { data, info } = await photo.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
    return { width: info.width, height: info.height, data };
  });
}

/** Converts a photo to the JPEG that is stored, which has no metadata. */
export function transcodePhoto(bytes: Uint8Array): Promise<Conversion<Uint8Array>> {
  return convertPhoto(bytes, (photo) =>
    photo.jpeg({ quality: STORED_JPEG_QUALITY, optimizeCoding: false }).toBuffer(),
  );
}

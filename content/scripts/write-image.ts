import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Sharp } from 'sharp';

const WEBP_QUALITY = 84;

/** Writes `image` as PNG or WebP, according to the extension of `filePath`. */
export async function writeImage(image: Sharp, filePath: string): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  const encoder = filePath.endsWith('.png')
    ? image.png({ compressionLevel: 9, adaptiveFiltering: true })
    : image.webp({ quality: WEBP_QUALITY, smartSubsample: true });
  await encoder.toFile(filePath);
}

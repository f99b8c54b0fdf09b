import { CHANNEL_COUNT, type RgbaImage } from '@tonelle/engine/capture/rgba-image';
import sharp from 'sharp';

export function encodeJpeg({ width, height, data }: RgbaImage, quality = 95): Promise<Uint8Array> {
  return sharp(data, { raw: { width, height, channels: CHANNEL_COUNT } })
    .removeAlpha()
    .jpeg({ quality, optimizeCoding: false })
    .toBuffer();
}

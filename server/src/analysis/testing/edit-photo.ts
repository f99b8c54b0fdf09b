import sharp from 'sharp';

const DISTANT_FACE_SCALE = 0.32;

/** Returns `photo` with a small copy of itself in the top left corner. */
export async function addDistantFace(photo: Uint8Array): Promise<Uint8Array> {
  const { width } = await sharp(photo).metadata();
  const input = await sharp(photo)
    .resize(Math.round(DISTANT_FACE_SCALE * width))
    .toBuffer();
  return sharp(photo)
    .composite([{ input, gravity: 'northwest' }])
    .jpeg({ quality: 95 })
    .toBuffer();
}

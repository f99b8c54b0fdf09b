import { isSkinColor } from '@tonelle/engine/capture/check-capture';
import { getNoise } from '@tonelle/engine/face-chart/curves';
import type { ImageSize } from '@tonelle/engine/schemas/primitives';

const CHANNEL_COUNT = 3;
const TILE_SIZE_PX = 128;
/** Box blur sizes and the standard deviation that each octave adds, as a fraction of a pixel's value. */
const OCTAVES = [
  { sizePx: 2, amplitude: 0.015 },
  { sizePx: 4, amplitude: 0.013 },
];
const UNIFORM_STANDARD_DEVIATION = Math.sqrt(1 / 12);

/** Returns a seamless tile of gains around 1. */
function createGainTile(roughness: number, seed: number): Float32Array {
  const gains = new Float32Array(TILE_SIZE_PX ** 2).fill(1);
  for (const { sizePx, amplitude } of OCTAVES) {
    const weight = (roughness * amplitude) / (sizePx * UNIFORM_STANDARD_DEVIATION);
    for (let index = 0; index < gains.length; index++) {
      const value = (getNoise(index, seed + sizePx) - 0.5) * weight;
      for (let offset = 0; offset < sizePx ** 2; offset++) {
        const target =
          (index + Math.floor(offset / sizePx) * TILE_SIZE_PX + (offset % sizePx)) % gains.length;
        gains[target] = (gains[target] ?? 1) + value;
      }
    }
  }
  return gains;
}

/** Adds fine grain to the skin-colored pixels of packed RGB `pixels`, in place. */
export function addSkinTexture(
  pixels: Uint8ClampedArray,
  size: ImageSize,
  roughness: number,
  seed: number,
): void {
  const gains = createGainTile(roughness, seed);
  for (let y = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++) {
      const offset = (y * size.width + x) * CHANNEL_COUNT;
      const red = pixels[offset] ?? 0;
      const green = pixels[offset + 1] ?? 0;
      const blue = pixels[offset + 2] ?? 0;
      if (!isSkinColor([red, green, blue])) continue;
      const gain = gains[(y % TILE_SIZE_PX) * TILE_SIZE_PX + (x % TILE_SIZE_PX)] ?? 1;
      pixels[offset] = red * gain;
      pixels[offset + 1] = green * gain;
      pixels[offset + 2] = blue * gain;
    }
  }
}

import { CHANNEL_COUNT, getLuma, type RgbaImage } from '@tonelle/engine/capture/rgba-image';

export function convertToGrayscale({ width, height, data }: RgbaImage): RgbaImage {
  const output = new Uint8Array(data.length);
  for (let offset = 0; offset < data.length; offset += CHANNEL_COUNT) {
    const luma = Math.round(getLuma(data, offset));
    output[offset] = luma;
    output[offset + 1] = luma;
    output[offset + 2] = luma;
  }
  return { width, height, data: output };
}

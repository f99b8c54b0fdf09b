import { createInputTensor, findOutput, type ModelRunner } from '@tonelle/engine/capture/model-runner';
import type { Rectangle } from '@tonelle/engine/capture/rectangle';
import { resampleImage, type RgbaImage } from '@tonelle/engine/capture/rgba-image';

export const MASK_SIZE_PX = 256;

interface Segmentation {
  /** The segmented area, stretched to a square of `MASK_SIZE_PX`. */
  crop: RgbaImage;
  /** For each pixel of `crop`, the probability that it belongs to a person. */
  mask: Float32Array;
}

export async function segmentPerson(
  segmenter: ModelRunner,
  image: RgbaImage,
  area: Rectangle,
): Promise<Segmentation> {
  const crop = resampleImage(
    image,
    area,
    { width: MASK_SIZE_PX, height: MASK_SIZE_PX },
    { isSupersampled: true },
  );
  const outputs = await segmenter.run(createInputTensor(crop, 0));
  return { crop, mask: findOutput(outputs, MASK_SIZE_PX * MASK_SIZE_PX) };
}

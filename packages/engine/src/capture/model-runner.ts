import { CHANNEL_COUNT, type RgbaImage } from './rgba-image';

/** One loaded TensorFlow Lite model with a single float32 input. */
export interface ModelRunner {
  /** Resolves with the model's output tensors, in any order. */
  run: (input: Float32Array<ArrayBuffer>) => Promise<Float32Array[]>;
}

/** Returns the RGB channels of `image` as an NHWC tensor, with 0-255 mapped to `minValue`..1. */
export function createInputTensor(image: RgbaImage, minValue: -1 | 0): Float32Array<ArrayBuffer> {
  const { data } = image;
  const pixelCount = image.width * image.height;
  const tensor = new Float32Array(pixelCount * 3);
  const scale = (1 - minValue) / 255;
  for (let index = 0; index < pixelCount; index += 1) {
    const offset = index * CHANNEL_COUNT;
    tensor[index * 3] = (data[offset] ?? 0) * scale + minValue;
    tensor[index * 3 + 1] = (data[offset + 1] ?? 0) * scale + minValue;
    tensor[index * 3 + 2] = (data[offset + 2] ?? 0) * scale + minValue;
  }
  return tensor;
}

/** Returns the output tensor with `length` elements, since runtimes differ in the order of outputs. */
export function findOutput(outputs: Float32Array[], length: number): Float32Array {
  const output = outputs.find((candidate) => candidate.length === length);
  if (!output) {
    const lengths = outputs.map((candidate) => candidate.length).join(', ');
    throw new Error(`Expected a model output of length ${length}, received lengths [${lengths}]`);
  }
  return output;
}

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

import type { Rgb } from '../../color/color';
import type { ModelRunner } from '../model-runner';
import { CHANNEL_COUNT, type RgbaImage } from '../rgba-image';

const ANCHOR_COUNT = 896;
const VALUES_PER_BOX = 16;

export function createImage(
  width: number,
  height: number,
  getColor: (column: number, row: number) => Rgb,
): RgbaImage {
  const data = new Uint8Array(width * height * CHANNEL_COUNT);
  for (let index = 0; index < width * height; index += 1) {
    data.set(getColor(index % width, Math.floor(index / width)), index * CHANNEL_COUNT);
  }
  return { width, height, data };
}

/** One row of the detector's output. Lengths are in pixels of its 128 px input. */
interface Candidate {
  anchorIndex: number;
  size: number;
  offsetX?: number;
  logit?: number;
}

/** Returns a detector that reports `candidates` for any image. */
export function createFakeDetector(candidates: Candidate[]): ModelRunner {
  const boxes = new Float32Array(ANCHOR_COUNT * VALUES_PER_BOX);
  const logits = new Float32Array(ANCHOR_COUNT).fill(-10);
  for (const { anchorIndex, size, offsetX = 0, logit = 3 } of candidates) {
    boxes.set([offsetX, 0, size, size, -size / 4, 0, size / 4, 0], anchorIndex * VALUES_PER_BOX);
    logits[anchorIndex] = logit;
  }
  return { run: () => Promise.resolve([logits, boxes]) };
}

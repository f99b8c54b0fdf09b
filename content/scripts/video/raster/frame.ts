import type { Point } from '@tonelle/engine/schemas/primitives';
import { computeLength, smoothstep } from '../../materials/math';
import { FRAME_SIZE } from '../views';

export const RGB_CHANNEL_COUNT = 3;

/** Packed 8-bit RGB pixels of `FRAME_SIZE`. */
export type Frame = Uint8Array;

/** Returns a new frame that is `start` at `ratio` 0 and `end` at 1. */
export function crossfadeFrames(start: Frame, end: Frame, ratio: number): Frame {
  if (ratio === 0 || ratio === 1) return new Uint8Array(ratio === 0 ? start : end);
  const output = new Uint8Array(start.length);
  for (let index = 0; index < output.length; index += 1) {
    output[index] = (start[index] ?? 0) * (1 - ratio) + (end[index] ?? 0) * ratio + 0.5;
  }
  return output;
}

/** A frame that starts as `before` and turns into `after` wherever it is stamped. */
export class RevealCanvas {
  readonly frame: Frame;
  private readonly coverage = new Float32Array(FRAME_SIZE.width * FRAME_SIZE.height);

  constructor(
    private readonly before: Frame,
    private readonly after: Frame,
  ) {
    this.frame = new Uint8Array(before);
  }

  /** Adds up to `amount` of coverage in a soft-edged circle. `center` and `radius` are in pixels. */
  stampCircle([centerX, centerY]: Point, radius: number, amount: number): void {
    const { before, after, frame, coverage } = this;
    const endX = Math.min(FRAME_SIZE.width, centerX + radius);
    const endY = Math.min(FRAME_SIZE.height, centerY + radius);
    for (let y = Math.max(0, Math.ceil(centerY - radius)); y < endY; y += 1) {
      for (let x = Math.max(0, Math.ceil(centerX - radius)); x < endX; x += 1) {
        const pixelIndex = y * FRAME_SIZE.width + x;
        const falloff = smoothstep(radius, radius * 0.45, computeLength(x - centerX, y - centerY));
        const ratio = Math.min(1, (coverage[pixelIndex] ?? 0) + falloff * amount);
        coverage[pixelIndex] = ratio;
        for (let channel = 0; channel < RGB_CHANNEL_COUNT; channel += 1) {
          const index = pixelIndex * RGB_CHANNEL_COUNT + channel;
          frame[index] = (before[index] ?? 0) * (1 - ratio) + (after[index] ?? 0) * ratio + 0.5;
        }
      }
    }
  }
}

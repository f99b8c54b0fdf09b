import { quickselect } from 'simple-statistics';
import type { Plane } from './plane';

const MAX_QUANTILE_SAMPLE_COUNT = 1000;
const AMPLITUDE_CLIP_MEDIANS = 4;

/** Returns an evenly spaced sample of the values at `pixelIndices`. */
function sampleValues({ values }: Plane, pixelIndices: readonly number[]): number[] {
  const sample = new Array<number>(Math.min(pixelIndices.length, MAX_QUANTILE_SAMPLE_COUNT));
  const stride = pixelIndices.length / sample.length;
  for (let index = 0; index < sample.length; index += 1) {
    sample[index] = values[pixelIndices[Math.floor(index * stride)] ?? 0] ?? 0;
  }
  return sample;
}

/** Reorders `sample`, and returns 0 when it is empty. */
function selectQuantile(sample: number[], quantile: number): number {
  const rank = Math.round(quantile * (sample.length - 1));
  quickselect(sample, rank);
  return sample[rank] ?? 0;
}

/** Estimates a quantile, 0-1, of the values at `pixelIndices`. */
export function estimateQuantile(plane: Plane, pixelIndices: readonly number[], quantile: number): number {
  return selectQuantile(sampleValues(plane, pixelIndices), quantile);
}

/** Returns the mean magnitude at `pixelIndices`, clipped so that a stray hair cannot dominate it. */
export function measureAmplitude(plane: Plane, pixelIndices: readonly number[]): number {
  const limit = AMPLITUDE_CLIP_MEDIANS * selectQuantile(sampleValues(plane, pixelIndices).map(Math.abs), 0.5);
  let sum = 0;
  for (const index of pixelIndices) sum += Math.min(Math.abs(plane.values[index] ?? 0), limit);
  return sum / Math.max(pixelIndices.length, 1);
}

export function measureRootMeanSquare({ values }: Plane, pixelIndices: readonly number[]): number {
  let sum = 0;
  for (const index of pixelIndices) sum += (values[index] ?? 0) ** 2;
  return Math.sqrt(sum / Math.max(pixelIndices.length, 1));
}

const MAX_QUANTILE_SAMPLE_COUNT = 1000;
const AMPLITUDE_CLIP_MEDIANS = 4;

/** Estimates a quantile, 0-1, from an evenly spaced sample of `values`. Returns 0 when there are none. */
export function estimateQuantile(values: Float32Array, quantile: number): number {
  const sample = new Float32Array(Math.min(values.length, MAX_QUANTILE_SAMPLE_COUNT));
  const stride = values.length / sample.length;
  for (let index = 0; index < sample.length; index += 1)
    sample[index] = values[Math.floor(index * stride)] ?? 0;
  return sample.sort()[Math.round(quantile * (sample.length - 1))] ?? 0;
}

/** Returns the mean magnitude of `values`, clipped so that a mole or a stray hair cannot dominate it. */
export function measureAmplitude(values: Float32Array): number {
  const magnitudes = values.map(Math.abs);
  const limit = AMPLITUDE_CLIP_MEDIANS * estimateQuantile(magnitudes, 0.5);
  let sum = 0;
  for (const magnitude of magnitudes) sum += Math.min(magnitude, limit);
  return sum / Math.max(values.length, 1);
}

export function measureRootMeanSquare(values: Float32Array): number {
  let sum = 0;
  for (const value of values) sum += value * value;
  return Math.sqrt(sum / Math.max(values.length, 1));
}

import { expect, it } from 'vitest';
import { mapInBatches } from './map-in-batches';

it('returns the results in order', async () => {
  expect(await mapInBatches(['a', 'b', 'c'], (text) => text.toUpperCase())).toEqual(['A', 'B', 'C']);
});

it('runs a pending callback after the first 100 items', async () => {
  let hasCallbackRun = false;
  setImmediate(() => (hasCallbackRun = true));

  const results = await mapInBatches(Array.from({ length: 250 }), () => hasCallbackRun);

  expect(results.indexOf(true)).toBe(100);
});

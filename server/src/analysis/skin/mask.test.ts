import { describe, expect, it } from 'vitest';
import { inpaintPlane } from './mask';

describe('inpaintPlane', () => {
  it('interpolates a masked run between its neighbors', () => {
    const plane = { width: 5, height: 1, values: Float32Array.of(1, 9, 9, 4, 7) };

    expect([...inpaintPlane(plane, Uint8Array.of(0, 1, 1, 0, 0)).values]).toEqual([1, 2, 3, 4, 7]);
  });

  it('does not interpolate from one row into the next', () => {
    const plane = { width: 3, height: 2, values: Float32Array.of(1, 9, 3, 10, 90, 30) };

    expect([...inpaintPlane(plane, Uint8Array.of(0, 1, 1, 1, 1, 0)).values]).toEqual([1, 2, 3, 10, 20, 30]);
  });
});

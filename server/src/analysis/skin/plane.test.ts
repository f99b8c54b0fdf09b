import { describe, expect, it } from 'vitest';
import { blurPlane, filterBand, type Plane } from './plane';

const WIDTH = 61;
const HEIGHT = 41;
const CENTER_INDEX = 20 * WIDTH + 30;

function createPlane(getValue: (index: number) => number): Plane {
  return {
    width: WIDTH,
    height: HEIGHT,
    values: Float32Array.from({ length: WIDTH * HEIGHT }, (_, index) => getValue(index)),
  };
}

const impulse = createPlane((index) => (index === CENTER_INDEX ? 1 : 0));

describe('blurPlane', () => {
  it('gives an impulse the peak of a Gaussian, 1 / (2π σ²) at 3 pixels', () => {
    const peak = blurPlane(impulse, 1).values[CENTER_INDEX] ?? 0;

    expect(Math.abs(peak - 0.0177)).toBeLessThan(0.002);
  });

  it('spreads an impulse symmetrically', () => {
    const { values } = blurPlane(impulse, 1);

    expect(values[CENTER_INDEX - 4]).toBeCloseTo(values[CENTER_INDEX + 4] ?? 0, 5);
  });

  it('spreads farther along the axis with the larger sigma', () => {
    const { values } = blurPlane(impulse, 1.5, 0.2);

    expect(values[CENTER_INDEX + 4]).toBeGreaterThan(50 * (values[CENTER_INDEX + 4 * WIDTH] ?? 1));
  });
});

describe('filterBand', () => {
  it('removes a constant level, up to the edges', () => {
    const { values } = filterBand(
      createPlane(() => -2),
      [0.5, 1],
    );

    expect(Math.max(...values.map(Math.abs))).toBeLessThan(1e-5);
  });
});

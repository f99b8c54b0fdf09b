import type { TrendPoint } from '@tonelle/engine/tracker/trend';
import { computeChartLayout, findNearestPoint } from './chart-layout';

/** With the margins, eleven days are then 10 apart from x = 26. */
const WIDTH = 133;
const DAY_COUNT = 11;

function createPoint(dayIndex: number, score = 60): TrendPoint {
  return { checkId: '', date: '', dayIndex, score, rollingMean: score, startsNewSeries: false };
}

describe('computeChartLayout', () => {
  it.each([
    { scores: [61, 62], expectedTicks: [50, 60, 70] },
    { scores: [68, 69], expectedTicks: [60, 70, 80] },
    { scores: [42, 77], expectedTicks: [40, 60, 80] },
    { scores: [0], expectedTicks: [0, 10, 20] },
    { scores: [100], expectedTicks: [80, 90, 100] },
    { scores: [], expectedTicks: [0, 50, 100] },
  ])('gives scores of $scores the axis $expectedTicks', ({ scores, expectedTicks }) => {
    const points = scores.map((score, dayIndex) => createPoint(dayIndex, score));

    expect(computeChartLayout([points], DAY_COUNT, WIDTH).scoreTicks).toEqual(expectedTicks);
  });

  it('draws segments at their dates, with no line across the gap', () => {
    const segments = [
      [createPoint(0), createPoint(1)],
      [createPoint(8), createPoint(10)],
    ];

    expect(computeChartLayout(segments, DAY_COUNT, WIDTH).linePath).toBe('M26,83L36,83M106,83L126,83');
  });
});

describe('findNearestPoint', () => {
  it('returns the closer day from inside a gap', () => {
    const points = [createPoint(0), createPoint(10)];

    expect(findNearestPoint(points, computeChartLayout([points], DAY_COUNT, WIDTH), 80)?.dayIndex).toBe(10);
  });
});

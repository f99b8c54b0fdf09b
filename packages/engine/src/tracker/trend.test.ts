import { describe, expect, it } from 'vitest';
import { createCheck, createChecks, SECOND_BASELINE_ID } from './testing/checks';
import { computeTrend } from './trend';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

describe('computeTrend', () => {
  it('averages seven calendar days, not seven checks', () => {
    const checks = [
      createCheck({ date: '2027-03-01', hydration: 10 }),
      createCheck({ date: '2027-03-02', hydration: 60 }),
      createCheck({ date: '2027-03-08', hydration: 70 }),
    ];

    expect(computeTrend(checks, 'hydration', MARCH).flat().at(-1)?.rollingMean).toBe(65);
  });

  it('includes checks from before the range in the first rolling mean', () => {
    const checks = [
      createCheck({ date: '2027-02-27', hydration: 50 }),
      createCheck({ date: '2027-03-01', hydration: 70 }),
    ];

    expect(computeTrend(checks, 'hydration', MARCH)).toMatchObject([[{ score: 70, rollingMean: 60 }]]);
  });

  it('has no point for a missing day', () => {
    const checks = [createCheck({ date: '2027-03-01' }), createCheck({ date: '2027-03-04' })];

    expect(computeTrend(checks, 'hydration', MARCH)).toMatchObject([[{ dayIndex: 0 }, { dayIndex: 3 }]]);
  });

  it('starts a new segment after three missing days', () => {
    const checks = [createCheck({ date: '2027-03-01' }), createCheck({ date: '2027-03-05' })];

    expect(computeTrend(checks, 'hydration', MARCH)).toMatchObject([[{ dayIndex: 0 }], [{ dayIndex: 4 }]]);
  });

  it.each([{ baselineId: SECOND_BASELINE_ID }, { analyzerVersion: 2 }])(
    'restarts the rolling mean in a new segment at %o',
    (series) => {
      const checks = [
        createCheck({ date: '2027-03-01', hydration: 40 }),
        createCheck({ date: '2027-03-02', hydration: 80, ...series }),
      ];

      expect(computeTrend(checks, 'hydration', MARCH)).toMatchObject([
        [{ rollingMean: 40 }],
        [{ rollingMean: 80, startsNewSeries: true }],
      ]);
    },
  );

  it('leaves out low-quality checks', () => {
    const checks = createChecks({ startDate: '2027-03-01', count: 3, quality: 'low_light' });

    expect(computeTrend(checks, 'hydration', MARCH)).toEqual([]);
  });

  it('has no aging point for a check without that score', () => {
    expect(computeTrend([createCheck({ date: '2027-03-01', aging: undefined })], 'aging', MARCH)).toEqual([]);
  });
});

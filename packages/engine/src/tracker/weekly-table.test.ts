import { describe, expect, it } from 'vitest';
import { createChecks, SECOND_BASELINE_ID } from './testing/checks';
import { computeWeeklyTable } from './weekly-table';

const TODAY = '2027-03-14';
const previousWeek = createChecks({ startDate: '2027-03-01', count: 7, hydration: 60 });

describe('computeWeeklyTable', () => {
  it('compares the last seven days with the seven before', () => {
    const checks = [...previousWeek, ...createChecks({ startDate: '2027-03-08', count: 7, hydration: 64 })];

    expect(computeWeeklyTable(checks, TODAY, 1)).toMatchObject([
      { startDate: '2027-03-08', checkCount: 7, metrics: { hydration: { mean: 64, delta: 4 } } },
    ]);
  });

  it('ends at the week of the first check', () => {
    expect(computeWeeklyTable(previousWeek, TODAY, 6).map((week) => week.endDate)).toEqual([
      '2027-03-14',
      '2027-03-07',
    ]);
  });

  it('has neither mean nor delta for a week without checks', () => {
    expect(computeWeeklyTable(previousWeek, TODAY, 1)[0]?.metrics.hydration).toEqual({
      mean: null,
      delta: null,
    });
  });

  it('reads only the new baseline in a week that has two', () => {
    const checks = [
      ...previousWeek,
      ...createChecks({ startDate: '2027-03-08', count: 4, hydration: 60 }),
      ...createChecks({ startDate: '2027-03-12', count: 3, hydration: 80, baselineId: SECOND_BASELINE_ID }),
    ];

    expect(computeWeeklyTable(checks, TODAY, 1)[0]?.metrics.hydration).toEqual({ mean: 80, delta: null });
  });

  it('is empty without a counted check', () => {
    expect(computeWeeklyTable([], TODAY, 6)).toEqual([]);
  });
});

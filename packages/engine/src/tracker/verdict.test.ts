import { describe, expect, it } from 'vitest';
import { createCheck, createChecks, SECOND_BASELINE_ID } from './testing/checks';
import { computeVerdict } from './verdict';

/** The windows are March 1-14 and March 29 to April 12. */
const SWITCH = { startedOn: '2027-03-15', targetMetric: 'hydration' } as const;
const DAY_28 = '2027-04-12';
const beforeChecks = createChecks({ startDate: '2027-03-01', count: 5, hydration: 60 });

function createScoredChecks(startDate: string, scores: number[]) {
  return createChecks({ startDate, count: scores.length }).map((check, index) => ({
    ...check,
    hydration: scores[index] ?? 0,
  }));
}

describe('computeVerdict', () => {
  it.each([
    [67, 'keep'],
    [65, 'keep'],
    [64, 'no_clear_effect'],
    [56, 'no_clear_effect'],
    [55, 'change'],
  ])('maps a mean of 60 before and %i after to %s', (hydration, expectedOutcome) => {
    const checks = [...beforeChecks, ...createChecks({ startDate: '2027-03-29', count: 5, hydration })];

    expect(computeVerdict(checks, SWITCH, DAY_28).outcome).toBe(expectedOutcome);
  });

  it.each([
    ['2027-03-18', 'not_enough_data'],
    ['2027-04-03', 'change'],
  ])('ignores the checks from %s, when the product was replaced', (stoppedOn, expectedOutcome) => {
    const checks = [
      ...beforeChecks,
      ...createChecks({ startDate: '2027-03-29', count: 5, hydration: 50 }),
      ...createChecks({ startDate: '2027-04-03', count: 10, hydration: 80 }),
    ];

    expect(computeVerdict(checks, { ...SWITCH, stoppedOn }, DAY_28).outcome).toBe(expectedOutcome);
  });

  it('returns keep for means of 63.6 and 68.6', () => {
    const checks = [
      ...createScoredChecks('2027-03-01', [63, 63, 64, 64, 64]),
      ...createScoredChecks('2027-03-29', [68, 68, 69, 69, 69]),
    ];

    expect(computeVerdict(checks, SWITCH, DAY_28).outcome).toBe('keep');
  });

  it.each([
    ['2027-02-28', 0, 0],
    ['2027-03-01', 1, 0],
    ['2027-03-14', 1, 0],
    ['2027-03-15', 0, 0],
    ['2027-03-28', 0, 0],
    ['2027-03-29', 0, 1],
    ['2027-04-12', 0, 1],
    ['2027-04-13', 0, 0],
  ])('counts a check on %s as %i before and %i after', (date, beforeCount, afterCount) => {
    expect(computeVerdict([createCheck({ date })], SWITCH, '2027-05-01')).toMatchObject({
      before: { checkCount: beforeCount },
      after: { checkCount: afterCount },
    });
  });

  it('does not count a low-quality check toward the five', () => {
    const checks = [
      ...beforeChecks,
      ...createChecks({ startDate: '2027-03-29', count: 4 }),
      createCheck({ date: '2027-04-05', quality: 'not_comparable' }),
    ];

    expect(computeVerdict(checks, SWITCH, DAY_28).outcome).toBe('not_enough_data');
  });

  it.each([
    ['2027-04-11', true],
    [DAY_28, false],
  ])('on %s has isProvisional %s', (today, expectedValue) => {
    expect(computeVerdict(beforeChecks, SWITCH, today).isProvisional).toBe(expectedValue);
  });

  it('gives the 95% interval of the change', () => {
    const checks = [
      ...createScoredChecks('2027-03-01', [58, 59, 60, 61, 62]),
      ...createScoredChecks('2027-03-29', [65, 66, 67, 68, 69]),
    ];

    expect(computeVerdict(checks, SWITCH, DAY_28).target?.likelyRange).toEqual([
      expect.closeTo(4.694),
      expect.closeTo(9.306),
    ]);
  });

  it('reports the other metrics without letting them decide', () => {
    const checks = [...beforeChecks, ...createChecks({ startDate: '2027-03-29', count: 5, texture: 50 })];

    expect(computeVerdict(checks, SWITCH, DAY_28)).toMatchObject({
      outcome: 'no_clear_effect',
      otherMetrics: [
        { metric: 'texture', change: -10 },
        { metric: 'pores', change: 0 },
        { metric: 'aging', change: 0 },
      ],
    });
  });

  it('says how many checks are missing and when the answer is due', () => {
    const checks = [...beforeChecks, ...createChecks({ startDate: '2027-03-29', count: 3 })];

    expect(computeVerdict(checks, SWITCH, '2027-03-31')).toMatchObject({
      outcome: 'not_enough_data',
      after: { missingCheckCount: 2 },
      dueDate: '2027-04-02',
    });
  });

  it('is due on day 18 at the earliest', () => {
    expect(computeVerdict(beforeChecks, SWITCH, '2027-03-16').dueDate).toBe('2027-04-02');
  });

  it('has no due date when the window before the switch ended with four checks', () => {
    expect(computeVerdict(beforeChecks.slice(1), SWITCH, '2027-03-16').dueDate).toBeNull();
  });

  it('has no due date when too few days remain', () => {
    expect(computeVerdict(beforeChecks, SWITCH, '2027-04-09').dueDate).toBeNull();
  });

  it.each([{ baselineId: SECOND_BASELINE_ID }, { analyzerVersion: 2 }])(
    'does not compare across %o',
    (series) => {
      const checks = [
        ...beforeChecks,
        ...createChecks({ startDate: '2027-03-29', count: 5, hydration: 80, ...series }),
      ];

      expect(computeVerdict(checks, SWITCH, DAY_28)).toMatchObject({
        outcome: 'not_enough_data',
        excludedCheckCount: 5,
      });
    },
  );

  it('keeps a verdict that was complete before a new baseline began', () => {
    const checks = [
      ...beforeChecks,
      ...createChecks({ startDate: '2027-03-29', count: 5, hydration: 67 }),
      ...createChecks({ startDate: '2027-04-05', count: 5, hydration: 20, baselineId: SECOND_BASELINE_ID }),
    ];

    expect(computeVerdict(checks, SWITCH, DAY_28).target?.change).toBe(7);
  });
});

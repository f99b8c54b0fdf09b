import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listCountedChecks } from './counted-checks';
import { createCheck, createChecks } from './testing/checks';

const morningCheck = createCheck({ date: '2027-03-01', capturedAt: '2027-03-01T08:00:00Z' });
const eveningCheck = createCheck({ date: '2027-03-01', capturedAt: '2027-03-01T20:00:00Z' });

describe('listCountedChecks', () => {
  it('counts the later capture of a day even when it arrived first', () => {
    expect(listCountedChecks([eveningCheck, morningCheck])).toEqual([eveningCheck]);
  });

  it('compares capture times of different precision as instants', () => {
    const laterCheck = createCheck({ date: '2027-03-01', capturedAt: '2027-03-01T08:00:00.500Z' });

    expect(listCountedChecks([laterCheck, morningCheck])).toEqual([laterCheck]);
  });

  it.each(['low_light', 'blurred', 'not_comparable'] as const)(
    'keeps the earlier ok check when the re-take is %s',
    (quality) => {
      expect(listCountedChecks([morningCheck, { ...eveningCheck, quality }])).toEqual([morningCheck]);
    },
  );

  it('returns the same checks for any input order', () => {
    const laterDays = createChecks({ startDate: '2027-03-02', count: 4 });
    const checks = [morningCheck, eveningCheck, ...laterDays];

    fc.assert(
      fc.property(fc.shuffledSubarray(checks, { minLength: checks.length }), (shuffledChecks) => {
        expect(listCountedChecks(shuffledChecks)).toEqual([eveningCheck, ...laterDays]);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

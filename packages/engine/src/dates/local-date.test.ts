import { afterEach, describe, expect, it, vi } from 'vitest';
import { addCalendarDays, countCalendarDays, getRoutineDate, toLocalDate } from './local-date';

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('toLocalDate', () => {
  it('returns the day of the current time zone, not of UTC', () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');

    expect(toLocalDate(new Date('2027-03-02T05:00:00Z'))).toBe('2027-03-01');
  });
});

describe('calendar arithmetic across a clock change', () => {
  it('counts eight weeks as 56 days', () => {
    vi.stubEnv('TZ', 'Europe/Berlin');

    expect(countCalendarDays('2027-03-01', '2027-04-26')).toBe(56);
  });

  it('adds a day where the clock change skips midnight', () => {
    vi.stubEnv('TZ', 'America/Santiago');

    expect(addCalendarDays('2027-09-04', 1)).toBe('2027-09-05');
  });
});

describe('getRoutineDate', () => {
  it.each([
    ['2027-03-02T00:20:00', '2027-03-01'],
    ['2027-03-02T02:59:00', '2027-03-01'],
    ['2027-03-02T03:00:00', '2027-03-02'],
  ])('maps %s to %s', (time, expectedDate) => {
    expect(getRoutineDate(new Date(time))).toBe(expectedDate);
  });
});

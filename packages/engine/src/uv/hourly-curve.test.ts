import { describe, expect, it } from 'vitest';
import {
  estimateCurrentIndex,
  findProtectionWindow,
  findUpcomingPeak,
  listReapplyTimes,
  toLocationClockTime,
} from './hourly-curve';
import { createHourly, createReading } from './testing/readings';

const WINTER_HOURLY = createHourly([0, 0.4, 2.9, 0.4, 0]);
const MORNING_READING = createReading({ fetchedAt: '2027-06-11T07:00:00Z', current: 0.5 });

function createTime(clockTime: string): Date {
  return new Date(`2027-06-11T${clockTime}:00Z`);
}

describe('findUpcomingPeak', () => {
  it('returns the peak in the morning', () => {
    expect(findUpcomingPeak(MORNING_READING, createTime('07:00'))).toEqual({
      time: '2027-06-11T13:00:00Z',
      uv: 7.7,
    });
  });

  it('returns null after the peak, also for a morning reading', () => {
    expect(findUpcomingPeak(MORNING_READING, createTime('15:00'))).toBeNull();
  });

  it('returns null in polar night', () => {
    const reading = createReading({ current: 0, hourly: createHourly([0, 0, 0]) });

    expect(findUpcomingPeak(reading, new Date('2027-06-10T23:59:00Z'))).toBeNull();
  });
});

describe('estimateCurrentIndex', () => {
  it.each([
    ['the reading while it is recent', '2027-06-11T07:14:00Z', 0.5],
    ['the curve once that is higher', '2027-06-11T10:30:00Z', 5],
    ['the curve at the same time of a later day', '2027-06-13T10:30:00Z', 5],
    ['the reading when the curve is lower', '2027-06-11T22:00:00Z', 0.5],
  ])('returns the index of %s', (_description, time, expectedIndex) => {
    expect(estimateCurrentIndex(MORNING_READING, new Date(time))).toBe(expectedIndex);
  });
});

describe('findProtectionWindow', () => {
  it('interpolates the times at which the index crosses 3', () => {
    expect(findProtectionWindow(createHourly())).toEqual({
      start: createTime('09:30'),
      end: createTime('16:30'),
    });
  });

  it('returns null when the index stays below 3', () => {
    expect(findProtectionWindow(WINTER_HOURLY)).toBeNull();
  });

  it('spans all samples when none is below 3', () => {
    expect(findProtectionWindow(createHourly([3, 4, 3]))).toEqual({
      start: createTime('00:00'),
      end: createTime('02:00'),
    });
  });
});

describe('listReapplyTimes', () => {
  it.each([
    ['no application', null, '07:00', ['09:30', '11:30', '13:30', '15:30']],
    ['an application that expires before the window', '07:00', '07:00', ['09:30', '11:30', '13:30', '15:30']],
    ['an application shortly before the window', '08:15', '08:15', ['10:15', '12:15', '14:15', '16:15']],
    ['an application within the window', '11:40', '11:40', ['13:40', '15:40']],
    ['reminders that have passed', '10:00', '14:00', ['16:00']],
    ['an application that outlasts the window', '15:00', '15:00', []],
  ])('lists the times for %s', (_, appliedTime, currentTime, expectedTimes) => {
    const lastAppliedAt = appliedTime === null ? null : createTime(appliedTime);

    const times = listReapplyTimes(createHourly(), lastAppliedAt, createTime(currentTime));

    expect(times).toEqual(expectedTimes.map(createTime));
  });

  it('returns no times when the index stays below 3', () => {
    expect(listReapplyTimes(WINTER_HOURLY, null, createTime('00:00'))).toEqual([]);
  });
});

describe('toLocationClockTime', () => {
  it.each([
    ['Z', '09:40'],
    ['+05:30', '15:10'],
    ['-07:00', '02:40'],
  ])('applies the offset %s', (utcOffset, expectedTime) => {
    expect(toLocationClockTime(createHourly(undefined, utcOffset), createTime('09:40'))).toBe(expectedTime);
  });

  it('applies the new offset after a clock change', () => {
    const hourly = [
      { time: '2027-03-28T01:00:00+01:00', uv: 0 },
      { time: '2027-03-28T03:00:00+02:00', uv: 0 },
    ];

    expect(toLocationClockTime(hourly, new Date('2027-03-28T01:30:00Z'))).toBe('03:30');
  });
});

import { expect, it } from 'vitest';
import { addCachedReading, findCachedReading, isReadingFresh, roundCoordinates } from './reading-cache';
import { createReading } from './testing/readings';

it('rounds coordinates to 0.1 degree', () => {
  expect(roundCoordinates({ latitude: 48.13743, longitude: -11.57549 })).toEqual({
    latitude: 48.1,
    longitude: -11.6,
  });
});

it('finds a reading by coordinates that round to its own', () => {
  const reading = createReading();

  expect(findCachedReading([reading], { latitude: 48.14, longitude: 11.58 })).toBe(reading);
});

it('finds no reading for another location', () => {
  expect(findCachedReading([createReading()], { latitude: 48.2, longitude: 11.6 })).toBeNull();
});

it('replaces the reading of the same location', () => {
  const readings = addCachedReading([createReading({ current: 1 })], createReading({ current: 2 }));

  expect(readings.map(({ current }) => current)).toEqual([2]);
});

it('evicts the oldest of six locations', () => {
  const readings = [5, 4, 3, 2, 1].map((latitude) => createReading({ latitude }));

  const updatedReadings = addCachedReading(readings, createReading({ latitude: 6 }));

  expect(updatedReadings.map(({ latitude }) => latitude)).toEqual([6, 5, 4, 3, 2]);
});

it.each([
  ['after 59 minutes', '2027-06-11T12:00:00Z', '2027-06-11T12:59:00Z', true],
  ['after 60 minutes', '2027-06-11T12:00:00Z', '2027-06-11T13:00:00Z', false],
  ['after the location’s midnight', '2027-06-11T23:50:00Z', '2027-06-12T00:05:00Z', false],
  ['after the clock is set back', '2027-06-11T12:00:00Z', '2027-06-11T09:00:00Z', false],
])('reports freshness %s', (_, fetchedAt, now, expectedFreshness) => {
  expect(isReadingFresh(createReading({ fetchedAt }), new Date(now))).toBe(expectedFreshness);
});

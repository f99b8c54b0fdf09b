import { findPeak } from '@tonelle/engine/uv/hourly-curve';
import { expect, it } from 'vitest';
import { ClearSkyUvSource } from './clear-sky-uv-source';

const uvSource = new ClearSkyUvSource();
const MUNICH = { latitude: 48.1, longitude: 11.6 };
const SVALBARD = { latitude: 78.2, longitude: 15.6 };

it.each([
  ['Munich', 48.1, 11.6, '2027-06-11T00:00:00+02:00'],
  ['Delhi, in a half-hour zone', 28.7, 77.2, '2027-06-11T00:00:00+05:30'],
  ['Kathmandu, in a 45-minute zone', 27.7, 85.3, '2027-06-11T00:00:00+05:45'],
  ['Alice Springs, far from any listed city', -23.7, 133.9, '2027-06-11T00:00:00+09:30'],
  ['Apia, west of the date line', -13.8, -171.8, '2027-06-12T00:00:00+13:00'],
  ['Pago Pago, east of the date line', -14.3, -170.7, '2027-06-11T00:00:00-11:00'],
])('starts the curve at local midnight in %s', async (_, latitude, longitude, expectedTime) => {
  const { hourly } = await uvSource.getReading({
    latitude,
    longitude,
    time: new Date('2027-06-11T12:00:00Z'),
  });

  expect(hourly[0]?.time).toBe(expectedTime);
});

it.each([
  ['an ordinary day', MUNICH, '2027-06-11T12:00:00Z', 24],
  ['the day that clocks advance', MUNICH, '2027-03-28T12:00:00Z', 23],
  ['the day that clocks go back', MUNICH, '2027-10-31T12:00:00Z', 25],
  ['a day whose midnight is skipped', { latitude: -33.5, longitude: -70.6 }, '2024-09-08T15:00:00Z', 23],
])('returns one sample per hour of %s', async (_, coordinates, time, expectedCount) => {
  const { hourly } = await uvSource.getReading({ ...coordinates, time: new Date(time) });

  expect(hourly).toHaveLength(expectedCount);
});

it('peaks in the hour nearest solar noon', async () => {
  const { hourly } = await uvSource.getReading({ ...MUNICH, time: new Date('2027-06-11T05:00:00Z') });

  expect(findPeak(hourly).time).toBe('2027-06-11T13:00:00+02:00');
});

it('stays above 0 through polar day', async () => {
  const { hourly } = await uvSource.getReading({ ...SVALBARD, time: new Date('2027-06-21T12:00:00Z') });

  expect(Math.min(...hourly.map(({ uv }) => uv))).toBeGreaterThan(0);
});

it('stays at 0 through polar night', async () => {
  const { hourly } = await uvSource.getReading({ ...SVALBARD, time: new Date('2027-12-21T12:00:00Z') });

  expect(findPeak(hourly).uv).toBe(0);
});

it('applies the elevation of the nearest city', async () => {
  const time = new Date('2027-06-11T18:00:00Z');

  // Denver (1,600 m) and Philadelphia share a latitude and are two whole hours of solar time apart.
  const denver = await uvSource.getReading({ latitude: 39.8, longitude: -105, time });
  const philadelphia = await uvSource.getReading({ latitude: 39.8, longitude: -75, time });

  expect(findPeak(denver.hourly).uv / findPeak(philadelphia.hourly).uv).toBeCloseTo(1.08, 1);
});

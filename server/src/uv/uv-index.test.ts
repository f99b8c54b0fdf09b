import { describe, expect, it } from 'vitest';
import { estimateOzone } from './ozone';
import { computeUvIndex } from './uv-index';

const MELBOURNE = { latitude: -37.73, longitude: 145.1, elevationMeters: 78 };

describe('computeUvIndex', () => {
  // Measured under a clear sky by ARPANSA (CC BY 2.5 AU). One day's ozone differs from the monthly mean.
  it.each([
    ['2023-12-31T22:00:00Z', 2.5],
    ['2023-12-31T23:00:00Z', 4.5],
    ['2024-01-01T00:00:00Z', 7],
  ])('is within 15 percent of the Melbourne measurement at %s', (time, measuredIndex) => {
    const uvIndex = computeUvIndex({ ...MELBOURNE, time: new Date(time) });

    expect(Math.abs(uvIndex / measuredIndex - 1)).toBeLessThan(0.15);
  });

  it('returns 0 while the sun is below the horizon', () => {
    expect(computeUvIndex({ ...MELBOURNE, time: new Date('2024-01-01T14:00:00Z') })).toBe(0);
  });

  it('rises by 10% at an elevation of 2,000 m', () => {
    const time = new Date('2024-01-01T02:00:00Z');

    const seaLevelIndex = computeUvIndex({ ...MELBOURNE, elevationMeters: 0, time });
    const elevatedIndex = computeUvIndex({ ...MELBOURNE, elevationMeters: 2000, time });

    expect(elevatedIndex / seaLevelIndex).toBeCloseTo(1.1);
  });
});

describe('estimateOzone', () => {
  it.each([
    ['the South Pole in mid-January', -90, 0.5 / 12, 287],
    ['the North Pole in mid-January', 90, 0.5 / 12, 364],
    ['a latitude between two columns', 35, 0.5 / 12, 303],
    ['the start of the year', 40, 0, 321],
    ['the end of the year', 40, 1, 321],
  ])('interpolates for %s', (_, latitude, yearFraction, expectedOzoneDu) => {
    expect(estimateOzone(latitude, yearFraction)).toBeCloseTo(expectedOzoneDu);
  });
});

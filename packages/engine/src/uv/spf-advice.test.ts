import { expect, it } from 'vitest';
import { formatUvIndex, getExposureLabel, getSpfAdvice } from './spf-advice';

it.each([
  [0, 'SPF 15+'],
  [2.94, 'SPF 15+'],
  [2.95, 'SPF 30'],
  [5.5, 'SPF 30'],
  [5.95, 'SPF 30–50'],
  [7.2, 'SPF 30–50'],
  [7.94, 'SPF 30–50'],
  [7.95, 'SPF 50+'],
  [14, 'SPF 50+'],
])('advises for an index of %d: %s', (uvIndex, expectedLabel) => {
  expect(getSpfAdvice(uvIndex).label).toBe(expectedLabel);
});

it('advises shade from an index of 8', () => {
  expect([7.9, 8].map((uvIndex) => getSpfAdvice(uvIndex).advisesShade)).toEqual([false, true]);
});

it.each([
  [2.9, 'Low'],
  [3, 'Moderate'],
  [6, 'High'],
  [8, 'Very high'],
  [11, 'Extreme'],
])('labels an index of %d as %s', (uvIndex, expectedLabel) => {
  expect(getExposureLabel(uvIndex)).toBe(expectedLabel);
});

it('formats the index with the rounding that the advice uses', () => {
  expect(formatUvIndex(7.95)).toBe('8.0');
});

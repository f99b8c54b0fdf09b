import { expect, it } from 'vitest';
import { parseTimecode } from './parse-timecode';

it.each([
  ['90', 90],
  [' 1 : 30 ', 90],
  ['１：３０', 90],
  ['1:00:05', 3605],
  ['1.30', NaN],
  ['1:75', NaN],
  ['1 30', NaN],
])('parses the timecode %j as %d', (text, expectedSeconds) => {
  expect(parseTimecode(text)).toBe(expectedSeconds);
});

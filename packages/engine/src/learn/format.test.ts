import { expect, it } from 'vitest';
import { formatFileSize, formatStepDuration, formatTimecode, splitParagraphs } from './format';

it.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [725, '12:05'],
])('formats the timecode %d as %s', (seconds, expected) => {
  expect(formatTimecode(seconds)).toBe(expected);
});

it.each([
  [45, '45 seconds'],
  [60, '1 minute'],
  [90, '1 min 30 sec'],
  [120, '2 minutes'],
])('formats the step duration %d as %s', (seconds, expected) => {
  expect(formatStepDuration(seconds)).toBe(expected);
});

it.each([
  [1, '1 KB'],
  [412_000, '412 KB'],
  [999_999, '1.0 MB'],
  [84_230_000, '84.2 MB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});

it('splits paragraphs at blank lines only', () => {
  expect(splitParagraphs('One\ntwo\r\n \r\n\r\nThree\n')).toEqual(['One\ntwo', 'Three']);
});

import { convertLabToLch } from '@tonelle/engine/color/color';
import { expect, it } from 'vitest';
import { blendCloseUpHue, computeHueDisagreement } from './close-ups';

/** Its hue is 45 degrees. */
const FACE_SKIN = { l: 60, a: 15, b: 15 };

it.each([
  [[-40, 2, 38], 38],
  [[1, -3, 60], 3],
  [[], 0],
])('rates the hue offsets %j as a disagreement of %d degrees', (hueOffsets, expectedDegrees) => {
  expect(computeHueDisagreement(hueOffsets)).toBe(expectedDegrees);
});

it.each([
  [[-25, 8, 30], 45],
  [[4, 8, 30], 45.6],
  [[-20, -20, -20], 43.5],
])('blends the hue offsets %j into a hue of %d degrees', (hueOffsets, expectedHue) => {
  expect(convertLabToLch(blendCloseUpHue(FACE_SKIN, hueOffsets)).h).toBeCloseTo(expectedHue);
});

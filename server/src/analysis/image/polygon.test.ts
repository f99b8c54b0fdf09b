import { expect, it } from 'vitest';
import { listPolygonPixels } from './polygon';

const SIZE = { width: 4, height: 4 };

it('lists the pixels whose centers are inside a triangle', () => {
  expect(
    listPolygonPixels(
      [
        [0, 0],
        [3.2, 0],
        [0, 3.2],
      ],
      SIZE,
    ),
  ).toEqual([0, 1, 2, 4, 5, 8]);
});

it('skips the notch of a concave polygon', () => {
  expect(
    listPolygonPixels(
      [
        [0, 0],
        [1, 0],
        [1.5, 1.4],
        [2, 0],
        [3, 0],
        [3, 2],
        [0, 2],
      ],
      SIZE,
    ),
  ).toEqual([0, 2, 4, 5, 6]);
});

it('clips a polygon to the image', () => {
  expect(
    listPolygonPixels(
      [
        [3, -5],
        [9, -5],
        [9, 2],
        [3, 2],
      ],
      SIZE,
    ),
  ).toEqual([3, 7]);
});

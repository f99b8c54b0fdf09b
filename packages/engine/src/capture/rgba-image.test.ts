import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getBounds } from './rectangle';
import { getPixel, halveImage, resampleImage, type RgbaImage } from './rgba-image';
import { createImage } from './testing/fixtures';

const QUADRANTS = createImage(2, 2, (column, row) => [10 + 20 * column + 100 * row, 0, 0]);

function listReds({ data }: RgbaImage): number[] {
  return [...data].filter((_, offset) => offset % 4 === 0);
}

describe('resampleImage', () => {
  it('returns the same pixels at the same size', () => {
    expect(listReds(resampleImage(QUADRANTS, getBounds(QUADRANTS), QUADRANTS))).toEqual([10, 30, 110, 130]);
  });

  it('interpolates between pixel centers and holds the value at the edges', () => {
    const image = createImage(2, 1, (column) => [200 * column, 0, 0]);

    expect(listReds(resampleImage(image, getBounds(image), { width: 4, height: 1 }))).toEqual([
      0, 50, 150, 200,
    ]);
  });

  it('levels a source rectangle that is rotated clockwise', () => {
    const rotated = resampleImage(QUADRANTS, getBounds(QUADRANTS), QUADRANTS, { angleRadians: Math.PI / 2 });

    expect(listReds(rotated)).toEqual([30, 130, 10, 110]);
  });

  it('returns black outside the image', () => {
    const shifted = resampleImage(QUADRANTS, { x: -1, y: 0, width: 2, height: 2 }, QUADRANTS);

    expect(listReds(shifted)).toEqual([0, 10, 0, 110]);
  });

  it('averages every pixel of a fourfold reduction when supersampled', () => {
    const image = createImage(4, 4, (column, row) => [column + row === 0 ? 160 : 0, 0, 0]);

    const reduced = resampleImage(image, getBounds(image), { width: 1, height: 1 }, { isSupersampled: true });

    expect(listReds(reduced)).toEqual([10]);
  });

  it('keeps any uniform color at any subpixel offset', () => {
    const channel = fc.integer({ min: 0, max: 255 });
    const offset = fc.double({ min: 0, max: 1, noNaN: true });

    fc.assert(
      fc.property(fc.tuple(channel, channel, channel), offset, offset, (color, x, y) => {
        const size = { width: 1, height: 1 };
        const { data } = resampleImage(
          createImage(2, 2, () => color),
          { x, y, ...size },
          size,
          { isSupersampled: true },
        );
        expect(getPixel(data, 0)).toEqual(color);
      }),
      { seed: 1 },
    );
  });
});

describe('halveImage', () => {
  it('averages each channel on its own', () => {
    const image = createImage(2, 2, (column) => (column === 0 ? [255, 0, 255] : [255, 100, 1]));

    expect(getPixel(halveImage(image).data, 0)).toEqual([255, 50, 128]);
  });

  it('drops the last row and column of an odd size', () => {
    const image = createImage(3, 5, (_, row) => [10 * row, 0, 0]);

    expect(listReds(halveImage(image))).toEqual([5, 25]);
  });
});

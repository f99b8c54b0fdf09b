import { describe, expect, it } from 'vitest';
import {
  computeContrastRatio,
  computeDeltaE,
  convertHexToLab,
  convertHexToLch,
  convertLabToHex,
  convertLchToHex,
  convertRgbToHex,
  mixColors,
} from './color';

describe('color conversion', () => {
  it('converts sRGB red to its D65 CIELAB value', () => {
    expect(convertHexToLab('#FF0000')).toEqual({
      l: expect.closeTo(53.24, 1),
      a: expect.closeTo(80.09, 1),
      b: expect.closeTo(67.2, 1),
    });
  });

  it.each(['#000000', '#FFFFFF', '#808080', '#B79B6E', '#3B2219'])('round-trips %s through CIELAB', (hex) => {
    expect(convertLabToHex(convertHexToLab(hex))).toBe(hex);
  });

  it('keeps the lightness and hue of a color outside sRGB', () => {
    const lch = convertHexToLch(convertLchToHex({ l: 80, c: 120, h: 30 }));

    expect(lch.l).toBeCloseTo(80, 0);
    expect(Math.abs(lch.h - 30)).toBeLessThan(1.5);
  });

  it('clamps RGB channels to 0-255', () => {
    expect(convertRgbToHex([300, -4, 127.6])).toBe('#FF0080');
  });

  it('rejects a string that is not #RRGGBB', () => {
    expect(() => convertHexToLab('red')).toThrow('hex must have the form #RRGGBB, received red');
  });
});

describe('color comparison', () => {
  it('mixes black and white to the gray of lightness 50', () => {
    expect(mixColors('#000000', '#FFFFFF', 0.5)).toBe('#777777');
  });

  it('computes the CIEDE2000 difference of two blues', () => {
    const deltaE = computeDeltaE({ l: 50, a: 2.6772, b: -79.7751 }, { l: 50, a: 0, b: -82.7485 });

    expect(deltaE).toBeCloseTo(2.0425, 3);
  });

  it('gives black on white a contrast ratio of 21', () => {
    expect(computeContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  });
});

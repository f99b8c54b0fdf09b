import convert from 'color-convert';
import { diff as computeCiede2000 } from 'color-diff';
import { clampValue, interpolateValue } from '../math/scalar';

const HEX_COLOR_PATTERN = /^#[0-9A-Fa-f]{6}$/;
const MAX_CHANNEL_VALUE = 255;
/** A CIELAB distance far below one 8-bit step of sRGB. */
const LAB_TOLERANCE = 0.01;
/** The ambient light that WCAG adds to each luminance, on a scale of 0-100. */
const FLARE_LUMINANCE = 5;

/** Gamma-encoded sRGB channels, 0-255. */
export type Rgb = readonly [red: number, green: number, blue: number];

/** CIELAB under D65; `l` is 0-100. */
export interface Lab {
  l: number;
  a: number;
  b: number;
}

/** Polar CIELAB under D65; `h` is in degrees. */
interface Lch {
  l: number;
  c: number;
  h: number;
}

export function convertHexToRgb(hex: string): Rgb {
  if (!HEX_COLOR_PATTERN.test(hex)) throw new RangeError(`hex must have the form #RRGGBB, received ${hex}`);
  return convert.hex.rgb(hex);
}

function clampChannel(value: number): number {
  return clampValue(value, 0, MAX_CHANNEL_VALUE);
}

/** Rounds each channel and clamps it to 0-255. */
export function convertRgbToHex([red, green, blue]: Rgb): string {
  return `#${convert.rgb.hex(clampChannel(red), clampChannel(green), clampChannel(blue))}`;
}

export function convertRgbToLab(rgb: Rgb): Lab {
  const [l, a, b] = convert.rgb.lab.raw(...rgb);
  return { l, a, b };
}

export function convertHexToLab(hex: string): Lab {
  return convertRgbToLab(convertHexToRgb(hex));
}

export function convertLabToLch(lab: Lab): Lch {
  const [l, c, h] = convert.lab.lch.raw(lab.l, lab.a, lab.b);
  return { l, c, h };
}

export function convertHexToLch(hex: string): Lch {
  return convertLabToLch(convertHexToLab(hex));
}

/** The conversion to RGB clips each channel, so only a color inside sRGB survives a round trip. */
function isInGamut({ l, c, h }: Lch): boolean {
  const [, a, b] = convert.lch.lab.raw(l, c, h);
  const clipped = convertRgbToLab(convert.lab.rgb.raw(l, a, b));
  return Math.hypot(clipped.l - l, clipped.a - a, clipped.b - b) < LAB_TOLERANCE;
}

/** Returns the largest chroma up to `lch.c` that is inside sRGB, by bisection. */
function findGamutChroma(lch: Lch): number {
  if (isInGamut(lch)) return lch.c;
  let insideChroma = 0;
  let outsideChroma = lch.c;
  while (outsideChroma - insideChroma > LAB_TOLERANCE) {
    const chroma = (insideChroma + outsideChroma) / 2;
    if (isInGamut({ ...lch, c: chroma })) insideChroma = chroma;
    else outsideChroma = chroma;
  }
  return insideChroma;
}

/** Reduces the chroma of a color outside sRGB until it fits, which keeps its lightness and hue. */
export function convertLchToHex(lch: Lch): string {
  return convertRgbToHex(convert.lch.rgb.raw(lch.l, findGamutChroma(lch), lch.h));
}

export function convertLabToHex(lab: Lab): string {
  return convertLchToHex(convertLabToLch(lab));
}

/** Interpolates in CIELAB: `ratio` 0 gives `firstHex` and 1 gives `secondHex`. */
export function mixColors(firstHex: string, secondHex: string, ratio: number): string {
  const first = convertHexToLab(firstHex);
  const second = convertHexToLab(secondHex);
  return convertLabToHex({
    l: interpolateValue(first.l, second.l, ratio),
    a: interpolateValue(first.a, second.a, ratio),
    b: interpolateValue(first.b, second.b, ratio),
  });
}

/** Returns the CIEDE2000 difference; about 2 is just noticeable. */
export function computeDeltaE(first: Lab, second: Lab): number {
  return computeCiede2000({ L: first.l, a: first.a, b: first.b }, { L: second.l, a: second.a, b: second.b });
}

export function computeHexDeltaE(firstHex: string, secondHex: string): number {
  return computeDeltaE(convertHexToLab(firstHex), convertHexToLab(secondHex));
}

function computeLuminance(hex: string): number {
  const [, luminance] = convert.rgb.xyz.raw(...convertHexToRgb(hex));
  return luminance;
}

/** Returns the WCAG contrast ratio, 1-21. */
export function computeContrastRatio(firstHex: string, secondHex: string): number {
  const luminances = [firstHex, secondHex].map((hex) => computeLuminance(hex) + FLARE_LUMINANCE);
  return Math.max(...luminances) / Math.min(...luminances);
}

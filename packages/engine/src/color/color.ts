import {
  clampChroma,
  differenceCiede2000,
  formatHex,
  modeLab65,
  modeLch65,
  modeLrgb,
  modeRgb,
  parseHex,
  useMode as registerMode,
  wcagContrast,
  type Rgb as CuloriRgb,
} from 'culori/fn';
import { interpolateValue } from '../math/scalar';

// culori/fn converts only between registered modes. No other module registers one.
const toRgb = registerMode(modeRgb);
const toLab = registerMode(modeLab65);
const toLch = registerMode(modeLch65);
registerMode(modeLrgb);

const computeCiede2000 = differenceCiede2000();
const HEX_COLOR_PATTERN = /^#[0-9A-Fa-f]{6}$/;
const MAX_CHANNEL_VALUE = 255;

/** Gamma-encoded sRGB channels, 0-255. */
export type Rgb = readonly [red: number, green: number, blue: number];

/** CIELAB under D65; `l` is 0-100. */
export interface Lab {
  l: number;
  a: number;
  b: number;
}

/** Polar CIELAB under D65; `h` is in degrees, and 0 for a gray. */
interface Lch {
  l: number;
  c: number;
  h: number;
}

function parseHexColor(hex: string): CuloriRgb {
  const color = HEX_COLOR_PATTERN.test(hex) ? parseHex(hex) : undefined;
  if (!color) throw new RangeError(`hex must have the form #RRGGBB, received ${hex}`);
  return color;
}

function normalizeRgb([red, green, blue]: Rgb): CuloriRgb {
  return {
    mode: 'rgb',
    r: red / MAX_CHANNEL_VALUE,
    g: green / MAX_CHANNEL_VALUE,
    b: blue / MAX_CHANNEL_VALUE,
  };
}

export function convertHexToRgb(hex: string): Rgb {
  const { r, g, b } = parseHexColor(hex);
  return [
    Math.round(r * MAX_CHANNEL_VALUE),
    Math.round(g * MAX_CHANNEL_VALUE),
    Math.round(b * MAX_CHANNEL_VALUE),
  ];
}

/** Rounds each channel and clamps it to 0-255. */
export function convertRgbToHex(rgb: Rgb): string {
  return formatHex(normalizeRgb(rgb)).toUpperCase();
}

export function convertRgbToLab(rgb: Rgb): Lab {
  const { l, a, b } = toLab(normalizeRgb(rgb));
  return { l, a, b };
}

export function convertHexToLab(hex: string): Lab {
  return convertRgbToLab(convertHexToRgb(hex));
}

export function convertLabToLch(lab: Lab): Lch {
  const { l, c, h = 0 } = toLch({ mode: 'lab65', ...lab });
  return { l, c, h };
}

export function convertHexToLch(hex: string): Lch {
  return convertLabToLch(convertHexToLab(hex));
}

/** Reduces the chroma of a color outside sRGB until it fits, which keeps its lightness and hue. */
export function convertLchToHex(lch: Lch): string {
  return formatHex(toRgb(clampChroma({ mode: 'lch65', ...lch }, 'lch65'))).toUpperCase();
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
  return computeCiede2000({ mode: 'lab65', ...first }, { mode: 'lab65', ...second });
}

export function computeHexDeltaE(firstHex: string, secondHex: string): number {
  return computeDeltaE(convertHexToLab(firstHex), convertHexToLab(secondHex));
}

/** Returns the WCAG contrast ratio, 1-21. */
export function computeContrastRatio(firstHex: string, secondHex: string): number {
  return wcagContrast(parseHexColor(firstHex), parseHexColor(secondHex));
}

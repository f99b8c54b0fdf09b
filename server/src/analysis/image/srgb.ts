import { clampValue } from '@tonelle/engine/math/scalar';

/** Converts an sRGB channel value, 0-255, to linear light, 0-1. */
export function decodeSrgb(value: number): number {
  const encoded = value / 255;
  return encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4;
}

/** Converts linear light to an sRGB channel value, clamped to 0-255 and not rounded. */
export function encodeSrgb(linear: number): number {
  const clamped = clampValue(linear, 0, 1);
  return 255 * (clamped <= 0.0031308 ? clamped * 12.92 : 1.055 * clamped ** (1 / 2.4) - 0.055);
}

/** `decodeSrgb` as a lookup table, for per-pixel loops. */
export const SRGB_TO_LINEAR = Float32Array.from({ length: 256 }, (_, value) => decodeSrgb(value));

/** Returns the relative luminance of linear sRGB channels. */
export function getLuminance(red: number, green: number, blue: number): number {
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

import { convertHexToRgb } from '@tonelle/engine/color/color';
import { interpolateValue } from '@tonelle/engine/math/scalar';
import { type Vector3 } from './math';

const GAMMA = 2.2;

/** Channels in 0..1 that are proportional to light intensity. */
export type LinearRgb = Vector3;

export const WHITE: LinearRgb = [1, 1, 1];

export function decodeHex(hex: string): LinearRgb {
  const [red, green, blue] = convertHexToRgb(hex);
  return [(red / 255) ** GAMMA, (green / 255) ** GAMMA, (blue / 255) ** GAMMA];
}

/** Returns the 0..255 value of a linear channel. */
export function encodeChannel(intensity: number): number {
  return 255 * Math.max(0, intensity) ** (1 / GAMMA);
}

export function blendColors(start: LinearRgb, end: LinearRgb, ratio: number): LinearRgb {
  return [
    interpolateValue(start[0], end[0], ratio),
    interpolateValue(start[1], end[1], ratio),
    interpolateValue(start[2], end[2], ratio),
  ];
}

export function scaleColor(color: LinearRgb, factor: number): LinearRgb {
  return [color[0] * factor, color[1] * factor, color[2] * factor];
}

/** Returns `color` as a pigment layer of relative `thickness`: above 1 it is darker and more saturated. */
export function thickenColor(color: LinearRgb, thickness: number): LinearRgb {
  return [color[0] ** thickness, color[1] ** thickness, color[2] ** thickness];
}

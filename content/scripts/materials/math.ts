import { clampValue } from '@tonelle/engine/math/scalar';

export type Vector3 = readonly [number, number, number];

export const FULL_TURN = 2 * Math.PI;
export const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export function clampUnit(value: number): number {
  return clampValue(value, 0, 1);
}

/** As in GLSL: 0 at `startEdge`, 1 at `endEdge` and a Hermite curve between them. */
export function smoothstep(startEdge: number, endEdge: number, value: number): number {
  const ratio = clampUnit((value - startEdge) / (endEdge - startEdge));
  return ratio * ratio * (3 - 2 * ratio);
}

/** Returns a bell curve that is 1 at `distance` 0 and 1/e at `width`. */
export function computeGaussian(distance: number, width: number): number {
  const ratio = distance / width;
  return Math.exp(-ratio * ratio);
}

/** Equals `Math.hypot`, which is several times slower in a per-pixel loop. */
export function computeLength(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

/** Returns the height of a hemisphere at `distance` from its center, and 0 outside it. */
export function computeDomeHeight(distance: number, radius: number): number {
  return Math.sqrt(Math.max(0, radius * radius - distance * distance));
}

export function getFraction(value: number): number {
  return value - Math.floor(value);
}

export function rotatePoint(x: number, y: number, radians: number): [number, number] {
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return [x * cosine - y * sine, x * sine + y * cosine];
}

export function normalizeVector([x, y, z]: Vector3): Vector3 {
  const length = Math.sqrt(x * x + y * y + z * z);
  return [x / length, y / length, z / length];
}

export function computeDotProduct(first: Vector3, second: Vector3): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

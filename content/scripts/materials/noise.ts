import { interpolateValue } from '@tonelle/engine/math/scalar';
import { computeLength } from './math';

const UINT32_RANGE = 2 ** 32;

function hashIntegers(column: number, row: number, seed: number): number {
  let hash = Math.imul(column, 0x27d4eb2d) ^ Math.imul(row, 0x165667b1) ^ Math.imul(seed + 1, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) >>> 0;
}

/** Returns a repeatable pseudo-random value in 0..1 for three integers. */
export function hashCell(column: number, row: number, seed: number): number {
  return hashIntegers(column, row, seed) / UINT32_RANGE;
}

function projectGradient(column: number, row: number, x: number, y: number, seed: number): number {
  const hash = hashIntegers(column, row, seed);
  return ((hash & 0xffff) / 0x8000 - 1) * (x - column) + ((hash >>> 16) / 0x8000 - 1) * (y - row);
}

function applyQuinticFade(ratio: number): number {
  return ratio * ratio * ratio * (ratio * (ratio * 6 - 15) + 10);
}

/** Returns gradient noise with a wavelength of about 2, mostly within -0.5..0.5. */
export function sampleNoise(x: number, y: number, seed: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const ratioX = applyQuinticFade(x - column);
  return interpolateValue(
    interpolateValue(
      projectGradient(column, row, x, y, seed),
      projectGradient(column + 1, row, x, y, seed),
      ratioX,
    ),
    interpolateValue(
      projectGradient(column, row + 1, x, y, seed),
      projectGradient(column + 1, row + 1, x, y, seed),
      ratioX,
    ),
    applyQuinticFade(y - row),
  );
}

export function sampleFractalNoise(x: number, y: number, seed: number, octaveCount: number): number {
  let sum = 0;
  for (let octave = 0; octave < octaveCount; octave += 1) {
    const frequency = 1 << octave;
    sum +=
      sampleNoise(x * frequency + 0.37 * octave, y * frequency + 0.61 * octave, seed + octave) / frequency;
  }
  return sum;
}

interface VoronoiSample {
  /** A value in 0..1 that identifies the nearest cell. */
  cellHash: number;
  /** The offset from the nearest cell's center. */
  offsetX: number;
  offsetY: number;
  /** 0 on the border between two cells. */
  borderDistance: number;
}

/** Samples a Voronoi diagram with one cell per unit square. */
export function sampleVoronoi(x: number, y: number, seed: number): VoronoiSample {
  const sample = { cellHash: 0, offsetX: 0, offsetY: 0, borderDistance: 0 };
  let nearestDistance = Infinity;
  let secondDistance = Infinity;
  for (let row = Math.floor(y) - 1; row <= Math.floor(y) + 1; row += 1) {
    for (let column = Math.floor(x) - 1; column <= Math.floor(x) + 1; column += 1) {
      const offsetX = x - column - hashCell(column, row, seed);
      const offsetY = y - row - hashCell(column, row, seed + 1);
      const distance = computeLength(offsetX, offsetY);
      secondDistance = Math.min(secondDistance, Math.max(distance, nearestDistance));
      if (distance < nearestDistance) {
        nearestDistance = distance;
        sample.cellHash = hashCell(column, row, seed + 2);
        sample.offsetX = offsetX;
        sample.offsetY = offsetY;
      }
    }
  }
  sample.borderDistance = secondDistance - nearestDistance;
  return sample;
}

import { computeLength } from './math';
import { hashCell } from './noise';

/** Circles fill -EXTENT..EXTENT on both axes, which covers an image with an aspect ratio of up to 2. */
const EXTENT = 1;
const BUCKETS_PER_UNIT = 16;
const MIN_GAP = 0.003;

export interface Circle {
  x: number;
  y: number;
  radius: number;
}

interface ScatterOptions {
  attemptCount: number;
  maxRadius: number;
  minRadius: number;
  seed: number;
}

function getBucketIndex(coordinate: number): number {
  return Math.floor(coordinate * BUCKETS_PER_UNIT);
}

function getBucketKey(column: number, row: number): number {
  return row * 1000 + column;
}

function listBucketKeys({ x, y, radius }: Circle): number[] {
  const keys: number[] = [];
  for (let row = getBucketIndex(y - radius); row <= getBucketIndex(y + radius); row += 1) {
    for (let column = getBucketIndex(x - radius); column <= getBucketIndex(x + radius); column += 1) {
      keys.push(getBucketKey(column, row));
    }
  }
  return keys;
}

/** Places circles that do not overlap, largest first, and returns a lookup of the circle at a point. */
export function scatterCircles(options: ScatterOptions): (x: number, y: number) => Circle | undefined {
  const { attemptCount, maxRadius, minRadius, seed } = options;
  const buckets = new Map<number, Circle[]>();
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    const circle = {
      x: EXTENT * (2 * hashCell(attempt, 0, seed) - 1),
      y: EXTENT * (2 * hashCell(attempt, 1, seed) - 1),
      radius: maxRadius / Math.sqrt(1 + (attempt / attemptCount) * ((maxRadius / minRadius) ** 2 - 1)),
    };
    const keys = listBucketKeys(circle);
    const hasOverlap = keys
      .flatMap((key) => buckets.get(key) ?? [])
      .some(
        ({ x, y, radius }) => computeLength(x - circle.x, y - circle.y) < radius + circle.radius + MIN_GAP,
      );
    if (hasOverlap) continue;
    for (const key of keys) buckets.set(key, [...(buckets.get(key) ?? []), circle]);
  }
  return (x, y) =>
    buckets
      .get(getBucketKey(getBucketIndex(x), getBucketIndex(y)))
      ?.find((circle) => computeLength(x - circle.x, y - circle.y) < circle.radius);
}

import type { ImageSize } from '../schemas/primitives';

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Returns `rectangle` scaled by `factor` about its center. */
export function scaleRectangle({ x, y, width, height }: Rectangle, factor: number): Rectangle {
  return {
    x: x + (width * (1 - factor)) / 2,
    y: y + (height * (1 - factor)) / 2,
    width: width * factor,
    height: height * factor,
  };
}

export function getBounds({ width, height }: ImageSize): Rectangle {
  return { x: 0, y: 0, width, height };
}

export function getArea({ width, height }: Rectangle): number {
  return width * height;
}

/** Returns the overlap of two rectangles, which has no area when they are disjoint. */
export function intersectRectangles(first: Rectangle, second: Rectangle): Rectangle {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  return { x, y, width: Math.max(right - x, 0), height: Math.max(bottom - y, 0) };
}

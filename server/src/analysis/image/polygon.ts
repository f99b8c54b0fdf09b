import type { ImageSize, Point } from '@tonelle/engine/schemas/primitives';

/** Returns the row-major indices of the pixels whose centers lie inside `polygon` and inside the image. */
export function listPolygonPixels(polygon: readonly Point[], { width, height }: ImageSize): number[] {
  const ys = polygon.map(([, y]) => y);
  const endRow = Math.min(Math.round(Math.max(...ys)), height);
  const pixelIndices: number[] = [];

  for (let row = Math.max(Math.round(Math.min(...ys)), 0); row < endRow; row += 1) {
    const y = row + 0.5;
    const crossings: number[] = [];
    polygon.forEach((start, index) => {
      const end = polygon[(index + 1) % polygon.length] ?? start;
      if (start[1] <= y === end[1] <= y) return;
      crossings.push(start[0] + ((y - start[1]) * (end[0] - start[0])) / (end[1] - start[1]));
    });
    crossings.sort((first, second) => first - second);

    for (let index = 0; index < crossings.length; index += 2) {
      const endColumn = Math.min(Math.round(crossings[index + 1] ?? 0), width);
      for (let column = Math.max(Math.round(crossings[index] ?? 0), 0); column < endColumn; column += 1) {
        pixelIndices.push(row * width + column);
      }
    }
  }
  return pixelIndices;
}

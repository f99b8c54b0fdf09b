import { CHANNEL_COUNT } from '@tonelle/engine/capture/rgba-image';
import type { Point } from '@tonelle/engine/schemas/primitives';
import { randomLcg } from 'd3-random';
import type { FacePhoto } from '../../face-photo';
import { listPolygonPixels } from '../../image/polygon';
import { getPoint, getPolygon } from '../../landmarks/landmark';
import { measurePixelsPerMm } from '../patch';
import type { Outline } from '../regions';

const DEFAULT_SEED = 0.42;
const MM_PER_CM = 10;
const GRID_SIZE_MM = 220;
const NOSE_TIP_INDEX = 4;

export interface Brush {
  /** Where the opacity is one half. */
  radiusMm: number;
  /** The width of the soft edge; by default the radius. */
  featherMm?: number;
  /** The fraction of the red, green and blue sRGB levels that full opacity removes; negative lightens. */
  absorption: readonly [number, number, number];
}

/** Returns a copy of `face` with a disc painted at each of `centers`. Overlapping discs do not add up. */
export function paintMarks(face: FacePhoto, centers: readonly Point[], brush: Brush): FacePhoto {
  const { width, height, data } = face.image;
  const pixelsPerMm = measurePixelsPerMm(face.landmarks);
  const feather = (brush.featherMm ?? brush.radiusMm) * pixelsPerMm;
  const outerRadius = brush.radiusMm * pixelsPerMm + feather / 2;
  const opacities = new Float32Array(width * height);
  const painted = new Uint8ClampedArray(data);

  for (const [x, y] of centers) {
    for (
      let row = Math.max(Math.floor(y - outerRadius), 0);
      row < Math.min(y + outerRadius, height);
      row += 1
    ) {
      const endColumn = Math.min(x + outerRadius, width);
      for (let column = Math.max(Math.floor(x - outerRadius), 0); column < endColumn; column += 1) {
        const index = row * width + column;
        const opacity = Math.min((outerRadius - Math.sqrt((column - x) ** 2 + (row - y) ** 2)) / feather, 1);
        if (opacity <= (opacities[index] ?? 0)) continue;
        opacities[index] = opacity;
        brush.absorption.forEach((absorption, channel) => {
          const offset = index * CHANNEL_COUNT + channel;
          painted[offset] = (data[offset] ?? 0) * (1 - opacity * absorption);
        });
      }
    }
  }
  return { ...face, image: { width, height, data: new Uint8Array(painted.buffer) } };
}

/**
 * Returns seeded random points inside `outlines`: one in each cell of a grid that is anchored to the face,
 * so that a small shift of the landmarks leaves the pattern as it is.
 */
export function scatterPoints(
  { image, landmarks }: FacePhoto,
  outlines: readonly Outline[],
  countPerCm2: number,
  seed = DEFAULT_SEED,
): Point[] {
  const random = randomLcg(seed);
  const cellSizeMm = MM_PER_CM / Math.sqrt(countPerCm2);
  const cellSizePx = cellSizeMm * measurePixelsPerMm(landmarks);
  const sideCellCount = Math.ceil(GRID_SIZE_MM / cellSizeMm);
  const [centerX, centerY] = getPoint(landmarks, NOSE_TIP_INDEX);
  const drawOffset = (cellIndex: number): number => (cellIndex + random() - sideCellCount / 2) * cellSizePx;

  const isInside = new Uint8Array(image.width * image.height);
  for (const outline of outlines) {
    for (const index of listPolygonPixels(getPolygon(landmarks, outline), image)) isInside[index] = 1;
  }
  return Array.from({ length: sideCellCount ** 2 }, (_, index): Point => [
    centerX + drawOffset(index % sideCellCount),
    centerY + drawOffset(Math.floor(index / sideCellCount)),
  ]).filter(
    ([x, y]) => x >= 0 && x < image.width && isInside[Math.floor(y) * image.width + Math.floor(x)] === 1,
  );
}

/** Returns points about one pixel apart along the straight segments between `vertices`. */
export function tracePath(vertices: readonly Point[]): Point[] {
  return vertices.flatMap(([startX, startY], index) => {
    const [endX, endY] = vertices[index + 1] ?? [startX, startY];
    const stepCount = Math.ceil(Math.hypot(endX - startX, endY - startY));
    return Array.from({ length: stepCount }, (_, step): Point => {
      const fraction = step / stepCount;
      return [startX + fraction * (endX - startX), startY + fraction * (endY - startY)];
    });
  });
}

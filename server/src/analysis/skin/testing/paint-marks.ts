import { CHANNEL_COUNT } from '@tonelle/engine/capture/rgba-image';
import type { Point } from '@tonelle/engine/schemas/primitives';
import { randomLcg } from 'd3-random';
import type { FacePhoto } from '../../face-photo';
import { listPolygonPixels } from '../../image/polygon';
import { getPolygon } from '../../landmarks/landmark';
import { measurePixelsPerMm } from '../patch';
import type { Outline } from '../regions';

const RANDOM_SEED = 0.42;
const MM2_PER_CM2 = 100;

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

/** Returns seeded random points inside `outlines`. */
export function scatterPoints(face: FacePhoto, outlines: readonly Outline[], countPerCm2: number): Point[] {
  const random = randomLcg(RANDOM_SEED);
  const probability = countPerCm2 / MM2_PER_CM2 / measurePixelsPerMm(face.landmarks) ** 2;
  return outlines
    .flatMap((outline) => listPolygonPixels(getPolygon(face.landmarks, outline), face.image))
    .filter(() => random() < probability)
    .map((index) => [index % face.image.width, Math.floor(index / face.image.width)]);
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

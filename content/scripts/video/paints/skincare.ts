import {
  createEllipse,
  createEllipsePath,
  getNoise,
  projectPoint,
  translatePoint,
  type Curve,
} from '@tonelle/engine/face-chart/curves';
import { fillPath, fillSoftEllipse, strokePath, type SceneNode } from '@tonelle/engine/face-chart/scene';
import type { Point } from '@tonelle/engine/schemas/primitives';
import { mirrorNodes, paintSoftSpots } from './shapes';

export const CREAM_HEX = '#FFFBF3';
const WHITE_HEX = '#FFFFFF';
const GOLDEN_ANGLE_DEGREES = 137.5;

/** Forehead, cheek and chin, on the right half. */
const SKIN_AREAS = [
  createEllipse([26, -62], 32, 18),
  createEllipse([55, 52], 23, 27),
  createEllipse([19, 120], 18, 10),
];

const HIGHLIGHT_AREAS = [
  createEllipse([0, -62], 46, 20),
  createEllipse([-55, 33], 29, 14, 22),
  createEllipse([55, 33], 29, 14, -22),
  createEllipse([0, 26], 5, 22),
  createEllipse([0, 126], 17, 9),
];

/** Paints a translucent coat of product over the face. */
export function paintFilm(hex: string, opacity: number): SceneNode[] {
  return mirrorNodes(
    SKIN_AREAS.map(({ center, radiusX, radiusY }) =>
      fillSoftEllipse(createEllipse(center, radiusX * 1.55, radiusY * 1.7), hex, opacity, 'dense'),
    ),
  );
}

/** Paints the reflections of moisturized skin. */
export function paintSheen(opacity: number): SceneNode[] {
  return HIGHLIGHT_AREAS.map((area) => fillSoftEllipse(area, '#FFEEDC', opacity));
}

/** Returns `countPerArea` scattered points in each skin area, different on the two halves. */
function scatterPoints(countPerArea: number): Point[] {
  return [-1, 1].flatMap((side) =>
    SKIN_AREAS.flatMap(({ center, radiusX, radiusY }) =>
      Array.from({ length: countPerArea }, (_, index): Point => {
        const degrees = index * GOLDEN_ANGLE_DEGREES + 70 * getNoise(index, side + radiusX);
        const [unitX, unitY] = projectPoint([0, 0], degrees, Math.sqrt((index + 0.5) / countPerArea));
        return [side * (center[0] + unitX * radiusX), center[1] + unitY * radiusY];
      }),
    ),
  );
}

export function paintFoam(): SceneNode[] {
  const bubblesPath = scatterPoints(34)
    .map((point, index) => createEllipsePath(point, 1 + 3 * getNoise(index, 11) ** 2))
    .join('');
  return [
    ...paintFilm(WHITE_HEX, 0.5),
    fillPath(bubblesPath, WHITE_HEX, 0.4),
    strokePath(bubblesPath, WHITE_HEX, 0.6, 0.9),
  ];
}

export function paintDroplets(): SceneNode[] {
  return scatterPoints(6).flatMap((point, index) => {
    const radius = 1.6 + 1.6 * getNoise(index, 12);
    return [
      fillPath(createEllipsePath(translatePoint(point, 0, 0.8), radius, radius * 1.25), '#3A2014', 0.2),
      fillPath(createEllipsePath(point, radius, radius * 1.25), '#EAF5FA', 0.45),
      fillPath(
        createEllipsePath(translatePoint(point, -radius * 0.3, -radius * 0.5), radius * 0.3),
        WHITE_HEX,
      ),
    ];
  });
}

export function paintBlemishes(points: Curve, hex: string): SceneNode[] {
  return [...paintSoftSpots(points, 7, hex, 0.55), ...paintSoftSpots(points, 3, hex, 0.9)];
}

export function paintPatches(points: Curve): SceneNode[] {
  const path = points.map((point) => createEllipsePath(point, 6.5)).join('');
  return [fillPath(path, '#FBEFDF', 0.7), strokePath(path, WHITE_HEX, 0.7, 0.9)];
}

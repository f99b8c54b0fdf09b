import {
  createEllipse,
  createRange,
  createTaperedPath,
  getCurvePoint,
  interpolatePoint,
  joinCurves,
  translatePoint,
  type Curve,
} from '@tonelle/engine/face-chart/curves';
import type { EyeGeometry } from '@tonelle/engine/face-chart/features/eye-geometry';
import type { MakeupLayer } from '@tonelle/engine/face-chart/makeup/layer';
import { paintLayers } from '@tonelle/engine/face-chart/makeup/paint-layers';
import { clipNodes, fillPath, fillSoftEllipse, type SceneNode } from '@tonelle/engine/face-chart/scene';
import type { Point } from '@tonelle/engine/schemas/primitives';
import type { Subject } from '../storyboard';
import { mirrorNodes } from './shapes';

/** Paints one of the face chart's own makeup zones. */
export function paintZone({ chart }: Subject, layer: MakeupLayer): SceneNode[] {
  const { skinNodes, lashLineNodes } = paintLayers(chart, [layer]);
  return [...skinNodes, ...lashLineNodes];
}

/** `position` runs from the inner corner (0) to the outer (1), and `height` from lashes (0) to crease (1). */
export function getLidPoint(eye: EyeGeometry, position: number, height: number): Point {
  return interpolatePoint(getCurvePoint(eye.lashLine, position), getCurvePoint(eye.crease, position), height);
}

export function getLidRoute(
  eye: EyeGeometry,
  height: number,
  startPosition = 0.1,
  endPosition = 0.9,
): Point[] {
  return createRange(5, startPosition, endPosition).map((position) => getLidPoint(eye, position, height));
}

/** Paints shadow on one part of both lids, clipped to the skin above the lashes. */
export function paintLidSection(
  eye: EyeGeometry,
  position: number,
  radius: number,
  hex: string,
  opacity: number,
): SceneNode[] {
  const aboveLashesPath = joinCurves(
    eye.lashLine,
    [translatePoint(eye.outerCorner, 24, -12), translatePoint(eye.outerCorner, 24, -40)],
    [translatePoint(eye.innerCorner, -14, -40), translatePoint(eye.innerCorner, -14, -3)],
  );
  const area = createEllipse(getLidPoint(eye, position, 0.5), radius, 18);
  return mirrorNodes([clipNodes(aboveLashesPath, [fillSoftEllipse(area, hex, opacity)])]);
}

/** Paints a liner stroke on both eyes, whose width passes through `widths`. */
export function paintTaperedLine(route: Curve, widths: number[], hex: string, opacity = 1): SceneNode[] {
  return mirrorNodes([fillPath(createTaperedPath(route, widths), hex, opacity)]);
}

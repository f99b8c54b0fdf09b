import { mixColors } from '@tonelle/engine/color/color';
import {
  createCurvePath,
  createEllipse,
  createEllipsePath,
  getCurveDirection,
  getPolylineLength,
  projectPoint,
  sampleCurve,
  translatePoint,
  type Curve,
} from '@tonelle/engine/face-chart/curves';
import {
  fillPath,
  fillSoftEllipse,
  strokePath,
  transformNodes,
  type SceneNode,
} from '@tonelle/engine/face-chart/scene';

/** Offsets of a smear's bristle marks from its center line, as fractions of its width. */
const STREAK_OFFSETS = [-0.34, -0.16, 0.04, 0.2, 0.36];

/** Returns `nodes` on both halves of the face. */
export function mirrorNodes(nodes: SceneNode[]): SceneNode[] {
  return [transformNodes('scale(-1,1)', nodes), ...nodes];
}

export function paintSoftSpots(points: Curve, radius: number, hex: string, opacity: number): SceneNode[] {
  return points.map((point) => fillSoftEllipse(createEllipse(point, radius, radius), hex, opacity));
}

/** Paints a blended band along `route`, on both halves. `opacity` is approximately its peak. */
export function paintBand(route: Curve, radius: number, hex: string, opacity: number): SceneNode[] {
  const spotCount = Math.ceil((getPolylineLength(route) / radius) * 3) + 1;
  return mirrorNodes(paintSoftSpots(sampleCurve(route, spotCount), radius, hex, 1 - Math.cbrt(1 - opacity)));
}

/** Paints a crisp line along `route`, on both halves. */
export function paintLine(route: Curve, width: number, hex: string, opacity = 1): SceneNode[] {
  return mirrorNodes([strokePath(createCurvePath(route), hex, width, opacity)]);
}

/** Paints raised dots of cream, on both halves. */
export function paintDots(points: Curve, radius: number, hex: string): SceneNode[] {
  return mirrorNodes(
    points.flatMap((point) => [
      fillPath(
        createEllipsePath(translatePoint(point, 0, radius * 0.2), radius),
        mixColors(hex, '#3A2014', 0.5),
        0.35,
      ),
      fillPath(createEllipsePath(point, radius, radius * 0.94), hex),
      ...paintSoftSpots([translatePoint(point, 0, -radius * 0.35)], radius * 0.6, '#FFFFFF', 0.4),
    ]),
  );
}

/** Paints an unblended stroke of a thick product with bristle marks, on both halves. */
export function paintSmear(route: Curve, width: number, hex: string): SceneNode[] {
  const normal = getCurveDirection(route, 0.5) + 90;
  const streaks = STREAK_OFFSETS.flatMap((offset, index) => {
    const streak = route.map((point) => projectPoint(point, normal, offset * width));
    return paintLine(
      streak,
      width * 0.035,
      mixColors(hex, index % 2 === 0 ? '#FFFFFF' : '#000000', 0.14),
      0.6,
    );
  });
  return [...paintLine(route, width, hex), ...streaks];
}

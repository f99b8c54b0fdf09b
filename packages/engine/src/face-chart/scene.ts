import type { Point } from '../schemas/primitives';
import { createEllipsePath, createRange, formatPoint, type Ellipse } from './curves';

export interface ViewBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface GradientStop {
  offset: number;
  hex: string;
  opacity: number;
}

/** A radial gradient fills its path's bounding box; a linear one runs between two scene points. */
export type Gradient =
  | { kind: 'radial'; stops: GradientStop[] }
  | { kind: 'linear'; start: Point; end: Point; stops: GradientStop[] };

export interface PathNode {
  kind: 'path';
  path: string;
  opacity: number;
  fill?: string | Gradient;
  stroke?: { hex: string; width: number; dashArray?: string };
  transform?: string;
}

interface GroupNode {
  kind: 'group';
  children: SceneNode[];
  /** Applied with the even-odd rule, so a subpath inside another is a hole. */
  clipPath?: string;
  transform?: string;
}

export type SceneNode = PathNode | GroupNode;

/** A drawing limited to what react-native-svg renders alike on both platforms. */
export interface Scene {
  viewBox: ViewBox;
  nodes: SceneNode[];
}

/** Opacity from the center of a soft ellipse to its edge, evenly spaced. */
const FALLOFF_OPACITIES = {
  diffuse: [1, 0.9, 0.65, 0.36, 0.14, 0.03, 0],
  dense: [1, 1, 0.95, 0.78, 0.44, 0.13, 0],
};
const BLUR_PASS_COUNT = 5;

export function fillPath(path: string, fill: string | Gradient, opacity = 1): PathNode {
  return { kind: 'path', path, fill, opacity };
}

export function strokePath(path: string, hex: string, width: number, opacity = 1): PathNode {
  return { kind: 'path', path, stroke: { hex, width }, opacity };
}

export function clipNodes(clipPath: string, children: SceneNode[]): SceneNode {
  return { kind: 'group', clipPath, children };
}

export function transformNodes(transform: string, children: SceneNode[]): SceneNode {
  return { kind: 'group', transform, children };
}

type StopTuple = readonly [offset: number, hex: string, opacity?: number];

function createStops(stops: readonly StopTuple[]): GradientStop[] {
  return stops.map(([offset, hex, opacity = 1]) => ({ offset, hex, opacity }));
}

export function createLinearGradient(start: Point, end: Point, ...stops: StopTuple[]): Gradient {
  return { kind: 'linear', start, end, stops: createStops(stops) };
}

export function createRadialGradient(...stops: StopTuple[]): Gradient {
  return { kind: 'radial', stops: createStops(stops) };
}

/** Returns the path and rotation of `ellipse`, for a node to paint. */
export function getEllipseShape(ellipse: Ellipse): Pick<PathNode, 'path' | 'transform'> {
  const { center, radiusX, radiusY, rotation } = ellipse;
  return {
    path: createEllipsePath(center, radiusX, radiusY),
    transform: rotation === 0 ? undefined : `rotate(${rotation},${formatPoint(center)})`,
  };
}

/** Paints an ellipse that fades from `opacity` at its center to nothing at its edge. */
export function fillSoftEllipse(
  ellipse: Ellipse,
  hex: string,
  opacity: number,
  falloff: keyof typeof FALLOFF_OPACITIES = 'diffuse',
): PathNode {
  const opacities = FALLOFF_OPACITIES[falloff];
  const stops = opacities.map((stopOpacity, index) => ({
    offset: index / (opacities.length - 1),
    hex,
    opacity: stopOpacity,
  }));
  return { kind: 'path', ...getEllipseShape(ellipse), fill: { kind: 'radial', stops }, opacity };
}

/** Approximates a blurred stroke with translucent strokes of rising width, since scenes have no filters. */
export function strokeSoftPath(path: string, hex: string, width: number, opacity: number): PathNode[] {
  return createRange(BLUR_PASS_COUNT, width / BLUR_PASS_COUNT, width).map((passWidth) =>
    strokePath(path, hex, passWidth, opacity / BLUR_PASS_COUNT),
  );
}

import {
  createEllipse,
  createEllipsePath,
  getNoise,
  projectPoint,
  translatePoint,
  type Ellipse,
} from '../curves';
import type { FaceHalf } from '../face-half';
import { fillPath, fillSoftEllipse, type SceneNode } from '../scene';
import { adjustColor } from '../tones';
import { getComplexionEllipses } from './face-placement';
import type { MakeupLayer, MakeupSurface } from './layer';

/** Blending carries a product this far beyond the area where it is applied. */
const BLEND_SCALE_X = 1.6;
const BLEND_SCALE_Y = 2.1;
/** Both halves paint an area that is closer than this to the midline. */
const MIDLINE_TOLERANCE = 10;
const LOWER_FACE_MIN_Y = 80;
const DOTS_PER_UNIT_LENGTH = 0.8;
const GOLDEN_ANGLE_DEGREES = 137.5;

function createDotsPath({ center, radiusX, radiusY, rotation }: Ellipse, maxRadius: number): string {
  const dotCount = Math.round(radiusX * DOTS_PER_UNIT_LENGTH);
  return Array.from({ length: dotCount }, (_, index) => {
    const angle = index * GOLDEN_ANGLE_DEGREES + 40 * getNoise(index, 5);
    const [unitX, unitY] = projectPoint([0, 0], angle, Math.sqrt((index + 0.5) / dotCount));
    const axisPoint = projectPoint(center, rotation, unitX * radiusX);
    const dotCenter = projectPoint(axisPoint, rotation + 90, unitY * radiusY * 1.3);
    return createEllipsePath(dotCenter, maxRadius * (0.45 + 0.55 * getNoise(index, 6)));
  }).join('');
}

function getOpacityScale({ center: [x, y] }: Ellipse, layer: MakeupLayer): number {
  if (Math.abs(x) < MIDLINE_TOLERANCE) return layer.zone === 'highlight' ? 0.24 : 0.42;
  // Highlighter at full strength on the jaw reads as a spot.
  return layer.zone === 'highlight' && y > LOWER_FACE_MIN_Y ? 0.45 : 1;
}

function paintArea(area: Ellipse, layer: MakeupLayer, opacity: number): SceneNode[] {
  if (layer.technique === 'freckled') {
    return [fillPath(createDotsPath(area, 1.05), adjustColor(layer.hex, -6), Math.min(opacity * 1.2, 1))];
  }
  const { center, radiusX, radiusY, rotation } = area;
  const blendedArea = createEllipse(center, radiusX * BLEND_SCALE_X, radiusY * BLEND_SCALE_Y, rotation);
  const nodes = [fillSoftEllipse(blendedArea, layer.hex, opacity * getOpacityScale(area, layer))];
  if (layer.technique === 'dotted') {
    nodes.push(fillPath(createDotsPath(area, 1.2), adjustColor(layer.hex, 12), Math.min(opacity * 2, 1)));
  }
  if (layer.zone === 'blush' && layer.finish === 'dewy') {
    const sheen = createEllipse(translatePoint(center, 0, -9), 17, 7, rotation);
    nodes.push(fillSoftEllipse(sheen, adjustColor(layer.hex, 30, 0.55), opacity * 0.6));
  }
  return nodes;
}

/** Paints base, concealer, contour, blush or highlighter. */
export function paintComplexion(
  half: FaceHalf,
  surface: MakeupSurface,
  layer: MakeupLayer,
  opacity: number,
): SceneNode[] {
  return getComplexionEllipses(half, layer, surface.faceShape).flatMap((area) =>
    paintArea(area, layer, opacity),
  );
}

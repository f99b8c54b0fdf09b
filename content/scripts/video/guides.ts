import { convertHexToLch } from '@tonelle/engine/color/color';
import {
  createCurvePath,
  createEllipsePath,
  formatPoint,
  getCurveDirection,
  getCurvePoint,
  projectPoint,
  type Curve,
} from '@tonelle/engine/face-chart/curves';
import { fillPath, strokePath, type SceneNode, type ViewBox } from '@tonelle/engine/face-chart/scene';
import { mirrorNodes } from './paints/shapes';
import type { Shot } from './storyboard';
import { getPixelsPerUnit } from './views';

const LINE_WIDTH_PX = 3;
const RING_RADIUS_PX = 16;
const START_DOT_RADIUS_PX = 5;
const BARB_LENGTH_PX = 12;
const BARB_DEGREES = [-148, 148];
/** The CIELAB lightness of skin above which white guides are hard to see. */
const MAX_LIGHTNESS_FOR_WHITE = 76;

function createArrowPath(arrow: Curve, barbLength: number): string {
  const end = getCurvePoint(arrow, 1);
  const barbs = BARB_DEGREES.map((degrees) =>
    projectPoint(end, getCurveDirection(arrow, 1) + degrees, barbLength),
  );
  return createCurvePath(arrow) + barbs.map((barb) => `M${formatPoint(barb)}L${formatPoint(end)}`).join('');
}

/** Draws the shot's arrows and rings, at the same on-screen size in every view. */
export function drawGuides({ strokes, mirror }: Shot, view: ViewBox, skinHex: string): SceneNode[] {
  const unitsPerPixel = 1 / getPixelsPerUnit(view);
  const hex = convertHexToLch(skinHex).l > MAX_LIGHTNESS_FOR_WHITE ? '#8A5A48' : '#FFFFFF';
  const arrows = strokes.flatMap((stroke) => stroke.arrows);
  const linePaths = [
    ...arrows.map((arrow) => createArrowPath(arrow, BARB_LENGTH_PX * unitsPerPixel)),
    ...strokes
      .flatMap((stroke) => stroke.rings)
      .map((ring) => createEllipsePath(ring, RING_RADIUS_PX * unitsPerPixel)),
  ];
  const dotPaths = arrows.map((arrow) =>
    createEllipsePath(getCurvePoint(arrow, 0), START_DOT_RADIUS_PX * unitsPerPixel),
  );
  const nodes = [
    strokePath(linePaths.join(''), hex, LINE_WIDTH_PX * unitsPerPixel),
    fillPath(dotPaths.join(''), hex),
  ];
  return mirror === undefined ? nodes : mirrorNodes(nodes);
}

import {
  createCrescentPath,
  createRange,
  createTaperedPath,
  getCurveDirection,
  getCurvePoint,
  getNoise,
  projectPoint,
  translatePoint,
  type Curve,
} from '../curves';
import { createLinearGradient, fillPath, type SceneNode } from '../scene';

/** From the head of the brow to its tail. */
const BROW_WIDTHS = [6.6, 7.4, 7.3, 7, 6.6, 6.2, 5.6, 4.5, 2.8, 0.3];
const BROW_HAIR_COUNT = 54;

function createBrowPath(brow: Curve, extraWidth = 0): string {
  return createTaperedPath(
    brow,
    BROW_WIDTHS.map((width) => width + extraWidth),
  );
}

/** Hairs stand upright at the head of the brow and lie flat toward its tail. */
function createBrowHairsPath(brow: Curve): string {
  return createRange(BROW_HAIR_COUNT, 0, 0.9)
    .map((position, index) => {
      const spread = 5.5 * (1 - position ** 2);
      const lift = 72 * (1 - position) ** 4 + 14 * (1 - position);
      const rootOffset = (getNoise(index, 3) - 0.5) * spread + lift / 28;
      const root = translatePoint(getCurvePoint(brow, position), 0, rootOffset);
      const tip = projectPoint(
        root,
        getCurveDirection(brow, position + 0.05) - lift,
        5 + 2.5 * getNoise(index, 4),
      );
      return createCrescentPath(root, tip, 0.5, 0.5);
    })
    .join('');
}

export function drawBrow(brow: Curve, hex: string, opacity: number): SceneNode[] {
  const fade = createLinearGradient(
    getCurvePoint(brow, 0),
    getCurvePoint(brow, 1),
    [0, hex, 0],
    [0.16, hex, 0.55],
    [0.55, hex, 1],
    [1, hex, 0.85],
  );
  return [
    fillPath(createBrowPath(brow, 1.6), fade, opacity * 0.22),
    fillPath(createBrowPath(brow), fade, opacity * 0.72),
    fillPath(createBrowHairsPath(brow), hex, opacity * 0.8),
  ];
}

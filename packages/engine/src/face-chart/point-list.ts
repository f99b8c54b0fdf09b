import type { Point } from '../schemas/primitives';

/** Parses the format of SVG's `points` attribute, `x,y x,y ...`, which keeps a long curve on one line. */
export function parsePoints(pointList: string): Point[] {
  return pointList.split(' ').map((pair) => {
    const [x = NaN, y = NaN] = pair.split(',').map(Number);
    if (Number.isNaN(x + y)) throw new SyntaxError(`pointList must hold x,y pairs, received "${pair}"`);
    return [x, y];
  });
}

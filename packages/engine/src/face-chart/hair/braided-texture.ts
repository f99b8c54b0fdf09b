import {
  createCrescentPath,
  createCurvePath,
  createRange,
  getCurveDirection,
  getCurvePoint,
  joinCurves,
  projectPoint,
  type Curve,
} from '../curves';
import { fillPath, strokePath, type SceneNode } from '../scene';
import { getStrand, listEvenPositions, measureSection, type HairSection, type HairTones } from './section';

const BRAID_WIDTH = 9;
const STITCH_SPACING = 3.6;
const STITCH_LENGTH = 8.5;
const STITCH_ANGLE = 36;

function drawBraid(strand: Curve, tones: HairTones): SceneNode[] {
  const stitches = listEvenPositions(strand, STITCH_SPACING).map((position, index) => {
    const sideSign = index % 2 === 0 ? 1 : -1;
    const direction = getCurveDirection(strand, position);
    const start = projectPoint(
      getCurvePoint(strand, position),
      direction + sideSign * 125,
      BRAID_WIDTH * 0.55,
    );
    return {
      start,
      end: projectPoint(start, direction - sideSign * STITCH_ANGLE, STITCH_LENGTH),
      bulge: -sideSign * 0.6,
    };
  });
  const createStitchesPath = (width: number): string =>
    stitches.map(({ start, end, bulge }) => createCrescentPath(start, end, bulge, width)).join('');
  return [
    strokePath(createCurvePath(strand), tones.dark, BRAID_WIDTH),
    fillPath(createStitchesPath(3.6), tones.base),
    fillPath(createStitchesPath(1.3), tones.light, 0.7),
  ];
}

export function drawBraidedSection(section: HairSection, tones: HairTones): SceneNode[] {
  const braidCount = Math.ceil(measureSection(section).width / BRAID_WIDTH);
  return [
    fillPath(joinCurves(getStrand(section, 0), getStrand(section, 1, 1, 0)), tones.dark),
    ...createRange(braidCount, 1, 0).flatMap((across) => drawBraid(getStrand(section, across), tones)),
  ];
}

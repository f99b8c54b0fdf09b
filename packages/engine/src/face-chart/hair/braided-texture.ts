import {
  createCrescentPath,
  createCurvePath,
  createRange,
  joinCurves,
  projectPoint,
  type Curve,
} from '../curves';
import { fillPath, strokePath, type SceneNode } from '../scene';
import { getStrand, measureSection, sampleEvenly, type HairSection, type HairTones } from './section';

const BRAID_WIDTH = 10.5;
const BRAID_SPACING = 13;
const STITCH_SPACING = 4.2;
const STITCH_LENGTH = 10;
const STITCH_ANGLE = 36;

function drawBraid(strand: Curve, tones: HairTones): SceneNode[] {
  const stitches = sampleEvenly(strand, STITCH_SPACING).map(({ point, direction }, index) => {
    const sideSign = index % 2 === 0 ? 1 : -1;
    const start = projectPoint(point, direction + sideSign * 125, BRAID_WIDTH * 0.55);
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
    fillPath(createStitchesPath(4.6), tones.base),
    fillPath(createStitchesPath(1.3), tones.light, 0.7),
  ];
}

export function drawBraidedSection(section: HairSection, tones: HairTones): SceneNode[] {
  const braidCount = Math.ceil(measureSection(section).width / BRAID_SPACING);
  return [
    fillPath(joinCurves(getStrand(section, 0), getStrand(section, 1, 1, 0)), tones.dark),
    ...createRange(braidCount, 1, 0).flatMap((across) => drawBraid(getStrand(section, across), tones)),
  ];
}

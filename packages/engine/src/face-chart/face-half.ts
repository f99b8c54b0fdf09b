import type { Point } from '../schemas/primitives';
import { interpolatePoint, translatePoint, type Curve } from './curves';

export type AnchorName =
  | 'hairline'
  | 'forehead'
  | 'betweenBrows'
  | 'noseBridge'
  | 'noseTip'
  | 'noseBase'
  | 'cupidsBow'
  | 'lowerLip'
  | 'chin'
  | 'chinTip'
  | 'throat'
  | 'foreheadSide'
  | 'temple'
  | 'browHead'
  | 'browArch'
  | 'browTail'
  | 'innerEye'
  | 'outerEye'
  | 'underEye'
  | 'noseWing'
  | 'cheekbone'
  | 'cheekApple'
  | 'cheekHollow'
  | 'mouthCorner'
  | 'jawMiddle'
  | 'jawAngle'
  | 'earFront'
  | 'neckSide'
  | 'collarbone';

export type CurveName =
  | 'jaw'
  | 'hairline'
  | 'skull'
  | 'brow'
  | 'upperLid'
  | 'lowerLid'
  | 'upperLipTop'
  | 'upperLipBottom'
  | 'lowerLipTop'
  | 'lowerLipBottom';

/** Half of a face, with x growing away from the midline. Every curve runs outward. */
export interface FaceHalf {
  anchors: Record<AnchorName, Point>;
  curves: Record<CurveName, Curve>;
}

/** Returns this half's point for a mirrored pair of MediaPipe face mesh indices. */
type LandmarkReader = (leftIndex: number, rightIndex: number) => Point;

/** The mesh ends mid-forehead, at landmark 10. The hairline is this many mesh heights above it. */
const HAIRLINE_OFFSET_RATIO = 0.125;
const SKULL_HEIGHT_ABOVE_HAIRLINE = 22;

function createAnchors(readPair: LandmarkReader): FaceHalf['anchors'] {
  const readMidline = (index: number): Point => readPair(index, index);
  const chinTip = readMidline(152);
  const jawAngle = readPair(172, 397);
  return {
    hairline: interpolatePoint(readMidline(10), chinTip, -HAIRLINE_OFFSET_RATIO),
    forehead: interpolatePoint(readMidline(151), readMidline(10), 0.4),
    betweenBrows: readMidline(9),
    noseBridge: readMidline(6),
    noseTip: readMidline(4),
    noseBase: readMidline(2),
    cupidsBow: readMidline(0),
    lowerLip: interpolatePoint(readMidline(14), readMidline(17), 0.45),
    chin: readMidline(199),
    chinTip,
    throat: translatePoint(chinTip, 0, 30),
    foreheadSide: interpolatePoint(readPair(104, 333), readPair(103, 332), 0.7),
    temple: readPair(71, 301),
    browHead: interpolatePoint(readPair(107, 336), readPair(55, 285), 0.6),
    browArch: interpolatePoint(readPair(105, 334), readPair(52, 282), 0.5),
    browTail: interpolatePoint(readPair(70, 300), readPair(46, 276), 0.4),
    innerEye: readPair(133, 362),
    outerEye: readPair(33, 263),
    underEye: readPair(230, 450),
    noseWing: readPair(64, 294),
    cheekbone: readPair(117, 346),
    cheekApple: interpolatePoint(readPair(50, 280), readPair(36, 266), 0.35),
    cheekHollow: readPair(187, 411),
    mouthCorner: readPair(61, 291),
    jawMiddle: readPair(150, 379),
    jawAngle,
    earFront: readPair(234, 454),
    neckSide: [jawAngle[0] * 0.56, chinTip[1] + 14],
    collarbone: translatePoint(chinTip, 52, 68),
  };
}

function createCurves(readPair: LandmarkReader, anchors: FaceHalf['anchors']): FaceHalf['curves'] {
  const readCurve = (leftIndices: number[], rightIndices: number[]): Point[] =>
    leftIndices.map((leftIndex, position) => readPair(leftIndex, rightIndices[position] ?? leftIndex));
  const [templeX, templeY] = readPair(162, 389);
  /** Returns an arc from `top` toward the temple, where the jaw curve ends. */
  const createDome = (top: Point): Point[] => {
    const getDomePoint = (widthRatio: number, dropRatio: number): Point =>
      translatePoint(top, (templeX - top[0]) * widthRatio, (templeY - top[1]) * dropRatio);
    return [top, getDomePoint(0.41, 0.07), getDomePoint(0.76, 0.28), getDomePoint(0.96, 0.62)];
  };
  return {
    jaw: readCurve([152, 176, 150, 172, 132, 234, 162], [152, 400, 379, 397, 361, 454, 389]),
    hairline: createDome(anchors.hairline),
    skull: createDome(translatePoint(anchors.hairline, 0, -SKULL_HEIGHT_ABOVE_HAIRLINE)),
    brow: [
      anchors.browHead,
      interpolatePoint(readPair(66, 296), readPair(65, 295), 0.6),
      anchors.browArch,
      anchors.browTail,
    ],
    upperLid: readCurve([133, 157, 158, 159, 160, 161, 33], [362, 384, 385, 386, 387, 388, 263]),
    lowerLid: readCurve([133, 154, 153, 145, 144, 163, 33], [362, 381, 380, 374, 373, 390, 263]),
    upperLipTop: readCurve([0, 37, 39, 40, 61], [0, 267, 269, 270, 291]),
    upperLipBottom: readCurve([13, 82, 81, 191, 61], [13, 312, 311, 415, 291]),
    lowerLipTop: readCurve([14, 87, 178, 95, 61], [14, 317, 402, 324, 291]),
    lowerLipBottom: readCurve([17, 84, 181, 91, 61], [17, 314, 405, 321, 291]),
  };
}

export function createFaceHalf(readPair: LandmarkReader): FaceHalf {
  const anchors = createAnchors(readPair);
  return { anchors, curves: createCurves(readPair, anchors) };
}

import type { FaceShape } from '../../schemas/vocabulary';
import { createEllipse, translatePoint, type Curve, type Ellipse } from '../curves';
import type { AnchorName, FaceHalf } from '../face-half';
import type { MakeupSurface, ZoneTarget } from './layer';

/** An ellipse whose center is an offset from `anchor`. */
interface Area extends Ellipse {
  anchor: AnchorName;
}

const AREAS = {
  forehead: { anchor: 'forehead', center: [33, 2], radiusX: 30, radiusY: 20, rotation: 8 },
  cheek: { anchor: 'cheekApple', center: [2, 5], radiusX: 30, radiusY: 28, rotation: -10 },
  lowerFace: { anchor: 'chin', center: [29, -15], radiusX: 27, radiusY: 14, rotation: -32 },
  underEye: { anchor: 'underEye', center: [-1, 3], radiusX: 21, radiusY: 7, rotation: 4 },
  blushSwept: { anchor: 'cheekApple', center: [6, -2], radiusX: 26, radiusY: 15, rotation: -28 },
  blushLifted: { anchor: 'cheekApple', center: [10, -5], radiusX: 27, radiusY: 12, rotation: -46 },
  blushRound: { anchor: 'cheekApple', center: [0, 1], radiusX: 23, radiusY: 19, rotation: -15 },
  blushLow: { anchor: 'cheekApple', center: [5, 7], radiusX: 24, radiusY: 14, rotation: -18 },
  blushLevel: { anchor: 'cheekApple', center: [3, 0], radiusX: 27, radiusY: 13, rotation: -3 },
  blushInner: { anchor: 'cheekApple', center: [-3, 0], radiusX: 21, radiusY: 14, rotation: -8 },
  blushHigh: { anchor: 'cheekApple', center: [9, -9], radiusX: 25, radiusY: 13, rotation: -30 },
  blushTemple: { anchor: 'temple', center: [-2, 22], radiusX: 32, radiusY: 11, rotation: -92 },
  blushNose: { anchor: 'noseTip', center: [0, -11], radiusX: 30, radiusY: 10, rotation: 0 },
  freckles: { anchor: 'noseTip', center: [33, -11], radiusX: 34, radiusY: 10, rotation: 10 },
  hollow: { anchor: 'cheekHollow', center: [-1, -1], radiusX: 27, radiusY: 9, rotation: -48 },
  hollowSteep: { anchor: 'cheekHollow', center: [-3, 7], radiusX: 31, radiusY: 9, rotation: -58 },
  hollowLevel: { anchor: 'cheekHollow', center: [-2, 0], radiusX: 20, radiusY: 7, rotation: -22 },
  cheekEdge: { anchor: 'earFront', center: [-8, 10], radiusX: 27, radiusY: 8, rotation: -82 },
  temple: { anchor: 'temple', center: [-14, -20], radiusX: 23, radiusY: 8, rotation: -121 },
  hairline: { anchor: 'hairline', center: [25, 22], radiusX: 25, radiusY: 8, rotation: 22 },
  jawCorner: { anchor: 'jawAngle', center: [-8, -8], radiusX: 24, radiusY: 9, rotation: -56 },
  jawline: { anchor: 'jawAngle', center: [-11, -6], radiusX: 35, radiusY: 9, rotation: -53 },
  chinTip: { anchor: 'chinTip', center: [0, -7], radiusX: 22, radiusY: 6, rotation: 0 },
  cheekbone: { anchor: 'cheekbone', center: [-4, 1], radiusX: 18, radiusY: 6, rotation: -27 },
  innerCheek: { anchor: 'underEye', center: [7, 10], radiusX: 21, radiusY: 7, rotation: -12 },
  noseBridge: { anchor: 'noseBridge', center: [0, 17], radiusX: 19, radiusY: 3.5, rotation: 90 },
  foreheadCenter: { anchor: 'forehead', center: [0, 6], radiusX: 19, radiusY: 15, rotation: -90 },
  foreheadWide: { anchor: 'forehead', center: [0, 4], radiusX: 38, radiusY: 10, rotation: 0 },
  chin: { anchor: 'chin', center: [0, -4], radiusX: 10, radiusY: 7, rotation: 0 },
  jawSide: { anchor: 'jawMiddle', center: [-7, -11], radiusX: 21, radiusY: 6, rotation: -38 },
} satisfies Record<string, Area>;

type AreaName = keyof typeof AREAS;

const FACE_SHAPE_AREAS: Record<FaceShape, Record<'blush' | 'contour' | 'highlight', AreaName[]>> = {
  oval: { blush: ['blushSwept'], contour: ['hollow'], highlight: ['cheekbone', 'noseBridge'] },
  round: {
    blush: ['blushLifted'],
    contour: ['hollowSteep', 'temple'],
    highlight: ['cheekbone', 'foreheadCenter', 'chin'],
  },
  square: {
    blush: ['blushRound'],
    contour: ['jawCorner', 'temple'],
    highlight: ['innerCheek', 'foreheadCenter', 'chin'],
  },
  heart: { blush: ['blushLow'], contour: ['temple', 'chinTip'], highlight: ['innerCheek', 'jawSide'] },
  oblong: {
    blush: ['blushLevel'],
    contour: ['hollowLevel', 'hairline', 'chinTip'],
    highlight: ['cheekbone'],
  },
  diamond: { blush: ['blushInner'], contour: ['cheekEdge'], highlight: ['jawSide', 'foreheadWide'] },
  triangle: { blush: ['blushHigh'], contour: ['jawline'], highlight: ['cheekbone', 'foreheadWide'] },
};

/** Vertical offsets of the brow's head, body, arch and tail; negative is up. */
const BROW_OFFSETS: Record<FaceShape, readonly number[]> = {
  oval: [0, 0, -0.8, -0.5],
  round: [0.5, 0, -2.8, -1],
  square: [0.3, -1.6, -1.4, 0.5],
  heart: [0, -1.2, 0, 0.8],
  oblong: [-0.8, 0.6, 1.6, -2.6],
  diamond: [0, -1.8, -0.6, 0],
  triangle: [0, 0, -1.8, -2.8],
};

function listAreaNames({ zone, technique }: ZoneTarget, faceShape: FaceShape): AreaName[] {
  if (technique === 'draped') return ['blushHigh', 'blushTemple'];
  if (technique === 'freckled') return ['freckles'];
  if (technique === 'sun_kissed') return [...FACE_SHAPE_AREAS[faceShape].blush, 'blushNose'];
  if (technique === 'dotted') return ['cheekbone'];
  if (zone === 'blush' || zone === 'contour' || zone === 'highlight')
    return FACE_SHAPE_AREAS[faceShape][zone];
  return zone === 'under_eyes' ? ['underEye'] : ['cheek', 'forehead', 'lowerFace'];
}

/** Returns where a complexion product goes. A brush travels along each ellipse's x axis. */
export function getComplexionEllipses(half: FaceHalf, target: ZoneTarget, faceShape: FaceShape): Ellipse[] {
  return listAreaNames(target, faceShape).map((name) => {
    const { anchor, center, radiusX, radiusY, rotation }: Area = AREAS[name];
    return createEllipse(translatePoint(half.anchors[anchor], ...center), radiusX, radiusY, rotation);
  });
}

/** Returns the brow's center line, reshaped for the face shape except over the real brow of a photo. */
export function getShapedBrow(half: FaceHalf, { faceShape, eyeState }: MakeupSurface): Curve {
  if (eyeState === 'photo') return half.curves.brow;
  return half.curves.brow.map((point, index) =>
    translatePoint(point, 0, BROW_OFFSETS[faceShape][index] ?? 0),
  );
}

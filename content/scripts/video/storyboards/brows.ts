import {
  createRange,
  getCurvePoint,
  projectPoint,
  translatePoint,
  type Curve,
} from '@tonelle/engine/face-chart/curves';
import { paintTaperedLine } from '../paints/makeup';
import { paintBand, paintDots, paintLine } from '../paints/shapes';
import { createSubject, type Storyboard } from '../storyboard';
import { createGlide, createPresses, repeatStrokes } from '../strokes';

const PENCIL_HEX = '#6A4C36';
const HAIR_WIDTHS = [0.5, 0.6, 0.1];

/** Returns routes in the direction of growth: upright at the head of the brow and flat at its tail. */
function listHairRoutes(brow: Curve, count: number, length: number): Curve[] {
  return createRange(count, 0, 0.86).map((position) => {
    const root = translatePoint(getCurvePoint(brow, position), 0, 3 - 4 * position);
    const degrees = -84 + 125 * position;
    return [root, projectPoint(root, degrees - 8, length / 2), projectPoint(root, degrees, length)];
  });
}

export function createFeatheredBrows(): Storyboard {
  const subject = createSubject('very_fair', 'pulled-back');
  const { curves, anchors } = subject.chart.geometry.right;
  const lowerEdge = curves.brow.map((point, index) => translatePoint(point, 0, index < 3 ? 3.2 : 0.5));
  const markers = [
    translatePoint(anchors.browHead, 0, 3),
    translatePoint(anchors.browArch, 0, 3),
    anchors.browTail,
  ];
  const pencilHairs = listHairRoutes(curves.brow, 13, 7.5);
  const pencilShot = { closeUp: 'eye', tool: 'pencil', productHex: PENCIL_HEX } as const;
  const combShot = {
    closeUp: 'eye',
    tool: 'wand',
    productHex: '#4B4039',
    handleAngle: 80,
    strokes: repeatStrokes(
      2,
      listHairRoutes(curves.brow, 4, 13).map((route) => createGlide(route, 0.5)),
    ),
  } as const;
  return {
    subject,
    backdropHex: '#C5CBB4',
    shots: {
      'Brush them up': {
        ...combShot,
        layers: {
          combedHairs: listHairRoutes(curves.brow, 18, 7).flatMap((hair) =>
            paintTaperedLine(hair, HAIR_WIDTHS, subject.tones.brow, 0.45),
          ),
        },
      },
      'Mark three points': {
        ...pencilShot,
        strokes: createPresses(markers),
        layers: { markers: paintDots(markers, 1.2, PENCIL_HEX) },
      },
      'Sketch the lower edge': {
        ...pencilShot,
        strokes: [createGlide(lowerEdge, 4)],
        layers: { edge: paintLine(lowerEdge, 0.8, PENCIL_HEX, 0.75) },
      },
      'Flick in the hairs': {
        ...pencilShot,
        strokes: pencilHairs.map((hair, index) => ({
          ...createGlide(hair, 0.25),
          arrows: index % 4 === 0 ? [hair] : [],
        })),
        layers: {
          markers: [],
          pencilHairs: pencilHairs.flatMap((hair) => paintTaperedLine(hair, HAIR_WIDTHS, '#4E3625')),
        },
      },
      'Blend and set': { ...combShot, layers: { edge: paintBand(curves.brow, 4.5, PENCIL_HEX, 0.4) } },
    },
  };
}

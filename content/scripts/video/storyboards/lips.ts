import { getPoint, interpolatePoint, mirrorPoint, type Curve } from '@tonelle/engine/face-chart/curves';
import { paintZone } from '../paints/makeup';
import { paintLine } from '../paints/shapes';
import { createSubject, type Shot, type Storyboard, type Subject } from '../storyboard';
import { createCircles, createGlides, createPresses, repeatStrokes } from '../strokes';

function addMirroredRoutes(routes: Curve[]): Curve[] {
  return routes.flatMap((route) => [route, route.map(mirrorPoint)]);
}

/** Returns four routes along the middle of each lip, from its center to each corner. */
function listLipRoutes({ chart }: Subject): Curve[] {
  const { upperLipTop, upperLipBottom, lowerLipTop, lowerLipBottom } = chart.geometry.right.curves;
  const getCenterLine = (top: Curve, bottom: Curve): Curve =>
    top.slice(0, -1).map((point, index) => interpolatePoint(point, getPoint(bottom, index), 0.5));
  return addMirroredRoutes([
    getCenterLine(upperLipTop, upperLipBottom),
    getCenterLine(lowerLipTop, lowerLipBottom),
  ]);
}

export function createLipBalmShot(subject: Subject): Shot {
  return {
    closeUp: 'lips',
    tool: 'stick',
    productHex: '#F8E7CF',
    strokes: createGlides(...listLipRoutes(subject)),
    layers: {
      lips: paintZone(subject, {
        zone: 'lips',
        technique: 'glossy',
        hex: subject.tones.lip,
        intensity: 'medium',
      }),
    },
  };
}

export function createLipThatLastsDinner(): Storyboard {
  const subject = createSubject('light', 'chin-bob');
  const { upperLipTop, lowerLipBottom } = subject.chart.geometry.right.curves;
  const lipRoutes = listLipRoutes(subject);
  const pencilHex = '#9A3A34';
  const lipstickHex = '#A3272B';
  return {
    subject,
    backdropHex: '#D9AFA4',
    shots: {
      'Smooth with balm': createLipBalmShot(subject),
      'Draw the outline': {
        closeUp: 'lips',
        tool: 'pencil',
        productHex: pencilHex,
        strokes: createGlides(...addMirroredRoutes([upperLipTop, lowerLipBottom])),
        setupLayers: { lips: [] },
        layers: { outline: [upperLipTop, lowerLipBottom].flatMap((edge) => paintLine(edge, 1.3, pencilHex)) },
      },
      'Fill in with pencil': {
        closeUp: 'lips',
        tool: 'pencil',
        productHex: pencilHex,
        handleAngle: 68,
        strokes: lipRoutes.map((route) => ({ ...createCircles(route, 3.2, 5), arrows: [route] })),
        layers: { lips: paintZone(subject, { zone: 'lips', hex: pencilHex, intensity: 'sheer' }) },
      },
      'Brush on one thin coat': {
        closeUp: 'lips',
        tool: 'detailBrush',
        productHex: lipstickHex,
        strokes: createGlides(...lipRoutes),
        layers: {
          lips: paintZone(subject, {
            zone: 'lips',
            technique: 'glossy',
            hex: lipstickHex,
            intensity: 'medium',
          }),
        },
      },
      'Blot and set': {
        closeUp: 'cheeks',
        tool: 'tissue',
        handleAngle: 8,
        strokes: repeatStrokes(2, createPresses([[0, 90]])),
        layers: { lips: paintZone(subject, { zone: 'lips', hex: pencilHex, intensity: 'medium' }) },
      },
      'Add the last coat': {
        closeUp: 'lips',
        tool: 'stick',
        productHex: lipstickHex,
        strokes: createGlides(...lipRoutes),
        layers: {
          outline: [],
          lips: paintZone(subject, { zone: 'lips', hex: lipstickHex, intensity: 'bold' }),
        },
      },
    },
  };
}

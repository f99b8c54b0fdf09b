import type { Curve } from '@tonelle/engine/face-chart/curves';
import type { SceneNode } from '@tonelle/engine/face-chart/scene';
import { paintDots, paintSmear, paintSoftSpots } from '../paints/shapes';
import { CREAM_HEX, paintDroplets, paintFilm, paintSheen } from '../paints/skincare';
import { ROUTES, TARGETS } from '../routes';
import { createSubject, type Shot, type Storyboard } from '../storyboard';
import { createGlides, createPresses, createTaps, repeatStrokes } from '../strokes';
import { createDabShot, createPressShot, createSpreadShot } from './common-shots';

function createCornerCreamShot(): Shot {
  return {
    ...createDabShot(TARGETS.corners, { corners: paintDots(TARGETS.corners, 3, CREAM_HEX) }),
    closeUp: 'cheeks',
  };
}

export function createExfoliateWithoutTheSting(): Storyboard {
  return {
    subject: createSubject('very_fair', 'pulled-back'),
    backdropHex: '#C4B4CE',
    initialLayers: { film: paintDroplets() },
    shots: {
      'Begin clean and dry': createPressShot('cloth', { film: [] }),
      'Shield the thin skin': createCornerCreamShot(),
      'Sweep on once': createSpreadShot('cottonPad', {
        film: paintFilm('#FFFFFF', 0.3),
        sheen: paintSheen(0.8),
      }),
      'Wait and check': createPressShot('fingers', { film: [], sheen: [] }, TARGETS.cheeks),
      'Cushion with cream': {
        ...createSpreadShot('fingers', { film: [], corners: [], sheen: paintSheen(0.7) }),
        setupLayers: { film: paintDots(TARGETS.face, 5, CREAM_HEX) },
      },
    },
  };
}

export function createFirstRetinolNight(): Storyboard {
  const retinolHex = '#F6E19A';
  return {
    subject: createSubject('medium', 'pulled-back', '#A9A5A2'),
    backdropHex: '#56607A',
    initialLayers: { film: paintDroplets() },
    shots: {
      'Dry off completely': createPressShot('cloth', { film: [] }),
      'Protect the corners': createCornerCreamShot(),
      'Lay a thin cushion': createSpreadShot('fingers', { corners: [], film: paintFilm(CREAM_HEX, 0.16) }),
      'Dot one pea': createDabShot(TARGETS.face, { retinol: paintDots(TARGETS.face, 3, retinolHex) }),
      'Spread it thin': createSpreadShot('fingers', { retinol: paintFilm(retinolHex, 0.16) }),
      'Close with cream': createPressShot('fingers', { film: [], retinol: [], sheen: paintSheen(0.5) }),
    },
  };
}

export function createMorningForEvenTone(): Storyboard {
  const subject = createSubject('deep', 'sleek-bun');
  const marks: Curve = [
    [50, 48],
    [62, 66],
    [22, -58],
    [-56, 54],
    [-44, 70],
  ];
  const paintMarks = (opacity: number): SceneNode[] => paintSoftSpots(marks, 8, subject.tones.line, opacity);
  return {
    subject,
    backdropHex: '#EFC9A0',
    initialLayers: { marks: paintMarks(0.6), film: paintDroplets() },
    shots: {
      'Rinse and pat dry': createPressShot('cloth', { film: [] }),
      'Spread vitamin C': {
        ...createSpreadShot('fingers', { film: [], sheen: paintSheen(0.2) }),
        setupLayers: { film: paintDots(TARGETS.face, 3.4, '#EBCB93') },
      },
      'Tap on azelaic acid': {
        tool: 'indexFinger',
        handleAngle: 28,
        strokes: marks.flatMap((mark) => repeatStrokes(2, createTaps([mark]))),
        layers: { film: paintSoftSpots(marks, 12, CREAM_HEX, 0.4) },
      },
      'Moisturize lightly': createPressShot('fingers', { film: [], sheen: paintSheen(0.3) }),
      'Finish with tinted sunscreen': {
        ...createSpreadShot('fingers', { film: [], marks: paintMarks(0.22) }),
        setupLayers: { film: paintDots(TARGETS.face, 6, subject.tones.light) },
      },
    },
  };
}

export function createMaskByZone(): Storyboard {
  const clayRoutes: [route: Curve, width: number][] = [
    [
      [
        [-42, -58],
        [0, -62],
        [42, -58],
      ],
      32,
    ],
    [[[0, -44], ...ROUTES.nose.slice(1)], 21],
    [
      [
        [-14, 125],
        [0, 127],
        [14, 125],
      ],
      22,
    ],
  ];
  const cheekRoutes: Curve[] = [
    [
      [38, 38],
      [54, 40],
      [70, 35],
    ],
    [
      [44, 58],
      [56, 60],
      [68, 55],
    ],
  ];
  const paintClay = (hex: string): SceneNode[] =>
    clayRoutes.flatMap(([route, width]) => paintSmear(route, width, hex));
  return {
    subject: createSubject('medium', 'sleek-bun'),
    backdropHex: '#DDD2BE',
    initialLayers: {
      shine: paintSoftSpots(
        [
          [-16, -62],
          [16, -62],
          [0, 30],
          [0, 126],
        ],
        18,
        '#FFFFFF',
        0.5,
      ),
    },
    shots: {
      'Map your shine': {
        tool: 'cottonPad',
        strokes: createPresses([
          [0, -62],
          [0, 30],
          [0, 126],
          [56, 48],
          [-56, 48],
        ]),
        layers: { shine: [] },
      },
      'Paint the clay': {
        tool: 'maskBrush',
        productHex: '#8C9C86',
        strokes: createGlides(...clayRoutes.map(([route]) => route)),
        layers: { clay: paintClay('#8C9C86') },
      },
      'Cream on the cheeks': {
        tool: 'maskBrush',
        productHex: '#FBE9E6',
        mirror: 'sequential',
        strokes: createGlides(...cheekRoutes),
        layers: { cream: cheekRoutes.flatMap((route) => paintSmear(route, 24, '#FBE9E6')) },
      },
      'Test with a fingertip': {
        view: 'upperFace',
        tool: 'indexFinger',
        strokes: createPresses([
          [30, -60],
          [0, -62],
          [0, 30],
        ]),
        setupLayers: { clay: paintClay('#B4C0AC') },
      },
      'Soften and wipe': createSpreadShot('cloth', { clay: [], cream: [] }),
      'Moisturize by zone': createPressShot(
        'fingers',
        {
          shine: paintSoftSpots(
            [
              [-56, 38],
              [56, 38],
            ],
            24,
            CREAM_HEX,
            0.4,
          ),
        },
        [...TARGETS.face, ...TARGETS.cheeks],
      ),
    },
  };
}

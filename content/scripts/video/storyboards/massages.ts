import { sampleCurve, type Curve } from '@tonelle/engine/face-chart/curves';
import { paintBand, paintDots } from '../paints/shapes';
import { CREAM_HEX, paintSheen } from '../paints/skincare';
import { ROUTES, TARGETS } from '../routes';
import { createSubject, type Layers, type Shot, type Storyboard } from '../storyboard';
import {
  createCircles,
  createGlide,
  createGlides,
  createPresses,
  createStretch,
  createTaps,
  createTapsAlong,
  repeatStrokes,
  type Stroke,
} from '../strokes';
import type { ViewName } from '../views';
import { createPressShot } from './common-shots';

const TEMPLE: Curve = [
  [76, -16],
  [77, -20],
];
const JAW_MUSCLE: Curve = [
  [73, 52],
  [70, 74],
  [63, 98],
];

function createHandsShot(view: ViewName, handleAngle: number, strokes: Stroke[], layers?: Layers): Shot {
  return { view, tool: 'fingers', handleAngle, mirror: 'simultaneous', strokes, layers };
}

function createSlowGlides(route: Curve, count = 3): Stroke[] {
  return repeatStrokes(count, [createGlide(route, 2)]);
}

export function createMorningDePuff(): Storyboard {
  const faceSide: Curve = [
    [76, -20],
    [82, 30],
    [70, 92],
    [45, 146],
    [42, 180],
    [50, 210],
  ];
  return {
    subject: createSubject('tan', 'pulled-back'),
    backdropHex: '#55675C',
    shots: {
      'Wake up the neck': createHandsShot('bust', 62, createSlowGlides(ROUTES.neck)),
      'Glide along the jaw': createHandsShot('bust', 28, createSlowGlides(ROUTES.jaw), {
        sheen: paintSheen(0.1),
      }),
      'Sweep the cheeks': createHandsShot('face', 28, createSlowGlides(ROUTES.cheek), {
        sheen: paintSheen(0.22),
      }),
      'Smooth the forehead': createHandsShot('upperFace', 66, createSlowGlides(ROUTES.forehead), {
        sheen: paintSheen(0.34),
      }),
      'Finish down the sides': createHandsShot('bust', 48, createSlowGlides(faceSide, 2)),
    },
  };
}

export function createRestedEyes(): Storyboard {
  const subject = createSubject('light', 'pulled-back', '#5B5654');
  const underEye = sampleCurve(ROUTES.underEye, 3, 0.1, 0.65);
  const createEyeShot = (strokes: Stroke[], layers?: Layers): Shot => ({
    ...createHandsShot('upperFace', 24, strokes, layers),
    tool: 'ringFinger',
  });
  return {
    subject,
    backdropHex: '#566B7A',
    shots: {
      'Tap on eye cream': {
        ...createEyeShot(repeatStrokes(2, createTapsAlong(ROUTES.underEye, 6)), {
          cream: paintBand(underEye, 9, CREAM_HEX, 0.4),
        }),
        setupLayers: { cream: paintDots(underEye, 2.4, CREAM_HEX) },
      },
      'Rest at the inner corners': {
        ...createEyeShot(repeatStrokes(2, createTaps([[13, 2]], 3))),
        tool: 'indexFinger',
        handleAngle: 30,
      },
      'Glide under the eyes': createEyeShot(createSlowGlides(ROUTES.underEye), {
        cream: paintBand(underEye, 11, subject.tones.light, 0.4),
      }),
      'Trace under the brows': {
        ...createEyeShot(createSlowGlides(ROUTES.underBrow)),
        tool: 'indexFinger',
        handleAngle: 58,
      },
      'Drain toward the ears': createHandsShot(
        'face',
        40,
        createSlowGlides([
          [77, -12],
          [82, 36],
          [69, 96],
        ]),
      ),
    },
  };
}

export function createJawRelease(): Storyboard {
  const subject = createSubject('deep', 'pulled-back');
  const paintWarmth = (opacity: number): Layers => ({
    warmth: paintBand(JAW_MUSCLE, 14, subject.tones.flush, opacity),
  });
  return {
    subject,
    backdropHex: '#CDBFA8',
    shots: {
      'Find the muscle': createHandsShot('lowerFace', 26, repeatStrokes(2, createTaps([[67, 86]], 2))),
      'Knead in slow circles': createHandsShot(
        'lowerFace',
        26,
        [createCircles(JAW_MUSCLE, 7, 5)],
        paintWarmth(0.3),
      ),
      'Lengthen downward': createHandsShot(
        'lowerFace',
        30,
        createSlowGlides(JAW_MUSCLE, 2),
        paintWarmth(0.45),
      ),
      'Circle the temples': createHandsShot('face', 34, [createCircles(TEMPLE, 7, 5)]),
      'Smooth the jawline': createHandsShot('bust', 28, createSlowGlides(ROUTES.jaw), {
        ...paintWarmth(0.2),
        sheen: paintSheen(0.2),
      }),
    },
  };
}

export function createBrowAndTempleRelease(): Storyboard {
  const subject = createSubject('fair', 'sleek-bun');
  const { anchors, curves } = subject.chart.geometry.right;
  const liftRoutes: Curve[] = [
    [
      [16, -38],
      [16, -62],
      [16, -86],
    ],
    [
      [36, -42],
      [36, -60],
      [35, -80],
    ],
    [
      [54, -40],
      [54, -52],
      [52, -66],
    ],
  ];
  return {
    subject,
    backdropHex: '#6B6078',
    shots: {
      'Press the brow heads': {
        ...createHandsShot('upperFace', 36, repeatStrokes(2, createTaps([anchors.browHead], 3))),
        tool: 'indexFinger',
      },
      'Walk along the brows': {
        ...createHandsShot('upperFace', 40, createPresses(sampleCurve(curves.brow, 5))),
        tool: 'indexFinger',
      },
      'Lift to the hairline': createHandsShot('upperFace', 62, createGlides(...liftRoutes)),
      'Spread the forehead': createHandsShot('upperFace', 66, createSlowGlides(ROUTES.forehead), {
        warmth: paintBand(ROUTES.forehead, 20, subject.tones.flush, 0.14),
      }),
      'Settle at the temples': createHandsShot('face', 34, [createCircles(TEMPLE, 6, 4)]),
    },
  };
}

export function createSlowFascialRelease(): Storyboard {
  const subject = createSubject('very_deep', 'pulled-back', '#8F8B88');
  return {
    subject,
    backdropHex: '#D9B49A',
    shots: {
      'Widen the forehead': createHandsShot('upperFace', 40, [
        createStretch([
          [24, -66],
          [54, -64],
        ]),
      ]),
      'Lift at the temples': createHandsShot('face', 28, [
        createStretch([
          [72, -12],
          [82, -42],
        ]),
      ]),
      'Hook under the cheekbones': createHandsShot(
        'face',
        18,
        [
          createStretch([
            [54, 60],
            [59, 30],
          ]),
        ],
        { warmth: paintBand(ROUTES.cheek, 18, subject.tones.flush, 0.16) },
      ),
      'Draw the jaw back': createHandsShot('lowerFace', 22, [
        createStretch([
          [52, 114],
          [66, 96],
          [76, 72],
        ]),
      ]),
      'Anchor at the collarbones': createHandsShot('bust', 74, [
        createStretch([
          [34, 188],
          [36, 222],
        ]),
      ]),
    },
  };
}

/** The hand leads the stone, so `handleAngle` is close to the direction of `route`. */
function createStoneShot(view: ViewName, route: Curve, handleAngle: number, layers?: Layers): Shot {
  return {
    view,
    tool: 'stoneEdge',
    handleAngle,
    mirror: 'sequential',
    strokes: createSlowGlides(route, 1),
    layers,
  };
}

export function createGuaShaBasics(): Storyboard {
  const subject = createSubject('light', 'sleek-bun');
  return {
    subject,
    backdropHex: '#8A6A62',
    shots: {
      'Press on the oil': {
        ...createPressShot('fingers', { sheen: paintSheen(0.5) }, [...TARGETS.face, [32, 178]]),
        view: 'bust',
      },
      'Stroke down the neck': createStoneShot('bust', ROUTES.neck, 22),
      'Hug the jaw': {
        ...createStoneShot(
          'lowerFace',
          sampleCurve(subject.chart.geometry.right.curves.jaw, 5, 0.05, 0.72),
          72,
        ),
        tool: 'stoneNotch',
      },
      'Sweep the cheek': createStoneShot(
        'face',
        [
          [30, 52],
          [56, 54],
          [82, 40],
        ],
        84,
        { glow: paintBand(ROUTES.cheek, 18, subject.tones.flush, 0.2) },
      ),
      'Skim under the eye': createStoneShot(
        'face',
        [
          [40, 25],
          [60, 22],
          [78, 8],
        ],
        30,
      ),
      'Open the forehead': createStoneShot(
        'face',
        [
          [2, -64],
          [34, -62],
          [62, -48],
        ],
        84,
        { sheen: paintSheen(0.65) },
      ),
    },
  };
}

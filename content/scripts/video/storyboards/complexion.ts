import { mixColors } from '@tonelle/engine/color/color';
import { sampleCurve, type Curve } from '@tonelle/engine/face-chart/curves';
import { clipNodes, type SceneNode } from '@tonelle/engine/face-chart/scene';
import { mirrorNodes, paintBand, paintDots, paintSmear, paintSoftSpots } from '../paints/shapes';
import { CREAM_HEX, paintSheen } from '../paints/skincare';
import { ROUTES, TARGETS } from '../routes';
import { createSubject, type Shot, type Storyboard } from '../storyboard';
import {
  createCircles,
  createGlides,
  createPresses,
  createTaps,
  createTapsAlong,
  repeatStrokes,
} from '../strokes';
import { createDabShot, createSpreadShot } from './common-shots';

const CHEEKBONE_TOP: Curve = [
  [52, 27],
  [65, 22],
  [76, 12],
];

function createHighlightShot(hex: string): Shot {
  return {
    closeUp: 'cheek',
    tool: 'indexFinger',
    handleAngle: 30,
    strokes: repeatStrokes(2, createTapsAlong(CHEEKBONE_TOP, 4)),
    layers: { highlight: paintBand(CHEEKBONE_TOP, 11, hex, 0.36) },
  };
}

export function createBaseThatLooksLikeSkin(): Storyboard {
  const subject = createSubject('fair', 'long-bob');
  const { skin, light, flush, shadow } = subject.tones;
  const foundationDots: Curve = [
    [0, -38],
    [34, 38],
    [44, 56],
    [0, 126],
  ];
  const concealerDots: Curve = [
    [26, 16],
    [30, 55],
  ];
  return {
    subject,
    backdropHex: '#E5D8C4',
    initialLayers: {
      redness: paintSoftSpots(
        [
          [-46, 52],
          [46, 52],
          [0, 122],
          [0, -42],
        ],
        28,
        flush,
        0.45,
      ),
      shadows: mirrorNodes(paintSoftSpots(concealerDots, 12, shadow, 0.45)),
      dots: paintDots(TARGETS.face, 5, CREAM_HEX),
    },
    shots: {
      'Prepare your skin': createSpreadShot('fingers', { dots: [], sheen: paintSheen(0.45) }),
      'Dot the center': createDabShot(foundationDots, {
        foundation: paintDots(foundationDots, 5, mixColors(skin, '#D19A68', 0.7)),
      }),
      'Bounce it outward': {
        tool: 'sponge',
        mirror: 'sequential',
        strokes: [
          ...createTapsAlong(
            [
              [4, -42],
              [28, -58],
              [54, -52],
            ],
            3,
          ),
          ...createTapsAlong(ROUTES.cheek, 3),
          ...createTapsAlong(ROUTES.chin, 3),
        ],
        layers: { foundation: [], redness: [] },
      },
      'Place the concealer': {
        ...createDabShot(concealerDots, { concealer: paintDots(concealerDots, 2.8, light) }),
        closeUp: 'eyes',
      },
      'Tap the edges away': {
        closeUp: 'eyes',
        tool: 'ringFinger',
        handleAngle: 24,
        mirror: 'sequential',
        strokes: [
          ...createTapsAlong(
            [
              [25, 15],
              [34, 20],
              [46, 21],
            ],
            4,
          ),
          ...repeatStrokes(2, createTaps([[30, 55]])),
        ],
        layers: { shadows: [], concealer: mirrorNodes(paintSoftSpots(concealerDots, 13, light, 0.3)) },
      },
      'Powder where you shine': {
        tool: 'powderBrush',
        strokes: createPresses([
          [-22, -62],
          [22, -62],
          [0, 28],
          [0, 126],
        ]),
        layers: { sheen: paintBand(CHEEKBONE_TOP, 12, CREAM_HEX, 0.35) },
      },
    },
  };
}

export function createBlushThatLifts(): Storyboard {
  const blushHex = '#CB5F5C';
  const cheekbone: Curve = [
    [50, 40],
    [63, 33],
    [75, 22],
  ];
  const lowerEdge: Curve = [
    [46, 56],
    [62, 52],
    [76, 40],
  ];
  const highPoint = sampleCurve(cheekbone, 3, 0.4, 0.7);
  return {
    subject: createSubject('medium', 'pulled-back'),
    backdropHex: '#E9C6B6',
    shots: {
      'Find your cheekbone': {
        tool: 'indexFinger',
        handleAngle: 30,
        mirror: 'simultaneous',
        strokes: repeatStrokes(3, createGlides([...cheekbone, [85, 10]])),
      },
      'Place three dots': {
        closeUp: 'cheek',
        tool: 'indexFinger',
        handleAngle: 30,
        strokes: createTaps(cheekbone, 0.3),
        layers: { blush: paintDots(cheekbone, 3.4, blushHex) },
      },
      'Blend up and out': {
        closeUp: 'cheek',
        tool: 'cheekBrush',
        productHex: blushHex,
        strokes: repeatStrokes(3, createTapsAlong(cheekbone, 4)),
        layers: {
          blush: paintBand(cheekbone, 23, blushHex, 0.38),
          edge: paintBand(lowerEdge, 10, blushHex, 0.3),
        },
      },
      'Soften the lower edge': {
        closeUp: 'cheek',
        tool: 'sponge',
        handleAngle: 24,
        strokes: repeatStrokes(2, createTapsAlong(lowerEdge, 4)),
        layers: { edge: [] },
      },
      'Build the high point': {
        closeUp: 'cheeks',
        tool: 'cheekBrush',
        productHex: blushHex,
        mirror: 'sequential',
        strokes: [createCircles(highPoint, 4, 4)],
        layers: { highPoint: paintBand(highPoint, 20, blushHex, 0.2) },
      },
      'Add a touch of light': createHighlightShot('#FFEFD9'),
    },
  };
}

export function createSculptWithShadowAndLight(): Storyboard {
  const subject = createSubject('tan', 'sleek-bun');
  const contourHex = mixColors(subject.tones.shadow, '#4A342C', 0.35);
  const hollow: Curve = [
    [83, 43],
    [73, 55],
    [60, 64],
  ];
  const temple: Curve = [
    [52, -68],
    [64, -54],
    [72, -38],
  ];
  const jaw: Curve = [
    [71, 96],
    [59, 113],
    [44, 126],
  ];
  const centerPoints: Curve = [
    [30, 22],
    [44, 25],
    [0, -40],
    [0, 126],
  ];
  const paintShadow = (route: Curve): SceneNode =>
    clipNodes(subject.chart.headPath, paintBand(route, 20, contourHex, 0.38));
  const stickShot = { tool: 'stick', productHex: contourHex, mirror: 'sequential' } as const;
  return {
    subject,
    backdropHex: '#CDB9A3',
    shots: {
      'Mark under the cheekbone': {
        ...stickShot,
        closeUp: 'cheeks',
        strokes: createGlides(hollow),
        layers: { hollow: paintSmear(hollow, 7, contourHex) },
      },
      'Mark temples and jaw': {
        ...stickShot,
        strokes: createGlides(temple, jaw),
        layers: { edges: [temple, jaw].flatMap((route) => paintSmear(route, 7, contourHex)) },
      },
      'Blend the cheeks upward': {
        closeUp: 'cheek',
        tool: 'cheekBrush',
        productHex: contourHex,
        strokes: [
          createCircles(
            [
              [60, 62],
              [72, 53],
              [82, 40],
            ],
            4,
            7,
          ),
        ],
        layers: { hollow: [paintShadow(hollow)] },
      },
      'Melt the edges': {
        tool: 'sponge',
        mirror: 'sequential',
        strokes: [temple, jaw].flatMap((route) => createTapsAlong(route, 3)),
        layers: { edges: [temple, jaw].map(paintShadow) },
      },
      'Bring the center forward': createDabShot(centerPoints, {
        center: mirrorNodes(paintSoftSpots(centerPoints, 22, subject.tones.light, 0.36)),
      }),
      'Light the high points': createHighlightShot('#FBDDB0'),
    },
  };
}

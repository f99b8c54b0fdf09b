import { mirrorPoint, type Curve } from '@tonelle/engine/face-chart/curves';
import { paintZone } from '../paints/makeup';
import { paintBand, paintDots, paintSoftSpots } from '../paints/shapes';
import {
  CREAM_HEX,
  paintBlemishes,
  paintDroplets,
  paintFilm,
  paintFoam,
  paintPatches,
  paintSheen,
} from '../paints/skincare';
import { ROUTES, TARGETS } from '../routes';
import { createSubject, type Storyboard } from '../storyboard';
import { createGlide, createGlides, createPresses, createTapsAlong, repeatStrokes } from '../strokes';
import { createCleanseShot, createDabShot, createPressShot, createSpreadShot } from './common-shots';
import { createLipBalmShot } from './lips';

const OIL_HEX = '#F7D58C';

export function createEveningCleanse(): Storyboard {
  const subject = createSubject('tan', 'pulled-back');
  return {
    subject,
    backdropHex: '#B9B3C9',
    initialLayers: {
      blush: paintZone(subject, { zone: 'blush', hex: '#B9504E', intensity: 'medium' }),
      shadow: paintZone(subject, { zone: 'lids', hex: '#5B3446', intensity: 'bold' }),
      liner: paintZone(subject, { zone: 'liner', technique: 'winged', hex: '#17100E', intensity: 'medium' }),
    },
    shots: {
      'Melt the day off': createCleanseShot({
        blush: [],
        film: paintFilm(OIL_HEX, 0.22),
        sheen: paintSheen(0.5),
      }),
      'Loosen eye makeup': {
        closeUp: 'eyes',
        tool: 'cottonPad',
        handleAngle: 30,
        mirror: 'simultaneous',
        strokes: [
          ...createPresses([[43, -4]]),
          createGlide(
            [
              [43, -4],
              [44, 12],
              [47, 32],
            ],
            0.9,
          ),
        ],
        layers: { shadow: [], liner: [] },
      },
      'Lift it away': createSpreadShot('cloth', { film: [], sheen: [] }),
      'Cleanse a second time': createCleanseShot({ film: paintFoam() }),
      'Rinse and pat dry': {
        ...createPressShot('cloth', { film: [], sheen: paintSheen(0.15) }),
        setupLayers: { film: paintDroplets() },
      },
      'Seal with moisturizer': {
        ...createSpreadShot('fingers', { film: [], sheen: paintSheen(0.45) }),
        setupLayers: { film: paintDots(TARGETS.face, 5, CREAM_HEX) },
      },
    },
  };
}

export function createSunscreenToEveryEdge(): Storyboard {
  const subject = createSubject('fair', 'pulled-back');
  const neckRoutes: Curve[] = [
    [
      [16, 156],
      [15, 184],
      [18, 212],
    ],
    [
      [38, 146],
      [36, 178],
      [46, 210],
    ],
  ];
  return {
    subject,
    backdropHex: '#EBD3A0',
    shots: {
      'Measure and dot': createDabShot(TARGETS.face, { film: paintDots(TARGETS.face, 5.5, CREAM_HEX) }),
      'Spread the first coat': createSpreadShot('fingers', { film: paintFilm(CREAM_HEX, 0.3) }),
      'Trace the edges': {
        tool: 'indexFinger',
        mirror: 'simultaneous',
        strokes: repeatStrokes(2, [createGlide(ROUTES.hairline, 2.5)]),
        layers: { edges: paintBand(ROUTES.hairline, 9, CREAM_HEX, 0.5) },
      },
      'Cover the neck': {
        view: 'lowerFace',
        tool: 'fingers',
        handleAngle: 64,
        mirror: 'simultaneous',
        strokes: repeatStrokes(2, createGlides(...neckRoutes)),
        layers: { neck: neckRoutes.flatMap((route) => paintBand(route, 16, CREAM_HEX, 0.25)) },
      },
      'Press on a second coat': createPressShot(
        'fingers',
        { film: paintFilm(CREAM_HEX, 0.1), edges: [], neck: [], sheen: paintSheen(0.55) },
        [[26, -62], ...TARGETS.cheeks, [12, 28]],
      ),
      'Finish with your lips': createLipBalmShot(subject),
    },
  };
}

export function createHydrationInLayers(): Storyboard {
  return {
    subject: createSubject('very_deep', 'pulled-back'),
    backdropHex: '#B7CDD6',
    initialLayers: { water: paintDroplets() },
    shots: {
      'Start slightly damp': createPressShot('cloth', { water: [], sheen: paintSheen(0.08) }),
      'Press in toner': createPressShot('fingers', { sheen: paintSheen(0.18) }),
      'Smooth on serum': {
        ...createSpreadShot('fingers', { water: [], sheen: paintSheen(0.26) }),
        setupLayers: { water: paintDots(TARGETS.face, 3.4, '#C9B6AC') },
      },
      'Tap around the eyes': {
        closeUp: 'eyes',
        tool: 'ringFinger',
        handleAngle: 20,
        mirror: 'simultaneous',
        strokes: repeatStrokes(2, createTapsAlong(ROUTES.underEye, 5)),
        layers: { underEye: paintBand(ROUTES.underEye, 8, CREAM_HEX, 0.1) },
      },
      'Seal with cream': {
        ...createSpreadShot('fingers', { cream: [], sheen: paintSheen(0.34) }),
        setupLayers: { cream: paintDots(TARGETS.face, 5, CREAM_HEX) },
      },
      'Add oil where you need it': {
        ...createPressShot('fingers', { oil: paintBand(TARGETS.cheeks, 22, OIL_HEX, 0.22) }, [
          ...TARGETS.cheeks,
          ...TARGETS.cheeks,
        ]),
        closeUp: 'cheeks',
      },
    },
  };
}

export function createCalmNightForBreakouts(): Storyboard {
  const blemishHex = '#C75F55';
  const openSpots: Curve = [
    [56, 62],
    [-50, 48],
    [-26, 120],
  ];
  const smallSpots: Curve = [
    [-20, -58],
    [8, -48],
    [30, -68],
    [12, 128],
  ];
  const foreheadRoute = [...ROUTES.forehead.map(mirrorPoint).reverse(), ...ROUTES.forehead].slice(1, -1);
  const chinRoute: Curve = [
    [-6, 128],
    [10, 128],
    [26, 122],
  ];
  return {
    subject: createSubject('light', 'pulled-back'),
    backdropHex: '#BFD0BC',
    initialLayers: {
      spots: [...paintBlemishes(openSpots, blemishHex), ...paintSoftSpots(smallSpots, 4, blemishHex, 0.6)],
    },
    shots: {
      'Wash with your fingertips': createCleanseShot({ film: paintFoam() }),
      'Rinse and dry fully': {
        ...createPressShot('cloth', { film: [] }),
        setupLayers: { film: paintDroplets() },
      },
      'Patch the open spots': {
        closeUp: 'cheeks',
        tool: 'indexFinger',
        handleAngle: 24,
        strokes: createPresses(openSpots),
        layers: { patches: paintPatches(openSpots) },
      },
      'Treat the whole zone': {
        tool: 'cottonPad',
        strokes: createGlides(foreheadRoute, ROUTES.nose, chinRoute),
        layers: {
          film: [foreheadRoute, ROUTES.nose, chinRoute].flatMap((route) =>
            paintBand(route, 14, CREAM_HEX, 0.2),
          ),
        },
      },
      'Moisturize anyway': createPressShot('fingers', { film: [], sheen: paintSheen(0.5) }, [
        [26, -62],
        [66, 30],
        [52, 92],
        [10, 130],
      ]),
    },
  };
}

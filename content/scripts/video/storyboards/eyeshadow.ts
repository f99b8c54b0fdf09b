import { getLidPoint, getLidRoute, paintTaperedLine, paintZone } from '../paints/makeup';
import { paintBand } from '../paints/shapes';
import { createSubject, type Storyboard } from '../storyboard';
import { createCircles, createGlide, createSweep, createTaps, repeatStrokes } from '../strokes';
import {
  createCornerShot,
  createCreaseShot,
  createEyePrimerShot,
  createLidShot,
  createMascaraShot,
} from './common-shots';

export function createThreeShadeDaytimeEye(): Storyboard {
  const subject = createSubject('very_fair', 'long-bob', '#8A7258');
  const border = getLidRoute(subject.eye, 1.25, 0.2, 0.95);
  return {
    subject,
    backdropHex: '#C3C8D6',
    shots: {
      'Prime the lid': createEyePrimerShot(subject, 'indexFinger'),
      'Press on the light shade': createLidShot(subject, '#E6BDB6', 'satin'),
      'Sweep the crease': createCreaseShot(subject, '#A67F7C'),
      'Deepen the outer corner': createCornerShot(subject, 'outer', '#8A6866'),
      'Blur the border': {
        closeUp: 'eye',
        tool: 'blendingBrush',
        strokes: [createCircles(border, 2.2, 8)],
        layers: { crease: paintBand(getLidRoute(subject.eye, 1.05, 0.15, 1), 13, '#A67F7C', 0.48) },
      },
      'Comb on mascara': createMascaraShot(subject, 'medium'),
    },
  };
}

export function createBronzeSmokyEye(): Storyboard {
  const subject = createSubject('tan', 'headscarf');
  const pencilHex = '#38221A';
  const lashRoute = getLidRoute(subject.eye, 0.14, 0.02, 1);
  const smudgeRoute = getLidRoute(subject.eye, 0.3, 0.12, 0.95);
  return {
    subject,
    backdropHex: '#7C5540',
    // Declared first so that the bronze is painted under the smudged pencil.
    initialLayers: { crease: [], lid: [] },
    shots: {
      'Lay down the pencil': {
        closeUp: 'eye',
        tool: 'pencil',
        productHex: pencilHex,
        strokes: [createGlide(lashRoute, 4)],
        layers: { pencil: paintTaperedLine(lashRoute, [0.8, 2.8, 3.6, 3.8, 3.8, 3.6, 2], pencilHex, 0.92) },
      },
      'Smudge it upward': {
        closeUp: 'eye',
        tool: 'detailBrush',
        productHex: pencilHex,
        strokes: [createSweep(smudgeRoute, 8)],
        layers: {
          pencil: [
            ...paintBand(smudgeRoute, 7, pencilHex, 0.5),
            ...paintBand(lashRoute, 3.5, pencilHex, 0.7),
          ],
        },
      },
      'Press on the bronze': createLidShot(subject, '#9C6230', 'shimmer'),
      'Warm the crease': createCreaseShot(subject, '#834424'),
      'Anchor the outer corner': createCornerShot(subject, 'outer', '#33201A'),
      'Load the lashes': createMascaraShot(subject, 'bold'),
    },
  };
}

export function createJewelHaloEye(): Storyboard {
  const subject = createSubject('deep', 'box-braids');
  const { eye, tones } = subject;
  const plumHex = '#4E1B4C';
  const bridge = getLidRoute(eye, 0.95);
  const centerTaps = createTaps(
    [0.5, 0.42, 0.58].map((position) => getLidPoint(eye, position, 0.42)),
    0.3,
  );
  return {
    subject,
    backdropHex: '#B79BB4',
    shots: {
      'Wash the crease': createCreaseShot(subject, '#A04A5E'),
      'Build the outer corner': createCornerShot(subject, 'outer', plumHex),
      'Mirror it inside': createCornerShot(subject, 'inner', plumHex),
      'Bridge the two': {
        closeUp: 'eye',
        tool: 'detailBrush',
        productHex: plumHex,
        strokes: [createSweep(bridge, 7)],
        layers: { bridge: paintBand(bridge, 5.5, plumHex, 0.7) },
      },
      'Clear the center': {
        closeUp: 'eye',
        tool: 'shaderBrush',
        productHex: tones.light,
        strokes: repeatStrokes(3, centerTaps),
        layers: {
          center: paintZone(subject, {
            zone: 'lids',
            technique: 'halo',
            hex: tones.light,
            intensity: 'bold',
          }),
        },
      },
      'Press in the light': {
        closeUp: 'eye',
        tool: 'indexFinger',
        strokes: repeatStrokes(2, centerTaps),
        layers: {
          center: paintZone(subject, {
            zone: 'lids',
            technique: 'halo',
            hex: '#C8983F',
            intensity: 'medium',
            finish: 'shimmer',
          }),
        },
      },
    },
  };
}

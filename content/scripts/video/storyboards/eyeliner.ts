import {
  getCurvePoint,
  joinCurves,
  projectPoint,
  sampleCurve,
  translatePoint,
} from '@tonelle/engine/face-chart/curves';
import { fillPath } from '@tonelle/engine/face-chart/scene';
import { paintTaperedLine } from '../paints/makeup';
import { mirrorNodes, paintBand, paintDots, paintLine } from '../paints/shapes';
import { createSubject, type Storyboard } from '../storyboard';
import { createGlide, createGlides, createPresses, createSweep, createTaps, repeatStrokes } from '../strokes';
import { createEyePrimerShot } from './common-shots';

export function createWingInFiveStrokes(): Storyboard {
  const subject = createSubject('light', 'sleek-bun');
  const { lashLine, outerCorner } = subject.eye;
  const inkHex = '#15100F';
  const tip = projectPoint(outerCorner, -38, 11);
  const upperEdge = lashLine.map((point, index) => translatePoint(point, 0, -0.5 - index * 0.3));
  const returnLine = [tip, translatePoint(outerCorner, -3, -2.6), getCurvePoint(upperEdge, 0.62)];
  const underside = [translatePoint(outerCorner, 0, 2.6), translatePoint(tip, 4, 0.4)];
  const wingPath = joinCurves(sampleCurve(lashLine, 4, 0.62, 1), [outerCorner, tip], returnLine);
  const penShot = { closeUp: 'eye', tool: 'linerPen', productHex: inkHex } as const;
  return {
    subject,
    backdropHex: '#B4BFD0',
    shots: {
      'Give it a dry base': createEyePrimerShot(subject, 'indexFinger'),
      'Set the angle': {
        ...penShot,
        strokes: [createGlide([outerCorner, tip], 2)],
        layers: { angle: paintTaperedLine([outerCorner, tip], [1.1, 0.9, 0.4], inkHex) },
      },
      'Close the triangle': {
        ...penShot,
        strokes: [createGlide(returnLine, 2)],
        layers: { triangle: paintLine(returnLine, 0.7, inkHex) },
      },
      'Line the lashes': {
        ...penShot,
        strokes: createGlides(sampleCurve(upperEdge, 4, 0, 0.45), sampleCurve(upperEdge, 4, 0.5, 0.9)),
        layers: {
          line: paintTaperedLine(sampleCurve(upperEdge, 6, 0, 0.8), [0.3, 0.9, 1.4, 1.9, 2.4, 2.6], inkHex),
        },
      },
      'Fill the wing': {
        ...penShot,
        strokes: [createSweep([getCurvePoint(upperEdge, 0.72), translatePoint(outerCorner, 0, -2), tip], 5)],
        layers: { wing: mirrorNodes([fillPath(wingPath, inkHex)]) },
      },
      'Sharpen the edge': {
        closeUp: 'eye',
        tool: 'swab',
        strokes: repeatStrokes(2, createGlides(underside)),
        setupLayers: {
          smudge: paintBand([translatePoint(outerCorner, 1, 1), translatePoint(tip, 0, 2)], 2.6, inkHex, 0.4),
        },
        layers: { smudge: [] },
      },
    },
  };
}

export function createFloatingGraphicLiner(): Storyboard {
  const subject = createSubject('very_deep', 'rounded-afro');
  const { lashLine, crease, innerCorner, outerCorner } = subject.eye;
  const linerHex = '#4C8DFF';
  const accentHex = '#FFD24A';
  const tip = projectPoint(outerCorner, -36, 13);
  const dots = sampleCurve(crease, 5, 0.92, 0.12).map((point, index) =>
    translatePoint(point, 0, index === 0 ? -6 : -4),
  );
  const arc = [tip, ...dots];
  const arcWidths = [0.8, 1.7, 1.9, 1.9, 1.9, 1.8, 1.5, 1, 0.2];
  const wing = [...sampleCurve(lashLine, 3, 0.5, 1).map((point) => translatePoint(point, 0, -1.6)), tip];
  const penShot = { closeUp: 'eye', tool: 'linerPen', productHex: linerHex } as const;
  return {
    subject,
    backdropHex: '#E8C15F',
    shots: {
      'Mattify the lid': createEyePrimerShot(subject, 'shaderBrush'),
      'Dot the route': {
        ...penShot,
        strokes: createTaps(dots, 0.3),
        layers: { dots: paintDots(dots, 0.8, linerHex) },
      },
      'Draw the wing': {
        ...penShot,
        strokes: [createGlide(wing, 3)],
        layers: { wing: paintTaperedLine(wing, [0.3, 1.6, 2.2, 2.6, 2.4, 1.7, 0.7], linerHex) },
      },
      'Join the dots': {
        ...penShot,
        strokes: [createGlide(arc, 4)],
        layers: { dots: [], arc: paintTaperedLine(arc, arcWidths, linerHex, 0.55) },
      },
      'Go over it once': {
        ...penShot,
        strokes: [createGlide(arc, 4)],
        layers: { arc: paintTaperedLine(arc, arcWidths, linerHex) },
      },
      'Add an accent': {
        ...penShot,
        productHex: accentHex,
        handleAngle: 20,
        strokes: createPresses([translatePoint(innerCorner, -3, -1)]),
        layers: { accent: paintDots([translatePoint(innerCorner, -3, -1)], 1.8, accentHex) },
      },
    },
  };
}

import { translatePoint, type Curve } from '@tonelle/engine/face-chart/curves';
import { getLidPoint, getLidRoute, paintLidSection, paintZone } from '../paints/makeup';
import { paintBand } from '../paints/shapes';
import { ROUTES, TARGETS } from '../routes';
import type { Layers, Shot, Subject } from '../storyboard';
import {
  createCircles,
  createGlide,
  createGlides,
  createPresses,
  createSweep,
  createTaps,
  createTapsAlong,
  repeatStrokes,
} from '../strokes';
import type { ToolName } from '../tools/tools';

/** Bare hands work on both halves at once, and a held tool on one half after the other. */
function getMirrorMode(tool: ToolName): Shot['mirror'] {
  return tool === 'fingers' ? 'simultaneous' : 'sequential';
}

/** Strokes over forehead, cheeks and chin, from the center outward. */
export function createSpreadShot(tool: ToolName, layers: Layers): Shot {
  const strokes = createGlides(ROUTES.forehead, ROUTES.cheek, ROUTES.chin);
  return { tool, mirror: getMirrorMode(tool), strokes, layers };
}

export function createPressShot(tool: ToolName, layers: Layers, points: Curve = TARGETS.face): Shot {
  return { tool, mirror: getMirrorMode(tool), strokes: createPresses(points), layers };
}

export function createDabShot(points: Curve, layers: Layers): Shot {
  return {
    tool: 'indexFinger',
    handleAngle: 36,
    mirror: 'sequential',
    strokes: createTaps(points, 0.3),
    layers,
  };
}

export function createCleanseShot(layers: Layers): Shot {
  const strokes = [ROUTES.chin, ROUTES.cheek, ROUTES.forehead].map((route) => createCircles(route, 7, 3));
  return { tool: 'fingers', mirror: 'simultaneous', strokes, layers };
}

export function createEyePrimerShot({ eye, tones }: Subject, tool: ToolName): Shot {
  return {
    closeUp: 'eye',
    tool,
    strokes: [0.4, 1.2].flatMap((height) => createTapsAlong(getLidRoute(eye, height), 5)),
    layers: { primer: paintBand(getLidRoute(eye, 0.75), 13, tones.light, 0.6) },
  };
}

export function createLidShot(subject: Subject, hex: string, finish: 'satin' | 'shimmer'): Shot {
  return {
    closeUp: 'eye',
    tool: 'shaderBrush',
    productHex: hex,
    strokes: repeatStrokes(2, createTapsAlong(getLidRoute(subject.eye, 0.45), 5)),
    layers: { lid: paintZone(subject, { zone: 'lids', hex, intensity: 'bold', finish }) },
  };
}

export function createCreaseShot({ eye }: Subject, hex: string): Shot {
  const route = getLidRoute(eye, 1, 0.15, 1);
  return {
    closeUp: 'eye',
    tool: 'blendingBrush',
    productHex: hex,
    strokes: [createSweep(route, 8)],
    layers: { crease: paintBand(route, 9, hex, 0.65) },
  };
}

export function createCornerShot({ eye }: Subject, corner: 'inner' | 'outer', hex: string): Shot {
  const position = corner === 'outer' ? 0.88 : 0.14;
  return {
    closeUp: 'eye',
    tool: 'blendingBrush',
    productHex: hex,
    strokes: [createCircles(getLidRoute(eye, 0.5, position + 0.04, position - 0.04), 2.4, 7)],
    layers: { [corner]: paintLidSection(eye, position, corner === 'outer' ? 22 : 16, hex, 0.85) },
  };
}

export function createMascaraShot(subject: Subject, intensity: 'medium' | 'bold'): Shot {
  const hex = '#17100E';
  const strokes = [0.4, 0.6, 0.8].map((position) => {
    const root = getLidPoint(subject.eye, position, 0);
    return createGlide(
      [root, translatePoint(root, position, 6), translatePoint(root, position * 6, 12)],
      0.6,
    );
  });
  return {
    closeUp: 'eye',
    tool: 'wand',
    productHex: hex,
    handleAngle: 94,
    strokes: repeatStrokes(2, strokes),
    layers: { mascara: paintZone(subject, { zone: 'lashes', hex, intensity }) },
  };
}

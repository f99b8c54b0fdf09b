import type { Point } from '@tonelle/engine/schemas/primitives';
import type { FacePhoto } from '../../face-photo';
import { getPolygon } from '../../landmarks/landmark';
import { measurePixelsPerMm } from '../patch';
import type { Outline } from '../regions';
import { paintMarks, scatterPoints, tracePath, type Brush } from './paint-marks';

// Anatomical areas, deliberately drawn apart from the outlines that the analyzer measures.
const CHEEKS: Outline[] = [
  [116, 111, 229, 121, 126, 203, 216, 214, 192, 147],
  [345, 340, 449, 350, 355, 423, 436, 434, 416, 376],
];
const NOSE: Outline = [168, 465, 437, 279, 275, 45, 49, 217, 245];
const FOREHEAD: Outline = [103, 67, 10, 297, 332, 333, 336, 107, 104];
const BEARD: Outline = [137, 50, 206, 164, 426, 280, 366, 397, 378, 152, 149, 172];
const FACE_COVERING: Outline = [137, 123, 101, 197, 330, 352, 366, 397, 152, 172];
const UNDER_EYE_CURVES: Outline[] = [
  [31, 228, 229, 230, 231, 232],
  [261, 448, 449, 450, 451, 452],
];
const FOREHEAD_CURVE: Outline = [104, 69, 108, 151, 337, 299, 333];
const FRAME_CURVES: Outline[] = [
  [193, 55, 52, 46, 143, 117, 101, 47, 188, 193, 417],
  [417, 285, 282, 276, 372, 346, 330, 277, 412, 417],
];

function scaleAbsorption([red, green, blue]: Brush['absorption'], strength: number): Brush['absorption'] {
  return [red * strength, green * strength, blue * strength];
}

function traceCurve(face: FacePhoto, curve: Outline, offsetMm = 0): Point[] {
  const offset = offsetMm * measurePixelsPerMm(face.landmarks);
  return tracePath(getPolygon(face.landmarks, curve).map(([x, y]) => [x, y + offset]));
}

function traceStrands(face: FacePhoto, roots: readonly Point[], lengthMm: number): Point[] {
  const length = lengthMm * measurePixelsPerMm(face.landmarks);
  return roots.flatMap(([x, y]) =>
    tracePath([
      [x, y],
      [x + 0.1 * length, y + length],
    ]),
  );
}

/** For every painter, a `strength` of 0 changes nothing and 1 is clearly visible. */
export function paintLines(face: FacePhoto, strength: number): FacePhoto {
  const centers = [
    ...UNDER_EYE_CURVES.flatMap((curve) => [1, 3.5].flatMap((offsetMm) => traceCurve(face, curve, offsetMm))),
    ...[-6, 0, 6].flatMap((offsetMm) => traceCurve(face, FOREHEAD_CURVE, offsetMm)),
  ];
  return paintMarks(face, centers, {
    radiusMm: 0.35,
    absorption: scaleAbsorption([0.12, 0.12, 0.12], strength),
  });
}

export function paintPores(face: FacePhoto, strength: number, seed?: number): FacePhoto {
  const centers = scatterPoints(face, [NOSE, ...CHEEKS], 20, seed);
  return paintMarks(face, centers, {
    radiusMm: 0.35,
    absorption: scaleAbsorption([0.25, 0.25, 0.25], strength),
  });
}

export function paintRoughness(face: FacePhoto, strength: number, seed?: number): FacePhoto {
  const centers = scatterPoints(face, CHEEKS, 15, seed);
  return paintMarks(face, centers, {
    radiusMm: 1,
    absorption: scaleAbsorption([0.06, 0.06, 0.06], strength),
  });
}

export function paintFreckles(face: FacePhoto, strength = 1, seed?: number): FacePhoto {
  const centers = scatterPoints(face, [NOSE, ...CHEEKS], 5, seed);
  return paintMarks(face, centers, {
    radiusMm: 0.9,
    absorption: scaleAbsorption([0.11, 0.17, 0.24], strength),
  });
}

export function paintMoles(face: FacePhoto, seed?: number): FacePhoto {
  const centers = scatterPoints(face, [FOREHEAD, ...CHEEKS], 0.25, seed);
  return paintMarks(face, centers, { radiusMm: 1.5, featherMm: 0.7, absorption: [0.5, 0.6, 0.65] });
}

export function paintBreakouts(face: FacePhoto, countPerCm2 = 0.9): FacePhoto {
  const centers = scatterPoints(face, [FOREHEAD, ...CHEEKS], countPerCm2);
  return paintMarks(face, centers, { radiusMm: 1.7, absorption: [0, 0.2, 0.16] });
}

export function paintRedness(face: FacePhoto): FacePhoto {
  const centers = scatterPoints(face, [NOSE, ...CHEEKS], 8);
  return paintMarks(face, centers, { radiusMm: 5, absorption: [-0.03, 0.17, 0.13] });
}

export function paintBlotches(face: FacePhoto): FacePhoto {
  const centers = getPolygon(face.landmarks, [108, 337, 50, 280]);
  return paintMarks(face, centers, { radiusMm: 9, absorption: [0.12, 0.21, 0.3] });
}

export function paintDarkCircles(face: FacePhoto): FacePhoto {
  const centers = UNDER_EYE_CURVES.flatMap((curve) => traceCurve(face, curve, 1));
  return paintMarks(face, centers, { radiusMm: 6, absorption: [0.22, 0.22, 0.18] });
}

export function paintShine(face: FacePhoto): FacePhoto {
  const centers = getPolygon(face.landmarks, [151, 195, 5, 101, 330]);
  return paintMarks(face, centers, { radiusMm: 5, featherMm: 9, absorption: [-0.15, -0.25, -0.35] });
}

/** A `darkness` of 0.8 is dark hair, and 0.2 is hair close to the skin's own color. */
export function paintFringe(face: FacePhoto, darkness = 0.8, seed?: number): FacePhoto {
  const centers = traceStrands(face, scatterPoints(face, [FOREHEAD], 4, seed), -35);
  return paintMarks(face, centers, { radiusMm: 0.5, absorption: scaleAbsorption([0.9, 1, 1.1], darkness) });
}

export function paintBeard(face: FacePhoto, seed?: number): FacePhoto {
  const centers = traceStrands(face, scatterPoints(face, [BEARD], 50, seed), 5);
  return paintMarks(face, centers, { radiusMm: 0.3, absorption: [0.75, 0.75, 0.75] });
}

export function paintGlasses(face: FacePhoto): FacePhoto {
  const centers = FRAME_CURVES.flatMap((curve) => traceCurve(face, curve));
  return paintMarks(face, centers, { radiusMm: 1.2, featherMm: 0.4, absorption: [0.8, 0.8, 0.8] });
}

export function paintFaceCovering(face: FacePhoto): FacePhoto {
  const centers = scatterPoints(face, [FACE_COVERING], 20);
  return paintMarks(face, centers, { radiusMm: 3, featherMm: 0.4, absorption: [0.8, 0.7, 0.5] });
}

/** Marks and occluders that are no change in the skin's condition. */
export const NON_SKIN_PAINTERS: Record<string, (face: FacePhoto, seed?: number) => FacePhoto> = {
  freckles: (face, seed) => paintFreckles(face, 1, seed),
  'faint freckles': (face, seed) => paintFreckles(face, 0.5, seed),
  moles: paintMoles,
  beard: paintBeard,
  glasses: paintGlasses,
  'dark fringe': (face, seed) => paintFringe(face, 0.8, seed),
  'fair fringe': (face, seed) => paintFringe(face, 0.2, seed),
};

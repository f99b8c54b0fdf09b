import { createBareChart, type BareChart, type ChartFace } from '@tonelle/engine/face-chart/face-chart';
import { createEyeGeometry, type EyeGeometry } from '@tonelle/engine/face-chart/features/eye-geometry';
import { REFERENCE_FACES } from '@tonelle/engine/face-chart/reference-faces';
import type { SceneNode } from '@tonelle/engine/face-chart/scene';
import { createFaceTones, stylizeColoring, type FaceTones } from '@tonelle/engine/face-chart/tones';
import type { SkinDepth } from '@tonelle/engine/schemas/vocabulary';
import type { Stroke } from './strokes';
import type { ToolName } from './tools/tools';
import type { ViewName } from './views';

/** Named drawings on the skin, painted in insertion order under the facial features. */
export type Layers = Record<string, SceneNode[]>;

/** The animation of one lesson step. */
export interface Shot {
  /** The default is `face`. */
  view?: ViewName;
  /** A view that the camera zooms to for the strokes, and leaves to show the result. */
  closeUp?: ViewName;
  tool: ToolName;
  /** The color on the tool's tip. */
  productHex?: string;
  /** Degrees from straight down to the tool's handle, toward the outside of the face. */
  handleAngle?: number;
  /** Repeats the strokes mirrored, at the same time or afterward. */
  mirror?: 'simultaneous' | 'sequential';
  strokes: Stroke[];
  /** Changes that precede the strokes, such as water left by rinsing. */
  setupLayers?: Layers;
  /** The step's result. It replaces earlier layers of the same name, so an empty list removes one. */
  layers?: Layers;
}

/** The face in a video. */
export interface Subject {
  chart: BareChart;
  tones: FaceTones;
  eye: EyeGeometry;
}

export interface Storyboard {
  subject: Subject;
  backdropHex: string;
  initialLayers?: Layers;
  /** Keyed by the title of the lesson step, in step order. */
  shots: Record<string, Shot>;
}

export function createSubject(
  skinDepth: SkinDepth,
  hairStyle: ChartFace['hairStyle'],
  hairHex?: string,
): Subject {
  const face = REFERENCE_FACES[skinDepth];
  const coloring = { ...face.coloring, hairHex: hairHex ?? face.coloring.hairHex };
  const chart = createBareChart({ ...face, coloring, hairStyle });
  return {
    chart,
    tones: createFaceTones(stylizeColoring(coloring)),
    eye: createEyeGeometry(chart.geometry.right, 'closed'),
  };
}

import type { Traits } from '../members/traits';
import type { Point } from '../schemas/primitives';
import type { Coloring } from '../schemas/scan';
import type { EyeShape, FaceShape } from '../schemas/vocabulary';
import type { Curve } from './curves';
import { drawEar, drawNeckAndShoulders } from './features/body';
import { drawBrow } from './features/brows';
import { createEyeGeometry } from './features/eye-geometry';
import { drawEyeball, drawEyelid, drawLashLine } from './features/eyes';
import { createHeadPath, drawHead, drawNostril } from './features/head';
import { drawLipColor, drawLipShading } from './features/lips';
import { createChartGeometry, drawBothHalves } from './geometry';
import { drawArrow, drawZoneMark, selectGuideColor } from './guides';
import { drawHair, type ChartHairStyle } from './hair/draw-hair';
import type { MakeupLayer, MakeupSurface, ZoneTarget } from './makeup/layer';
import { paintLayers } from './makeup/paint-layers';
import { clipNodes, type Scene, type SceneNode, type ViewBox } from './scene';
import { createFaceTones, removeHairSheen, stylizeColoring } from './tones';

/** Crops in chart coordinates. `bust` holds every hairstyle; `bust` and `face` are 4:5. */
export const CHART_VIEW_BOXES = {
  bust: { x: -170, y: -190, width: 340, height: 425 },
  face: { x: -140, y: -156, width: 280, height: 350 },
  eyes: { x: -88, y: -52, width: 176, height: 88 },
} satisfies Record<string, ViewBox>;

const BARE_BROW_OPACITY = 0.78;

/** Whose face is drawn. */
export interface ChartFace {
  /** The 468 face mesh points, at any scale and roll. */
  landmarks: readonly Point[];
  coloring: Coloring;
  faceShape: FaceShape;
  eyeShape: EyeShape;
  hairStyle: ChartHairStyle;
}

interface BareChartOptions {
  /** The default is `closed`, which shows the whole lid and avoids a fixed stare. */
  eyes?: 'open' | 'closed';
  /** Draws `coloring` as given, without the brightening that suits an illustration. */
  hasExactColoring?: boolean;
}

export interface ChartOverlay {
  layers?: readonly MakeupLayer[];
  /** Outlined with dots. */
  markedZone?: ZoneTarget;
  /** In chart coordinates. */
  arrows?: readonly Curve[];
  /** The default is `CHART_VIEW_BOXES.bust`. */
  viewBox?: ViewBox;
}

export type FaceChartOptions = BareChartOptions & ChartOverlay;

/** A face without makeup. It is the costly part of a chart, so lists and videos create it once. */
export interface BareChart extends MakeupSurface {
  headPath: string;
  guideHex: string;
  skinNodes: SceneNode[];
  featureNodes: SceneNode[];
  frontHairNodes: SceneNode[];
}

/** Returns the member's own face, with the hair out of the way, covered or absent as in their scan. */
export function getMemberFace({ landmarks, coloring, faceShape, eyeShape, scan }: Traits): ChartFace {
  const hairStyles = {
    natural: 'pulled-back',
    dyed: 'pulled-back',
    covered: 'headscarf',
    absent: 'none',
  } as const;
  const hairHex = coloring.hairHex && removeHairSheen(coloring.hairHex);
  return {
    landmarks,
    coloring: { ...coloring, hairHex },
    faceShape,
    eyeShape,
    hairStyle: hairStyles[scan.answers.hair],
  };
}

export function createBareChart(face: ChartFace, options: BareChartOptions = {}): BareChart {
  const { eyes: eyeState = 'closed', hasExactColoring = false } = options;
  const geometry = createChartGeometry(face.landmarks);
  const coloring = hasExactColoring ? face.coloring : stylizeColoring(face.coloring);
  const tones = createFaceTones(coloring);
  const eye = createEyeGeometry(geometry.right, eyeState);
  const hair = drawHair(geometry, face.hairStyle, coloring.hairHex, tones);
  return {
    geometry,
    eyeState,
    faceShape: face.faceShape,
    eyeShape: face.eyeShape,
    headPath: createHeadPath(geometry),
    guideHex: selectGuideColor(tones.skin),
    skinNodes: [
      ...hair.behindBody,
      ...drawNeckAndShoulders(geometry, tones),
      ...hair.behindHead,
      ...drawBothHalves(geometry, (half) => drawEar(half, tones)),
      ...drawHead(geometry, tones),
      ...drawBothHalves(geometry, () => drawEyelid(eye, face.eyeShape, tones)),
      ...drawLipColor(geometry, tones),
    ],
    featureNodes: [
      ...drawLipShading(geometry, tones),
      ...drawBothHalves(geometry, (half) => [
        ...drawNostril(half, tones),
        ...drawBrow(half.curves.brow, tones.brow, BARE_BROW_OPACITY),
        ...(eye.isClosed ? [] : drawEyeball(eye, tones)),
        ...drawLashLine(eye, tones),
      ]),
    ],
    frontHairNodes: hair.front,
  };
}

export function composeChart(chart: BareChart, overlay: ChartOverlay = {}): Scene {
  const { layers = [], markedZone, arrows = [], viewBox = CHART_VIEW_BOXES.bust } = overlay;
  const makeup = paintLayers(chart, layers);
  return {
    viewBox,
    nodes: [
      ...chart.skinNodes,
      clipNodes(chart.headPath, makeup.skinNodes),
      ...chart.featureNodes,
      clipNodes(chart.headPath, makeup.lashLineNodes),
      ...chart.frontHairNodes,
      clipNodes(chart.headPath, markedZone ? drawZoneMark(chart, markedZone, chart.guideHex) : []),
      ...arrows.flatMap((arrow) => drawArrow(arrow, chart.guideHex)),
    ],
  };
}

export function createFaceChart(face: ChartFace, options: FaceChartOptions = {}): Scene {
  return composeChart(createBareChart(face, options), options);
}

import { createRange } from '@tonelle/engine/face-chart/curves';
import type { SceneNode, ViewBox } from '@tonelle/engine/face-chart/scene';
import { CHAPTER_SECONDS } from '../../src/lessons/create-lesson';
import { smoothstep } from '../materials/math';
import { drawGuides } from './guides';
import { listToolPoses } from './motion';
import { composeFace, createZoomRenderer, rasterizeNodes } from './raster/face-image';
import { crossfadeFrames, RevealCanvas, type Frame } from './raster/frame';
import { createToolSprite, drawTool } from './raster/tool-sprite';
import type { Shot, Storyboard } from './storyboard';
import { TOOLS } from './tools/tools';
import { convertToPixels, FRAMES_PER_SECOND, getPixelsPerUnit, VIEWS } from './views';

export const CHAPTER_FRAME_COUNT = CHAPTER_SECONDS * FRAMES_PER_SECOND;

const DEFAULT_HANDLE_ANGLE = 48;
const DEFAULT_PRODUCT_HEX = '#EFE3D2';
/** Keeps the trail of a thin, fast tool continuous. */
const STAMPS_PER_FRAME = 3;

/** Frame counts of the phases around the strokes. */
const PHASES = {
  zoom: 11,
  settle: 6,
  result: 12,
  reset: 6,
  /** Repeats the first frame, so a player may loop at any time in this phase without a visible cut. */
  loopMargin: 12,
};
const ENDING_FRAME_COUNT = PHASES.settle + PHASES.result + PHASES.reset + PHASES.loopMargin;

interface Chapter {
  shot: Shot;
  skinHex: string;
  beforeNodes: SceneNode[];
  afterNodes: SceneNode[];
}

function* renderCrossfade(start: Frame, end: Frame, frameCount: number): Generator<Frame> {
  for (const ratio of createRange(frameCount, 1 / frameCount, 1)) yield crossfadeFrames(start, end, ratio);
}

function* renderEnding(resultFrame: Frame, firstFrame: Frame): Generator<Frame> {
  yield* Array<Frame>(PHASES.result).fill(resultFrame);
  yield* renderCrossfade(resultFrame, firstFrame, PHASES.reset);
  yield* Array<Frame>(PHASES.loopMargin).fill(firstFrame);
}

async function* renderStrokes(
  { shot, skinHex }: Chapter,
  canvas: RevealCanvas,
  view: ViewBox,
  frameCount: number,
): AsyncGenerator<Frame> {
  const tool = TOOLS[shot.tool];
  const markup = tool.draw({ skinHex, productHex: shot.productHex ?? DEFAULT_PRODUCT_HEX });
  const sprite = await createToolSprite(markup, shot.handleAngle ?? DEFAULT_HANDLE_ANGLE, view);
  const radiusPx = tool.radius * getPixelsPerUnit(view);
  for (const progress of createRange(frameCount)) {
    const contacts = createRange(STAMPS_PER_FRAME, progress - 1 / frameCount, progress)
      .flatMap((stampProgress) => listToolPoses(shot, stampProgress))
      .filter((pose) => pose.lift === 0);
    for (const { point } of contacts) {
      canvas.stampCircle(convertToPixels(point, view), radiusPx, tool.flow / STAMPS_PER_FRAME);
    }
    const frame = new Uint8Array(canvas.frame);
    for (const pose of listToolPoses(shot, progress)) drawTool(frame, sprite, pose, view);
    yield frame;
  }
}

/** The camera is fixed, and the guides stay visible until the strokes end. */
async function* renderFixedChapter(chapter: Chapter, view: ViewBox): AsyncGenerator<Frame> {
  const guides = drawGuides(chapter.shot, view, chapter.skinHex);
  const firstFrame = await rasterizeNodes([...chapter.beforeNodes, ...guides], view);
  const resultFrame = await rasterizeNodes(chapter.afterNodes, view);
  const canvas = new RevealCanvas(firstFrame, await rasterizeNodes([...chapter.afterNodes, ...guides], view));

  yield* renderStrokes(chapter, canvas, view, CHAPTER_FRAME_COUNT - ENDING_FRAME_COUNT);
  yield* renderCrossfade(canvas.frame, resultFrame, PHASES.settle);
  yield* renderEnding(resultFrame, firstFrame);
}

/** The camera zooms in for the strokes, which erase their guides so that fine results stay visible. */
async function* renderCloseUpChapter(
  chapter: Chapter,
  wideView: ViewBox,
  view: ViewBox,
): AsyncGenerator<Frame> {
  const { shot, skinHex, beforeNodes, afterNodes } = chapter;
  const renderBefore = await createZoomRenderer(beforeNodes, wideView, view);
  const renderAfter = await createZoomRenderer(afterNodes, wideView, view);
  const guidedFrame = await rasterizeNodes([...beforeNodes, ...drawGuides(shot, view, skinHex)], view);
  const resultFrame = await rasterizeNodes(afterNodes, view);
  const canvas = new RevealCanvas(guidedFrame, resultFrame);

  for (const progress of createRange(PHASES.zoom)) yield await renderBefore(smoothstep(0, 1, progress));
  yield* renderStrokes(chapter, canvas, view, CHAPTER_FRAME_COUNT - ENDING_FRAME_COUNT - 2 * PHASES.zoom);
  yield* renderCrossfade(canvas.frame, resultFrame, PHASES.settle);
  for (const progress of createRange(PHASES.zoom)) yield await renderAfter(smoothstep(1, 0, progress));
  yield* renderEnding(await renderAfter(0), await renderBefore(0));
}

/** Yields `CHAPTER_FRAME_COUNT` frames for each shot. Each chapter starts from the result of the one before. */
export async function* renderChapters(storyboard: Storyboard): AsyncGenerator<Frame> {
  let layers = storyboard.initialLayers ?? {};
  for (const shot of Object.values(storyboard.shots)) {
    layers = { ...layers, ...shot.setupLayers };
    const beforeNodes = composeFace(storyboard, layers);
    layers = { ...layers, ...shot.layers };
    const afterNodes = composeFace(storyboard, layers);
    const chapter = { shot, skinHex: storyboard.subject.tones.skin, beforeNodes, afterNodes };
    const view = VIEWS[shot.view ?? 'face'];
    yield* shot.closeUp === undefined
      ? renderFixedChapter(chapter, view)
      : renderCloseUpChapter(chapter, view, VIEWS[shot.closeUp]);
  }
}

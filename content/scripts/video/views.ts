import type { ViewBox } from '@tonelle/engine/face-chart/scene';
import type { ImageSize, Point } from '@tonelle/engine/schemas/primitives';

export const FRAME_SIZE: ImageSize = { width: 660, height: 704 };
export const FRAMES_PER_SECOND = 24;

function createView(centerX: number, centerY: number, width: number): ViewBox {
  const height = (width * FRAME_SIZE.height) / FRAME_SIZE.width;
  return { x: centerX - width / 2, y: centerY - height / 2, width, height };
}

/** Camera framings in chart coordinates. Those from `cheeks` on lie inside `face`, so they can be close-ups. */
export const VIEWS = {
  bust: createView(0, 38, 380),
  upperFace: createView(0, -12, 260),
  lowerFace: createView(0, 84, 290),
  face: createView(0, 22, 310),
  cheeks: createView(0, 44, 220),
  eyes: createView(0, 12, 200),
  cheek: createView(48, 34, 160),
  eye: createView(46, -4, 110),
  lips: createView(0, 90, 116),
};

export type ViewName = keyof typeof VIEWS;

export function getPixelsPerUnit(view: ViewBox): number {
  return FRAME_SIZE.width / view.width;
}

export function convertToPixels([x, y]: Point, view: ViewBox): Point {
  return [(x - view.x) * getPixelsPerUnit(view), (y - view.y) * getPixelsPerUnit(view)];
}

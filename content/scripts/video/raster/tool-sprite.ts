import type { ViewBox } from '@tonelle/engine/face-chart/scene';
import type { ImageSize, Point } from '@tonelle/engine/schemas/primitives';
import sharp, { type Sharp } from 'sharp';
import type { ToolPose } from '../motion';
import { convertToPixels, FRAME_SIZE, getPixelsPerUnit } from '../views';
import { RGB_CHANNEL_COUNT, type Frame } from './frame';

const RGBA_CHANNEL_COUNT = 4;
const TRANSPARENT = '#00000000';
/** In chart units, from the contact point. */
const MAX_TOOL_LENGTH = 245;
const SHADOW_BLUR_PX = 6;
const SHADOW_MARGIN_PX = 3 * SHADOW_BLUR_PX;
const SHADOW_OPACITY = 0.3;

interface Sprite extends ImageSize {
  pixels: Uint8Array;
  /** The contact point, in sprite pixels. */
  origin: Point;
}

export interface ToolSprite {
  body: Sprite;
  shadow: Sprite;
}

async function readSprite(image: Sharp, [originX, originY]: Point): Promise<Sprite> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  const origin: Point = [originX + (info.trimOffsetLeft ?? 0), originY + (info.trimOffsetTop ?? 0)];
  return { pixels: data, width: info.width, height: info.height, origin };
}

/** Rasterizes tool `markup` once, so that a frame costs two alpha blends instead of an SVG render. */
export async function createToolSprite(
  markup: string,
  handleAngle: number,
  view: ViewBox,
): Promise<ToolSprite> {
  const scale = getPixelsPerUnit(view);
  const radiusPx = Math.round(Math.min(MAX_TOOL_LENGTH, view.height) * scale);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${2 * radiusPx}" height="${2 * radiusPx}">
    <g transform="translate(${radiusPx} ${radiusPx}) scale(${scale}) rotate(${-handleAngle})">${markup}</g></svg>`;
  const trimmedImage = sharp(Buffer.from(svg)).trim({ background: TRANSPARENT, threshold: 0 });
  const body = await readSprite(trimmedImage, [radiusPx, radiusPx]);

  const { pixels, width, height, origin } = body;
  const shadowImage = sharp(pixels, { raw: { width, height, channels: RGBA_CHANNEL_COUNT } })
    .extend({
      top: SHADOW_MARGIN_PX,
      bottom: SHADOW_MARGIN_PX,
      left: SHADOW_MARGIN_PX,
      right: SHADOW_MARGIN_PX,
      background: TRANSPARENT,
    })
    .blur(SHADOW_BLUR_PX)
    .linear([0, 0, 0], [46, 22, 12]);
  const shadow = await readSprite(shadowImage, [origin[0] + SHADOW_MARGIN_PX, origin[1] + SHADOW_MARGIN_PX]);
  return { body, shadow };
}

function blendSprite(
  frame: Frame,
  sprite: Sprite,
  position: Point,
  opacity: number,
  direction: 1 | -1,
): void {
  const { pixels, width, height, origin } = sprite;
  const startX = Math.round(position[0]) - direction * origin[0];
  const startY = Math.round(position[1]) - origin[1];
  const endRow = Math.min(height, FRAME_SIZE.height - startY);
  for (let row = Math.max(0, -startY); row < endRow; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const sourceIndex = (row * width + column) * RGBA_CHANNEL_COUNT;
      const sourceAlpha = pixels[sourceIndex + RGB_CHANNEL_COUNT] ?? 0;
      const x = startX + direction * column;
      if (sourceAlpha === 0 || x < 0 || x >= FRAME_SIZE.width) continue;
      const alpha = (sourceAlpha / 255) * opacity;
      const targetIndex = ((startY + row) * FRAME_SIZE.width + x) * RGB_CHANNEL_COUNT;
      for (let channel = 0; channel < RGB_CHANNEL_COUNT; channel += 1) {
        const target = frame[targetIndex + channel] ?? 0;
        frame[targetIndex + channel] = target + ((pixels[sourceIndex + channel] ?? 0) - target) * alpha + 0.5;
      }
    }
  }
}

/** Draws the tool into `frame`. A raised tool moves away from its shadow. */
export function drawTool(frame: Frame, sprite: ToolSprite, pose: ToolPose, view: ViewBox): void {
  const { point, lift, opacity } = pose;
  const direction = pose.isMirrored ? -1 : 1;
  const [x, y] = convertToPixels(point, view);
  const shadowOpacity = SHADOW_OPACITY * opacity * (1 - lift * 0.4);
  blendSprite(frame, sprite.shadow, [x, y + 5 + lift * 12], shadowOpacity, direction);
  blendSprite(frame, sprite.body, [x + direction * lift * 14, y - lift * 14], opacity, direction);
}

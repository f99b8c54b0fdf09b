import { mixColors } from '@tonelle/engine/color/color';
import {
  createLinearGradient,
  fillPath,
  type SceneNode,
  type ViewBox,
} from '@tonelle/engine/face-chart/scene';
import { renderSceneToSvg } from '@tonelle/engine/face-chart/svg-string';
import { interpolateValue } from '@tonelle/engine/math/scalar';
import type { ImageSize } from '@tonelle/engine/schemas/primitives';
import sharp from 'sharp';
import type { Layers, Storyboard } from '../storyboard';
import { FRAME_SIZE, getPixelsPerUnit } from '../views';
import { RGB_CHANNEL_COUNT, type Frame } from './frame';

const BACKDROP_PATH = 'M-200 -200H200V260H-200Z';

export function composeFace({ subject, backdropHex }: Storyboard, layers: Layers): SceneNode[] {
  const { skinNodes, featureNodes, frontHairNodes } = subject.chart;
  const shadeHex = mixColors(backdropHex, '#2B1D14', 0.16);
  const backdrop = fillPath(
    BACKDROP_PATH,
    createLinearGradient([0, -160], [0, 240], [0, backdropHex], [1, shadeHex]),
  );
  return [backdrop, ...skinNodes, ...Object.values(layers).flat(), ...featureNodes, ...frontHairNodes];
}

export function rasterizeNodes(
  nodes: SceneNode[],
  viewBox: ViewBox,
  size: ImageSize = FRAME_SIZE,
): Promise<Frame> {
  const svg = renderSceneToSvg({ viewBox, nodes }, size);
  return sharp(Buffer.from(svg)).removeAlpha().raw().toBuffer();
}

/**
 * Returns a renderer for the views from `wideView`, at `ratio` 0, to `closeView`, at 1. It crops one
 * large raster, which is several times faster than rasterizing `nodes` for each frame.
 */
export async function createZoomRenderer(
  nodes: SceneNode[],
  wideView: ViewBox,
  closeView: ViewBox,
): Promise<(ratio: number) => Promise<Frame>> {
  const scale = getPixelsPerUnit(closeView);
  const size = { width: Math.ceil(wideView.width * scale), height: Math.ceil(wideView.height * scale) };
  const pixels = await rasterizeNodes(nodes, wideView, size);
  return (ratio) =>
    sharp(pixels, { raw: { ...size, channels: RGB_CHANNEL_COUNT } })
      .extract({
        left: Math.floor((closeView.x - wideView.x) * scale * ratio),
        top: Math.floor((closeView.y - wideView.y) * scale * ratio),
        width: Math.floor(interpolateValue(size.width, FRAME_SIZE.width, ratio)),
        height: Math.floor(interpolateValue(size.height, FRAME_SIZE.height, ratio)),
      })
      .resize({ ...FRAME_SIZE, fit: 'fill', kernel: 'cubic' })
      .raw()
      .toBuffer();
}

import type { ImageSize } from '@tonelle/engine/schemas/primitives';
import sharp, { type Sharp } from 'sharp';
import { computeNormal, computeOcclusion, computeShadows, type HeightField } from './height-field';
import { LIGHT_DIRECTION, shadePoint } from './lighting';
import { encodeChannel } from './linear-color';
import type { Surface, SurfacePoint } from './surface';

const SUPERSAMPLING_FACTOR = 2;
/** Rendered around the image and cropped, so that shadows also enter from outside the frame. */
const MARGIN_RATIO = 0.04;
/** The change in brightness per unit of distance toward the key light. */
const LIGHT_FALLOFF = 0.1;
/** Intensities above this are compressed toward 1 instead of clipped. */
const HIGHLIGHT_KNEE = 0.85;
const CHANNEL_COUNT = 3;

function compressHighlight(intensity: number): number {
  if (intensity <= HIGHLIGHT_KNEE) return intensity;
  const headroom = 1 - HIGHLIGHT_KNEE;
  return HIGHLIGHT_KNEE + headroom * Math.tanh((intensity - HIGHLIGHT_KNEE) / headroom);
}

/** Lights `surface` as a studio photograph taken from above. */
export function renderSurface(surface: Surface, { width, height }: ImageSize): Sharp {
  const pixelSize = 1 / (Math.min(width, height) * SUPERSAMPLING_FACTOR);
  const margin = Math.ceil(MARGIN_RATIO / pixelSize);
  const crop = {
    left: margin,
    top: margin,
    width: width * SUPERSAMPLING_FACTOR,
    height: height * SUPERSAMPLING_FACTOR,
  };
  const columnCount = crop.width + 2 * margin;
  const rowCount = crop.height + 2 * margin;
  const getX = (index: number): number => ((index % columnCount) - columnCount / 2) * pixelSize;
  const getY = (index: number): number => (Math.floor(index / columnCount) - rowCount / 2) * pixelSize;

  const field: HeightField = {
    heights: new Float32Array(columnCount * rowCount),
    columnCount,
    rowCount,
    pixelSize,
  };
  const points: SurfacePoint[] = [];
  for (let index = 0; index < field.heights.length; index += 1) {
    const point = surface(getX(index), getY(index));
    points.push(point);
    field.heights[index] = point.height;
  }
  const shadows = computeShadows(field, LIGHT_DIRECTION);
  const occlusion = computeOcclusion(field);

  const pixels = new Uint8ClampedArray(points.length * CHANNEL_COUNT);
  points.forEach((point, index) => {
    const falloff = 1 - LIGHT_FALLOFF * (getX(index) + getY(index));
    const color = shadePoint(point, {
      normal: computeNormal(field, index),
      shadow: shadows[index] ?? 0,
      occlusion: occlusion[index] ?? 0,
    });
    color.forEach((intensity, channel) => {
      pixels[index * CHANNEL_COUNT + channel] = encodeChannel(compressHighlight(intensity * falloff));
    });
  });
  return sharp(pixels, { raw: { width: columnCount, height: rowCount, channels: CHANNEL_COUNT } })
    .extract(crop)
    .resize(width, height);
}

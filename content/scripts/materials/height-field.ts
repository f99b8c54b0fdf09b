import { clampValue, interpolateValue } from '@tonelle/engine/math/scalar';
import { clampUnit, GOLDEN_ANGLE, normalizeVector, smoothstep, type Vector3 } from './math';

const LIGHT_SAMPLE_COUNT = 20;
const LIGHT_RADIUS = 0.2;
/** The depth below an occluder's shadow line at which the shadow is complete. */
const SHADOW_FADE_DEPTH = 0.012;
const OCCLUSION_RADII = [0.008, 0.04];
/** A steeper step between two pixels is the edge of an object and not a slope. */
const MAX_SLOPE_CHANGE = 1.5;

export interface HeightField {
  heights: Float32Array;
  columnCount: number;
  rowCount: number;
  /** The width of one pixel, in the units of `heights`. */
  pixelSize: number;
}

function computeSlope({ heights, pixelSize }: HeightField, index: number, stride: number): number {
  const height = heights[index] ?? 0;
  const backward = (height - (heights[index - stride] ?? height)) / pixelSize;
  const forward = ((heights[index + stride] ?? height) - height) / pixelSize;
  if (Math.abs(forward - backward) < MAX_SLOPE_CHANGE) return (backward + forward) / 2;
  return Math.abs(backward) < Math.abs(forward) ? backward : forward;
}

export function computeNormal(field: HeightField, index: number): Vector3 {
  return normalizeVector([-computeSlope(field, index, 1), -computeSlope(field, index, field.columnCount), 1]);
}

/** Box-blurs each row of `values` and returns the transposed result. */
function blurAndTranspose(values: Float32Array, rowLength: number, radius: number): Float32Array {
  const rowCount = values.length / rowLength;
  const output = new Float32Array(values.length);
  for (let row = 0; row < rowCount; row += 1) {
    const start = row * rowLength;
    let sum = 0;
    for (let column = -radius; column <= radius; column += 1) sum += values[start + Math.max(0, column)] ?? 0;
    for (let column = 0; column < rowLength; column += 1) {
      output[column * rowCount + row] = sum / (2 * radius + 1);
      sum += values[start + Math.min(rowLength - 1, column + radius + 1)] ?? 0;
      sum -= values[start + Math.max(0, column - radius)] ?? 0;
    }
  }
  return output;
}

function blurValues(values: Float32Array, field: HeightField, radius: number): Float32Array {
  const radiusPixels = Math.ceil(radius / field.pixelSize);
  return [field.columnCount, field.rowCount, field.columnCount, field.rowCount].reduce(
    (blurred, rowLength) => blurAndTranspose(blurred, rowLength, radiusPixels),
    values,
  );
}

/**
 * Returns, per pixel, the fraction of a disk-shaped light that the field hides. `lightDirection` must point
 * toward the top of the image, because the shadow line is carried down row by row.
 */
export function computeShadows(field: HeightField, lightDirection: Vector3): Float32Array {
  const { heights, columnCount, rowCount, pixelSize } = field;
  const shadows = new Float32Array(heights.length);
  for (let sampleIndex = 0; sampleIndex < LIGHT_SAMPLE_COUNT; sampleIndex += 1) {
    const spread = LIGHT_RADIUS * Math.sqrt((sampleIndex + 0.5) / LIGHT_SAMPLE_COUNT);
    const upward = -lightDirection[1] + spread * Math.sin(sampleIndex * GOLDEN_ANGLE);
    const columnShift = (lightDirection[0] + spread * Math.cos(sampleIndex * GOLDEN_ANGLE)) / upward;
    const wholeShift = Math.floor(columnShift);
    const dropPerRow = (pixelSize * lightDirection[2]) / upward;
    let shadowLine = heights.slice(0, columnCount);
    let nextShadowLine = shadowLine.slice();
    for (let row = 1; row < rowCount; row += 1) {
      for (let column = 0; column < columnCount; column += 1) {
        const index = row * columnCount + column;
        const source = clampValue(column + wholeShift, 0, columnCount - 2);
        const shadowHeight =
          interpolateValue(shadowLine[source] ?? 0, shadowLine[source + 1] ?? 0, columnShift - wholeShift) -
          dropPerRow;
        const height = heights[index] ?? 0;
        nextShadowLine[column] = Math.max(height, shadowHeight);
        shadows[index] =
          (shadows[index] ?? 0) +
          smoothstep(0, SHADOW_FADE_DEPTH, shadowHeight - height) / LIGHT_SAMPLE_COUNT;
      }
      [shadowLine, nextShadowLine] = [nextShadowLine, shadowLine];
    }
  }
  return shadows;
}

/** Returns ambient occlusion in 0..1 per pixel, estimated from how far it lies below its surroundings. */
export function computeOcclusion(field: HeightField): Float32Array {
  const occlusion = new Float32Array(field.heights.length);
  for (const radius of OCCLUSION_RADII) {
    const meanHeights = blurValues(field.heights, field, radius);
    for (let index = 0; index < occlusion.length; index += 1) {
      const depth = Math.max(0, (meanHeights[index] ?? 0) - (field.heights[index] ?? 0));
      occlusion[index] = clampUnit(
        (occlusion[index] ?? 0) + depth / (depth + radius) / OCCLUSION_RADII.length,
      );
    }
  }
  return occlusion;
}

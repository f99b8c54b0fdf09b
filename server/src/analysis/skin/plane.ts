import type { ImageSize } from '@tonelle/engine/schemas/primitives';

export const PIXELS_PER_MM = 3;

/** One value per pixel, row-major, at `PIXELS_PER_MM`. */
export interface Plane extends ImageSize {
  values: Float32Array;
}

/**
 * Returns the weights of the input and of the three previous outputs in a recursive Gaussian filter
 * (Young and van Vliet 1995), whose cost does not grow with `sigmaPx`.
 */
function computeFilterWeights(sigmaPx: number): [number, number, number, number] {
  const q =
    sigmaPx >= 2.5 ? 0.98711 * sigmaPx - 0.9633 : 3.97156 - 4.14554 * Math.sqrt(1 - 0.26891 * sigmaPx);
  const b0 = 1.57825 + 2.44413 * q + 1.4281 * q ** 2 + 0.422205 * q ** 3;
  const b1 = 2.44413 * q + 2.85619 * q ** 2 + 1.26661 * q ** 3;
  const b2 = -(1.4281 * q ** 2 + 1.26661 * q ** 3);
  const b3 = 0.422205 * q ** 3;
  return [1 - (b1 + b2 + b3) / b0, b1 / b0, b2 / b0, b3 / b0];
}

/** Blurs each row with one forward and one backward pass, and returns the result transposed. */
function blurAndTranspose({ width, height, values }: Plane, sigmaMm: number): Plane {
  const [inputWeight, weight1, weight2, weight3] = computeFilterWeights(sigmaMm * PIXELS_PER_MM);
  const forwardRow = new Float32Array(width);
  const output = new Float32Array(values.length);

  for (let row = 0; row < height; row += 1) {
    let previous1 = values[row * width] ?? 0;
    let previous2 = previous1;
    let previous3 = previous1;
    for (let step = 0; step < 2 * width; step += 1) {
      const isForward = step < width;
      const column = isForward ? step : 2 * width - 1 - step;
      const input = (isForward ? values[row * width + column] : forwardRow[column]) ?? 0;
      const value = inputWeight * input + weight3 * previous3 + weight2 * previous2 + weight1 * previous1;
      previous3 = previous2;
      previous2 = previous1;
      previous1 = value;
      if (isForward) forwardRow[column] = value;
      else output[column * height + row] = value;
    }
  }
  return { width: height, height: width, values: output };
}

export function blurPlane(
  plane: Plane,
  horizontalSigmaMm: number,
  verticalSigmaMm = horizontalSigmaMm,
): Plane {
  return blurAndTranspose(blurAndTranspose(plane, horizontalSigmaMm), verticalSigmaMm);
}

export function subtractPlanes(minuend: Plane, subtrahend: Plane): Plane {
  const values = new Float32Array(minuend.values.length);
  for (let index = 0; index < values.length; index += 1) {
    values[index] = (minuend.values[index] ?? 0) - (subtrahend.values[index] ?? 0);
  }
  return { ...minuend, values };
}

/** Returns a difference of Gaussians: the detail between two scales. */
export function filterBand(plane: Plane, [fineSigmaMm, coarseSigmaMm]: readonly [number, number]): Plane {
  return subtractPlanes(blurPlane(plane, fineSigmaMm), blurPlane(plane, coarseSigmaMm));
}

export function selectValues({ values }: Plane, pixelIndices: readonly number[]): Float32Array {
  const selected = new Float32Array(pixelIndices.length);
  for (let index = 0; index < selected.length; index += 1) {
    selected[index] = values[pixelIndices[index] ?? 0] ?? 0;
  }
  return selected;
}

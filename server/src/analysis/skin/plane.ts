import type { ImageSize } from '@tonelle/engine/schemas/primitives';

export const PIXELS_PER_MM = 3;

/** One value per pixel, row-major, at `PIXELS_PER_MM`. */
export interface Plane extends ImageSize {
  values: Float32Array;
}

/** The weights of a recursive filter's input and of its three previous outputs. */
interface FilterWeights {
  inputWeight: number;
  weight1: number;
  weight2: number;
  weight3: number;
}

/** A recursive Gaussian filter (Young and van Vliet 1995) costs the same at any `sigmaMm`. */
function computeFilterWeights(sigmaMm: number): FilterWeights {
  const sigmaPx = sigmaMm * PIXELS_PER_MM;
  const q =
    sigmaPx >= 2.5 ? 0.98711 * sigmaPx - 0.9633 : 3.97156 - 4.14554 * Math.sqrt(1 - 0.26891 * sigmaPx);
  const b0 = 1.57825 + 2.44413 * q + 1.4281 * q ** 2 + 0.422205 * q ** 3;
  const b1 = 2.44413 * q + 2.85619 * q ** 2 + 1.26661 * q ** 3;
  const b2 = -(1.4281 * q ** 2 + 1.26661 * q ** 3);
  const b3 = 0.422205 * q ** 3;
  return { inputWeight: 1 - (b1 + b2 + b3) / b0, weight1: b1 / b0, weight2: b2 / b0, weight3: b3 / b0 };
}

/** Blurs one row or column of `values` in place, with a forward and a backward pass. */
function blurLine(
  values: Float32Array,
  firstIndex: number,
  stride: number,
  length: number,
  { inputWeight, weight1, weight2, weight3 }: FilterWeights,
): void {
  let previous1 = values[firstIndex] ?? 0;
  let previous2 = previous1;
  let previous3 = previous1;
  for (let step = 0; step < 2 * length; step += 1) {
    const index = firstIndex + stride * (step < length ? step : 2 * length - 1 - step);
    const value =
      inputWeight * (values[index] ?? 0) + weight3 * previous3 + weight2 * previous2 + weight1 * previous1;
    previous3 = previous2;
    previous2 = previous1;
    previous1 = value;
    values[index] = value;
  }
}

export function blurPlane(
  { width, height, values }: Plane,
  horizontalSigmaMm: number,
  verticalSigmaMm = horizontalSigmaMm,
): Plane {
  const output = values.slice();
  const rowWeights = computeFilterWeights(horizontalSigmaMm);
  const columnWeights = computeFilterWeights(verticalSigmaMm);
  for (let row = 0; row < height; row += 1) blurLine(output, row * width, 1, width, rowWeights);
  for (let column = 0; column < width; column += 1) blurLine(output, column, width, height, columnWeights);
  return { width, height, values: output };
}

export function addPlanes({ width, height, values }: Plane, addend: Plane): Plane {
  const sums = new Float32Array(values.length);
  for (let index = 0; index < sums.length; index += 1) {
    sums[index] = (values[index] ?? 0) + (addend.values[index] ?? 0);
  }
  return { width, height, values: sums };
}

/** `output` may be an operand. Reusing a plane matters: garbage collection grows with the bytes allocated. */
function writeDifference(output: Plane, minuend: Plane, subtrahend: Plane): Plane {
  for (let index = 0; index < output.values.length; index += 1) {
    output.values[index] = (minuend.values[index] ?? 0) - (subtrahend.values[index] ?? 0);
  }
  return output;
}

/** Returns the detail of `plane` that is finer than `sigmaMm`. */
export function filterHighPass(plane: Plane, sigmaMm: number): Plane {
  const blurred = blurPlane(plane, sigmaMm);
  return writeDifference(blurred, plane, blurred);
}

/** Returns `plane` blurred by `sigmaMm`, minus `subtrahend`. */
export function subtractFromBlur(plane: Plane, sigmaMm: number, subtrahend: Plane): Plane {
  const blurred = blurPlane(plane, sigmaMm);
  return writeDifference(blurred, blurred, subtrahend);
}

/** Returns a difference of Gaussians: the detail between two scales. */
export function filterBand(plane: Plane, [fineSigmaMm, coarseSigmaMm]: readonly [number, number]): Plane {
  return subtractFromBlur(plane, fineSigmaMm, blurPlane(plane, coarseSigmaMm));
}

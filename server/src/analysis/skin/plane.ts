import type { ImageSize } from '@tonelle/engine/schemas/primitives';

export const PIXELS_PER_MM = 3;
const KERNEL_RADIUS_SIGMAS = 2.5;

/** One value per pixel, row-major, at `PIXELS_PER_MM`. */
export interface Plane extends ImageSize {
  values: Float32Array;
}

/** Returns the weights of a normalized Gaussian at offsets 0, 1, 2 and so on. */
function createHalfKernel(sigmaMm: number): Float64Array {
  const sigmaPx = sigmaMm * PIXELS_PER_MM;
  const weights = Float64Array.from({ length: Math.ceil(KERNEL_RADIUS_SIGMAS * sigmaPx) + 1 }, (_, offset) =>
    Math.exp(-0.5 * (offset / sigmaPx) ** 2),
  );
  const total = 2 * weights.reduce((sum, weight) => sum + weight) - 1;
  return weights.map((weight) => weight / total);
}

/** Blurs each row, repeating its edge pixels, and returns the result transposed. */
function blurAndTranspose({ width, height, values }: Plane, sigmaMm: number): Plane {
  const kernel = createHalfKernel(sigmaMm);
  const radius = kernel.length - 1;
  const paddedRow = new Float32Array(width + 2 * radius);
  const output = new Float32Array(values.length);

  for (let row = 0; row < height; row += 1) {
    const rowValues = values.subarray(row * width, (row + 1) * width);
    paddedRow.fill(rowValues[0] ?? 0, 0, radius).fill(rowValues[width - 1] ?? 0, radius + width);
    paddedRow.set(rowValues, radius);
    for (let column = 0; column < width; column += 1) {
      const center = column + radius;
      let sum = (kernel[0] ?? 0) * (paddedRow[center] ?? 0);
      for (let offset = 1; offset <= radius; offset += 1) {
        sum +=
          (kernel[offset] ?? 0) * ((paddedRow[center - offset] ?? 0) + (paddedRow[center + offset] ?? 0));
      }
      output[column * height + row] = sum;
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

import { blendColors, scaleColor, thickenColor } from '../linear-color';
import { computeDomeHeight, computeLength, getFraction, rotatePoint } from '../math';
import { hashCell, sampleFractalNoise, sampleNoise } from '../noise';
import { FINISHES, type Surface, type SurfaceOptions } from '../surface';

/** Returns the height of loosely draped cloth: long, curved folds that merge and taper. */
export function computeDrapeHeight(x: number, y: number, seed: number): number {
  const [along, across] = rotatePoint(x, y, 0.45 + 0.75 * hashCell(0, 0, seed));
  const bend = 0.7 * (hashCell(1, 0, seed) - 0.5);
  const fold =
    across + 0.36 * sampleNoise(along * 1.1 + 0.4, across * 0.9 + 0.3, seed) + bend * along * along;
  const phase = fold * 19 + 6 * sampleNoise(along * 0.9 + 0.5, fold * 2.6, seed + 1);
  const amplitude = 0.036 + 0.04 * sampleNoise(along * 1.3, fold * 2.4 + 0.5, seed + 2);
  return (
    amplitude * Math.sin(phase + 0.45 * Math.cos(phase)) +
    0.03 * sampleNoise(along * 1.2 + 0.3, fold * 9, seed + 3) +
    0.003 * sampleNoise(along * 2, fold * 22, seed + 4)
  );
}

export function createSilk({ color, seed }: SurfaceOptions): Surface {
  return (x, y) => ({ height: computeDrapeHeight(x, y, seed), color, finish: FINISHES.satin });
}

export function createVelvet({ color, seed }: SurfaceOptions): Surface {
  return (x, y) => {
    const nap = 0.22 * sampleFractalNoise(x * 7, y * 7, seed, 4) + 0.16 * sampleNoise(x * 210, y * 210, seed);
    return {
      height: 1.5 * computeDrapeHeight(x * 0.8, y * 0.8, seed),
      color: thickenColor(color, 1 + nap),
      finish: FINISHES.velvet,
    };
  };
}

export function createLinen({ color, accent, seed }: SurfaceOptions): Surface {
  const threadsPerUnit = 78;
  return (x, y) => {
    const drape = 0.75 * computeDrapeHeight(x * 0.7, y * 0.7, seed);
    const [warp, weft] = rotatePoint(
      (x + 0.4 * drape) * threadsPerUnit,
      (y + 0.5 * drape) * threadsPerUnit,
      0.12,
    );
    const slub = sampleNoise(warp, weft * 0.07, seed) + sampleNoise(warp * 0.07, weft, seed + 1);
    return {
      height: drape + 0.0007 * Math.sin(warp * Math.PI) * Math.sin(weft * Math.PI) + 0.0009 * slub,
      color: blendColors(scaleColor(color, 1 + 0.2 * slub), accent, 0.14 * Math.max(0, slub)),
      finish: FINISHES.matte,
    };
  };
}

/** Stockinette: columns of V-shaped stitches, each leg an ellipsoid of twisted fibers. */
export function createKnit({ color, seed }: SurfaceOptions): Surface {
  const stitchWidth = 0.21;
  const rowSpacing = 0.62;
  return (x, y) => {
    const [rotatedX, rotatedY] = rotatePoint(x, y, 0.35);
    const column = (rotatedX + 0.07 * sampleNoise(x * 1.6, y * 1.6, seed)) / stitchWidth;
    const row = (rotatedY + 0.012 * sampleNoise(x * 8, y * 5, seed)) / (stitchWidth * rowSpacing);
    const legOffset = Math.abs(getFraction(column) - 0.5) - 0.25;
    let height = 0;
    let fiber = 0;
    for (const rowOffset of [-1, 0, 1]) {
      const [across, along] = rotatePoint(legOffset, (getFraction(row) - 0.5 - rowOffset) * rowSpacing, -0.5);
      const legHeight = computeDomeHeight(computeLength(across, along * 0.42), 0.205);
      if (legHeight <= height) continue;
      height = legHeight;
      const legSeed = seed + Math.floor(column * 2) + 31 * (Math.floor(row) + rowOffset);
      fiber = sampleFractalNoise((across + 0.3 * along) * 16, along * 2, legSeed, 2);
    }
    return {
      height: stitchWidth * (0.7 * height + 0.024 * fiber),
      color: scaleColor(color, 1.12 + 0.14 * fiber),
      finish: FINISHES.matte,
    };
  };
}

/** Sunray pleats that fan out from above the image. */
export function createPleats({ color, seed }: SurfaceOptions): Surface {
  const originX = 0.35 + 0.5 * hashCell(0, 0, seed);
  return (x, y) => {
    const radius = computeLength(x - originX, y + 1.3);
    const angle = Math.atan2(y + 1.3, x - originX) + 0.1 * sampleNoise(x * 1.3, y * 1.4, seed);
    const pleat = Math.asin(0.97 * Math.sin(angle * 105));
    return {
      height: 0.0046 * radius * pleat + 0.12 * sampleNoise(angle * 4, radius * 1.5, seed + 1),
      color,
      finish: FINISHES.satin,
    };
  };
}

import { blendColors, scaleColor, thickenColor } from '../linear-color';
import {
  clampUnit,
  computeDomeHeight,
  computeGaussian,
  computeLength,
  rotatePoint,
  smoothstep,
} from '../math';
import { hashCell, sampleFractalNoise, sampleNoise, sampleVoronoi } from '../noise';
import { createBackdropPoint, FINISHES, type Surface, type SurfaceOptions } from '../surface';
import { computeDrapeHeight } from './fabrics';

const PEARL_RADIUS = 0.062;
const PEARLS_PER_HALF_STRAND = 11;
const SEQUIN_SPACING = 0.105;

/** Clouded stone with veins in the accent color. */
export function createMarble({ color, accent, seed }: SurfaceOptions): Surface {
  return (x, y) => {
    const [along, across] = rotatePoint(x, y, 0.8);
    const warpedAlong = along * 0.8 + 0.3 * sampleFractalNoise(x * 2, y * 2, seed, 7);
    const warpedAcross = across * 2 + 0.5 * sampleFractalNoise(x * 2, y * 2, seed + 9, 7);
    const cloud = sampleFractalNoise(warpedAlong * 2, warpedAcross * 2.4, seed + 20, 5);
    const mainDistance = sampleVoronoi(warpedAlong, warpedAcross, seed).borderDistance;
    const fineDistance = sampleVoronoi(warpedAlong * 2.7, warpedAcross * 2.7, seed + 3).borderDistance;
    const vein =
      0.85 * computeGaussian(mainDistance, 0.008 + 0.05 * Math.max(0, cloud + 0.15)) +
      0.1 * computeGaussian(mainDistance, 0.16) +
      computeGaussian(fineDistance, 0.02) * Math.max(0, 0.16 - 0.7 * cloud);
    return createBackdropPoint(blendColors(thickenColor(color, 1 + 0.5 * cloud), accent, clampUnit(vein)));
  };
}

/** A polished slice of banded stone, with a few bands in the accent color. */
export function createAgate({ color, accent, seed }: SurfaceOptions): Surface {
  return (x, y) => {
    const radius =
      computeLength(x - 0.42, y - 0.5) +
      0.2 * sampleNoise(x * 1.7, y * 1.7, seed) +
      0.03 * sampleFractalNoise(x * 6, y * 6, seed, 4);
    const band = sampleFractalNoise(radius * 9, 0.5 + 0.2 * x, seed + 1, 5);
    const seam = smoothstep(0.2, 0.36, sampleFractalNoise(radius * 17, 0.5, seed + 7, 3));
    return createBackdropPoint(
      blendColors(thickenColor(color, Math.max(0.3, 1 + 1.2 * band)), accent, 0.8 * seam),
    );
  };
}

/** A torn, crinkled band of metal leaf on plaster in the accent color. */
export function createGoldLeaf({ color, accent, seed }: SurfaceOptions): Surface {
  return (x, y) => {
    const [, across] = rotatePoint(x, y, 0.75);
    const tear = sampleFractalNoise(x * 4, y * 4, seed, 6);
    const flake = sampleVoronoi(x * 17 + 2 * tear, y * 17 - 2 * tear, seed + 5);
    const edgeDistance = 0.24 - Math.abs(across) + 0.26 * tear + 0.3 * (flake.cellHash ** 12 - 0.05);
    if (edgeDistance < 0) {
      return {
        height: 0.002 * sampleFractalNoise(x * 14, y * 14, seed, 4),
        color: accent,
        finish: FINISHES.matte,
      };
    }
    const crease = Math.abs(sampleFractalNoise(x * 7 + tear, y * 9, seed + 2, 2));
    const crinkle = Math.abs(sampleNoise(x * 30 + 3 * tear, y * 24, seed + 3));
    return {
      height: 0.008 - 0.014 * crease - 0.0028 * crinkle + 0.002 * flake.borderDistance,
      color: scaleColor(color, 1.3),
      finish: FINISHES.metal,
    };
  };
}

/** Two strands of pearls in the accent color, lying on silk. */
export function createPearls({ color, accent, seed }: SurfaceOptions): Surface {
  const centerX = -0.5 - 0.2 * hashCell(0, 0, seed);
  const strands = [
    { x: centerX, y: -0.72, radius: 0.86 },
    { x: centerX + 0.22, y: -0.8, radius: 1.08 },
  ];
  const pearls = strands.flatMap((strand) =>
    Array.from({ length: 2 * PEARLS_PER_HALF_STRAND }, (_, index) => {
      const angle = 0.9 + ((index - PEARLS_PER_HALF_STRAND) * 2 * PEARL_RADIUS) / strand.radius;
      return { x: strand.x + strand.radius * Math.cos(angle), y: strand.y + strand.radius * Math.sin(angle) };
    }),
  );
  return (x, y) => {
    const pearl = pearls.find((center) => computeLength(x - center.x, y - center.y) < PEARL_RADIUS);
    if (!pearl)
      return { height: 0.7 * computeDrapeHeight(x * 0.8, y * 0.8, seed), color, finish: FINISHES.satin };
    const baseHeight = 0.7 * computeDrapeHeight(pearl.x * 0.8, pearl.y * 0.8, seed) + 0.4 * PEARL_RADIUS;
    const height = baseHeight + computeDomeHeight(computeLength(x - pearl.x, y - pearl.y), PEARL_RADIUS);
    return { height, color: accent, finish: FINISHES.pearl };
  };
}

/** Overlapping rows of metallic disks, each at its own tilt. */
export function createSequins({ color, seed }: SurfaceOptions): Surface {
  const lining = createBackdropPoint(scaleColor(color, 0.3));
  const rowSpacing = 0.62;
  return (x, y) => {
    const [gridX, gridY] = rotatePoint(
      x / SEQUIN_SPACING,
      (y + 0.1 * sampleNoise(x * 1.4, y, seed)) / SEQUIN_SPACING,
      0.3,
    );
    const nearestRow = Math.round(gridY / rowSpacing);
    for (const row of [nearestRow - 1, nearestRow, nearestRow + 1]) {
      const column = Math.round(gridX - row / 2);
      const offsetX = gridX - row / 2 - column;
      const offsetY = gridY - row * rowSpacing;
      const distance = computeLength(offsetX, offsetY);
      if (distance > 0.5 || distance < 0.06) continue;
      const tilt =
        0.62 * (hashCell(column, row, seed) - 0.42) + 0.55 * sampleNoise(column * 0.25, row * 0.2, seed);
      const relief =
        0.2 + tilt * offsetX + 0.24 * offsetY - 0.16 * distance ** 2 - 0.02 * smoothstep(0.44, 0.5, distance);
      return { height: SEQUIN_SPACING * relief, color, finish: FINISHES.metal };
    }
    return lining;
  };
}

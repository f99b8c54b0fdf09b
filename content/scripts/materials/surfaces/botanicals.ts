import { scaleColor, thickenColor } from '../linear-color';
import { computeGaussian, computeLength, GOLDEN_ANGLE, rotatePoint } from '../math';
import { hashCell, sampleFractalNoise, sampleNoise } from '../noise';
import {
  createBackdropPoint,
  FINISHES,
  type Surface,
  type SurfaceOptions,
  type SurfacePoint,
} from '../surface';

const PETAL_COUNT = 170;
const LEAF_COUNT = 15;

/** A petal or leaf that grows from (`x`, `y`) along the unit vector (`directionX`, `directionY`). */
interface Blade {
  x: number;
  y: number;
  directionX: number;
  directionY: number;
  length: number;
  halfWidth: number;
}

interface BladeHit {
  index: number;
  /** 0 at the base and 1 at the tip. */
  along: number;
  /** -1 and 1 at the two edges. */
  across: number;
  /** The distance from the midrib, in image units. */
  offset: number;
}

/** Returns the first blade that covers the point. `taper` below 1 rounds the blade's ends. */
function findBladeHit(blades: Blade[], x: number, y: number, taper: number): BladeHit | null {
  let index = -1;
  for (const blade of blades) {
    index += 1;
    const along = ((x - blade.x) * blade.directionX + (y - blade.y) * blade.directionY) / blade.length;
    const offset = (y - blade.y) * blade.directionX - (x - blade.x) * blade.directionY;
    if (along <= 0 || along >= 1 || Math.abs(offset) > blade.halfWidth) continue;
    const across = offset / (blade.halfWidth * Math.sin(Math.PI * along) ** taper);
    if (Math.abs(across) < 1) return { index, along, across, offset: Math.abs(offset) };
  }
  return null;
}

/** A dahlia seen close enough to fill the image. */
export function createPetals({ color, seed }: SurfaceOptions): Surface {
  const centerX = 0.36 * (hashCell(0, 0, seed) - 0.5);
  const centerY = 0.36 * (hashCell(1, 0, seed) - 0.5);
  const petals = Array.from({ length: PETAL_COUNT }, (_, index): Blade => {
    const angle = index * GOLDEN_ANGLE + 0.12 * hashCell(index, 2, seed);
    const tipRadius = 0.03 + 1.35 * (index / PETAL_COUNT) ** 1.35;
    const length = Math.min(1.1 * tipRadius, 0.12 + 0.5 * tipRadius);
    const [directionX, directionY] = rotatePoint(1, 0, angle);
    const baseRadius = tipRadius - length;
    return {
      x: centerX + directionX * baseRadius,
      y: centerY + directionY * baseRadius,
      directionX,
      directionY,
      length,
      halfWidth: 0.29 * length,
    };
  });
  const gap = { ...createBackdropPoint(thickenColor(color, 1.8)), height: -0.3 };
  return (x, y) => {
    const ruffle = 0.014 * sampleNoise(x * 9, y * 9, seed);
    const hit = findBladeHit(petals, x + ruffle, y - ruffle, 0.62);
    if (!hit) return gap;
    const size = 0.12 + computeLength(x - centerX, y - centerY);
    const veins = sampleNoise(hit.across * 6, hit.along * 1.5, seed + hit.index);
    return {
      height:
        -0.0022 * hit.index +
        size * (0.12 * hit.along + 0.004 * veins) +
        0.26 * hit.offset * Math.abs(hit.across),
      color: scaleColor(thickenColor(color, 1.55 - 0.8 * hit.along - 0.22 * hit.across ** 4), 1.12),
      finish: FINISHES.powder,
    };
  };
}

/** A leafy branch that casts its shadow on plaster in the accent color. */
export function createFrond({ color, accent, seed }: SurfaceOptions): Surface {
  const stemTip = 0.2;
  const getStemOffset = (along: number): number => 0.22 * (along + 0.1) ** 2 - 0.02;
  const leaves = Array.from({ length: LEAF_COUNT }, (_, index): Blade => {
    const along = stemTip - 0.075 * index;
    const spread = index === 0 ? 0.1 : (index % 2 === 0 ? 1 : -1) * (0.6 + 0.35 * hashCell(index, 0, seed));
    const [directionX, directionY] = rotatePoint(1, 0, spread + 0.44 * (along + 0.1));
    const length = 0.28 + 0.012 * index + 0.07 * hashCell(index, 1, seed);
    return { x: along, y: getStemOffset(along), directionX, directionY, length, halfWidth: 0.135 * length };
  });
  return (x, y): SurfacePoint => {
    const [along, across] = rotatePoint(x, y, 0.7 + 0.4 * hashCell(0, 2, seed));
    const hit = findBladeHit(leaves, along + 0.03 * sampleNoise(x * 4, y * 4, seed), across, 1);
    if (hit) {
      return {
        height:
          0.03 +
          0.07 * hit.along * hashCell(hit.index, 3, seed) +
          0.3 * hit.offset * (1 - 0.5 * Math.abs(hit.across)),
        color: thickenColor(
          color,
          0.85 +
            0.3 * hashCell(hit.index, 4, seed) -
            0.25 * computeGaussian(hit.offset, 0.0025) +
            0.1 * sampleFractalNoise(x * 14, y * 14, seed, 3),
        ),
        finish: FINISHES.powder,
      };
    }
    if (along < stemTip + 0.02 && Math.abs(across - getStemOffset(along)) < 0.005 - 0.004 * along) {
      return { height: 0.03, color: thickenColor(color, 1.3), finish: FINISHES.matte };
    }
    return {
      height: 0.0012 * sampleFractalNoise(x * 18, y * 18, seed, 3),
      color: accent,
      finish: FINISHES.matte,
    };
  };
}

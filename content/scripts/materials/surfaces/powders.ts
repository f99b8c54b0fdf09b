import { blendColors, decodeHex, scaleColor } from '../linear-color';
import { computeDomeHeight, computeLength, rotatePoint, smoothstep } from '../math';
import { hashCell, sampleFractalNoise, sampleNoise, sampleVoronoi } from '../noise';
import { createBackdropPoint, FINISHES, type Surface, type SurfaceOptions } from '../surface';

const PAN_RADIUS = 0.335;
const PAN_RIM_RADIUS = 0.018;
const PAN_HEIGHT = 0.035;
const PAN_COLOR = decodeHex('#D9C39A');
/** Cells per unit of the fragments, crumbs and specks of crushed powder. */
const FRAGMENT_FREQUENCIES = [7, 19, 52];

function sampleGrain(x: number, y: number, seed: number): number {
  return sampleNoise(x * 190, y * 190, seed);
}

/** Powder embossed with the ribs of a shell. */
export function createPressedPowder({ color, seed }: SurfaceOptions): Surface {
  const originX = -0.55 + 0.5 * hashCell(0, 0, seed);
  return (x, y) => {
    const radius = computeLength(x - originX, y - 0.78);
    const angle = Math.atan2(x - originX, 0.78 - y);
    const rib = computeLength(Math.sin(angle * 15 + radius * 3.5 + seed), 0.08);
    return {
      height: 0.034 * radius * rib + 0.0007 * sampleGrain(x, y, seed),
      color,
      finish: FINISHES.powder,
    };
  };
}

/** A round metal pan of powder embossed with waves. */
export function createPowderPan({ color, accent, seed }: SurfaceOptions): Surface {
  const backdrop = createBackdropPoint(accent);
  return (x, y) => {
    const rimDistance = computeLength(x, y) - PAN_RADIUS - PAN_RIM_RADIUS;
    if (rimDistance > PAN_RIM_RADIUS) return backdrop;
    if (rimDistance > -PAN_RIM_RADIUS) {
      const height = PAN_HEIGHT + 0.7 * computeDomeHeight(rimDistance, PAN_RIM_RADIUS);
      return { height, color: PAN_COLOR, finish: FINISHES.metal };
    }
    const [along, across] = rotatePoint(x, y, 0.7);
    const wave = computeLength(Math.sin(across * 30 + 1.1 * Math.sin(along * 9 + seed)), 0.15);
    const height = PAN_HEIGHT - 0.012 + 0.011 * wave + 0.0007 * sampleGrain(x, y, seed);
    return { height, color, finish: FINISHES.powder };
  };
}

/** The same pan, filled with metallic powder. */
export function createShimmerPan(options: SurfaceOptions): Surface {
  const samplePan = createPowderPan(options);
  return (x, y) => {
    const point = samplePan(x, y);
    if (point.finish !== FINISHES.powder) return point;
    return {
      ...point,
      height: point.height + 0.001 * sampleGrain(x, y, options.seed),
      finish: FINISHES.shimmer,
    };
  };
}

/** A broken cake of powder, with crumbs and dust that thin out along a diagonal. */
export function createCrushedPowder({ color, accent, seed }: SurfaceOptions): Surface {
  function computeDensity(x: number, y: number): number {
    const [along, across] = rotatePoint(x, y, 0.7);
    return 1 - computeLength(along / 0.52, across / 0.37) + 0.3 * sampleNoise(x * 4, y * 4, seed);
  }

  return (x, y) => {
    const density = computeDensity(x, y);
    const roughness = sampleFractalNoise(x * 24, y * 24, seed, 4);
    const moundHeight = smoothstep(0.2, 0.9, density) * (0.03 + 0.012 * roughness);
    let fragmentHeight = 0;
    FRAGMENT_FREQUENCIES.forEach((frequency, level) => {
      const cell = sampleVoronoi(
        x * frequency + 0.1 * roughness,
        y * frequency - 0.1 * roughness,
        seed + level,
      );
      const cellDensity = computeDensity(x - cell.offsetX / frequency, y - cell.offsetY / frequency);
      if (cell.cellHash > (cellDensity - 0.32 + 0.26 * level) * (2.2 / (1 + 2.6 * level))) return;
      const edgeDistance = Math.min(
        cell.borderDistance - 0.07,
        0.62 - computeLength(cell.offsetX, cell.offsetY),
      );
      const [tilt] = rotatePoint(cell.offsetX, cell.offsetY, cell.cellHash * 90);
      const height = (smoothstep(0, 0.12 + 0.12 * level, edgeDistance) * (0.26 + 0.24 * tilt)) / frequency;
      fragmentHeight = Math.max(fragmentHeight, height);
    });
    const grain = sampleGrain(x, y, seed);
    const coverage = Math.max(
      smoothstep(0.1, 0.36, density + 0.3 * grain + 0.12 * roughness),
      smoothstep(0, 0.001, fragmentHeight),
    );
    const baseHeight =
      fragmentHeight > 0.016 ? smoothstep(0.2, 0.9, density) * 0.03 + 0.002 * roughness : moundHeight;
    return {
      height: baseHeight + fragmentHeight + 0.0009 * grain * coverage,
      color: blendColors(accent, scaleColor(color, 1.1), coverage),
      finish: FINISHES.matte,
    };
  };
}

import { blendColors, thickenColor } from '../linear-color';
import {
  clampUnit,
  computeDomeHeight,
  computeGaussian,
  computeLength,
  FULL_TURN,
  getFraction,
  rotatePoint,
  smoothstep,
} from '../math';
import { hashCell, sampleNoise } from '../noise';
import { createBackdropPoint, FINISHES, type Surface, type SurfaceOptions } from '../surface';

/** One stroke of a spatula: a rounded start, raised edges and a tail that thins into streaks. */
export function createCreamSwatch({ color, accent, seed }: SurfaceOptions): Surface {
  const backdrop = createBackdropPoint(accent);
  const strokeAngle = 0.5 + 0.35 * hashCell(0, 0, seed);
  const curvePhase = 0.6 + 1.6 * hashCell(1, 0, seed);
  return (x, y) => {
    const [along, straightAcross] = rotatePoint(x, y, strokeAngle);
    const across = straightAcross + 0.055 * Math.sin(along * 6 + curvePhase) - 0.02;
    const halfWidth = (0.185 - 0.07 * along) * computeDomeHeight(Math.min(0, along + 0.2) / 0.21, 1);
    const edgeDistance =
      Math.min(halfWidth - Math.abs(across), 0.2 - computeLength(Math.min(0, along + 0.2), across)) +
      0.014 * sampleNoise(along * 8, across * 8, seed) -
      0.008;
    const tailDistance =
      0.41 +
      0.1 * sampleNoise(across * 22, 0.5, seed) +
      0.04 * sampleNoise(across * 90, 0.5, seed) -
      3.5 * across * across -
      along;
    if (edgeDistance <= 0 || tailDistance <= 0) return backdrop;

    const ridge = 0.014 * computeGaussian(edgeDistance - 0.022, 0.02);
    const streaks =
      0.007 * sampleNoise(along * 1.6, across * 19, seed + 1) +
      0.0011 * sampleNoise(along * 3, across * 85, seed + 2);
    const shoulder = computeDomeHeight(1 - clampUnit(edgeDistance / 0.022), 1);
    return {
      height: shoulder * smoothstep(-0.06, 0.42, tailDistance) * (0.018 + ridge + streaks),
      color: blendColors(
        accent,
        thickenColor(color, 0.75 + 0.25 * smoothstep(0, 0.2, tailDistance)),
        smoothstep(0, 0.025, tailDistance),
      ),
      finish: FINISHES.cream,
    };
  };
}

/** Whipped cream in a jar, seen close enough to fill the image. */
export function createSwirl({ color, seed }: SurfaceOptions): Surface {
  const centerX = 0.4 * (hashCell(0, 0, seed) - 0.5);
  const centerY = 0.4 * (hashCell(1, 0, seed) - 0.5);
  return (x, y) => {
    const offsetX = x - centerX + 0.1 * sampleNoise(x * 2, y * 2, seed);
    const offsetY = y - centerY + 0.1 * sampleNoise(x * 2, y * 2, seed + 1);
    const radius = computeLength(offsetX, offsetY);
    const phase = FULL_TURN * 4 * radius ** 0.8 + Math.atan2(offsetY, offsetX);
    const wave = Math.sin(phase + 0.6 * Math.sin(phase));
    const streaks = sampleNoise(1.4 * Math.cos(phase) + 2.5 * x, 1.4 * Math.sin(phase) + 2.5 * y, seed + 2);
    return {
      height:
        smoothstep(0, 0.14, radius) * (0.02 * wave + 0.0045 * streaks) - 0.08 * computeLength(radius, 0.05),
      color,
      finish: FINISHES.cream,
    };
  };
}

/** A poured drop of opaque liquid with two small drops beside it. */
export function createPuddle({ color, accent, seed }: SurfaceOptions): Surface {
  const backdrop = createBackdropPoint(accent);
  const drops = [
    { x: -0.05, y: 0.04, radius: 0.29 },
    { x: 0.28, y: -0.24, radius: 0.07 },
    { x: 0.34, y: -0.07, radius: 0.032 },
  ];
  return (x, y) => {
    const warpedX = x + 0.08 * sampleNoise(x * 2.4 + 0.5, y * 2.4 + 0.5, seed);
    const warpedY = y + 0.08 * sampleNoise(x * 2.4 + 0.5, y * 2.4 + 0.5, seed + 1);
    for (const drop of drops) {
      const distance = computeLength(warpedX - drop.x, warpedY - drop.y) / drop.radius;
      if (distance < 1) {
        return {
          height: (0.012 + 0.16 * drop.radius) * Math.sqrt(1 - distance ** 4),
          color,
          finish: FINISHES.cream,
        };
      }
    }
    return backdrop;
  };
}

/** Three wavy, grainy pencil lines of increasing width. */
export function createPencilStrokes({ color, accent, seed }: SurfaceOptions): Surface {
  const backdrop = createBackdropPoint(accent);
  const strokeSpacing = 0.2;
  return (x, y) => {
    const [along, straightAcross] = rotatePoint(x, y, 0.6);
    const position = (straightAcross + 0.04 * Math.sin(along * 9)) / strokeSpacing + 1.55;
    const strokeIndex = Math.floor(position);
    if (strokeIndex < 0 || strokeIndex > 2) return backdrop;

    const across = (getFraction(position) - 0.5) * strokeSpacing;
    const halfWidth = (0.03 + 0.022 * strokeIndex) * (1 - (along / 0.36) ** 2);
    const grain = sampleNoise(along * 50, across * 110, seed + strokeIndex);
    const coverage = smoothstep(0, 0.008, halfWidth - Math.abs(across) + 0.011 * grain);
    return {
      height: coverage * (0.003 + 0.003 * sampleNoise(along * 5, across * 70, seed) + 0.0008 * grain),
      color: blendColors(accent, color, coverage),
      finish: coverage > 0.5 ? FINISHES.powder : FINISHES.matte,
    };
  };
}

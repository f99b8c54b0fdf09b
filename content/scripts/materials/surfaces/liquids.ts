import { blendColors, scaleColor, thickenColor, WHITE } from '../linear-color';
import { clampUnit, computeDomeHeight, computeGaussian, computeLength, smoothstep } from '../math';
import { hashCell, sampleFractalNoise, sampleNoise } from '../noise';
import { scatterCircles, type Circle } from '../scatter';
import { createBackdropPoint, FINISHES, type Surface, type SurfaceOptions } from '../surface';

function computeBubbleHeight(circle: Circle | undefined, x: number, y: number): number {
  return circle ? computeDomeHeight(computeLength(x - circle.x, y - circle.y), circle.radius) : 0;
}

/** Clear drops of serum on a colored backdrop. */
export function createDrops({ color, seed }: SurfaceOptions): Surface {
  const findDrop = scatterCircles({ attemptCount: 520, maxRadius: 0.24, minRadius: 0.016, seed });
  return (x, y) => {
    const warpedX = x + 0.022 * sampleNoise(x * 4, y * 4, seed);
    const warpedY = y + 0.022 * sampleNoise(x * 4, y * 4, seed + 1);
    const height = 0.5 * computeBubbleHeight(findDrop(warpedX, warpedY), warpedX, warpedY);
    const tint = thickenColor(color, 1 + 0.16 * (x + y));
    return height > 0 ? { height, color: tint, finish: FINISHES.liquid } : createBackdropPoint(tint);
  };
}

/** A thick, rippled layer of gel with air bubbles. */
export function createGel({ color, seed }: SurfaceOptions): Surface {
  const findBubble = scatterCircles({ attemptCount: 340, maxRadius: 0.12, minRadius: 0.012, seed });
  return (x, y) => {
    const flow = x * 0.6 + y + 0.75 * sampleNoise(x * 1.3 + 0.4, y * 1.3 + 0.4, seed);
    const wave =
      Math.sin(flow * 15 + 0.7 * Math.sin(flow * 15)) * (0.7 + sampleNoise(x * 2, y * 2, seed + 1));
    const bubbleHeight = computeBubbleHeight(findBubble(x, y), x, y);
    return {
      height: 0.027 * wave + 0.7 * bubbleHeight,
      color: thickenColor(color, (bubbleHeight > 0 ? 0.85 : 1) + 0.22 * wave),
      finish: bubbleHeight > 0 ? FINISHES.liquid : FINISHES.gel,
    };
  };
}

/** White lather that covers about half of a colored backdrop. */
export function createFoam({ color, seed }: SurfaceOptions): Surface {
  const findBubble = scatterCircles({ attemptCount: 24_000, maxRadius: 0.1, minRadius: 0.0042, seed });
  const computeDepth = (x: number, y: number): number =>
    0.14 + 0.5 * x + 0.7 * y + 0.42 * sampleFractalNoise(x * 2, y * 2, seed, 3);
  return (x, y) => {
    const depth = computeDepth(x, y);
    const latherHeight =
      0.035 * computeDomeHeight(1 - clampUnit(depth / 0.16), 1) * (1 + sampleNoise(x * 5, y * 5, seed));
    const opacity = smoothstep(-0.004, 0.004, depth) * (0.5 + 0.36 * smoothstep(0, 0.25, depth));
    const bubble = findBubble(x, y);
    if (!bubble || computeDepth(bubble.x, bubble.y) < -bubble.radius) {
      return { height: latherHeight, color: blendColors(color, WHITE, opacity), finish: FINISHES.matte };
    }
    const bubbleHeight = computeBubbleHeight(bubble, x, y);
    const rim = smoothstep(0.6, 0.1, bubbleHeight / bubble.radius);
    const filmOpacity = opacity * (0.3 + 0.55 * smoothstep(0.04, 0, bubble.radius));
    return {
      height: latherHeight + 0.3 * bubbleHeight,
      color: blendColors(color, WHITE, Math.max(filmOpacity, 0.8 * rim)),
      finish: FINISHES.liquid,
    };
  };
}

/** Two sets of ripples that cross on shallow water. */
export function createWater({ color, seed }: SurfaceOptions): Surface {
  const centerX = 0.3 * hashCell(0, 0, seed) - 0.25;
  const centerY = 0.3 * hashCell(1, 0, seed) - 0.2;
  const computeRipple = (distance: number): number =>
    Math.cos(58 * computeLength(distance, 0.02) ** 0.8) * computeGaussian(distance - 0.2, 0.36);
  return (x, y) => {
    const swell = sampleFractalNoise(x * 2.6, y * 2.6, seed, 2);
    const ripples =
      computeRipple(computeLength(x - centerX, y - centerY) + 0.02 * swell) +
      0.6 * computeRipple(computeLength(x - 0.6, y - 0.5) + 0.02 * swell);
    return {
      height: 0.008 * ripples + 0.035 * swell,
      color: scaleColor(thickenColor(color, 1 + 0.25 * (x + y)), 1 + 0.08 * ripples),
      finish: FINISHES.gel,
    };
  };
}

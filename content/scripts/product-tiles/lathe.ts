import { interpolateValue } from '@tonelle/engine/math/scalar';
import { blendColors, decodeHex, scaleColor, thickenColor, type LinearRgb } from '../materials/linear-color';
import { computeDomeHeight } from '../materials/math';
import { sampleNoise } from '../materials/noise';
import { FINISHES, type SurfacePoint } from '../materials/surface';

const GOLD = decodeHex('#D8BC88');
const IVORY = decodeHex('#F6F0E6');
const ESPRESSO = decodeHex('#3A2E26');
const BRISTLE_ROOT = decodeHex('#4A3426');
const BRISTLE_TIP = decodeHex('#D9B896');
const LABEL_HALF_WIDTH_RATIO = 0.8;

type PartMaterial = 'tinted' | 'glass' | 'gold' | 'ivory' | 'espresso' | 'bristles';

/** A section of a solid of revolution that lies on the backdrop, along the y axis. */
export interface Part {
  material: PartMaterial;
  top: number;
  bottom: number;
  topRadius: number;
  /** Defaults to `topRadius`. */
  bottomRadius?: number;
  /** The radii of the top and bottom corners. */
  corners?: readonly [number, number];
  /** The thickness at the top relative to the width, below 1 for the pinched end of a tube. */
  topFlatness?: number;
  /** How far the top edge drops per unit of x, for an angled brush. */
  slant?: number;
  /** The y range of a paper label. */
  labelRange?: readonly [number, number];
}

function computeCornerInset(endDistance: number, cornerRadius: number): number {
  return cornerRadius - computeDomeHeight(Math.max(0, cornerRadius - endDistance), cornerRadius);
}

function getAppearance(material: PartMaterial, tint: LinearRgb): Omit<SurfacePoint, 'height'> {
  switch (material) {
    case 'tinted':
      return { color: tint, finish: FINISHES.cream };
    case 'glass':
      return { color: thickenColor(tint, 1.15), finish: FINISHES.frosted };
    case 'gold':
      return { color: GOLD, finish: FINISHES.metal };
    case 'ivory':
      return { color: IVORY, finish: FINISHES.cream };
    case 'espresso':
      return { color: ESPRESSO, finish: FINISHES.lacquer };
    case 'bristles':
      return { color: BRISTLE_ROOT, finish: FINISHES.powder };
  }
}

function samplePart(part: Part, tint: LinearRgb, x: number, y: number): SurfacePoint | null {
  const {
    bottom,
    topRadius,
    bottomRadius = topRadius,
    corners = [0.008, 0.008],
    topFlatness = 1,
    slant = 0,
  } = part;
  const top = part.top + slant * x;
  if (y <= top || y >= bottom) return null;
  const progress = (y - top) / (bottom - top);
  const radius =
    interpolateValue(topRadius, bottomRadius, progress) -
    computeCornerInset(y - top, corners[0]) -
    computeCornerInset(bottom - y, corners[1]);
  if (Math.abs(x) >= radius) return null;

  const height = 0.02 + computeDomeHeight(x, radius) * interpolateValue(topFlatness, 1, progress ** 0.7);
  const { labelRange } = part;
  if (labelRange && y > labelRange[0] && y < labelRange[1] && Math.abs(x) < radius * LABEL_HALF_WIDTH_RATIO) {
    return { height, color: IVORY, finish: FINISHES.matte };
  }
  const { color, finish } = getAppearance(part.material, tint);
  if (part.material !== 'bristles') return { height, color, finish };

  const strand = sampleNoise((22 * x) / interpolateValue(topRadius, bottomRadius, progress), y * 4, 1);
  return {
    height,
    color: scaleColor(blendColors(color, BRISTLE_TIP, (1 - progress) ** 2), 1 + 0.6 * strand),
    finish,
  };
}

/** Returns the surface of the first part that covers the point, or null beside the object. */
export function sampleParts(
  parts: readonly Part[],
  tint: LinearRgb,
  x: number,
  y: number,
): SurfacePoint | null {
  for (const part of parts) {
    const point = samplePart(part, tint, x, y);
    if (point) return point;
  }
  return null;
}

import { decodeHex, scaleColor, thickenColor, type LinearRgb } from '../materials/linear-color';
import { clampUnit, computeDomeHeight, computeGaussian, computeLength, rotatePoint } from '../materials/math';
import { sampleFractalNoise, sampleNoise } from '../materials/noise';
import { createBackdropPoint, FINISHES, type Surface } from '../materials/surface';
import { sampleParts, type Part } from './lathe';

const BACKDROP = createBackdropPoint(decodeHex('#EFE2D4'));
const JADE = decodeHex('#86B096');
const ROSE = decodeHex('#DE9C8E');
const TILT_RADIANS = -0.72;

/** The handle runs out of the frame, so that the head is large enough to recognize. */
function createBrush(
  head: Pick<Part, 'top' | 'topRadius' | 'corners' | 'slant'>,
  ferruleRadius: number,
): Surface {
  const parts: Part[] = [
    { ...head, material: 'bristles', bottom: -0.04, bottomRadius: ferruleRadius * 0.92 },
    {
      material: 'gold',
      top: -0.04,
      bottom: 0.26,
      topRadius: ferruleRadius,
      bottomRadius: 0.03 + 0.65 * ferruleRadius,
    },
    {
      material: 'espresso',
      top: 0.26,
      bottom: 1,
      topRadius: 0.03 + 0.65 * ferruleRadius,
      bottomRadius: 0.05,
    },
  ];
  return (x, y) => sampleParts(parts, ROSE, ...rotatePoint(x, y, TILT_RADIANS)) ?? BACKDROP;
}

/** A spiral brush: a spoolie, or a mascara wand coated in `color`. */
export function createWand(color: LinearRgb): Surface {
  const parts: Part[] = [
    { material: 'espresso', top: -0.44, bottom: 0.26, topRadius: 0.018 },
    { material: 'gold', top: 0.26, bottom: 1, topRadius: 0.075, corners: [0.02, 0] },
  ];
  return (x, y) => {
    const [across, along] = rotatePoint(x, y, TILT_RADIANS);
    const radius = (0.1 + 0.09 * along) * computeDomeHeight((along + 0.21) / 0.26, 1) ** 0.5;
    const bristleLength = radius * (0.68 + 0.32 * Math.sin(along * 190 + across * 30));
    if (Math.abs(across) < bristleLength) {
      return {
        height: 0.02 + 0.5 * computeDomeHeight(across, bristleLength),
        color,
        finish: FINISHES.powder,
      };
    }
    return sampleParts(parts, color, across, along) ?? BACKDROP;
  };
}

function createGuaShaStone(): Surface {
  return (x, y) => {
    const [across, along] = rotatePoint(x, y - 0.01, -0.5);
    const angle = Math.atan2(across, -along);
    const outlineRadius =
      0.33 - 0.05 * Math.cos(3 * angle) - 0.05 * computeGaussian(angle, 0.3) + 0.03 * Math.sin(2 * angle + 1);
    const edgeDistance = outlineRadius - computeLength(across * 1.1, along);
    if (edgeDistance <= 0) return BACKDROP;
    return {
      height: 0.015 + 0.04 * computeDomeHeight(1 - clampUnit(edgeDistance / 0.07), 1),
      color: thickenColor(JADE, 1 + 0.5 * sampleFractalNoise(x * 4, y * 6, 2, 5)),
      finish: FINISHES.lacquer,
    };
  };
}

function createFaceRoller(): Surface {
  const stone: Part[] = [
    { material: 'tinted', top: -0.2, bottom: 0.2, topRadius: 0.105, corners: [0.09, 0.09] },
  ];
  const handle: Part[] = [
    { material: 'gold', top: -0.03, bottom: 0.12, topRadius: 0.02, bottomRadius: 0.05 },
    {
      material: 'tinted',
      top: 0.12,
      bottom: 0.54,
      topRadius: 0.048,
      bottomRadius: 0.07,
      corners: [0, 0.065],
    },
  ];
  return (x, y) => {
    const [across, along] = rotatePoint(x, y, TILT_RADIANS);
    const forkDistance = (across ** 4 + (1.15 * (along + 0.22)) ** 4) ** 0.25 - 0.215;
    const fork: Part[] = [{ material: 'gold', top: -0.24, bottom: 0, topRadius: 0.016 }];
    return (
      sampleParts(stone, JADE, along + 0.22, across) ??
      sampleParts(handle, JADE, across, along) ??
      sampleParts(fork, JADE, forkDistance, along) ??
      BACKDROP
    );
  };
}

function createSponge(): Surface {
  return (x, y) => {
    const [across, along] = rotatePoint(x + 0.02, y + 0.02, -0.5);
    const radius = (0.225 + 0.26 * along) * computeDomeHeight(along / 0.34, 1);
    if (Math.abs(across) >= radius) return BACKDROP;
    const color = scaleColor(ROSE, 1 + 0.14 * sampleNoise(x * 130, y * 130, 1));
    return { height: 0.02 + 0.7 * computeDomeHeight(across, radius), color, finish: FINISHES.matte };
  };
}

export const TOOL_SURFACE_BY_PRODUCT_ID: Record<string, Surface> = {
  'gua-sha-stone': createGuaShaStone(),
  'face-roller': createFaceRoller(),
  'makeup-sponge': createSponge(),
  'foundation-brush': createBrush({ top: -0.34, topRadius: 0.18, corners: [0.08, 0] }, 0.115),
  'powder-brush': createBrush({ top: -0.48, topRadius: 0.27, corners: [0.24, 0] }, 0.11),
  'blush-brush': createBrush({ top: -0.39, topRadius: 0.19, corners: [0.1, 0], slant: 0.45 }, 0.09),
  'blending-brush': createBrush({ top: -0.38, topRadius: 0.12, corners: [0.115, 0] }, 0.05),
  'shader-brush': createBrush({ top: -0.28, topRadius: 0.095, corners: [0.09, 0] }, 0.08),
  'angled-liner-brush': createBrush({ top: -0.24, topRadius: 0.065, slant: 0.7 }, 0.06),
  'lip-brush': createBrush({ top: -0.3, topRadius: 0.022, corners: [0.02, 0] }, 0.05),
  spoolie: createWand(decodeHex('#8A7460')),
};

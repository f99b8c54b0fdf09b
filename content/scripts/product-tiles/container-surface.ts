import { blendColors, decodeHex, thickenColor } from '../materials/linear-color';
import { rotatePoint } from '../materials/math';
import type { Surface } from '../materials/surface';
import { createCreamSwatch } from '../materials/surfaces/creams';
import { createDrops } from '../materials/surfaces/liquids';
import { CONTAINERS } from './containers';
import { createTextMask } from './label-text';
import { sampleParts } from './lathe';
import { TINTS, type Packaging } from './packaging';

const TILT_RADIANS = 0.2;
const PAPER = decodeHex('#F1E9DD');
const INK = decodeHex('#2B2722');
const CREAM = decodeHex('#FFFCF6');

/** Returns a labeled container that lies on its own texture: drops for a liquid, a swatch for a cream. */
export async function createContainerSurface(
  [containerName, tintName, label]: Packaging,
  seed: number,
): Promise<Surface> {
  const { parts, textY, textWidth } = CONTAINERS[containerName];
  const tint = decodeHex(TINTS[tintName]);
  const backdropColor = blendColors(thickenColor(tint, 0.5), PAPER, 0.3);
  const sampleInk = await createTextMask(label, textWidth);
  const holdsLiquid = parts.some((part) => part.material === 'glass');
  const sampleBackdrop = holdsLiquid
    ? createDrops({ color: backdropColor, accent: backdropColor, seed })
    : createCreamSwatch({ color: CREAM, accent: backdropColor, seed });

  return (x, y) => {
    const [localX, localY] = rotatePoint(x + 0.015, y, TILT_RADIANS);
    const point = sampleParts(parts, tint, localX, localY);
    if (!point) return sampleBackdrop(x * 0.8, y * 0.8);
    return { ...point, color: blendColors(point.color, INK, sampleInk(localX, localY - textY) ** 0.5) };
  };
}

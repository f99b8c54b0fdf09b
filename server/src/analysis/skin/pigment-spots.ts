import { mean } from 'simple-statistics';
import { createMask, inpaintPlane, type Mask } from './mask';
import { computeLuminanceBands, excludePixels, measureLevel, type Patch } from './patch';
import { addPlanes, blurPlane, PIXELS_PER_MM, type Plane } from './plane';

/** A pixel is compared with eight neighbors at this distance, in four opposite pairs. */
const NEIGHBOR_DISTANCE_PX = 2 * PIXELS_PER_MM;
const DIAGONAL_STEP_PX = Math.round(NEIGHBOR_DISTANCE_PX * Math.SQRT1_2);
const COLOR_SIGMA_MM = 0.6;

/** Contrasts in natural logarithms, for skin of `REFERENCE_LOG_LUMINANCE`. */
const MIN_FRECKLE_DARKENING = 0.05;
const MIN_FRECKLE_BROWNING = 0.033;
const REFERENCE_LOG_LUMINANCE = -1;
/** Keeps the masked share of the London Set's cheeks near 2% at every skin depth. */
const CONTRAST_TONE_EXPONENT = -0.2;
/** A mole on deep skin is nearly black, so its color is not tested. */
const MIN_MOLE_DARKENING = 0.45;
const FRECKLE_RADIUS_MM = 1;
const MOLE_RADIUS_MM = 2;
/** Spots too faint to detect cluster around detected ones. */
const EXCLUSION_MARGIN_MM = 1.7;

/** Masks the round spots that are darker than the skin around them, and lower in `color`. */
function createSpotMask(patch: Patch, color: Plane, marginMm: number): Mask {
  const { width, height, values: luminances } = addPlanes(patch.shading, patch.detail);
  const { values: colors } = blurPlane(color, COLOR_SIGMA_MM);
  const contrastScale = Math.exp(
    CONTRAST_TONE_EXPONENT * (measureLevel([patch], 'logLuminance') - REFERENCE_LOG_LUMINANCE),
  );
  const neighborOffsets = [
    NEIGHBOR_DISTANCE_PX,
    NEIGHBOR_DISTANCE_PX * width,
    DIAGONAL_STEP_PX * (width + 1),
    DIAGONAL_STEP_PX * (width - 1),
  ];
  const measureContrast = (values: Float32Array, index: number, offset: number): number =>
    ((values[index - offset] ?? 0) + (values[index + offset] ?? 0)) / 2 - (values[index] ?? 0);

  return createMask({ width, height }, (index) => {
    const column = index % width;
    const row = (index - column) / width;
    if (Math.min(column, row, width - 1 - column, height - 1 - row) < NEIGHBOR_DISTANCE_PX) return 0;

    // A wrinkle or a shadow's edge has no contrast along its length, so the lowest of the four counts.
    let darkening = Infinity;
    for (const offset of neighborOffsets) {
      darkening = Math.min(darkening, measureContrast(luminances, index, offset));
      if (darkening <= MIN_FRECKLE_DARKENING * contrastScale) return 0;
    }
    if (darkening > MIN_MOLE_DARKENING) return MOLE_RADIUS_MM + marginMm;
    const browning = mean(neighborOffsets.map((offset) => measureContrast(colors, index, offset)));
    return browning > MIN_FRECKLE_BROWNING * contrastScale ? FRECKLE_RADIUS_MM + marginMm : 0;
  });
}

/** Returns `patch` with its freckles and moles inpainted. Breakouts stay. */
export function removePigmentSpots(patch: Patch): Patch {
  // The sum is 2 ln(B/G), which melanin lowers and blood does not.
  const mask = createSpotMask(patch, addPlanes(patch.blueness, patch.redness), 0);
  const logLuminance = inpaintPlane(patch.logLuminance, mask);
  return {
    ...patch,
    ...computeLuminanceBands(logLuminance),
    logLuminance,
    blueness: inpaintPlane(patch.blueness, mask),
    redness: inpaintPlane(patch.redness, mask),
  };
}

/** Returns `patch` without the pixels around freckles, moles and breakouts. */
export function excludeSpots(patch: Patch): Patch {
  return excludePixels(patch, createSpotMask(patch, patch.blueness, EXCLUSION_MARGIN_MM));
}

import { SHADING_SIGMA_MM, type Patch } from './patch';
import { blurPlane, filterHighPass, subtractFromBlur, type Plane } from './plane';
import { estimateQuantile, measureAmplitude } from './statistics';

const ROUGHNESS_SIGMA_MM = 0.7;
/**
 * A band also responds to the curve of a smiling cheek or an eye socket, which a high-pass filter removes. On
 * the cheeks it is finer, because the edges of highlights would outweigh roughness on deep skin.
 */
const CHEEK_CURVATURE_SIGMA_MM = 1.5;
const LINE_CURVATURE_SIGMA_MM = 3;
/** A blur along a line keeps it, and averages pores and noise away. */
const ALONG_LINE_SIGMA_MM = 1.5;
const ACROSS_LINE_SIGMA_MM = 0.17;
const HIGHLIGHT_QUANTILE = 0.95;
const MATTE_QUANTILE = 0.25;
/** JPEG keeps less of a highlight's color than of its luminance. */
const SHEEN_COLOR_WEIGHT = 0.5;
/** Keeps the logarithm of the sheen steady on fully matte skin. */
const SHEEN_OFFSET = 0.15;

/** Measures how much brighter and less saturated the highlights are than the skin around them. */
export function measureSheen({ shading, blueness, pixelIndices }: Patch): number {
  const measureHighlight = (plane: Plane): number =>
    estimateQuantile(plane, pixelIndices, HIGHLIGHT_QUANTILE) -
    estimateQuantile(plane, pixelIndices, MATTE_QUANTILE);
  const colorHighlight = measureHighlight(blurPlane(blueness, SHADING_SIGMA_MM));
  return SHEEN_OFFSET + measureHighlight(shading) + SHEEN_COLOR_WEIGHT * colorHighlight;
}

export function measureRoughness({ logLuminance, shading, pixelIndices }: Patch): number {
  const band = subtractFromBlur(logLuminance, ROUGHNESS_SIGMA_MM, shading);
  return measureAmplitude(filterHighPass(band, CHEEK_CURVATURE_SIGMA_MM), pixelIndices);
}

export function measurePores({ detail, pixelIndices }: Patch): number {
  return measureAmplitude(detail, pixelIndices);
}

export function measureHorizontalLines({ detail, pixelIndices }: Patch): number {
  const lines = blurPlane(detail, ALONG_LINE_SIGMA_MM, ACROSS_LINE_SIGMA_MM);
  return measureAmplitude(filterHighPass(lines, LINE_CURVATURE_SIGMA_MM), pixelIndices);
}

export function measureVerticalLines({ detail, pixelIndices }: Patch): number {
  return measureAmplitude(blurPlane(detail, ACROSS_LINE_SIGMA_MM, ALONG_LINE_SIGMA_MM), pixelIndices);
}

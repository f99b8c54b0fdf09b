/** Color noise grows as pixels darken. Contrast thresholds are stated for this log luminance. */
const REFERENCE_LOG_LUMINANCE = -1;
const COLOR_NOISE_EXPONENT = -0.4;

/** Returns the factor by which color contrasts at `logLuminance` exceed those of the reference. */
export function getColorNoiseFactor(logLuminance: number): number {
  return Math.exp(COLOR_NOISE_EXPONENT * (logLuminance - REFERENCE_LOG_LUMINANCE));
}

import type { Concern } from '@tonelle/engine/schemas/scan';
import { CONCERN_TYPES, SEVERITIES, type ConcernType } from '@tonelle/engine/schemas/vocabulary';

/**
 * The lowest level for `mild`, `moderate` and `severe`. Only breakouts and redness can be severe: that
 * sends the member to a dermatologist, which pores, lines or a hard light never should.
 */
const SEVERITY_THRESHOLDS: Record<ConcernType, readonly number[]> = {
  // A count of spots.
  breakouts: [2, 5, 10],
  // Natural logarithms of color and luminance ratios.
  redness: [0.11, 0.17, 0.23],
  uneven_tone: [0.027, 0.04],
  dark_circles: [0.24, 0.38],
  // Between-person standard deviations.
  dryness: [1.2, 2],
  shine: [1.4, 2.2],
  visible_pores: [1, 2],
  uneven_texture: [1, 2],
  fine_lines: [1, 2],
};

/** Returns the concerns whose level reaches `mild`, most severe first. */
export function gradeConcerns(levels: Record<ConcernType, number>): Concern[] {
  return CONCERN_TYPES.flatMap((type) => {
    const reachedCount = SEVERITY_THRESHOLDS[type].filter((threshold) => levels[type] >= threshold).length;
    const severity = SEVERITIES[reachedCount - 1];
    return severity ? [{ type, severity }] : [];
  }).sort((first, second) => SEVERITIES.indexOf(second.severity) - SEVERITIES.indexOf(first.severity));
}

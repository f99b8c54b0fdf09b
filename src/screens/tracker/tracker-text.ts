import type { BaselineMismatch, Metric } from '@tonelle/engine/schemas/vocabulary';
import type { WeeklyMean } from '@tonelle/engine/tracker/weekly-table';
import type { IconName } from '../../components/ui/icon';
import type { CheckRecord } from '../../state/tracker';
import type { Guidance } from '../capture/capture-text';

export const SCORE_DISCLAIMER =
  'Scores are cosmetic estimates from a photo, not a diagnosis. Higher is better.';

export const METRIC_EXPLANATIONS: Record<Metric, { icon: IconName; text: string }> = {
  hydration: {
    icon: 'water-outline',
    text: 'How hydrated your skin looks, from its sheen on cheeks, nose and forehead.',
  },
  texture: { icon: 'layers-outline', text: 'How smooth and even the surface of your cheeks looks.' },
  pores: { icon: 'aperture-outline', text: 'How little your pores show on your nose and cheeks.' },
  aging: { icon: 'eye-outline', text: 'How smooth your forehead and under-eye area look.' },
};

const UNCOUNTED_GUIDANCE: Record<BaselineMismatch | 'low_light' | 'blurred' | 'not_comparable', Guidance> = {
  low_light: { title: 'The light was too low', message: 'Face a window or turn on a lamp.' },
  blurred: { title: 'The photo was a little soft', message: 'Wipe the lens and hold still.' },
  not_comparable: { title: 'Too unlike your baseline', message: 'Use your usual spot, light and distance.' },
  darker: { title: 'Darker than your baseline', message: 'Add some light, or move closer to the window.' },
  brighter: { title: 'Brighter than your baseline', message: 'Step back from the light a little.' },
  light_color: { title: 'The light was a different color', message: 'Use the same lamp or window as usual.' },
  light_direction: {
    title: 'The light came from a new angle',
    message: 'Face the light the way you usually do.',
  },
  closer: {
    title: 'Closer than your baseline',
    message: 'Hold the phone farther away, and line up with your last photo.',
  },
  farther: { title: 'Farther than your baseline', message: 'Come closer, and line up with your last photo.' },
  sharper: {
    title: 'Sharper than your baseline',
    message: 'Use your usual camera, or start a new baseline with this one.',
  },
  covered: {
    title: 'Part of your face was hidden',
    message: 'Take glasses off, move hair aside, and keep deep shadows off your face.',
  },
  uncovered: {
    title: 'Your baseline was partly hidden',
    message: 'This photo shows more of your skin. Start a new baseline like it.',
  },
};

/** Returns why a check is left out of charts and what to change, or null for an `ok` check. */
export function getUncountedGuidance({ quality, mismatch }: CheckRecord): Guidance | null {
  return quality === 'ok' ? null : UNCOUNTED_GUIDANCE[mismatch ?? quality];
}

/** Returns "+3", "−3" or "±0". Halves round away from zero, so that a rise and a fall read alike. */
export function formatDelta(delta: number): string {
  const magnitude = Math.round(Math.abs(delta));
  if (magnitude === 0) return '±0';
  return `${delta > 0 ? '+' : '−'}${magnitude}`;
}

/** Returns the difference of the two rounded means, so that a change agrees with the figures shown beside it. */
export function getRoundedDelta({ mean, delta }: WeeklyMean): number | null {
  return mean === null || delta === null ? null : Math.round(mean) - Math.round(mean - delta);
}

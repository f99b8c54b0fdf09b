import { formatLocalDate, formatTime } from '@tonelle/engine/dates/format';
import { toLocalDate } from '@tonelle/engine/dates/local-date';
import type { Preferences } from '@tonelle/engine/schemas/profile';
import type { UvReading } from '@tonelle/engine/schemas/uv';
import type { SkinType } from '@tonelle/engine/schemas/vocabulary';
import {
  estimateCurrentIndex,
  findPeak,
  findProtectionWindow,
  findUpcomingPeak,
  toLocationClockTime,
} from '@tonelle/engine/uv/hourly-curve';
import { coversTime } from '@tonelle/engine/uv/reading-cache';
import { formatUvIndex, getSpfAdvice, type SpfAdvice } from '@tonelle/engine/uv/spf-advice';
import type { UvFailure } from '../../state/uv';

const NO_BREAK_SPACE = '\u00A0';

/** A reading with what is needed to word it. */
export interface ReadingView {
  reading: UvReading;
  now: Date;
  timeFormat: Preferences['timeFormat'];
}

export const FAILURE_MESSAGES: Record<UvFailure, string> = {
  no_permission: 'Share your rough location or choose a city to see which SPF you need.',
  no_position: 'We couldn’t find where you are. Check that location is on, or choose a city.',
  no_session: 'Sign in again to see it. SPF 30 is a good everyday choice.',
  no_response: 'We can’t reach Tonelle right now. SPF 30 is a good everyday choice.',
};

export const SUNSCREEN_TEXTURES: Record<SkinType, string> = {
  dry: 'A moisturizing cream suits dry skin.',
  oily: 'An oil-free gel suits oily skin.',
  combination: 'A light texture suits combination skin.',
  normal: 'Any texture you enjoy suits your skin.',
  sensitive: 'A mineral formula suits sensitive skin.',
};

/** Returns the location's wall-clock time, such as "9:40 am", "1 pm" or "13:00". */
export function formatLocationTime({ reading, timeFormat }: ReadingView, time: Date | string): string {
  const clockTime = toLocationClockTime(reading.hourly, new Date(time));
  if (timeFormat === '24h') return clockTime;
  return formatTime(new Date(`2000-01-01T${clockTime}:00`), timeFormat)
    .replace(':00', '')
    .replace(' ', NO_BREAK_SPACE);
}

/** Returns the phone's time of the reading, with its date when that is not today. */
export function formatUpdateTime({ reading, now, timeFormat }: ReadingView): string {
  const fetchTime = new Date(reading.fetchedAt);
  const fetchDate = toLocalDate(fetchTime);
  const timeText = formatTime(fetchTime, timeFormat);
  return fetchDate === toLocalDate(now) ? timeText : `${formatLocalDate(fetchDate, 'short')}, ${timeText}`;
}

export function getCurrentAdvice({ reading, now }: ReadingView): SpfAdvice {
  return getSpfAdvice(estimateCurrentIndex(reading, now));
}

/** Returns the strongest advice that may still apply. A reading of an earlier day contributes its peak. */
export function getDayAdvice({ reading, now }: ReadingView): SpfAdvice {
  const peak = coversTime(reading, now) ? findUpcomingPeak(reading, now) : findPeak(reading.hourly);
  return getSpfAdvice(Math.max(estimateCurrentIndex(reading, now), peak?.uv ?? 0));
}

/** Returns the coming peak, or else a rise since the reading that changes its advice; null without either. */
export function describeOutlook(view: ReadingView): string | null {
  const { reading, now } = view;
  const { label } = getDayAdvice(view);
  if (!coversTime(reading, now))
    return `That day peaked at ${formatUvIndex(findPeak(reading.hourly).uv)}, so wear ${label}`;

  const isStrongerThanReading = label !== getSpfAdvice(reading.current).label;
  const peak = findUpcomingPeak(reading, now);
  if (peak) {
    const peakText = `Peaks at ${formatUvIndex(peak.uv)} around ${formatLocationTime(view, peak.time)}`;
    return isStrongerThanReading ? `${peakText}, so wear ${label}` : peakText;
  }
  return isStrongerThanReading
    ? `Likely about ${formatUvIndex(estimateCurrentIndex(reading, now))} by now`
    : null;
}

export function describeProtection(view: ReadingView): string {
  const window = findProtectionWindow(view.reading.hourly);
  if (!window) return 'UV stays low all day';
  const endText = formatLocationTime(view, window.end);
  if (coversTime(view.reading, view.now) && view.now > window.end) return `Strong sun ended at ${endText}`;
  return `Protect skin from ${formatLocationTime(view, window.start)} to ${endText}`;
}

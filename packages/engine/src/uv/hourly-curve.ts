import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { interpolateValue } from '../math/scalar';
import type { UvReading, UvSample } from '../schemas/uv';
import { PROTECTION_UV_INDEX } from './spf-advice';

const REAPPLY_INTERVAL_MS = 2 * millisecondsInHour;
const WINDOW_RESOLUTION_MS = 10 * millisecondsInMinute;
/** A younger reading is more exact than an interpolation between hourly samples. */
const MIN_ESTIMATE_AGE_MS = 15 * millisecondsInMinute;

interface ProtectionWindow {
  start: Date;
  end: Date;
}

/** Returns the earliest sample with the highest index. */
export function findPeak(hourly: readonly UvSample[]): UvSample {
  return hourly.reduce((peak, sample) => (sample.uv > peak.uv ? sample : peak));
}

/** Returns the day's peak if it is after `now` and higher than `reading`. */
export function findUpcomingPeak(reading: UvReading, now: Date): UvSample | null {
  const peak = findPeak(reading.hourly);
  return Date.parse(peak.time) > now.getTime() && peak.uv > reading.current ? peak : null;
}

/** Returns the index to advise for at `now`: the reading's, or its curve's at this time of day if that is higher. */
export function estimateCurrentIndex({ current, fetchedAt, hourly }: UvReading, now: Date): number {
  if (now.getTime() - Date.parse(fetchedAt) < MIN_ESTIMATE_AGE_MS) return current;
  const curveIndexes = hourly.flatMap((sample, index) => {
    const elapsedHours = ((now.getTime() - Date.parse(sample.time)) % millisecondsInDay) / millisecondsInHour;
    if (elapsedHours < 0 || elapsedHours >= 1) return [];
    return interpolateValue(sample.uv, (hourly[index + 1] ?? sample).uv, elapsedHours);
  });
  return Math.max(current, ...curveIndexes);
}

/** Returns when the line from `inside` (at or above the threshold) to `outside` crosses the threshold. */
function findCrossingTime(inside: UvSample, outside: UvSample | undefined): Date {
  if (!outside) return new Date(inside.time);
  const fraction = (inside.uv - PROTECTION_UV_INDEX) / (inside.uv - outside.uv);
  const offsetMs = fraction * (Date.parse(outside.time) - Date.parse(inside.time));
  return new Date(
    Date.parse(inside.time) + Math.round(offsetMs / WINDOW_RESOLUTION_MS) * WINDOW_RESOLUTION_MS,
  );
}

/** Returns the part of the day with an index of 3 or more, to the nearest 10 minutes, or null if none. */
export function findProtectionWindow(hourly: readonly UvSample[]): ProtectionWindow | null {
  const windowSamples = hourly.filter((sample) => sample.uv >= PROTECTION_UV_INDEX);
  const first = windowSamples[0];
  const last = windowSamples.at(-1);
  if (!first || !last) return null;
  return {
    start: findCrossingTime(first, hourly[hourly.indexOf(first) - 1]),
    end: findCrossingTime(last, hourly[hourly.indexOf(last) + 1]),
  };
}

/**
 * Returns the reminder times after `now`: every 2 hours within the protection window, from its start or
 * from 2 hours after `lastAppliedAt`, whichever is later.
 */
export function listReapplyTimes(hourly: readonly UvSample[], lastAppliedAt: Date | null, now: Date): Date[] {
  const window = findProtectionWindow(hourly);
  if (!window) return [];
  const expiryMs = lastAppliedAt ? lastAppliedAt.getTime() + REAPPLY_INTERVAL_MS : 0;
  const firstTimeMs = Math.max(window.start.getTime(), expiryMs);

  const times: Date[] = [];
  for (let timeMs = firstTimeMs; timeMs <= window.end.getTime(); timeMs += REAPPLY_INTERVAL_MS) {
    if (timeMs > now.getTime()) times.push(new Date(timeMs));
  }
  return times;
}

/** Returns the location's wall-clock time at `time` as `HH:mm`, using the offset of the preceding sample. */
export function toLocationClockTime(hourly: readonly UvSample[], time: Date): string {
  const sample = hourly.reduce((latest, next) => (Date.parse(next.time) <= time.getTime() ? next : latest));
  const wallClockText = sample.time.slice(0, 'YYYY-MM-DDTHH:mm:ss'.length);
  const offsetMs = Date.parse(`${wallClockText}Z`) - Date.parse(sample.time);
  return new Date(time.getTime() + offsetMs)
    .toISOString()
    .slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:mm'.length);
}

import { millisecondsInHour } from 'date-fns/constants';
import type { Coordinates, UvReading } from '../schemas/uv';

const CACHE_DURATION_MS = millisecondsInHour;
const MAX_CACHED_READING_COUNT = 5;

/** Rounds to 0.1 degree (about 11 km), the only precision that leaves the phone. */
export function roundCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  return { latitude: Math.round(latitude * 10) / 10, longitude: Math.round(longitude * 10) / 10 };
}

function hasCoordinates(reading: UvReading, coordinates: Coordinates): boolean {
  const { latitude, longitude } = roundCoordinates(coordinates);
  return reading.latitude === latitude && reading.longitude === longitude;
}

export function findCachedReading(
  readings: readonly UvReading[],
  coordinates: Coordinates,
): UvReading | null {
  return readings.find((reading) => hasCoordinates(reading, coordinates)) ?? null;
}

/** Returns the cache with `reading` first, one reading per location, and the oldest locations evicted. */
export function addCachedReading(readings: readonly UvReading[], reading: UvReading): UvReading[] {
  const otherReadings = readings.filter((other) => !hasCoordinates(other, reading));
  return [reading, ...otherReadings].slice(0, MAX_CACHED_READING_COUNT);
}

/** Returns whether `time` is within the location's calendar day that `reading` describes. */
export function coversTime(reading: UvReading, time: Date): boolean {
  return reading.hourly.some((sample) => {
    const elapsedMs = time.getTime() - Date.parse(sample.time);
    return elapsedMs >= 0 && elapsedMs < millisecondsInHour;
  });
}

/**
 * A reading expires after an hour or at the location's midnight. The age is absolute, so that a reading
 * also expires after the clock is set back.
 */
export function isReadingFresh(reading: UvReading, now: Date): boolean {
  const ageMs = Math.abs(now.getTime() - Date.parse(reading.fetchedAt));
  return ageMs < CACHE_DURATION_MS && coversTime(reading, now);
}

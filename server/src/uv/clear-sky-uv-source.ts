import { TZDate } from '@date-fns/tz';
import type { UvResponse } from '@tonelle/engine/schemas/uv';
import { roundUvIndex } from '@tonelle/engine/uv/spf-advice';
import { millisecondsInHour } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';
import { readCities } from './read-cities';
import { resolveLocation } from './resolve-location';
import { computeUvIndex } from './uv-index';
import type { UvQuery, UvSource } from './uv-source';

/** Returns 24 hourly times from midnight, or 23 or 25 on the day of a clock change. */
function listDayHours(localTime: TZDate): TZDate[] {
  const endMs = endOfDay(localTime).getTime();
  const hours: TZDate[] = [];
  for (let timeMs = startOfDay(localTime).getTime(); timeMs <= endMs; timeMs += millisecondsInHour) {
    hours.push(new TZDate(timeMs, localTime.timeZone));
  }
  return hours;
}

/** Computes the index from the sun's position, mean ozone and elevation. It does not model clouds. */
export class ClearSkyUvSource implements UvSource {
  private readonly cities = readCities();

  getReading(query: UvQuery): Promise<UvResponse> {
    const { timeZone, elevationMeters } = resolveLocation(this.cities, query);
    const computeRoundedIndex = (time: Date): number =>
      roundUvIndex(computeUvIndex({ ...query, elevationMeters, time }));
    const hours = listDayHours(new TZDate(query.time, timeZone));
    return Promise.resolve({
      current: computeRoundedIndex(query.time),
      hourly: hours.map((hour) => ({ time: formatISO(hour), uv: computeRoundedIndex(hour) })),
      timeZone,
    });
  }
}

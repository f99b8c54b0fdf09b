import type { UvReading, UvSample } from '../../schemas/uv';

/** Peaks at 7.7 at 13:00, and crosses 3 at 09:30 and 16:30. */
const SUMMER_INDEXES = [
  0, 0, 0, 0, 0, 0, 0.1, 0.5, 1.2, 2, 4, 6, 7.2, 7.7, 7.2, 6, 4, 2, 1.2, 0.5, 0.1, 0, 0, 0,
];

/** Returns one sample per index, hourly from midnight on 2027-06-11. */
export function createHourly(indexes: readonly number[] = SUMMER_INDEXES, utcOffset = 'Z'): UvSample[] {
  return indexes.map((uv, hour) => ({
    time: `2027-06-11T${String(hour).padStart(2, '0')}:00:00${utcOffset}`,
    uv,
  }));
}

export function createReading(overrides: Partial<UvReading> = {}): UvReading {
  return {
    latitude: 48.1,
    longitude: 11.6,
    fetchedAt: '2027-06-11T12:00:00Z',
    current: 7.2,
    hourly: createHourly(),
    timeZone: 'UTC',
    ...overrides,
  };
}

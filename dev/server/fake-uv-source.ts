import type { UvResponse } from '@tonelle/engine/schemas/uv';
import { roundUvIndex } from '@tonelle/engine/uv/spf-advice';
import { ClearSkyUvSource } from '@tonelle/server/uv/clear-sky-uv-source';
import type { UvQuery } from '@tonelle/server/uv/uv-source';

const CURRENT_INDEX = 7.2;
const PEAK_INDEX = 7.7;
const PEAK_HOUR = 13;
const CURVE_WIDTH_HOURS = 3.7;

/** Keeps the location's real hours and time zone, and reports 7.2 with a curve that peaks at 13:00. */
export class FakeUvSource extends ClearSkyUvSource {
  override async getReading(query: UvQuery): Promise<UvResponse> {
    const reading = await super.getReading(query);
    const hourly = reading.hourly.map(({ time }, hour) => ({
      time,
      uv: roundUvIndex(PEAK_INDEX * Math.exp(-(((hour - PEAK_HOUR) / CURVE_WIDTH_HOURS) ** 2))),
    }));
    return { ...reading, current: CURRENT_INDEX, hourly };
  }
}

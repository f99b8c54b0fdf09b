import type { UvForecast, UvSource } from '@tonelle/server/uv/uv-source';

export class FakeUvSource implements UvSource {
  getForecast(): Promise<UvForecast> {
    return Promise.resolve({ current: 7.2, hourly: [] });
  }
}

import type { Coordinates, UvResponse } from '@tonelle/engine/schemas/uv';

export interface UvQuery extends Coordinates {
  time: Date;
}

export interface UvSource {
  /** Returns the index at `time`, and the hourly curve of the location's calendar day that contains it. */
  getReading: (query: UvQuery) => Promise<UvResponse>;
}

import { z } from 'zod';
import { timestampSchema } from './primitives';

const uvIndexSchema = z.number().min(0);

export const coordinatesSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** `time` carries the location's UTC offset, so the phone needs no time zone database to show it. */
const uvSampleSchema = z.object({ time: z.iso.datetime({ offset: true }), uv: uvIndexSchema });
export type UvSample = z.infer<typeof uvSampleSchema>;

export const uvResponseSchema = z.object({
  current: uvIndexSchema,
  /** One sample per hour of the location's calendar day, from its midnight. */
  hourly: z.array(uvSampleSchema).min(2),
  /** The location's IANA time zone. */
  timeZone: z.string(),
});
export type UvResponse = z.infer<typeof uvResponseSchema>;

/** A response as the phone caches it, with the rounded coordinates of its request. */
export const uvReadingSchema = uvResponseSchema.extend({
  ...coordinatesSchema.shape,
  fetchedAt: timestampSchema,
});
export type UvReading = z.infer<typeof uvReadingSchema>;

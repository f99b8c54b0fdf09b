import { uvResponseSchema } from '@tonelle/engine/schemas/uv';
import { z } from 'zod';
import type { RoutePlugin } from '../dependencies';

const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;

/** `z.coerce.number` would read an empty parameter as 0. */
function createDegreesSchema(name: string, maxDegrees: number): z.ZodType<number, string> {
  const error = `${name} must be a decimal number from -${maxDegrees} to ${maxDegrees}`;
  return z
    .string({ error })
    .trim()
    .regex(DECIMAL_PATTERN, error)
    .transform(Number)
    .refine((degrees) => Math.abs(degrees) <= maxDegrees, error);
}

const uvQuerySchema = z.object({ lat: createDegreesSchema('lat', 90), lon: createDegreesSchema('lon', 180) });

export const uvRoutes: RoutePlugin = (app, { uvSource, clock }, done) => {
  app.get(
    '/uv',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Get the clear-sky UV index now and for each hour of the location’s day',
        querystring: uvQuerySchema,
        response: { 200: uvResponseSchema },
      },
    },
    ({ query }) => uvSource.getReading({ latitude: query.lat, longitude: query.lon, time: clock.now() }),
  );
  done();
};

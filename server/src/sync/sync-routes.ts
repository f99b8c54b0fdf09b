import { pullResponseSchema, pushRequestSchema, pushResponseSchema } from '@tonelle/engine/schemas/sync';
import { z } from 'zod';
import { getCaller } from '../auth/access';
import type { RoutePlugin } from '../dependencies';
import { enforceRateLimit } from '../http/rate-limits';
import { pullRecords } from './pull-records';
import { pushMutations } from './push-mutations';

/** Holds a full batch of the largest valid records. */
const MAX_PUSH_BYTES = 4 * 1024 * 1024;

const pullQuerySchema = z.object({ cursor: z.coerce.number().int().nonnegative().default(0) });

export const syncRoutes: RoutePlugin = (app, dependencies, done) => {
  const { database, clock } = dependencies;

  app.post(
    '/sync/push',
    {
      config: { access: 'member' },
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        summary: 'Apply a batch of edits',
        body: pushRequestSchema,
        response: { 200: pushResponseSchema },
      },
    },
    async (request) => {
      const { userId } = getCaller(request);
      await enforceRateLimit(dependencies, 'pushesPerMember', userId);
      return pushMutations(database, userId, request.body.mutations, clock.now());
    },
  );

  app.get(
    '/sync/pull',
    {
      config: { access: 'member' },
      schema: {
        summary: 'List the records that changed after a cursor',
        querystring: pullQuerySchema,
        response: { 200: pullResponseSchema },
      },
    },
    async (request) => {
      const page = await pullRecords(dependencies, getCaller(request).userId, request.query.cursor);
      return { ...page, serverTime: clock.now().getTime() };
    },
  );

  done();
};

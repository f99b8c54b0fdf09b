import {
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
  recoverRequestSchema,
  recoverResponseSchema,
} from '@tonelle/engine/schemas/sync';
import { z } from 'zod';
import { getCaller } from '../auth/access';
import type { RoutePlugin } from '../dependencies';
import { ApiError } from '../http/api-error';
import { enforceRateLimit } from '../http/rate-limits';
import { recoverRecords } from '../restore/recover-records';
import { isRecoveryOpen } from '../restore/recovery-period';
import { pullRecords } from './pull-records';
import { pushMutations } from './push-mutations';

/** Holds a full batch of the largest valid records. */
const MAX_PUSH_BYTES = 4 * 1024 * 1024;

const pullQuerySchema = z.object({ cursor: z.coerce.number().int().nonnegative().default(0) });

export const syncRoutes: RoutePlugin = (app, dependencies, done) => {
  const { clock } = dependencies;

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
      return pushMutations(dependencies, userId, request.body.mutations);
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
      const { userId, restoredAt } = getCaller(request);
      const page = await pullRecords(dependencies, userId, request.query.cursor);
      const now = clock.now();
      return {
        ...page,
        serverTime: now.getTime(),
        restoredAt: isRecoveryOpen(restoredAt, now) ? restoredAt.getTime() : undefined,
      };
    },
  );

  app.post(
    '/sync/recover',
    {
      config: { access: 'member' },
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        summary: "Store those of a phone's records that a restore from backup lost",
        body: recoverRequestSchema,
        response: { 200: recoverResponseSchema },
      },
    },
    async (request) => {
      const { userId, restoredAt } = getCaller(request);
      if (!isRecoveryOpen(restoredAt, clock.now())) {
        throw new ApiError(409, 'not_restored', 'The account was not restored recently');
      }
      await enforceRateLimit(dependencies, 'pushesPerMember', userId);
      return { refusedCount: await recoverRecords(dependencies, userId, request.body.records) };
    },
  );

  done();
};

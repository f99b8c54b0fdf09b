import { checkRequestSchema, checkResponseSchema } from '@tonelle/engine/schemas/api';
import { parseDatedId } from '@tonelle/engine/schemas/primitives';
import { listCountedChecks } from '@tonelle/engine/tracker/counted-checks';
import { getCaller } from '../auth/access';
import type { RoutePlugin } from '../dependencies';
import { enforceRateLimit } from '../http/rate-limits';
import { filterCheckForAge } from '../sync/age-filter';
import { listChecksOfDay } from './check-records';
import { submitCheck } from './submit-check';

export const checkRoutes: RoutePlugin = (app, dependencies, done) => {
  app.post(
    '/checks',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Score a daily skin check',
        body: checkRequestSchema,
        response: { 200: checkResponseSchema },
      },
    },
    async (request) => {
      const { userId, ageBand } = getCaller(request);
      const { id } = request.body;
      await enforceRateLimit(dependencies, 'analysesPerMember', userId);
      await submitCheck(dependencies, userId, request.body);

      const dayChecks = await listChecksOfDay(dependencies.database, userId, parseDatedId(id).date);
      const check = dayChecks.find((dayCheck) => dayCheck.id === id);
      return {
        check: check === undefined ? null : filterCheckForAge(check, ageBand),
        countedCheckId: listCountedChecks(dayChecks)[0]?.id ?? null,
      };
    },
  );

  done();
};

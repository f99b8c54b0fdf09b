import { analyzeRequestSchema } from '@tonelle/engine/schemas/api';
import { datedIdSchema } from '@tonelle/engine/schemas/primitives';
import { scanSchema } from '@tonelle/engine/schemas/scan';
import { z } from 'zod';
import { getCaller } from '../auth/access';
import type { RoutePlugin } from '../dependencies';
import { enforceRateLimit } from '../http/rate-limits';
import { filterScanForAge } from '../sync/age-filter';
import { runScan } from './run-scan';

export const scanRoutes: RoutePlugin = (app, dependencies, done) => {
  app.post(
    '/scans/:id/analyze',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Analyze the uploaded photos of a scan',
        params: z.object({ id: datedIdSchema }),
        body: analyzeRequestSchema,
        response: { 200: scanSchema },
      },
    },
    async (request) => {
      const { userId, ageBand } = getCaller(request);
      await enforceRateLimit(dependencies, 'analysesPerMember', userId);
      return filterScanForAge(await runScan(dependencies, userId, request.params.id, request.body), ageBand);
    },
  );

  done();
};

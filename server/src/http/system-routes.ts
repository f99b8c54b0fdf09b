import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { RoutePlugin } from '../dependencies';

export const systemRoutes: RoutePlugin = (app, { database }, done) => {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Check that the process can query its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  );

  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () => app.swagger());

  done();
};

import { getCaller } from '../auth/access';
import type { RoutePlugin } from '../dependencies';
import { enforceRateLimit } from '../http/rate-limits';
import { deleteAccount } from './delete-account';
import { iterateExportEntries } from './export-entries';
import { createZipStream } from './zip-stream';

export const accountRoutes: RoutePlugin = (app, dependencies, done) => {
  app.delete(
    '/me',
    { config: { access: 'member' }, schema: { summary: 'Delete the account and all of its data' } },
    async (request, reply) => {
      await deleteAccount(dependencies, getCaller(request).userId);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me/export',
    {
      config: { access: 'member' },
      exposeHeadRoute: false,
      schema: { summary: "Stream the member's records and photos as a ZIP file" },
    },
    async (request, reply) => {
      const caller = getCaller(request);
      await enforceRateLimit(dependencies, 'exportsPerMember', caller.userId);
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="tonelle-export.zip"')
        .send(createZipStream(iterateExportEntries(dependencies, caller)));
    },
  );

  done();
};

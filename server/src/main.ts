import { STARTER_CONTENT } from '@tonelle/content/starter-content';
import { parseConfig, type Config } from './config';
import { loadStarterContent } from './content/load-starter-content';
import { createServer } from './create-server';
import { migrateDatabase } from './database/migrate';
import { exitWithError } from './exit-with-error';
import { startJobScheduler } from './jobs/job-scheduler';
import { createServerDependencies } from './production-dependencies';
import { waitForStopSignal } from './stop-signal';
import { handleUnhandledRejection } from './unhandled-rejection';

async function serveUntilSignal(config: Config): Promise<void> {
  const dependencies = createServerDependencies(config);
  process.on('unhandledRejection', (reason) => handleUnhandledRejection(dependencies.logger, reason));
  await dependencies.deletionLog.createDirectories();
  await migrateDatabase(dependencies.database);
  await loadStarterContent(dependencies.database, STARTER_CONTENT);
  const jobScheduler = await startJobScheduler(dependencies);
  const app = await createServer(dependencies);
  await app.listen({ host: config.HOST, port: config.PORT });

  await waitForStopSignal();
  await Promise.all([app.close(), jobScheduler.stop()]);
  await Promise.all([dependencies.analyzer.close(), dependencies.database.$client.end()]);
}

try {
  await serveUntilSignal(parseConfig(process.env));
} catch (error) {
  exitWithError(error);
}

import PgBoss from 'pg-boss';
import { deleteExpiredCredentials } from '../auth/expired-credentials';
import { rescoreOutdatedChecks } from '../checks/rescore-checks';
import type { ServerDependencies } from '../dependencies';
import { deleteAbandonedUploads } from '../media/abandoned-uploads';
import { purgeDeletedMedia } from '../media/media-deletions';
import { failStuckScans } from '../scans/scan-records';

const EVERY_MINUTE = '* * * * *';
const EVERY_HOUR = '0 * * * *';
const STOP_TIMEOUT_MS = 5000;

/** Each job finds its work in the database, so a failed or interrupted run is made up by the next. */
const JOBS = [
  { name: 'purge-deleted-media', cron: EVERY_MINUTE, run: purgeDeletedMedia },
  { name: 'fail-stuck-scans', cron: EVERY_MINUTE, run: failStuckScans },
  { name: 'rescore-outdated-checks', cron: EVERY_MINUTE, run: rescoreOutdatedChecks },
  { name: 'delete-expired-credentials', cron: EVERY_HOUR, run: deleteExpiredCredentials },
  { name: 'delete-abandoned-uploads', cron: EVERY_HOUR, run: deleteAbandonedUploads },
];

interface JobScheduler {
  stop: () => Promise<void>;
}

/** Runs every job now and then on its schedule, in one process at a time. */
export async function startJobScheduler(dependencies: ServerDependencies): Promise<JobScheduler> {
  const { database, logger } = dependencies;
  const boss = new PgBoss({ db: { executeSql: (text, values) => database.$client.query(text, values) } });
  boss.on('error', (error) => logger.error({ err: error }, 'Job scheduler failed'));
  await boss.start();

  for (const { name, cron, run } of JOBS) {
    // The stately policy allows one queued and one active run.
    await boss.createQueue(name, { name, policy: 'stately', retryLimit: 0 });
    await boss.schedule(name, cron);
    await boss.send(name, {});
    await boss.work(name, () =>
      run(dependencies).catch((error: unknown) => logger.error({ err: error }, `Job ${name} failed`)),
    );
  }
  return { stop: () => boss.stop({ timeout: STOP_TIMEOUT_MS }) };
}

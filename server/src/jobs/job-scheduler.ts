import PgBoss from 'pg-boss';
import { retryAppleCodes, revokeAppleTokens } from '../apple/apple-authorizations';
import { deleteExpiredCredentials } from '../auth/expired-credentials';
import { rescoreOutdatedChecks } from '../checks/rescore-checks';
import { runWithStartupLock } from '../database/startup-lock';
import type { ServerDependencies } from '../dependencies';
import { deleteAbandonedUploads } from '../media/abandoned-uploads';
import { purgeDeletedMedia } from '../media/media-deletions';
import { PendingWork } from '../pending-work';
import { repeatAccountDeletions } from '../restore/logged-deletions';
import { failStuckScans } from '../scans/scan-records';

const EVERY_MINUTE = '* * * * *';
const EVERY_HOUR = '0 * * * *';
const MAX_CONNECTION_COUNT = 2;
const STOP_TIMEOUT_MS = 5000;

interface Job {
  name: string;
  cron: string;
  /** A job that can run for long returns early once `stopSignal` aborts. */
  run: (dependencies: ServerDependencies, stopSignal: AbortSignal) => Promise<unknown>;
}

/** Each job finds its work in the database, so the next run completes a failed or interrupted one. */
const JOBS: Job[] = [
  { name: 'purge-deleted-media', cron: EVERY_MINUTE, run: purgeDeletedMedia },
  { name: 'fail-stuck-scans', cron: EVERY_MINUTE, run: failStuckScans },
  { name: 'rescore-outdated-checks', cron: EVERY_MINUTE, run: rescoreOutdatedChecks },
  { name: 'retry-apple-codes', cron: EVERY_MINUTE, run: retryAppleCodes },
  { name: 'revoke-apple-tokens', cron: EVERY_MINUTE, run: revokeAppleTokens },
  { name: 'complete-account-deletions', cron: EVERY_HOUR, run: repeatAccountDeletions },
  { name: 'delete-expired-credentials', cron: EVERY_HOUR, run: deleteExpiredCredentials },
  { name: 'delete-abandoned-uploads', cron: EVERY_HOUR, run: deleteAbandonedUploads },
];

interface JobScheduler {
  /** Resolves once no job is running. */
  stop: () => Promise<void>;
}

/** Runs every job immediately and then on its schedule, in one process at a time. */
export async function startJobScheduler(dependencies: ServerDependencies): Promise<JobScheduler> {
  const { database, logger } = dependencies;
  function logError(error: unknown): void {
    logger.error({ err: error }, 'A scheduled job or the scheduler failed');
  }

  const stopController = new AbortController();
  const runningJobs = new PendingWork();
  const boss = new PgBoss({
    connectionString: database.$client.options.connectionString,
    max: MAX_CONNECTION_COUNT,
  });
  boss.on('error', logError);

  await runWithStartupLock(database, async () => {
    await boss.start();
    // The stately policy allows one queued and one active run.
    for (const { name } of JOBS) await boss.createQueue(name, { name, policy: 'stately', retryLimit: 0 });
  });
  for (const { name, cron, run } of JOBS) {
    await boss.schedule(name, cron);
    await boss.send(name, {});
    await boss.work(name, () =>
      runningJobs.trackOperation(run(dependencies, stopController.signal)).catch(logError),
    );
  }

  async function stop(): Promise<void> {
    stopController.abort();
    // After the timeout, pg-boss releases a job to other processes and no longer waits for it.
    await boss.stop({ timeout: STOP_TIMEOUT_MS });
    await runningJobs.waitUntilIdle();
  }

  return { stop };
}

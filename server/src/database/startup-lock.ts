import type { Database } from './database';

/** Runs `operation` under an advisory lock, so that processes that start together change schemas serially. */
export async function runWithStartupLock(database: Database, operation: () => Promise<void>): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('tonelle_startup'))`);
    await operation();
  } finally {
    // Destroying the connection releases its lock.
    client.release(true);
  }
}

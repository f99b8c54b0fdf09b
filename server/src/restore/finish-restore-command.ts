import { existsSync } from 'node:fs';
import { ConfigError, parseConfig, type Config } from '../config';
import { migrateDatabase } from '../database/migrate';
import { users } from '../database/schema';
import { exitWithError } from '../exit-with-error';
import { createStorageDependencies } from '../production-dependencies';
import { finishRestore } from './finish-restore';

async function runCommand(config: Config): Promise<void> {
  const dependencies = createStorageDependencies(config);
  const { database, deletionLog } = dependencies;
  if (!existsSync(deletionLog.directory)) {
    throw new ConfigError(
      `The deletion log ${deletionLog.directory} does not exist. Restore its newest copy or set DELETION_LOG_DIRECTORY. If no copy exists, create the directory: what was deleted after the backup then returns`,
    );
  }
  // Migrating an empty database would make pg_restore fail, and every photo would count as orphaned.
  const { rows } = await database.$client.query(`select from pg_tables where tablename = 'users'`);
  if (rows.length === 0 || (await database.$count(users)) === 0) {
    throw new ConfigError('The database that DATABASE_URL names has no accounts. Run pg_restore first');
  }

  await migrateDatabase(database);
  await deletionLog.createDirectories();
  const { deletedAccountCount, removedFileCount } = await finishRestore(dependencies);
  await database.$client.end();
  console.log(`Accounts deleted again: ${deletedAccountCount}`);
  console.log(`Photos newer than the dump removed: ${removedFileCount}`);
}

try {
  await runCommand(parseConfig(process.env));
} catch (error) {
  exitWithError(error);
}

import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Database } from './database';
import { runWithStartupLock } from './startup-lock';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export function migrateDatabase(
  database: Database,
  migrationsDirectory = MIGRATIONS_DIRECTORY,
): Promise<void> {
  return runWithStartupLock(database, () => migrate(database, { migrationsFolder: migrationsDirectory }));
}

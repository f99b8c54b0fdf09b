import { sql } from 'drizzle-orm';
import type { Database } from '../database/database';

/** Returns the rows of every table by table name, from the catalog and not from the schema module. */
export async function readAllRows(database: Database): Promise<Record<string, unknown[]>> {
  const { rows: tables } = await database.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by tablename`,
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name } of tables) {
    rowsByTable[name] = (await database.execute(sql`select * from ${sql.identifier(name)}`)).rows;
  }
  return rowsByTable;
}

export function countBlockedConnections(database: Database): Promise<number> {
  return database.$count(
    sql`pg_stat_activity`,
    sql`datname = current_database() and wait_event_type = 'Lock'`,
  );
}

import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from '../logger';

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
/** Releases the row locks of a process that lost its network in the middle of a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** A database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

/** Creates a connection pool. Close it with `database.$client.end()`. */
export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. The pool emits it for idle clients only.
  pool.on('error', (error) => logger.debug({ err: error }, 'Idle database connection discarded'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  return drizzle({ client: pool, casing: 'snake_case' });
}

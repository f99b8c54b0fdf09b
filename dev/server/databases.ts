import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/tonelle_dev';

const DATABASE_URL_FORM = 'postgres://USER:PASSWORD@HOST:PORT/DATABASE';
const CONNECTION_TIMEOUT_MS = 20_000;

function parseDatabaseUrl(databaseUrl: string): URL {
  if (!/^postgres(ql)?:\/\/[^/]*\/[^?]/.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new TypeError(`DATABASE_URL must have the form ${DATABASE_URL_FORM}`);
  }
  return new URL(databaseUrl);
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = parseDatabaseUrl(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(parseDatabaseUrl(databaseUrl).pathname.slice(1));
}

/** Runs `statement` in the `postgres` database of the server that `databaseUrl` names. */
export async function runMaintenanceQuery(databaseUrl: string, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: unknown) => {
    const reason = error instanceof pg.DatabaseError ? error.message : 'no server answers';
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}); start it, or set DATABASE_URL to ${DATABASE_URL_FORM}`,
      { cause: error },
    );
  });
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    `select from pg_database where datname = ${pg.escapeLiteral(name)}`,
  );
  if (rowCount === 0) {
    await runMaintenanceQuery(
      databaseUrl,
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
}

/** Returns the URL of an unused database name on the server that `DATABASE_URL` names. */
export function createThrowawayDatabaseUrl(): string {
  return replaceDatabaseName(DEV_DATABASE_URL, `tonelle_test_${randomUUID().replaceAll('-', '')}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `drop database if exists ${name} with (force)`);
}

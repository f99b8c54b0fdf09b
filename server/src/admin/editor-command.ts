import { emailSchema } from '@tonelle/engine/schemas/primitives';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { openDatabase, type Database } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import { users } from '../database/schema';
import { exitWithError } from '../exit-with-error';
import { createLogger } from '../logger';

const USAGE = 'Usage: DATABASE_URL=postgres://... npm run editor -- grant EMAIL | revoke EMAIL | list';

const argumentsSchema = z.union([
  z.tuple([z.literal('list')]),
  z.tuple([z.enum(['grant', 'revoke']), emailSchema]),
]);

/** Creates the account if needed, so that an editor does not have to use the app first. */
async function grantEditorRole(database: Database, email: string): Promise<void> {
  await database
    .insert(users)
    .values({ email, isEditor: true })
    .onConflictDoUpdate({ target: users.email, set: { isEditor: true } });
  console.log(`${email} is an editor`);
}

async function revokeEditorRole(database: Database, email: string): Promise<void> {
  const { rowCount } = await database
    .update(users)
    .set({ isEditor: false })
    .where(and(eq(users.email, email), eq(users.isEditor, true)));
  if (rowCount === 0) {
    console.error(`No editor has the address ${email}`);
    process.exitCode = 1;
  } else {
    console.log(`${email} is no longer an editor`);
  }
}

async function printEditors(database: Database): Promise<void> {
  const editors = await database.select().from(users).where(eq(users.isEditor, true)).orderBy(users.email);
  for (const editor of editors) console.log(editor.email);
}

const { DATABASE_URL: databaseUrl } = process.env;
const { data: commandArguments } = argumentsSchema.safeParse(process.argv.slice(2));
if (databaseUrl === undefined || commandArguments === undefined) {
  console.error(
    databaseUrl === undefined ? 'DATABASE_URL is not set' : 'Unknown action or invalid email address',
  );
  console.error(USAGE);
  process.exit(2);
}

const database = openDatabase(databaseUrl, createLogger('error'));
try {
  await migrateDatabase(database);
  const [action, email] = commandArguments;
  if (action === 'list') await printEditors(database);
  else if (action === 'grant') await grantEditorRole(database, email);
  else await revokeEditorRole(database, email);
  await database.$client.end();
} catch (error) {
  exitWithError(error);
}

import { sql } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { contentItems, contentRevision } from '../database/schema';

/** Returns a number that changes with every write to `content_items`. */
export async function readContentRevision(database: Queryable): Promise<number | undefined> {
  const [row] = await database.select().from(contentRevision);
  return row?.revision;
}

/** Excludes other writers of content, but not readers, until `transaction` ends. */
export async function lockContent(transaction: Queryable): Promise<void> {
  await transaction.execute(sql`lock table ${contentItems} in exclusive mode`);
}

import { PULL_PAGE_SIZE, type PullResponse } from '@tonelle/engine/schemas/sync';
import { and, eq, gt } from 'drizzle-orm';
import { getEffectiveAgeBand } from '../auth/users';
import { memberRecords, users } from '../database/schema';
import type { RouteDependencies } from '../dependencies';
import { filterVersionForAge, isHiddenLessonProgress } from './age-filter';

/** Returns one page of the records that changed after revision `cursor`. */
export async function pullRecords(
  { database, contentCache }: RouteDependencies,
  userId: string,
  cursor: number,
): Promise<Omit<PullResponse, 'serverTime'>> {
  // One statement reads both, so records that an age change re-sent are never filtered by the old band.
  const rows = await database
    .select({ version: memberRecords, ageBand: users.ageBand })
    .from(memberRecords)
    .innerJoin(users, eq(users.id, memberRecords.userId))
    .where(and(eq(memberRecords.userId, userId), gt(memberRecords.revision, cursor)))
    .orderBy(memberRecords.revision)
    .limit(PULL_PAGE_SIZE + 1);

  const page = rows.slice(0, PULL_PAGE_SIZE);
  const hasLessonProgress = page.some((row) => row.version.collection === 'lessonProgress');
  const lessons = hasLessonProgress ? (await contentCache.getAllContent()).lessons : [];
  return {
    records: page
      .filter((row) => !isHiddenLessonProgress(row.version, getEffectiveAgeBand(row), lessons))
      .map((row) => filterVersionForAge(row.version, getEffectiveAgeBand(row))),
    cursor: page.at(-1)?.version.revision ?? cursor,
    hasMore: rows.length > PULL_PAGE_SIZE,
  };
}

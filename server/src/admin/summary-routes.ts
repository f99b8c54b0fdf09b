import { editorSchema, overviewSchema, type Overview } from '@tonelle/engine/admin/api';
import { computeCoverage, coverageSchema } from '@tonelle/engine/admin/coverage';
import type { LessonKind } from '@tonelle/engine/schemas/vocabulary';
import { desc, eq, sql } from 'drizzle-orm';
import { getCaller } from '../auth/access';
import type { Database } from '../database/database';
import { contentItems, users } from '../database/schema';
import type { RoutePlugin } from '../dependencies';

const RECENT_EDIT_COUNT = 6;

async function readOverview(database: Database): Promise<Overview> {
  const { kind, id, data, updatedAt } = contentItems;
  const lessonKind = sql<LessonKind | null>`${data} ->> 'kind'`;
  const published = sql<boolean>`(${data} -> 'published')::boolean`;
  const title = sql<string>`coalesce(${data} ->> 'title', ${data} ->> 'name')`;

  const counts = await database
    .select({
      kind,
      lessonKind,
      publishedCount: sql`count(*) filter (where ${published})`.mapWith(Number),
      draftCount: sql`count(*) filter (where not ${published})`.mapWith(Number),
    })
    .from(contentItems)
    .groupBy(kind, lessonKind);
  const recentEdits = await database
    .select({ kind, lessonKind, id, title, published, updatedAt, updatedBy: users.email })
    .from(contentItems)
    .innerJoin(users, eq(users.id, contentItems.updatedBy))
    .orderBy(desc(updatedAt), contentItems.sequenceNumber)
    .limit(RECENT_EDIT_COUNT);
  return {
    counts,
    recentEdits: recentEdits.map((edit) => ({ ...edit, updatedAt: edit.updatedAt.toISOString() })),
  };
}

export const summaryRoutes: RoutePlugin = (app, { database, contentCache }, done) => {
  const config = { access: 'editor' } as const;

  app.get(
    '/editor',
    { config, schema: { summary: 'Check that the caller is an editor', response: { 200: editorSchema } } },
    (request) => ({ email: getCaller(request).email }),
  );

  app.get(
    '/overview',
    { config, schema: { summary: 'Count content and list recent edits', response: { 200: overviewSchema } } },
    () => readOverview(database),
  );

  app.get(
    '/coverage',
    { config, schema: { summary: 'Count published content by audience', response: { 200: coverageSchema } } },
    async () => computeCoverage(await contentCache.getAllContent()),
  );

  done();
};

import { Readable } from 'node:stream';
import { getVisibleMetrics } from '@tonelle/engine/members/age-rules';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  type CollectionName,
  type MemberRecord,
} from '@tonelle/engine/schemas/collections';
import { stringify } from 'csv-stringify/sync';
import { and, eq, gt } from 'drizzle-orm';
import type { Caller } from '../auth/access';
import { iteratePages } from '../database/pages';
import { memberRecords, photos } from '../database/schema';
import type { RouteDependencies } from '../dependencies';
import { filterVersionForAge, isHiddenLessonProgress } from '../sync/age-filter';
import type { ZipEntry } from './zip-stream';

async function* iterateRecords<Name extends CollectionName>(
  { database, contentCache }: RouteDependencies,
  { userId, ageBand }: Caller,
  collection: Name,
): AsyncGenerator<MemberRecord<Name>> {
  const { lessons } = await contentCache.getAllContent();
  const pages = iteratePages((lastKey, pageSize) =>
    database
      .select({ key: memberRecords.id, version: memberRecords })
      .from(memberRecords)
      .where(
        and(
          eq(memberRecords.userId, userId),
          eq(memberRecords.collection, collection),
          gt(memberRecords.id, lastKey),
        ),
      )
      .orderBy(memberRecords.id)
      .limit(pageSize),
  );
  for await (const page of pages) {
    for (const { version } of page) {
      const { id, data } = filterVersionForAge(version, ageBand);
      if (data === null || isHiddenLessonProgress(version, ageBand, lessons)) continue;
      yield { id, ...COLLECTIONS[collection].dataSchema.parse(data) };
    }
  }
}

async function* serializeJsonArray(records: AsyncIterable<object>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const record of records) {
    yield `${separator}\n${JSON.stringify(record)}`;
    separator = ',';
  }
  yield '\n]\n';
}

async function* serializeChecksCsv(dependencies: RouteDependencies, caller: Caller): AsyncGenerator<string> {
  const columns = [
    'date',
    'capturedAt',
    ...getVisibleMetrics(caller.ageBand),
    'quality',
    'analyzerVersion',
    'baselineId',
    'photoKey',
  ];
  yield stringify([columns]);
  for await (const check of iterateRecords(dependencies, caller, 'skinChecks')) {
    yield stringify([check], { columns, escape_formulas: true });
  }
}

/** Yields the files of a member's export. A photo's name is its media key, as the records give it. */
export async function* iterateExportEntries(
  dependencies: RouteDependencies,
  caller: Caller,
): AsyncGenerator<ZipEntry> {
  const { database, mediaStore, clock } = dependencies;
  const { userId, email } = caller;
  const account = JSON.stringify({ userId, email, exportedAt: clock.now() }, null, 2);
  yield { name: 'account.json', source: Readable.from(account), isPrecompressed: false };
  for (const collection of COLLECTION_NAMES) {
    const source = Readable.from(serializeJsonArray(iterateRecords(dependencies, caller, collection)));
    yield { name: `records/${collection}.json`, source, isPrecompressed: false };
  }
  yield {
    name: 'skin-checks.csv',
    source: Readable.from(serializeChecksCsv(dependencies, caller)),
    isPrecompressed: false,
  };

  const photoPages = iteratePages((lastKey, pageSize) =>
    database
      .select({ key: photos.key })
      .from(photos)
      .where(and(eq(photos.userId, userId), eq(photos.isStored, true), gt(photos.key, lastKey)))
      .orderBy(photos.key)
      .limit(pageSize),
  );
  for await (const page of photoPages) {
    for (const { key } of page) {
      const file = await mediaStore.findFile(key);
      if (file !== null) yield { name: key, source: file.createStream(), isPrecompressed: true };
    }
  }
}

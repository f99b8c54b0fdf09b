import { randomUUID } from 'node:crypto';
import { addCalendarDays, toLocalDate, type LocalDate } from '@tonelle/engine/dates/local-date';
import { listDoneScans } from '@tonelle/engine/members/traits';
import { generateRoutine } from '@tonelle/engine/routine/generate-routine';
import { createReview } from '@tonelle/engine/routine/review';
import type { StepRecord } from '@tonelle/engine/routine/schedule';
import type { Session } from '@tonelle/engine/schemas/api';
import { COLLECTIONS, SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import { profileSchema, type Profile } from '@tonelle/engine/schemas/profile';
import type { SkinDepth } from '@tonelle/engine/schemas/vocabulary';
import { createSession } from '@tonelle/server/auth/sessions';
import { lockUser } from '@tonelle/server/auth/users';
import { ContentCache } from '@tonelle/server/content/content-cache';
import { users } from '@tonelle/server/database/schema';
import type { ServerDependencies } from '@tonelle/server/dependencies';
import { createServerVersion, getRecordKey, writeVersions } from '@tonelle/server/sync/member-records';
import { seedCaptures, type DemoCheck, type DemoScan } from './demo-captures';
import { DEMO_PROFILE, getDemoTimestamp, type DemoRecord } from './demo-records';

/** Seeded records lose to every edit, whatever the clock of the device that makes it. */
const SEED_EDIT_TIME = new Date(1);

export interface DemoMemberOptions extends Partial<Profile> {
  /** Defaults to a unique address. */
  email?: string;
  /** The date that `ageDays` counts back from. Defaults to the date of the server's clock. */
  today?: LocalDate;
  /** Selects the portrait, and the default traits of the scans. */
  skinDepth?: SkinDepth;
  scans?: DemoScan[];
  checks?: DemoCheck[];
  /** False leaves a scanned member's routine empty. By default it is generated from the latest scan. */
  hasGeneratedRoutine?: boolean;
  /** Further records, or a function of the generated steps. They replace seeded records of the same id. */
  records?: DemoRecord[] | ((steps: StepRecord[]) => DemoRecord[]);
}

/** Creates an onboarded member directly in the database, and signs them in. */
export async function createDemoMember(
  server: ServerDependencies,
  options: DemoMemberOptions = {},
): Promise<Session> {
  const { database, clock } = server;
  const { email = `${randomUUID()}@example.com`, today = toLocalDate(clock.now()) } = options;
  const { skinDepth = 'medium', scans = [], checks = [], hasGeneratedRoutine = true, records = [] } = options;

  const joinDate = addCalendarDays(today, -Math.max(0, ...scans.map((scan) => scan.ageDays)));
  const createdAt = getDemoTimestamp(joinDate, today);
  const profile = profileSchema.parse({ ...DEMO_PROFILE, createdAt, photoConsentAt: createdAt, ...options });
  const userId = randomUUID();
  await database.insert(users).values({ id: userId, email, ageBand: profile.ageBand });

  const captures = await seedCaptures(server, userId, { today, skinDepth, scans, checks });
  const [latestScan] = listDoneScans(
    captures.flatMap((record) => (record.collection === 'scans' ? { ...record.data, id: record.id } : [])),
  );
  const seededRecords: DemoRecord[] = [{ collection: 'profile', id: SINGLETON_ID, data: profile }];
  let steps: StepRecord[] = [];
  if (latestScan !== undefined) {
    seededRecords.push({
      collection: 'routineReview',
      id: SINGLETON_ID,
      data: createReview(latestScan.id, { ...latestScan, ...profile }),
    });
  }
  if (latestScan !== undefined && hasGeneratedRoutine) {
    const { products } = await new ContentCache(database).getPublishedContent(profile.ageBand);
    steps = generateRoutine({ userId, member: { ...latestScan, ...profile }, products, startedOn: joinDate });
    for (const { id, ...data } of steps) seededRecords.push({ collection: 'routineSteps', id, data });
  }

  const allRecords = [...seededRecords, ...captures, ...(Array.isArray(records) ? records : records(steps))];
  const uniqueRecords = new Map(allRecords.map((record) => [getRecordKey(record), record]));
  const versions = [...uniqueRecords.values()].map(({ collection, id, data }) =>
    createServerVersion(collection, id, COLLECTIONS[collection].dataSchema.parse(data), SEED_EDIT_TIME),
  );
  return database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    await writeVersions(transaction, user, versions);
    return createSession(transaction, user, clock.now());
  });
}

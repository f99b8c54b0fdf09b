import {
  filterConcernsForAge,
  filterGoalsForAge,
  isForAdultsOnly,
  isMinor,
} from '@tonelle/engine/members/age-rules';
import {
  COLLECTIONS,
  isCollectionName,
  type CollectionName,
  type RecordData,
} from '@tonelle/engine/schemas/collections';
import type { Lesson } from '@tonelle/engine/schemas/lesson';
import type { Scan } from '@tonelle/engine/schemas/scan';
import type { SkinCheck } from '@tonelle/engine/schemas/skin-check';
import type { RecordVersion } from '@tonelle/engine/schemas/sync';
import type { AgeBand } from '@tonelle/engine/schemas/vocabulary';
import { listVisibleSwitches } from '@tonelle/engine/tracker/switch-context';
import type { RecordAddress, StoredVersion } from './member-records';

/** Returns what a member of `ageBand` may see of a record, or null when all of it is hidden. */
type AgeFilter<Data> = (data: Data, ageBand: AgeBand, id: string) => Data | null;

export function filterScanForAge(scan: Scan, ageBand: AgeBand): Scan {
  return scan.status === 'done' ? { ...scan, concerns: filterConcernsForAge(scan.concerns, ageBand) } : scan;
}

export function filterCheckForAge(check: SkinCheck, ageBand: AgeBand): SkinCheck {
  const { aging, ...checkWithoutAging } = check;
  return isMinor(ageBand) ? checkWithoutAging : check;
}

const AGE_FILTERS: { [Name in CollectionName]?: AgeFilter<RecordData<Name>> } = {
  profile: (profile, ageBand) => ({ ...profile, goals: filterGoalsForAge(profile.goals, ageBand) }),
  traitOverrides: ({ concerns, ...overrides }, ageBand) =>
    concerns === undefined
      ? overrides
      : { ...overrides, concerns: { ...concerns, items: filterConcernsForAge(concerns.items, ageBand) } },
  routineSteps: (step, ageBand) => (isMinor(ageBand) && step.product?.isAntiAging === true ? null : step),
  productSwitches: (productSwitch, ageBand, id) =>
    listVisibleSwitches([{ ...productSwitch, id }], ageBand).length === 0 ? null : productSwitch,
  scans: filterScanForAge,
  skinChecks: filterCheckForAge,
};

export const AGE_FILTERED_COLLECTIONS = [...Object.keys(AGE_FILTERS), 'lessonProgress'].filter(
  isCollectionName,
);

function filterData<Name extends CollectionName>(
  collection: Name,
  id: string,
  data: unknown,
  ageBand: AgeBand,
): RecordData<Name> | null {
  const record = COLLECTIONS[collection].dataSchema.parse(data);
  const filterForAge = AGE_FILTERS[collection];
  return filterForAge === undefined ? record : filterForAge(record, ageBand, id);
}

/** Returns a stored version as a member of `ageBand` receives it. A hidden record looks like a tombstone. */
export function filterVersionForAge(
  { collection, id, editedAt, data }: StoredVersion,
  ageBand: AgeBand,
): RecordVersion {
  const needsFilter = data !== null && isMinor(ageBand);
  return { collection, id, editedAt, data: needsFilter ? filterData(collection, id, data, ageBand) : data };
}

/**
 * Returns whether a record is progress in an anti-aging lesson. Its id names the lesson, so a
 * minor does not receive it even as a tombstone.
 */
export function isHiddenLessonProgress(
  { collection, id }: RecordAddress,
  ageBand: AgeBand,
  lessons: Lesson[],
): boolean {
  if (collection !== 'lessonProgress' || !isMinor(ageBand)) return false;
  return lessons.some((lesson) => lesson.id === id && isForAdultsOnly(lesson));
}

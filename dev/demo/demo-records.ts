import { parseLocalDate, type LocalDate } from '@tonelle/engine/dates/local-date';
import type { CollectionName, RecordData } from '@tonelle/engine/schemas/collections';
import { DEFAULT_REMINDER_TIME, DEFAULT_RESCAN_WEEKS, type Profile } from '@tonelle/engine/schemas/profile';
import type { ScanAnswers } from '@tonelle/engine/schemas/scan';
import { setHours } from 'date-fns/setHours';

const CAPTURE_HOUR = 7;

export type DemoRecord = {
  [Name in CollectionName]: { collection: Name; id: string; data: RecordData<Name> };
}[CollectionName];

export const DEMO_PROFILE: Profile = {
  firstName: 'Maya',
  ageBand: '30-44',
  skillLevel: 'beginner',
  goals: ['hydration', 'everyday_makeup', 'sculpting'],
  rescanWeeks: DEFAULT_RESCAN_WEEKS,
  reminderTime: DEFAULT_REMINDER_TIME,
  photoConsentAt: '2025-01-01T09:00:00Z',
  createdAt: '2025-01-01T09:00:00Z',
};

export const DEMO_SCAN_ANSWERS: ScanAnswers = {
  hair: 'natural',
  feelAfterCleansing: 'comfortable',
  middayShine: 't_zone',
  productReactions: 'rarely',
};

/** Returns a morning time on `date`, or midnight on `today`, so that any new capture is later. */
export function getDemoTimestamp(date: LocalDate, today: LocalDate): string {
  return setHours(parseLocalDate(date), date === today ? 0 : CAPTURE_HOUR).toISOString();
}

import { addCalendarDays, type LocalDate } from '../../dates/local-date';
import type { MemberRecord } from '../../schemas/collections';
import { createDatedId } from '../../schemas/primitives';

type CheckRecord = MemberRecord<'skinChecks'>;

export const SECOND_BASELINE_ID = '00000000-0000-4000-8000-0000000000b2';

/** Returns an `ok` check, captured at 08:00 UTC by default. Its id derives from the capture time. */
export function createCheck(fields: Partial<CheckRecord> & { date: LocalDate }): CheckRecord {
  const capturedAt = fields.capturedAt ?? `${fields.date}T08:00:00.000Z`;
  const uuid = `00000000-0000-4000-8000-${Date.parse(capturedAt).toString(16).padStart(12, '0')}`;
  return {
    id: createDatedId(fields.date, uuid),
    capturedAt,
    photoKey: `photos/${uuid}.jpg`,
    hydration: 60,
    texture: 60,
    pores: 60,
    aging: 60,
    quality: 'ok',
    mismatch: null,
    analyzerVersion: 1,
    baselineId: '00000000-0000-4000-8000-0000000000b1',
    geometry: {
      photoSize: { width: 900, height: 1200 },
      eyeCenters: [
        [350, 520],
        [550, 520],
      ],
      regions: { forehead: [], cheeks: [], nose: [], underEyes: [] },
    },
    ...fields,
  };
}

/** Returns one check a day for `count` days from `startDate`. */
export function createChecks({
  startDate,
  count,
  ...fields
}: Partial<CheckRecord> & { startDate: LocalDate; count: number }): CheckRecord[] {
  return Array.from({ length: count }, (_, dayIndex) =>
    createCheck({ ...fields, date: addCalendarDays(startDate, dayIndex) }),
  );
}

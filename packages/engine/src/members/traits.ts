import { addCalendarDays, DAYS_PER_WEEK, type LocalDate } from '../dates/local-date';
import type { MemberRecord } from '../schemas/collections';
import { parseDatedId } from '../schemas/primitives';
import type { DoneScan, ScanResult, TraitOverrides } from '../schemas/scan';
import type { AgeBand } from '../schemas/vocabulary';
import { filterConcernsForAge } from './age-rules';

export type DoneScanRecord = DoneScan & { id: string };

/** What recommendations follow: the latest `done` scan with the member's corrections applied. */
export interface Traits extends ScanResult {
  /** The uncorrected scan. */
  scan: DoneScanRecord;
  scanDate: LocalDate;
}

/** Returns the `done` scans, newest first. */
export function listDoneScans(scans: readonly MemberRecord<'scans'>[]): DoneScanRecord[] {
  return scans
    .filter((scan) => scan.status === 'done')
    .sort((first, second) => getSortKey(second).localeCompare(getSortKey(first)));
}

function getSortKey(scan: DoneScanRecord): string {
  return `${parseDatedId(scan.id).date} ${scan.createdAt}`;
}

export function resolveTraits(scan: DoneScanRecord, overrides: TraitOverrides, ageBand: AgeBand): Traits {
  const faceShape = overrides.faceShape ?? scan.faceShape;
  const archetypeId = overrides.archetypeId ?? scan.archetypeId;
  const concerns = overrides.concerns?.scanId === scan.id ? overrides.concerns.items : scan.concerns;
  return {
    ...scan,
    scan,
    scanDate: parseDatedId(scan.id).date,
    faceShape,
    secondaryFaceShape: faceShape === scan.faceShape ? scan.secondaryFaceShape : scan.faceShape,
    archetypeId,
    secondaryArchetypeId: archetypeId === scan.archetypeId ? scan.secondaryArchetypeId : scan.archetypeId,
    eyeShape: overrides.eyeShape ?? scan.eyeShape,
    undertone: overrides.undertone ?? scan.undertone,
    contrast: overrides.contrast ?? scan.contrast,
    skinType: overrides.skinType ?? scan.skinType,
    concerns: filterConcernsForAge(concerns, ageBand),
  };
}

/** Returns the first day on which the rescan prompt appears. */
export function getNextRescanDate(scanDate: LocalDate, rescanWeeks: number): LocalDate {
  return addCalendarDays(scanDate, rescanWeeks * DAYS_PER_WEEK);
}

import { randomUUID } from 'node:crypto';
import { addCalendarDays, type LocalDate } from '@tonelle/engine/dates/local-date';
import { createDatedId } from '@tonelle/engine/schemas/primitives';
import { scanPhotoKeysSchema, type ScanResult } from '@tonelle/engine/schemas/scan';
import type { SkinCheck } from '@tonelle/engine/schemas/skin-check';
import { SCAN_CAPTURE_KINDS, type SkinDepth } from '@tonelle/engine/schemas/vocabulary';
import { baselines, photos } from '@tonelle/server/database/schema';
import type { ServerDependencies } from '@tonelle/server/dependencies';
import { createPhotoKey } from '@tonelle/server/media/photos';
import { renderPortrait } from '../portraits/render-portrait';
import {
  CANNED_CONFIDENCE,
  CANNED_SCORES,
  createCannedGeometry,
  createCannedScanResult,
} from './canned-analysis';
import { DEMO_SCAN_ANSWERS, getDemoTimestamp, type DemoRecord } from './demo-records';

/** No analyzer has this version, so whichever one runs measures the baseline from its photo. */
export const UNMEASURED_BASELINE_VERSION = 0;

export interface DemoScan {
  ageDays: number;
  traits?: Partial<ScanResult>;
}

export type DemoCheck = Pick<SkinCheck, 'date'> & Partial<Omit<SkinCheck, 'photoKey'>>;

interface CaptureOptions {
  today: LocalDate;
  skinDepth: SkinDepth;
  scans: DemoScan[];
  checks: DemoCheck[];
}

/** Stores one portrait and a baseline, and returns scan and check records that all show that portrait. */
export async function seedCaptures(
  { database, mediaStore, analyzer, clock }: ServerDependencies,
  userId: string,
  { today, skinDepth, scans, checks }: CaptureOptions,
): Promise<DemoRecord[]> {
  const referenceCount = scans.length * SCAN_CAPTURE_KINDS.length + checks.length;
  if (referenceCount === 0) return [];

  const portrait = await renderPortrait({ skinDepth });
  const photoKey = createPhotoKey();
  await database.insert(photos).values({
    key: photoKey,
    userId,
    uploadId: randomUUID(),
    isStored: true,
    referenceCount,
    uploadedAt: clock.now(),
  });
  await mediaStore.writeFile(photoKey, portrait.jpeg);

  const baselineId = randomUUID();
  if (checks.length > 0) {
    await database.insert(baselines).values({
      id: baselineId,
      userId,
      capturedAt: new Date(0),
      analyzerVersion: UNMEASURED_BASELINE_VERSION,
      measurements: {},
    });
  }

  const photoKeys = scanPhotoKeysSchema.parse(
    Object.fromEntries(SCAN_CAPTURE_KINDS.map((kind) => [kind, photoKey])),
  );
  const scanRecords = scans.map(({ ageDays, traits }): DemoRecord => {
    const date = addCalendarDays(today, -ageDays);
    return {
      collection: 'scans',
      id: createDatedId(date, randomUUID()),
      data: {
        ...createCannedScanResult(portrait, skinDepth, traits),
        status: 'done',
        confidence: CANNED_CONFIDENCE,
        createdAt: getDemoTimestamp(date, today),
        answers: DEMO_SCAN_ANSWERS,
        photoKeys,
      },
    };
  });

  const geometry = createCannedGeometry(portrait);
  const checkRecords = checks.map((check): DemoRecord => ({
    collection: 'skinChecks',
    id: createDatedId(check.date, randomUUID()),
    data: {
      ...CANNED_SCORES,
      capturedAt: getDemoTimestamp(check.date, today),
      quality: 'ok',
      mismatch: check.quality === 'not_comparable' ? 'darker' : null,
      analyzerVersion: analyzer.version,
      baselineId,
      geometry,
      photoKey,
      ...check,
    },
  }));
  return [...scanRecords, ...checkRecords];
}

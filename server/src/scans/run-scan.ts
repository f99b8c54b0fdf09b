import { isDeepStrictEqual } from 'node:util';
import type { AnalyzeRequest } from '@tonelle/engine/schemas/api';
import { MIN_SCAN_CONFIDENCE, scanSchema, type Scan, type ScanPhotoKeys } from '@tonelle/engine/schemas/scan';
import { AnalyzerBusyError, type ScanAnalysis, type ScanInput } from '../analysis/analyzer';
import type { ServerDependencies } from '../dependencies';
import { readPhotoBytes } from '../media/photos';
import { ANALYSIS_FAILURE, findScan, saveScan } from './scan-records';

type ScanFields = AnalyzeRequest & { createdAt: string };

/** Returns whether analyzing `request` could not change the stored scan. */
function isFinal(scan: Scan, request: AnalyzeRequest): boolean {
  if (scan.status !== 'failed') return scan.status === 'done';
  const hasSameInput = isDeepStrictEqual({ photoKeys: scan.photoKeys, answers: scan.answers }, request);
  return hasSameInput && scan.errorCode !== 'analysis_error';
}

async function readScanPhotos(
  dependencies: ServerDependencies,
  userId: string,
  photoKeys: ScanPhotoKeys,
): Promise<ScanInput['photos']> {
  const readBytes = (key: string): Promise<Uint8Array> => readPhotoBytes(dependencies, userId, key);
  return {
    face_shape: await readBytes(photoKeys.face_shape),
    white_balance: await readBytes(photoKeys.white_balance),
    cheek: await readBytes(photoKeys.cheek),
    jaw: await readBytes(photoKeys.jaw),
    wrist: await readBytes(photoKeys.wrist),
    skin: await readBytes(photoKeys.skin),
  };
}

function createFinishedScan(fields: ScanFields, analysis: ScanAnalysis, analyzerVersion: number): Scan {
  if (analysis.errorCode !== null) {
    return { ...fields, status: 'failed', errorCode: analysis.errorCode, confidence: 0 };
  }
  const { confidence, result } = analysis;
  if (confidence < MIN_SCAN_CONFIDENCE) {
    return { ...fields, status: 'failed', errorCode: 'low_confidence', confidence };
  }
  return { ...fields, ...result, status: 'done', confidence, analyzerVersion };
}

/** Analyzes the uploaded photos and returns the scan as `done` or `failed`. Safe to repeat. */
export async function runScan(
  dependencies: ServerDependencies,
  userId: string,
  scanId: string,
  request: AnalyzeRequest,
): Promise<Scan> {
  const { database, analyzer, clock, logger } = dependencies;
  const storedScan = await findScan(database, userId, scanId);
  if (storedScan !== undefined && isFinal(storedScan, request)) return storedScan;

  const photos = await readScanPhotos(dependencies, userId, request.photoKeys);
  const fields = { ...request, createdAt: storedScan?.createdAt ?? clock.now().toISOString() };
  await saveScan(dependencies, userId, scanId, { ...fields, status: 'analyzing' });

  let scan: Scan;
  try {
    const analysis = await analyzer.analyzeScan({ photos, answers: request.answers });
    scan = scanSchema.parse(createFinishedScan(fields, analysis, analyzer.version));
  } catch (error) {
    if (error instanceof AnalyzerBusyError) {
      await saveScan(dependencies, userId, scanId, null);
      throw error;
    }
    logger.error({ err: error }, 'Scan analysis failed');
    scan = { ...fields, ...ANALYSIS_FAILURE };
  }
  return saveScan(dependencies, userId, scanId, scan);
}

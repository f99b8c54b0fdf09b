import { readFile } from 'node:fs/promises';
import type { ScanResult } from '@tonelle/engine/schemas/scan';
import type { CaptureErrorCode, CheckQuality } from '@tonelle/engine/schemas/vocabulary';
import type { ScoredCheck } from '../analyzer';
import { readPhoto } from '../face-photo';
import type { Models } from '../models/models';
import { scoreReading } from '../operations';
import type { MeasuredScan } from '../scan/measure-scan';
import { analyzePhoto } from './analyze-photo';
import type { ManifestEntry, ManifestLine } from './manifest';

type ReportedField =
  | 'faceShape'
  | 'secondaryFaceShape'
  | 'eyeShape'
  | 'undertone'
  | 'archetypeId'
  | 'contrast'
  | 'skinType'
  | 'concerns';

/** One line of the command's output. What could not be measured is null. */
type Report = { [Field in ReportedField]: ScanResult[Field] | null } & {
  photoPath: string | null;
  errorCode: CaptureErrorCode | null;
  confidence: number | null;
  quality: CheckQuality | null;
  scores: ScoredCheck['scores'] | null;
};

interface Outcome {
  report: Report;
  /** The cause of an invalid manifest line, a file error or a failed analysis. */
  warning?: string;
}

interface EntryFiles {
  photo: Uint8Array;
  whiteReference: Uint8Array | null;
  baseline: Uint8Array | null;
}

function createReport(
  photoPath: string | null,
  errorCode: CaptureErrorCode | null,
  scan: MeasuredScan | null = null,
  check: ScoredCheck | null = null,
): Report {
  const result = scan?.result;
  return {
    photoPath,
    errorCode,
    confidence: scan?.confidence ?? null,
    faceShape: result?.faceShape ?? null,
    secondaryFaceShape: result?.secondaryFaceShape ?? null,
    eyeShape: result?.eyeShape ?? null,
    undertone: result?.undertone ?? null,
    archetypeId: result?.archetypeId ?? null,
    contrast: result?.contrast ?? null,
    skinType: result?.skinType ?? null,
    concerns: result?.concerns ?? null,
    quality: check?.quality ?? null,
    scores: check?.scores ?? null,
  };
}

async function readEntryFiles({
  photoPath,
  whiteReferencePath,
  baselinePath,
}: ManifestEntry): Promise<EntryFiles> {
  return {
    photo: await readFile(photoPath),
    whiteReference: whiteReferencePath ? await readFile(whiteReferencePath) : null,
    baseline: baselinePath ? await readFile(baselinePath) : null,
  };
}

async function analyzeFiles(models: Models, photoPath: string, files: EntryFiles): Promise<Outcome> {
  const { errorCode, reading, scan } = await analyzePhoto(models, files.photo, files.whiteReference);
  const baseline =
    files.baseline && scoreReading(await readPhoto(models, 'daily_check', files.baseline), null);
  if (baseline?.errorCode) {
    return {
      report: createReport(photoPath, errorCode ?? baseline.errorCode, scan),
      warning: `${photoPath}: the photo at baselinePath cannot be scored (${baseline.errorCode})`,
    };
  }
  const check = scoreReading(reading, baseline?.measurements ?? null);
  return { report: createReport(photoPath, errorCode, scan, check.errorCode ? null : check) };
}

/** Analyzes one manifest line. It never rejects, so that one bad input cannot end a batch. */
export async function reportLine(models: Models, line: ManifestLine): Promise<Outcome> {
  if ('errorMessage' in line)
    return { report: createReport(null, 'unreadable_image'), warning: line.errorMessage };
  const { photoPath } = line;
  try {
    return await analyzeFiles(models, photoPath, await readEntryFiles(line));
  } catch (error) {
    const isFileError = error instanceof Error && 'syscall' in error;
    return {
      report: createReport(photoPath, isFileError ? 'unreadable_image' : 'analysis_error'),
      warning: `${photoPath}: ${String(error)}`,
    };
  }
}

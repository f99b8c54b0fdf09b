import { MIN_SCAN_CONFIDENCE } from '@tonelle/engine/schemas/scan';
import type { CaptureErrorCode } from '@tonelle/engine/schemas/vocabulary';
import { readPhoto, type PhotoReading } from '../face-photo';
import type { Models } from '../models/models';
import { measureScan, type MeasuredScan } from '../scan/measure-scan';

interface PhotoAnalysis {
  /** What a member would be told about these photos. */
  errorCode: CaptureErrorCode | null;
  reading: PhotoReading;
  /** Present whenever the photo has a face, refused or not. */
  scan: MeasuredScan | null;
}

/** Runs a scan in which one photo stands for every face capture. */
export async function analyzePhoto(
  models: Models,
  photo: Uint8Array,
  whiteReference: Uint8Array | null,
): Promise<PhotoAnalysis> {
  const reading = await readPhoto(models, 'face_shape', photo);
  const { face } = reading;
  if (!face) return { errorCode: reading.errorCode, reading, scan: null };

  const whiteBalance = whiteReference && (await readPhoto(models, 'white_balance', whiteReference));
  const scan = await measureScan(models, {
    shapeFace: face,
    skinFace: face,
    whiteBalance,
    closeUps: [],
    answers: null,
  });
  const confidenceErrorCode = scan.confidence < MIN_SCAN_CONFIDENCE ? 'low_confidence' : null;
  return { errorCode: reading.errorCode ?? whiteBalance?.errorCode ?? confidenceErrorCode, reading, scan };
}

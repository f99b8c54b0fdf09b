import type { ScanAnswers, ScanResult } from '@tonelle/engine/schemas/scan';
import type { CheckGeometry, Scores } from '@tonelle/engine/schemas/skin-check';
import type {
  BaselineMismatch,
  CaptureErrorCode,
  CaptureKind,
  CheckQuality,
  ScanCaptureKind,
} from '@tonelle/engine/schemas/vocabulary';

/** `jpeg` is upright, sRGB and stripped of metadata. It is the only form of a photo that is stored. */
export type PreparedCapture = { errorCode: null; jpeg: Uint8Array } | { errorCode: CaptureErrorCode };

export interface ScanInput {
  photos: Record<ScanCaptureKind, Uint8Array>;
  answers: ScanAnswers;
}

/** The caller applies `MIN_SCAN_CONFIDENCE` to `confidence`. */
export type ScanAnalysis =
  { errorCode: null; confidence: number; result: ScanResult } | { errorCode: CaptureErrorCode };

/** Light, distance and sharpness of a baseline photo. Only the analyzer version that wrote them reads them. */
export type BaselineMeasurements = Record<string, number>;

export interface CheckInput {
  photo: Uint8Array;
  /** Null when this check is to become the baseline. */
  baseline: BaselineMeasurements | null;
}

export interface ScoredCheck {
  errorCode: null;
  scores: Required<Scores>;
  quality: CheckQuality;
  mismatch: BaselineMismatch | null;
  geometry: CheckGeometry;
  /** What to store if this check becomes the baseline. */
  measurements: BaselineMeasurements;
}

export type CheckAnalysis = ScoredCheck | { errorCode: CaptureErrorCode };

/** A method resolves with an `errorCode` for a bad photo, and rejects only when analysis itself fails. */
export interface Analyzer {
  /** Increases whenever the same photo would get different scores. */
  readonly version: number;
  prepareCapture: (kind: CaptureKind, bytes: Uint8Array) => Promise<PreparedCapture>;
  analyzeScan: (input: ScanInput) => Promise<ScanAnalysis>;
  scoreCheck: (input: CheckInput) => Promise<CheckAnalysis>;
  close: () => Promise<void>;
}

/** The analysis queue is full; the API answers 429. */
export class AnalyzerBusyError extends Error {}

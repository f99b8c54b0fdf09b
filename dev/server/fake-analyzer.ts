import type { ScanResult } from '@tonelle/engine/schemas/scan';
import type {
  BaselineMismatch,
  CaptureErrorCode,
  CheckQuality,
  SkinDepth,
} from '@tonelle/engine/schemas/vocabulary';
import type {
  Analyzer,
  CheckAnalysis,
  PreparedCapture,
  ScanAnalysis,
} from '@tonelle/server/analysis/analyzer';
import {
  CANNED_CONFIDENCE,
  CANNED_SCORES,
  createCannedGeometry,
  createCannedScanResult,
} from '../demo/canned-analysis';
import { renderPortrait, type Portrait } from '../portraits/render-portrait';

/**
 * Returns canned results, which its public fields set. It stores a rendered portrait in place of every
 * upload, so that the canned landmarks line up with the photo.
 */
export class FakeAnalyzer implements Analyzer {
  version = 1;
  confidence = CANNED_CONFIDENCE;
  traits: Partial<ScanResult> = {};
  scores = CANNED_SCORES;
  quality: CheckQuality = 'ok';
  /** Reported while `quality` is `not_comparable`. */
  mismatch: BaselineMismatch = 'darker';
  /** Refuses every upload while it is set. */
  captureErrorCode: CaptureErrorCode | null = null;

  private portrait: Promise<Portrait> | undefined;

  constructor(private readonly skinDepth: SkinDepth = 'medium') {}

  /** Restores every public field to its default. */
  resetResults(): void {
    Object.assign(this, new FakeAnalyzer(this.skinDepth), { portrait: this.portrait });
  }

  async prepareCapture(): Promise<PreparedCapture> {
    if (this.captureErrorCode !== null) return { errorCode: this.captureErrorCode };
    return { errorCode: null, jpeg: (await this.getPortrait()).jpeg };
  }

  async analyzeScan(): Promise<ScanAnalysis> {
    const result = createCannedScanResult(await this.getPortrait(), this.skinDepth, this.traits);
    return { errorCode: null, confidence: this.confidence, result };
  }

  async scoreCheck(): Promise<CheckAnalysis> {
    return {
      errorCode: null,
      scores: this.scores,
      quality: this.quality,
      mismatch: this.quality === 'not_comparable' ? this.mismatch : null,
      geometry: createCannedGeometry(await this.getPortrait()),
      measurements: { fakeVersion: this.version },
    };
  }

  close(): Promise<void> {
    return Promise.resolve();
  }

  private getPortrait(): Promise<Portrait> {
    this.portrait ??= renderPortrait({ skinDepth: this.skinDepth });
    return this.portrait;
  }
}

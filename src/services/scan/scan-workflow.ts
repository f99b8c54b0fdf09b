import { toLocalDate } from '@tonelle/engine/dates/local-date';
import { analyzeRequestSchema } from '@tonelle/engine/schemas/api';
import { createDatedId } from '@tonelle/engine/schemas/primitives';
import { scanSchema, type ScanAnswers } from '@tonelle/engine/schemas/scan';
import { SCAN_CAPTURE_KINDS, type ScanCaptureKind } from '@tonelle/engine/schemas/vocabulary';
import { retryRequest } from '../api/retry';
import { Emitter } from '../emitter';
import type { MemberCore } from '../member-core';
import { loadPersistedValue, type PersistedValue } from '../storage/persisted-value';
import { EMPTY_SCAN_DRAFT, scanDraftSchema, type ScanDraft } from './scan-draft';

const ANALYSIS_TIMEOUT_MS = 60_000;

function isSubmitting({ status }: ScanDraft): boolean {
  return status === 'uploading' || status === 'analyzing';
}

/** Takes a scan from its first capture to the server's result. */
export class ScanWorkflow {
  /** Emits when a scan is `done` and its record is on this phone. */
  readonly completions = new Emitter();
  private readonly activeUploads = new Map<string, Promise<void>>();

  private constructor(
    private readonly core: MemberCore,
    readonly draft: PersistedValue<ScanDraft>,
  ) {}

  /** A submission that was interrupted, by the network or by a restart, resumes once the API is reachable. */
  static async load(core: MemberCore): Promise<ScanWorkflow> {
    const draft = await loadPersistedValue(
      core.storage.values,
      'scan-draft',
      scanDraftSchema,
      EMPTY_SCAN_DRAFT,
    );
    const workflow = new ScanWorkflow(core, draft);
    if (isSubmitting(draft.get())) await workflow.updateDraft({ status: 'interrupted' });
    core.sync.successes.subscribe(() => {
      if (draft.get().status === 'interrupted') void workflow.submit();
    });
    return workflow;
  }

  /** Adds or replaces a capture at once, and resolves when its upload has ended. */
  async setCapture(kind: ScanCaptureKind, captureId: string): Promise<void> {
    const { captures, refusals } = this.draft.get();
    const { [kind]: previousRefusal, ...otherRefusals } = refusals;
    await this.editInput({
      captures: { ...captures, [kind]: { captureId, key: null } },
      refusals: otherRefusals,
    });
    await this.removeFiles(captures[kind]);
    await this.uploadCapture(kind);
  }

  setAnswers(answers: Partial<ScanAnswers>): Promise<void> {
    return this.editInput({ answers: { ...this.draft.get().answers, ...answers } });
  }

  /** Returns a failed or interrupted scan to `capturing`, with its photos. */
  reopen(): Promise<void> {
    return this.updateDraft({ status: 'capturing', errorCode: null });
  }

  /** Discards the photos and keeps the answers. */
  async discardPhotos(): Promise<void> {
    const { captures, answers } = this.draft.get();
    await this.updateDraft({ ...EMPTY_SCAN_DRAFT, answers });
    await Promise.all(Object.values(captures).map((capture) => this.removeFiles(capture)));
  }

  async submit(): Promise<void> {
    if (isSubmitting(this.draft.get())) return;
    await this.updateDraft({ status: 'uploading', errorCode: null });
    await Promise.all(SCAN_CAPTURE_KINDS.map((kind) => this.uploadCapture(kind)));

    const { id, captures, answers } = this.draft.get();
    const photoKeys = Object.fromEntries(Object.entries(captures).map(([kind, { key }]) => [kind, key]));
    const { data: body } = analyzeRequestSchema.safeParse({ photoKeys, answers });
    if (id === null || body === undefined) {
      await this.updateDraft({
        status: Object.values(photoKeys).includes(null) ? 'interrupted' : 'capturing',
      });
      return;
    }
    await this.updateDraft({ status: 'analyzing' });
    await this.requestAnalysis(id, body);
  }

  private async requestAnalysis(id: string, body: object): Promise<void> {
    const { api, sync, captures } = this.core;
    const result = await retryRequest(() =>
      api.requestJson('POST', `/scans/${id}/analyze`, scanSchema, { body, timeoutMs: ANALYSIS_TIMEOUT_MS }),
    );

    if (!result.ok && result.failure.kind === 'refused') {
      await this.handleRefusedAnalysis(result.failure.code);
    } else if (result.ok && result.data.status === 'failed') {
      await this.updateDraft({ status: 'failed', errorCode: result.data.errorCode });
    } else if (result.ok && result.data.status === 'done' && (await sync.run())) {
      const usedCaptures = Object.values(this.draft.get().captures);
      this.completions.emit();
      await this.updateDraft(EMPTY_SCAN_DRAFT);
      await Promise.all(usedCaptures.map(({ captureId }) => captures.remove(captureId)));
    } else {
      await this.updateDraft({ status: 'interrupted' });
    }
  }

  /** The server removes uploads that no scan has used for a day; clearing the keys uploads them again. */
  private handleRefusedAnalysis(code: string): Promise<void> {
    if (code !== 'media_not_found')
      return this.updateDraft({ status: 'failed', errorCode: 'analysis_error' });
    const entries = Object.entries(this.draft.get().captures).map(
      ([kind, capture]) => [kind, { ...capture, key: null }] as const,
    );
    this.core.sync.scheduleDebouncedRun();
    return this.updateDraft({ status: 'interrupted', captures: Object.fromEntries(entries) });
  }

  private async uploadCapture(kind: ScanCaptureKind): Promise<void> {
    const capture = this.draft.get().captures[kind];
    if (capture?.key !== null) return;
    const { captureId } = capture;
    const upload =
      this.activeUploads.get(captureId) ??
      this.sendCapture(kind, captureId).finally(() => this.activeUploads.delete(captureId));
    this.activeUploads.set(captureId, upload);
    await upload;
  }

  private async sendCapture(kind: ScanCaptureKind, captureId: string): Promise<void> {
    const outcome = await this.core.captures.upload(kind, captureId);
    const { captures, refusals } = this.draft.get();
    const { [kind]: capture, ...otherCaptures } = captures;
    if (capture?.captureId !== captureId) return;
    if (outcome.status === 'uploaded') {
      await this.updateDraft({ captures: { ...captures, [kind]: { captureId, key: outcome.key } } });
    } else if (outcome.status === 'refused') {
      await this.updateDraft({
        captures: otherCaptures,
        refusals: { ...refusals, [kind]: outcome.errorCode },
      });
      await this.removeFiles(capture);
    }
  }

  private async removeFiles(capture: ScanDraft['captures'][ScanCaptureKind]): Promise<void> {
    if (capture) await this.core.captures.remove(capture.captureId);
    if (capture?.key) await this.core.media.remove(capture.key);
  }

  private editInput(changes: Partial<ScanDraft>): Promise<void> {
    const { getTime, createUuid } = this.core.adapters;
    const id = createDatedId(toLocalDate(new Date(getTime())), createUuid());
    return this.updateDraft({ ...changes, id, status: 'capturing', errorCode: null });
  }

  /** After a failed write the scan continues from memory. */
  private updateDraft(changes: Partial<ScanDraft>): Promise<void> {
    return this.draft
      .set({ ...this.draft.get(), ...changes })
      .catch(() =>
        this.core.reportProblem(
          'This phone couldn’t store your scan. Keep Tonelle open until it is finished.',
        ),
      );
  }
}

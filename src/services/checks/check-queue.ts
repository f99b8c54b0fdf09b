import { toLocalDate } from '@tonelle/engine/dates/local-date';
import { checkResponseSchema, type CheckRequest } from '@tonelle/engine/schemas/api';
import {
  createDatedId,
  datedIdSchema,
  parseDatedId,
  timestampSchema,
} from '@tonelle/engine/schemas/primitives';
import { CAPTURE_ERROR_CODES, type CaptureErrorCode } from '@tonelle/engine/schemas/vocabulary';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ApiFailure } from '../api/api-client';
import { retryRequest } from '../api/retry';
import type { MemberCore } from '../member-core';
import { createSerialTask } from '../serial-task';
import { loadPersistedValue, type PersistedValue } from '../storage/persisted-value';
import { startPhotoCleanup } from './photo-cleanup';

export const MAX_PENDING_CHECK_COUNT = 100;

const pendingCheckSchema = z.object({
  /** The capture's date and id. */
  id: datedIdSchema,
  capturedAt: timestampSchema,
  /** Why the server refused the check. It then stays queued, unsent, until the member dismisses it. */
  errorCode: z.enum(CAPTURE_ERROR_CODES).nullable(),
});
export type PendingCheck = z.infer<typeof pendingCheckSchema>;

const queueStateSchema = z.object({
  /** In capture order. */
  pendingChecks: z.array(pendingCheckSchema),
  /** The first `ok` check captured from this time on becomes the new baseline. */
  newBaselineRequestedAt: timestampSchema.nullable(),
});
type QueueState = z.infer<typeof queueStateSchema>;

/** Holds each daily check on this phone from its capture until its scored record has been pulled. */
export class CheckQueue {
  readonly activity = createStore(() => ({ flushCount: 0 }));
  private readonly sendAllSerially = createSerialTask(() => this.sendAll());

  constructor(
    private readonly core: MemberCore,
    readonly state: PersistedValue<QueueState>,
  ) {}

  /** Queues a capture and starts sending it. Resolves with the check's id once that is persisted. */
  async add(captureId: string): Promise<string> {
    const time = new Date(this.core.adapters.getTime());
    const id = createDatedId(toLocalDate(time), captureId);
    const check = { id, capturedAt: time.toISOString(), errorCode: null };
    await this.updateState({ pendingChecks: [...this.state.get().pendingChecks, check] });
    void this.flush();
    // When this fails, it reports `offline` at once and retries with backoff until the queue can be flushed.
    void this.core.sync.run();
    return id;
  }

  /** Sends the queued checks in capture order. One that cannot be sent stays queued. */
  async flush(): Promise<void> {
    this.activity.setState(({ flushCount }) => ({ flushCount: flushCount + 1 }));
    try {
      await this.sendAllSerially();
    } finally {
      this.activity.setState(({ flushCount }) => ({ flushCount: flushCount - 1 }));
    }
  }

  /** Removes a queued check and its photo. */
  async remove(id: string): Promise<void> {
    await this.updateState({
      pendingChecks: this.state.get().pendingChecks.filter((check) => check.id !== id),
    });
    await this.core.captures.remove(parseDatedId(id).uuid);
  }

  setNewBaselineRequest(isRequested: boolean): Promise<void> {
    const requestedAt = new Date(this.core.adapters.getTime()).toISOString();
    return this.updateState({ newBaselineRequestedAt: isRequested ? requestedAt : null });
  }

  private async sendAll(): Promise<void> {
    for (const check of this.state.get().pendingChecks.filter(({ errorCode }) => errorCode === null)) {
      if (this.core.stopSignal.aborted) return;
      const failure = await this.sendCheck(check);
      if (failure?.kind === 'unreachable' || failure?.kind === 'unauthorized') return;
    }
  }

  private async sendCheck({ id, capturedAt }: PendingCheck): Promise<ApiFailure | null> {
    const { api, captures, sync } = this.core;
    const upload = await captures.upload('daily_check', parseDatedId(id).uuid);
    if (upload.status === 'failed') return upload.failure;
    if (upload.status === 'refused') return this.markRefused(id, upload.errorCode);

    const { newBaselineRequestedAt } = this.state.get();
    const startsNewBaseline = newBaselineRequestedAt !== null && capturedAt >= newBaselineRequestedAt;
    const body: CheckRequest = { id, capturedAt, photoKey: upload.key, startsNewBaseline };
    const result = await retryRequest(() =>
      api.requestJson('POST', '/checks', checkResponseSchema, { body }),
    );
    if (!result.ok) {
      const { failure } = result;
      // The next flush uploads the photo again.
      if (failure.kind !== 'refused' || failure.code === 'media_not_found') return failure;
      await this.core.media.remove(upload.key);
      return this.markRefused(
        id,
        CAPTURE_ERROR_CODES.find((code) => code === failure.code) ?? 'analysis_error',
      );
    }

    if (startsNewBaseline && result.data.check?.quality === 'ok') await this.setNewBaselineRequest(false);
    if (await sync.run()) await this.remove(id);
    return null;
  }

  private async markRefused(id: string, errorCode: CaptureErrorCode): Promise<null> {
    const { pendingChecks } = this.state.get();
    await this.updateState({
      pendingChecks: pendingChecks.map((check) => (check.id === id ? { ...check, errorCode } : check)),
    });
    return null;
  }

  /** After a failed write the queue continues from memory. */
  private updateState(changes: Partial<QueueState>): Promise<void> {
    return this.state
      .set({ ...this.state.get(), ...changes })
      .catch(() =>
        this.core.reportProblem(
          'This phone couldn’t store your check. Keep Tonelle open until it is scored.',
        ),
      );
  }
}

/** Checks that were queued offline, or before a restart, are sent once the API is reachable. */
export async function loadCheckQueue(core: MemberCore): Promise<CheckQueue> {
  const state = await loadPersistedValue(core.storage.values, 'check-queue', queueStateSchema, {
    pendingChecks: [],
    newBaselineRequestedAt: null,
  });
  const queue = new CheckQueue(core, state);
  core.sync.successes.subscribe(() => {
    const isIdle = queue.activity.getState().flushCount === 0;
    if (isIdle && state.get().pendingChecks.length > 0) void queue.flush();
  });
  startPhotoCleanup(core);
  return queue;
}

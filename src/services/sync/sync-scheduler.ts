import { createStore } from 'zustand/vanilla';
import type { ApiFailure } from '../api/api-client';
import { getBackoffDelayMs } from '../api/retry';
import { Emitter } from '../emitter';
import { createSerialTask } from '../serial-task';

/** Lets a run of ticks share one request. */
const EDIT_DEBOUNCE_MS = 400;
const POLL_INTERVAL_MS = 5 * 60 * 1000;

/** The result of the latest run; `pending` before the first has ended. */
export type SyncOutcome = 'pending' | 'synced' | 'offline' | 'failed' | 'unauthorized';

const OUTCOMES_BY_FAILURE: Record<ApiFailure['kind'], SyncOutcome> = {
  unreachable: 'offline',
  retryable: 'failed',
  refused: 'failed',
  unauthorized: 'unauthorized',
};

/** Decides when to synchronize: on request, after edits, periodically, and with backoff after a failure. */
export class SyncScheduler {
  readonly store = createStore<{ outcome: SyncOutcome }>(() => ({ outcome: 'pending' }));
  /** Emits after each successful run, which is also the signal that the API is reachable again. */
  readonly successes = new Emitter();
  /** Synchronizes now, and resolves with whether that succeeded. Never rejects. */
  readonly run = createSerialTask(() => this.runOnce());
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly synchronize: () => Promise<ApiFailure | null>,
    private readonly stopSignal: AbortSignal,
  ) {
    stopSignal.addEventListener('abort', () => clearTimeout(this.timer));
  }

  scheduleDebouncedRun(): void {
    this.scheduleRun(EDIT_DEBOUNCE_MS);
  }

  private scheduleRun(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.stopSignal.aborted) this.timer = setTimeout(() => void this.run(), delayMs);
  }

  private async runOnce(): Promise<boolean> {
    if (this.stopSignal.aborted) return false;
    this.scheduleRun(POLL_INTERVAL_MS);
    let failure: ApiFailure | null;
    try {
      failure = await this.synchronize();
    } catch {
      // A storage write failed; the queue and the cursor are unchanged, so the run can be repeated.
      this.recordFailure('failed', null);
      return false;
    }
    if (failure) {
      this.recordFailure(OUTCOMES_BY_FAILURE[failure.kind], failure);
      return false;
    }
    this.failureCount = 0;
    this.store.setState({ outcome: 'synced' });
    this.successes.emit();
    return true;
  }

  private recordFailure(outcome: SyncOutcome, failure: ApiFailure | null): void {
    this.store.setState({ outcome });
    if (outcome !== 'unauthorized') this.scheduleRun(getBackoffDelayMs(this.failureCount, failure));
    this.failureCount += 1;
  }
}

import { toLocalDate } from '@tonelle/engine/dates/local-date';
import { listPauseUpdates } from '@tonelle/engine/tracker/trial-stops';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { MemberCore } from '../member-core';
import { loadPersistedValue } from '../storage/persisted-value';
import { selectRecords } from '../sync/record-selectors';

const STORAGE_KEY = 'pending-step-deletions';
/** Longer than the toast that offers Undo stays on screen. */
const UNDO_WINDOW_MS = 10_000;

export interface StepDeletions {
  /** The ids of the steps that are hidden and can still be restored. */
  store: StoreApi<{ value: string[] }>;
  scheduleDeletion: (stepId: string) => void;
  cancelDeletion: (stepId: string) => void;
  /** Queues the pending tombstones without waiting for the undo window to end. */
  commitDeletions: () => Promise<void>;
}

/**
 * Delays the tombstone of a deleted step, because a tombstone is permanent and Undo must keep the id
 * that completions and switches refer to. Deletions pending at a restart are committed then.
 */
export async function loadStepDeletions(core: MemberCore): Promise<StepDeletions> {
  const { adapters, storage, records, stopSignal, reportProblem } = core;
  const pendingIds = await loadPersistedValue(storage.values, STORAGE_KEY, z.array(z.uuid()), []);
  let timer: ReturnType<typeof setTimeout> | undefined;
  stopSignal.addEventListener('abort', () => clearTimeout(timer));

  function savePendingIds(stepIds: string[]): void {
    pendingIds.set(stepIds).catch(() => reportProblem('This phone couldn’t store your change.'));
  }

  function removePendingId(stepId: string): void {
    savePendingIds(pendingIds.get().filter((id) => id !== stepId));
  }

  async function stopTrials(stepId: string): Promise<void> {
    const switches = selectRecords(records.store.getState(), 'productSwitches');
    const today = toLocalDate(new Date(adapters.getTime()));
    for (const update of listPauseUpdates(switches, { id: stepId, active: false, product: null }, today)) {
      await records.save('productSwitches', update.id, update);
    }
  }

  async function commitDeletions(): Promise<void> {
    for (const stepId of pendingIds.get()) {
      await stopTrials(stepId);
      await records.delete('routineSteps', stepId);
      removePendingId(stepId);
    }
  }

  function scheduleDeletion(stepId: string): void {
    savePendingIds([...pendingIds.get(), stepId]);
    clearTimeout(timer);
    timer = setTimeout(() => void commitDeletions(), UNDO_WINDOW_MS);
  }

  await commitDeletions();
  return { store: pendingIds.store, scheduleDeletion, cancelDeletion: removePendingId, commitDeletions };
}

import { loadCheckCamera, type CameraSettings } from './checks/check-camera';
import { loadCheckQueue, type CheckQueue } from './checks/check-queue';
import { loadDownloadManager, type DownloadManager } from './downloads/download-manager';
import { startMediaPrefetch } from './media/media-prefetch';
import { loadMemberCore, type MemberContext, type MemberCore } from './member-core';
import { loadPicksCache, type PicksCache } from './picks/picks-cache';
import { ReminderScheduler } from './reminders/reminder-scheduler';
import { startRoutineGeneration } from './routine/routine-generation';
import { loadStepDeletions, type StepDeletions } from './routine/step-deletions';
import { ScanWorkflow } from './scan/scan-workflow';
import type { PersistedValue } from './storage/persisted-value';
import { loadUvService, type UvService } from './uv/uv-service';

export interface MemberServices extends MemberCore {
  checkCamera: PersistedValue<CameraSettings>;
  checkQueue: CheckQueue;
  downloads: DownloadManager;
  picks: PicksCache;
  reminders: ReminderScheduler;
  scan: ScanWorkflow;
  stepDeletions: StepDeletions;
  uv: UvService;
}

/** Loads a member's services from local storage, and starts synchronizing without waiting for it. */
export async function startMemberServices(context: MemberContext): Promise<MemberServices> {
  const core = await loadMemberCore(context);
  const [checkCamera, checkQueue, downloads, picks, scan, stepDeletions, uv] = await Promise.all([
    loadCheckCamera(core),
    loadCheckQueue(core),
    loadDownloadManager(core),
    loadPicksCache(core),
    ScanWorkflow.load(core),
    loadStepDeletions(core),
    loadUvService(core),
  ]);
  const reminders = await ReminderScheduler.load(core, uv);
  startRoutineGeneration(core);
  startMediaPrefetch(core, picks);
  void core.sync.run();
  return { ...core, checkCamera, checkQueue, downloads, picks, reminders, scan, stepDeletions, uv };
}

import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import type { Preferences, Profile } from '@tonelle/engine/schemas/profile';
import { useEffect, useState } from 'react';
import { shareDataExport } from '../services/data-export';
import { countUnsentChanges } from '../services/unsent-changes';
import { useAppServices, useMemberServices } from './contexts';
import { usePreferences, useProfile } from './member';
import { useRecordWriter } from './records';

interface SettingsWriter {
  updateProfile: (changes: Partial<Profile>) => void;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

export function useSettingsWriter(): SettingsWriter {
  const { saveRecord } = useRecordWriter();
  const profile = useProfile();
  const preferences = usePreferences();
  return {
    updateProfile: (changes) => void saveRecord('profile', SINGLETON_ID, { ...profile, ...changes }),
    updatePreferences: (changes) =>
      void saveRecord('preferences', SINGLETON_ID, { ...preferences, ...changes }),
  };
}

/** Returns a function that sends what it can, and resolves with the number of changes that exist only on this phone. */
export function useFlushChanges(): () => Promise<number> {
  const services = useMemberServices();
  return async () => {
    await services.stepDeletions.commitDeletions();
    if (await services.sync.run()) await services.checkQueue.flush();
    return countUnsentChanges(services);
  };
}

/** Returns a function that deletes the account, and resolves with whether the server confirmed it. */
export function useDeleteAccount(): () => Promise<boolean> {
  const { session } = useAppServices();
  return async () => (await session.deleteAccount()) === null;
}

const EXPORT_FAILURE_MESSAGES = {
  offline: 'We can’t reach Tonelle. Your export needs a connection.',
  unauthorized: 'Sign in again to export your data.',
};

interface DataExport {
  /** Null unless an export is running. */
  downloadedBytes: number | null;
  startExport: () => void;
  cancelExport: () => void;
}

/** Leaving the screen cancels a running export. */
export function useDataExport(): DataExport {
  const services = useMemberServices();
  const [abortController, setAbortController] = useState<AbortController | null>(null);
  const [downloadedBytes, setDownloadedBytes] = useState(0);
  useEffect(() => () => abortController?.abort(), [abortController]);

  async function runExport(): Promise<void> {
    const controller = new AbortController();
    setAbortController(controller);
    setDownloadedBytes(0);
    try {
      const outcome = await shareDataExport(services, {
        signal: controller.signal,
        onProgress: ({ bytesWritten }) => setDownloadedBytes(bytesWritten),
      });
      if (outcome !== 'shared') services.reportProblem(EXPORT_FAILURE_MESSAGES[outcome]);
    } catch {
      if (!controller.signal.aborted)
        services.reportProblem('We couldn’t prepare your export. Please try again later.');
    } finally {
      setAbortController(null);
    }
  }

  return {
    downloadedBytes: abortController && downloadedBytes,
    startExport: () => void runExport(),
    cancelExport: () => abortController?.abort(),
  };
}

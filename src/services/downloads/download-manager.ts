import { contentIdSchema, mediaKeySchema } from '@tonelle/engine/schemas/primitives';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { MemberCore } from '../member-core';
import { loadPersistedValue, type PersistedValue } from '../storage/persisted-value';

export const DOWNLOADS_KEY = 'downloads';
const FAILURE_MESSAGE = 'The download didn’t finish. Check your connection and free space, then try again.';

const downloadEntrySchema = z.object({
  lessonId: contentIdSchema,
  videoKey: mediaKeySchema,
  /** Null until the whole file is stored. */
  sizeBytes: z.int().nullable(),
});
export type DownloadEntry = z.infer<typeof downloadEntrySchema>;

export interface TransferProgress {
  bytesWritten: number;
  /** -1 while unknown. */
  totalBytes: number;
}

function getDirectory(lessonId: string): string {
  return `downloads/${lessonId}`;
}

function getFilePath(lessonId: string, videoKey: string): string {
  return `${getDirectory(lessonId)}/${videoKey}`;
}

/** Stores lesson videos for offline playback. */
export class DownloadManager {
  /** The running transfers, by lesson id. */
  readonly transfers = createStore<ReadonlyMap<string, TransferProgress>>(() => new Map());
  private readonly abortControllers = new Map<string, AbortController>();
  private readonly lastFileOperations = new Map<string, Promise<void>>();

  constructor(
    private readonly core: MemberCore,
    readonly entries: PersistedValue<DownloadEntry[]>,
  ) {
    core.stopSignal.addEventListener('abort', () => {
      for (const controller of this.abortControllers.values()) controller.abort();
    });
  }

  /** Replaces any earlier download of the lesson. A failure leaves an incomplete entry and shows a toast. */
  async startDownload(lessonId: string, videoKey: string): Promise<void> {
    if (this.abortControllers.has(lessonId)) return;
    const controller = new AbortController();
    const { signal } = controller;
    this.abortControllers.set(lessonId, controller);
    this.setProgress(lessonId, { bytesWritten: 0, totalBytes: -1 });
    try {
      await this.saveEntry({ lessonId, videoKey, sizeBytes: null });
      await this.enqueueFileOperation(lessonId, () => this.transferVideo(lessonId, videoKey, signal));
    } catch {
      if (!signal.aborted) this.core.reportProblem(FAILURE_MESSAGE);
    }
    if (!signal.aborted) this.clearTransfer(lessonId);
  }

  /** Cancels a running download or deletes a stored one. */
  async removeDownload(lessonId: string): Promise<void> {
    this.abortControllers.get(lessonId)?.abort();
    this.clearTransfer(lessonId);
    await Promise.all([
      this.entries.set(this.entries.get().filter((entry) => entry.lessonId !== lessonId)),
      this.enqueueFileOperation(lessonId, () => this.core.storage.documents.remove(getDirectory(lessonId))),
    ]);
  }

  /** Returns the stored file's URI. A missing or truncated file marks its entry incomplete. */
  async findVideoUri(lessonId: string, videoKey: string): Promise<string | null> {
    const entry = this.entries.get().find((candidate) => candidate.lessonId === lessonId);
    if (entry?.videoKey !== videoKey || entry.sizeBytes === null) return null;
    const file = await this.core.storage.documents.find(getFilePath(lessonId, videoKey));
    if (file?.sizeBytes === entry.sizeBytes) return file.uri;
    await this.saveEntry({ ...entry, sizeBytes: null });
    return null;
  }

  private async transferVideo(lessonId: string, videoKey: string, signal: AbortSignal): Promise<void> {
    const { media, storage } = this.core;
    const isAborted = (): boolean => signal.aborted;
    const url = await media.signer.signUrl(videoKey);
    if (isAborted()) return;
    if (url === null) throw new Error(`No signed URL is available for videoKey ${videoKey}`);

    const filePath = getFilePath(lessonId, videoKey);
    await storage.documents.remove(getDirectory(lessonId));
    await storage.documents.download(url, filePath, {
      signal,
      onProgress: (progress) => {
        if (!isAborted()) this.setProgress(lessonId, progress);
      },
    });
    const file = await storage.documents.find(filePath);
    if (file === null) throw new Error(`The downloaded file is missing at ${filePath}`);
    if (!isAborted()) await this.saveEntry({ lessonId, videoKey, sizeBytes: file.sizeBytes });
  }

  /** Serializes a lesson's file operations, so a cancellation cannot delete the download that follows it. */
  private enqueueFileOperation(lessonId: string, operation: () => Promise<void>): Promise<void> {
    const result = (this.lastFileOperations.get(lessonId) ?? Promise.resolve()).then(operation, operation);
    this.lastFileOperations.set(lessonId, result);
    return result;
  }

  private saveEntry(entry: DownloadEntry): Promise<void> {
    const entriesById = new Map([...this.entries.get(), entry].map((item) => [item.lessonId, item]));
    return this.entries.set([...entriesById.values()]);
  }

  private setProgress(lessonId: string, progress: TransferProgress): void {
    this.transfers.setState((transfers) => new Map(transfers).set(lessonId, progress), true);
  }

  private clearTransfer(lessonId: string): void {
    this.abortControllers.delete(lessonId);
    this.transfers.setState((transfers) => new Map([...transfers].filter(([id]) => id !== lessonId)), true);
  }
}

export async function loadDownloadManager(core: MemberCore): Promise<DownloadManager> {
  const entries = await loadPersistedValue(
    core.storage.values,
    DOWNLOADS_KEY,
    z.array(downloadEntrySchema),
    [],
  );
  return new DownloadManager(core, entries);
}

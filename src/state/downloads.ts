import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { DownloadEntry, TransferProgress } from '../services/downloads/download-manager';
import { useMemberServices } from './contexts';

/** `outdated` means that an editor replaced the video after it was downloaded. */
export type DownloadState =
  | { status: 'none' | 'interrupted' | 'outdated' }
  | ({ status: 'downloading'; fraction: number } & TransferProgress)
  | { status: 'complete'; sizeBytes: number };

export function useDownloadEntries(): readonly DownloadEntry[] {
  return useStore(useMemberServices().downloads.entries.store, ({ value }) => value);
}

export function useDownloadState(lessonId: string, videoKey: string | null): DownloadState {
  const progress = useStore(useMemberServices().downloads.transfers, (transfers) => transfers.get(lessonId));
  const entry = useDownloadEntries().find((candidate) => candidate.lessonId === lessonId);
  if (progress !== undefined) {
    const fraction = progress.totalBytes > 0 ? progress.bytesWritten / progress.totalBytes : 0;
    return { status: 'downloading', fraction, ...progress };
  }
  if (entry === undefined) return { status: 'none' };
  if (entry.sizeBytes === null) return { status: 'interrupted' };
  return entry.videoKey === videoKey
    ? { status: 'complete', sizeBytes: entry.sizeBytes }
    : { status: 'outdated' };
}

interface DownloadActions {
  startDownload: (lessonId: string, videoKey: string) => void;
  removeDownload: (lessonId: string) => void;
}

export function useDownloadActions(): DownloadActions {
  const { downloads } = useMemberServices();
  return {
    startDownload: (lessonId, videoKey) => void downloads.startDownload(lessonId, videoKey),
    removeDownload: (lessonId) => void downloads.removeDownload(lessonId),
  };
}

type VideoSource = { status: 'loading' | 'unavailable' } | { status: 'ready'; uri: string };

/** Resolves the downloaded file, or else a streaming URL. An unavailable source is retried on reconnect. */
export function useVideoSource(lessonId: string, videoKey: string): VideoSource {
  const { downloads, media, sync } = useMemberServices();
  const [source, setSource] = useState<VideoSource>({ status: 'loading' });

  useEffect(() => {
    let isMounted = true;
    const resolveSource = async (): Promise<void> => {
      const uri =
        (await downloads.findVideoUri(lessonId, videoKey)) ?? (await media.signer.signUrl(videoKey));
      if (uri !== null) stopRetrying();
      if (isMounted) setSource(uri === null ? { status: 'unavailable' } : { status: 'ready', uri });
    };
    const stopRetrying = sync.successes.subscribe(() => void resolveSource());
    void resolveSource();
    return () => {
      isMounted = false;
      stopRetrying();
    };
  }, [downloads, media, sync, lessonId, videoKey]);

  return source;
}

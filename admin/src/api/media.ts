import { useCallbackRef } from '@mantine/hooks';
import { useIsMutating, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { BYTES_PER_MEGABYTE, MAX_IMAGE_MEGABYTES, MAX_VIDEO_MEGABYTES } from '@tonelle/engine/admin/api';
import { signedUrlsResponseSchema, uploadResponseSchema } from '@tonelle/engine/schemas/api';
import { useEffect, useRef, useState } from 'react';
import {
  createNetworkError,
  createResponseError,
  describeError,
  FileError,
  getAuthorization,
  postJson,
} from './request';

export type MediaType = 'image' | 'video';

export const MAX_MEGABYTES: Record<MediaType, number> = {
  image: MAX_IMAGE_MEGABYTES,
  video: MAX_VIDEO_MEGABYTES,
};

const UPLOAD_MUTATION_KEY = ['upload'];
const SIGNED_URL_STALE_TIME_MS = 60_000;

/** Resolves to null when the server does not sign `key`. */
export function useMediaUrl(key: string): UseQueryResult<string | null> {
  return useQuery({
    queryKey: ['media-url', key],
    queryFn: async () =>
      (await postJson('/media/urls', { keys: [key] }, signedUrlsResponseSchema)).urls[key] ?? null,
    staleTime: SIGNED_URL_STALE_TIME_MS,
    // A new URL would restart a video that is being previewed.
    refetchOnWindowFocus: false,
  });
}

export function assertFileSize(file: File, maxMegabytes: number): void {
  const megabytes = Math.ceil(file.size / BYTES_PER_MEGABYTE);
  if (megabytes > maxMegabytes)
    throw new FileError(`This file is ${megabytes} MB, and the limit is ${maxMegabytes} MB.`);
}

/** Runs the server's check first, so that an unplayable video is refused before a long upload. */
async function assertPlayable(file: File): Promise<void> {
  const { checkVideo } = await import('@tonelle/engine/admin/video-check');
  const check = await checkVideo({
    sizeBytes: file.size,
    readBytes: (start, end) => file.slice(start, end).arrayBuffer(),
  });
  if (!check.isPlayable) throw new FileError(check.reason);
}

/** Uses XMLHttpRequest because fetch does not report upload progress. */
function sendFile(
  path: string,
  file: File,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<unknown> {
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', path);
    request.responseType = 'json';
    request.setRequestHeader('authorization', getAuthorization());
    request.setRequestHeader('content-type', 'application/octet-stream');
    request.upload.onprogress = (event) => onProgress(event.loaded / event.total);
    request.onloadend = () => {
      if (request.status === 201) resolve(request.response);
      else
        reject(
          request.status === 0
            ? createNetworkError(path)
            : createResponseError(request.status, request.response),
        );
    };
    signal.addEventListener('abort', () => request.abort());
    request.send(file);
  });
}

interface Upload {
  /** Null when nothing is being uploaded. */
  progress: { fileName: string; fraction: number } | null;
  errorMessage: string | null;
  startUpload: (files: File[]) => void;
  cancelUpload: () => void;
}

/** Uploads files one after another, and stops when the component unmounts. */
export function useUpload(mediaType: MediaType, onUploaded: (key: string) => void): Upload {
  const [progress, setProgress] = useState<Upload['progress']>(null);
  const abortController = useRef<AbortController>(null);
  // The form may change during an upload, for example when its steps are reordered.
  const handleUploaded = useCallbackRef(onUploaded);

  const mutation = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: async (files: File[]) => {
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      for (const file of files) {
        const reportProgress = (fraction: number): void => setProgress({ fileName: file.name, fraction });
        reportProgress(0);
        assertFileSize(file, MAX_MEGABYTES[mediaType]);
        if (mediaType === 'video') await assertPlayable(file);
        const body = await sendFile(`/admin/api/${mediaType}s`, file, signal, reportProgress);
        handleUploaded(uploadResponseSchema.parse(body).key);
      }
    },
  });

  useEffect(() => () => abortController.current?.abort(), []);

  return {
    progress: mutation.isPending ? progress : null,
    errorMessage: mutation.isError ? describeError(mutation.error) : null,
    startUpload: mutation.mutate,
    cancelUpload: () => {
      mutation.reset();
      abortController.current?.abort();
    },
  };
}

export function useIsUploading(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
}

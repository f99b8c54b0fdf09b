import { CAPTURE_THUMBNAIL_WIDTH_PX, checkCapture } from '@tonelle/engine/capture/check-capture';
import type { ModelRunner } from '@tonelle/engine/capture/model-runner';
import { getBounds, type Rectangle } from '@tonelle/engine/capture/rectangle';
import { uploadResponseSchema } from '@tonelle/engine/schemas/api';
import {
  CAPTURE_ERROR_CODES,
  type CaptureErrorCode,
  type CaptureKind,
} from '@tonelle/engine/schemas/vocabulary';
import { decode } from 'jpeg-js';
import type { Adapters } from '../../platform/adapters';
import type { Photo } from '../../platform/photo-tools';
import type { FileStore } from '../../platform/storage';
import type { ApiClient, ApiFailure } from '../api/api-client';
import { retryRequest } from '../api/retry';
import type { MediaCache } from '../media/media-cache';
import { isTruncatedJpeg } from './truncated-jpeg';

const MAX_LONG_SIDE_PX = 1600;
const UPLOAD_TIMEOUT_MS = 60_000;

export type CaptureOutcome =
  | { errorCode: null; captureId: string }
  /** `faceBox` is in pixels of the source photo. */
  | { errorCode: CaptureErrorCode; faceBox: Rectangle | null };

export type UploadOutcome =
  | { status: 'uploaded'; key: string }
  /** The photo cannot be used; the member has to take another. */
  | { status: 'refused'; errorCode: CaptureErrorCode }
  /** The photo stays on this phone for a later attempt. */
  | { status: 'failed'; failure: ApiFailure };

interface Dependencies {
  adapters: Pick<Adapters, 'photoTools' | 'loadFaceDetector' | 'createUuid'>;
  api: ApiClient;
  documents: FileStore;
  media: MediaCache;
}

function getPath(captureId: string): string {
  return `captures/${captureId}.jpg`;
}

/** Checks photos on the phone and keeps the accepted ones, outside the cache directory, until `remove`. */
export class CaptureStore {
  private detector: Promise<ModelRunner | null> | undefined;

  constructor(private readonly dependencies: Dependencies) {}

  /** Resolves with null when the detector fails to load; the server then decides on faces. */
  loadDetector(): Promise<ModelRunner | null> {
    this.detector ??= this.dependencies.adapters.loadFaceDetector().catch(() => null);
    return this.detector;
  }

  /** Copies the photo, if it is stored, to another account's `documents`. */
  async copyToStore(captureId: string, documents: FileStore): Promise<void> {
    const file = await this.dependencies.documents.find(getPath(captureId));
    if (file) await documents.copyFrom(file.uri, getPath(captureId));
  }

  /** Rejects when the file is not a complete image. A decoder may accept a truncated JPEG and leave rows blank. */
  async openPhoto(uri: string): Promise<Photo> {
    const { photoTools } = this.dependencies.adapters;
    if (isTruncatedJpeg(await photoTools.readBytes(uri)))
      throw new Error(`The JPEG at ${uri} has no end marker`);
    return photoTools.openPhoto(uri);
  }

  /** Checks the `crop` of `source` and stores it if it passes. Uses no network. Rejects when storage is full. */
  async add(kind: CaptureKind, source: Photo, crop: Rectangle): Promise<CaptureOutcome> {
    const { photoTools, createUuid } = this.dependencies.adapters;
    const scale = Math.min(1, MAX_LONG_SIDE_PX / Math.max(crop.width, crop.height));
    const photo = await photoTools.renderJpeg(source, crop, Math.round(crop.width * scale));
    const thumbnail = await photoTools.renderJpeg(
      photo,
      getBounds(photo),
      Math.min(photo.width, CAPTURE_THUMBNAIL_WIDTH_PX),
    );
    try {
      const image = decode(await photoTools.readBytes(thumbnail.uri), { useTArray: true });
      const { errorCode, face } = await checkCapture(kind, image, await this.loadDetector());
      if (errorCode !== null)
        return { errorCode, faceBox: face && mapToSource(face.box, crop, crop.width / image.width) };

      const captureId = createUuid();
      await this.dependencies.documents.copyFrom(photo.uri, getPath(captureId));
      return { errorCode, captureId };
    } finally {
      photoTools.deleteTemporaryFile(photo.uri);
      photoTools.deleteTemporaryFile(thumbnail.uri);
    }
  }

  async getUri(captureId: string): Promise<string | null> {
    return (await this.dependencies.documents.find(getPath(captureId)))?.uri ?? null;
  }

  /** Makes one attempt and three retries, idempotent by `captureId`. Never rejects. */
  async upload(kind: CaptureKind, captureId: string): Promise<UploadOutcome> {
    const { api, documents, media } = this.dependencies;
    const uri = await this.getUri(captureId);
    const blob = await documents.readBlob(getPath(captureId)).catch(() => null);
    if (uri === null || blob === null) return { status: 'refused', errorCode: 'unreadable_image' };

    const body = new FormData();
    body.append('photo', blob);
    const result = await retryRequest(() =>
      api.requestJson('POST', `/media?id=${captureId}&kind=${kind}`, uploadResponseSchema, {
        body,
        timeoutMs: UPLOAD_TIMEOUT_MS,
      }),
    );
    if (result.ok) {
      // Without the cached copy the photo is downloaded when it is first shown.
      await media.add(result.data.key, uri).catch(() => undefined);
      return { status: 'uploaded', key: result.data.key };
    }
    const { failure } = result;
    const errorCode = CAPTURE_ERROR_CODES.find((code) => failure.kind === 'refused' && failure.code === code);
    return errorCode ? { status: 'refused', errorCode } : { status: 'failed', failure };
  }

  remove(captureId: string): Promise<void> {
    return this.dependencies.documents.remove(getPath(captureId));
  }
}

function mapToSource(box: Rectangle, crop: Rectangle, scale: number): Rectangle {
  return {
    x: crop.x + box.x * scale,
    y: crop.y + box.y * scale,
    width: box.width * scale,
    height: box.height * scale,
  };
}

import type { Readable } from 'node:stream';

/** Byte offsets, both inclusive. */
interface ByteRange {
  start: number;
  end: number;
}

export interface MediaFile {
  sizeBytes: number;
  modifiedAt: Date;
  createStream: (range?: ByteRange) => Readable;
}

export type MediaSource = Uint8Array | AsyncIterable<Uint8Array>;

/** Every `key` must match `mediaKeySchema`. */
export interface MediaStore {
  /**
   * Stores the whole of `source` or nothing. Rejects with the error of a failing `source`, or with a
   * `StorageError`.
   */
  writeFile: (key: string, source: MediaSource) => Promise<void>;
  findFile: (key: string) => Promise<MediaFile | null>;
  /** Yields the key of every member's photo, in batches. */
  iteratePhotoKeys: () => AsyncIterable<string[]>;
  /** Succeeds when the file is already absent. */
  removeFile: (key: string) => Promise<void>;
  /** Removes the partial files that killed processes last wrote before `cutoff`. */
  removePartialFiles: (cutoff: Date) => Promise<void>;
}

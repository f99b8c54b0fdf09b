import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { STARTER_MEDIA_DIRECTORY } from '@tonelle/content/starter-content';
import { mediaKeySchema, PHOTO_KEY_PREFIX } from '@tonelle/engine/schemas/primitives';
import { isMissingFileError, StorageError } from '../storage-error';
import type { MediaFile, MediaSource, MediaStore } from './media-store';

/** Three hexadecimal digits of a UUID spread the files over 4,096 directories. */
const SHARD_NAME_LENGTH = 3;

async function findFileAtPath(filePath: string): Promise<MediaFile | null> {
  try {
    const { size, mtime } = await stat(filePath);
    return { sizeBytes: size, modifiedAt: mtime, createStream: (range) => createReadStream(filePath, range) };
  } catch (error) {
    if (isMissingFileError(error)) return null;
    throw new StorageError('Failed to read the status of a media file', { cause: error });
  }
}

async function writeDurableFile(filePath: string, source: MediaSource): Promise<void> {
  const handle = await open(filePath, 'wx');
  try {
    await writeFile(handle, source);
    await handle.sync();
  } catch (error) {
    await rm(filePath);
    throw error;
  } finally {
    await handle.close();
  }
}

/** Stores uploads under one directory, which processes may share. Starter media is read in place. */
export class DirectoryMediaStore implements MediaStore {
  private readonly partialDirectory: string;

  constructor(private readonly rootDirectory: string) {
    this.partialDirectory = path.join(rootDirectory, '.partial');
  }

  async writeFile(key: string, source: MediaSource): Promise<void> {
    const filePath = this.getFilePath(key);
    const partialPath = path.join(this.partialDirectory, randomUUID());
    try {
      await mkdir(this.partialDirectory, { recursive: true });
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeDurableFile(partialPath, source);
      await rename(partialPath, filePath);
    } catch (error) {
      const isSystemError = error instanceof Error && 'syscall' in error;
      throw isSystemError ? new StorageError(`Failed to write ${key}`, { cause: error }) : error;
    }
  }

  async findFile(key: string): Promise<MediaFile | null> {
    const uploadedFile = await findFileAtPath(this.getFilePath(key));
    return uploadedFile ?? findFileAtPath(path.join(STARTER_MEDIA_DIRECTORY, key));
  }

  async *iteratePhotoKeys(): AsyncGenerator<string[]> {
    const photoDirectory = path.join(this.rootDirectory, PHOTO_KEY_PREFIX);
    await mkdir(photoDirectory, { recursive: true });
    for (const shard of await readdir(photoDirectory, { withFileTypes: true })) {
      if (!shard.isDirectory()) continue;
      const fileNames = await readdir(path.join(photoDirectory, shard.name));
      yield fileNames
        .map((fileName) => PHOTO_KEY_PREFIX + fileName)
        .filter((key) => mediaKeySchema.safeParse(key).success);
    }
  }

  async removeFile(key: string): Promise<void> {
    await rm(this.getFilePath(key), { force: true });
  }

  async removePartialFiles(cutoff: Date): Promise<void> {
    await mkdir(this.partialDirectory, { recursive: true });
    for (const fileName of await readdir(this.partialDirectory)) {
      const filePath = path.join(this.partialDirectory, fileName);
      const file = await findFileAtPath(filePath);
      if (file !== null && file.modifiedAt < cutoff) await rm(filePath, { force: true });
    }
  }

  private getFilePath(key: string): string {
    const { dir, base, name } = path.posix.parse(mediaKeySchema.parse(key));
    return path.join(this.rootDirectory, dir, name.slice(0, SHARD_NAME_LENGTH), base);
  }
}

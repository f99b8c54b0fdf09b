import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { isCollectionName } from '@tonelle/engine/schemas/collections';
import { z } from 'zod';
import { StorageError } from '../storage-error';
import type { RecordAddress } from '../sync/member-records';

const ACCOUNTS_DIRECTORY_NAME = 'accounts';
const RECORDS_DIRECTORY_NAME = 'records';

export function getDefaultDeletionLogDirectory(mediaDirectory: string): string {
  return path.join(mediaDirectory, 'deletion-log');
}

/** Skips other names, such as the temporary files of a copy in progress. */
async function readUserIds(directory: string): Promise<string[]> {
  const userIdSchema = z.uuid();
  return (await readdir(directory)).filter((name) => userIdSchema.safeParse(name).success);
}

async function writeEntry(directory: string, fileName: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await writeFile(path.join(directory, fileName), '', { flush: true });
  } catch (error) {
    throw new StorageError('Failed to write to the deletion log', { cause: error });
  }
}

/**
 * The ids of what members deleted, kept outside the database so that a restore cannot undo a deletion.
 * Each entry is an empty file, `accounts/<userId>` or `records/<userId>/<collection>.<id>`, so processes
 * need no lock and two copies of the log merge by copying one over the other.
 */
export class DeletionLog {
  private readonly accountsDirectory: string;
  private readonly recordsDirectory: string;

  constructor(readonly directory: string) {
    this.accountsDirectory = path.join(directory, ACCOUNTS_DIRECTORY_NAME);
    this.recordsDirectory = path.join(directory, RECORDS_DIRECTORY_NAME);
  }

  /** Runs at start-up, so that a restore can tell an empty log from a lost one. */
  async createDirectories(): Promise<void> {
    await mkdir(this.accountsDirectory, { recursive: true });
    await mkdir(this.recordsDirectory, { recursive: true });
  }

  /** Replaces the entries of the member's records. */
  async addAccount(userId: string): Promise<void> {
    await writeEntry(this.accountsDirectory, userId);
    await rm(path.join(this.recordsDirectory, userId), { recursive: true, force: true });
  }

  addRecord(userId: string, { collection, id }: RecordAddress): Promise<void> {
    return writeEntry(path.join(this.recordsDirectory, userId), `${collection}.${id}`);
  }

  listAccountIds(): Promise<string[]> {
    return readUserIds(this.accountsDirectory);
  }

  /** Returns the ids of the members who deleted a record. */
  listRecordOwnerIds(): Promise<string[]> {
    return readUserIds(this.recordsDirectory);
  }

  async listRecordAddresses(userId: string): Promise<RecordAddress[]> {
    const fileNames = await readdir(path.join(this.recordsDirectory, userId));
    return fileNames.flatMap((fileName) => {
      const [collection = '', id = ''] = fileName.split('.');
      return isCollectionName(collection) ? { collection, id } : [];
    });
  }
}

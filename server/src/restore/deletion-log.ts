import { appendFile, mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { isCollectionName } from '@tonelle/engine/schemas/collections';
import { z } from 'zod';
import { isMissingFileError, StorageError } from '../storage-error';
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

function throwStorageError(cause: unknown): never {
  throw new StorageError('Failed to access the deletion log', { cause });
}

/** Resolves with null when the path that `operation` reads does not exist. */
function readIfPresent<Result>(operation: Promise<Result>): Promise<Result | null> {
  return operation.catch((error: unknown) => (isMissingFileError(error) ? null : throwStorageError(error)));
}

async function appendEntry(directory: string, fileName: string, text = ''): Promise<void> {
  await mkdir(directory, { recursive: true }).catch(throwStorageError);
  await appendFile(path.join(directory, fileName), text, { flush: true }).catch(throwStorageError);
}

/**
 * The ids of what members deleted, kept outside the database so that a restore cannot undo a deletion.
 * Each entry is a file, `accounts/<userId>` or `records/<userId>/<collection>.<id>`, so processes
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

  /** The entry lists the hashes of the account's session tokens, and replaces the entries of its records. */
  async addAccount(userId: string, tokenHashes: string[]): Promise<void> {
    await appendEntry(this.accountsDirectory, userId, tokenHashes.map((hash) => `${hash}\n`).join(''));
    await rm(path.join(this.recordsDirectory, userId), { recursive: true, force: true }).catch(
      throwStorageError,
    );
  }

  addRecord(userId: string, { collection, id }: RecordAddress): Promise<void> {
    return appendEntry(path.join(this.recordsDirectory, userId), `${collection}.${id}`);
  }

  async hasAccount(userId: string): Promise<boolean> {
    return (await readIfPresent(stat(path.join(this.accountsDirectory, userId)))) !== null;
  }

  async readTokenHashes(userId: string): Promise<string[]> {
    const text = await readFile(path.join(this.accountsDirectory, userId), 'utf8');
    return text.split('\n').filter((line) => line !== '');
  }

  listAccountIds(): Promise<string[]> {
    return readUserIds(this.accountsDirectory);
  }

  /** Returns the ids of the members who deleted a record. */
  listRecordOwnerIds(): Promise<string[]> {
    return readUserIds(this.recordsDirectory);
  }

  async listRecordAddresses(userId: string): Promise<RecordAddress[]> {
    const fileNames = (await readIfPresent(readdir(path.join(this.recordsDirectory, userId)))) ?? [];
    return fileNames.flatMap((fileName) => {
      const [collection = '', id = ''] = fileName.split('.');
      return isCollectionName(collection) ? { collection, id } : [];
    });
  }
}

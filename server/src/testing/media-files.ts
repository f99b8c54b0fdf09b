import { readdir } from 'node:fs/promises';
import type { DevServer } from '../../../dev/server/start-dev-server';
import { getDefaultDeletionLogDirectory } from '../restore/deletion-log';

/** Counts the files in the media directory, with partial ones and without the deletion log. */
export async function countMediaFiles({
  mediaDirectory,
}: Pick<DevServer, 'mediaDirectory'>): Promise<number> {
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  const logDirectory = getDefaultDeletionLogDirectory(mediaDirectory);
  return entries.filter((entry) => entry.isFile() && !entry.parentPath.startsWith(logDirectory)).length;
}

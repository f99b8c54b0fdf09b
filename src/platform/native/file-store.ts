import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../storage';

/** Holds incomplete files, on the same volume as their destination so that the final move is a rename. */
const STAGING_DIRECTORY_NAME = 'staging';

export function createNativeFileStore(parentDirectory: Directory): FileStore {
  const root = new Directory(parentDirectory, 'tonelle');
  const stagingDirectory = new Directory(root, STAGING_DIRECTORY_NAME);
  if (stagingDirectory.exists) stagingDirectory.delete();

  async function writeAtomically(path: string, write: (stagedFile: File) => unknown): Promise<void> {
    stagingDirectory.create({ intermediates: true, idempotent: true });
    const stagedUri = new File(stagingDirectory, randomUUID()).uri;
    try {
      await write(new File(stagedUri));
      const destination = new File(root, path);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(stagedUri).move(destination, { overwrite: true });
    } finally {
      const leftover = new File(stagedUri);
      if (leftover.exists) leftover.delete();
    }
  }

  return {
    find: (path) => {
      const file = new File(root, path);
      return Promise.resolve(file.exists ? { uri: file.uri, sizeBytes: file.size } : null);
    },
    readText: async (path) => {
      const file = new File(root, path);
      return file.exists ? file.text() : null;
    },
    readBlob: (path) => {
      const file = new File(root, path);
      return file.exists ? Promise.resolve(file) : Promise.reject(new Error(`File not found: ${path}`));
    },
    writeText: (path, text) => writeAtomically(path, (file) => file.write(text)),
    copyFrom: (sourceUri, path) => writeAtomically(path, (file) => new File(sourceUri).copy(file)),
    download: (url, path, options) =>
      writeAtomically(path, (file) => File.downloadFileAsync(url, file, options)),
    remove: (path) => {
      const { exists, isDirectory } = Paths.info(Paths.join(root, path));
      if (exists) (isDirectory ? new Directory(root, path) : new File(root, path)).delete();
      return Promise.resolve();
    },
  };
}

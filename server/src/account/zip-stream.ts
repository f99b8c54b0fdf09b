import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { ZipArchive } from 'archiver';

export interface ZipEntry {
  name: string;
  source: Readable;
  /** Already compressed data, such as a JPEG, is stored without deflating it. */
  isPrecompressed: boolean;
}

async function appendEntries(archive: ZipArchive, entries: AsyncIterable<ZipEntry>): Promise<void> {
  const closeController = new AbortController();
  archive.once('close', () => closeController.abort());

  for await (const { name, source, isPrecompressed } of entries) {
    source.once('error', (error) => archive.destroy(error));
    try {
      archive.append(source, { name, store: isPrecompressed });
      await once(archive, 'entry', { signal: closeController.signal });
    } finally {
      source.destroy();
    }
  }
  await archive.finalize();
}

/** Returns a ZIP stream that opens one entry at a time, with backpressure from its reader. */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const archive = new ZipArchive();
  appendEntries(archive, entries).catch((error: unknown) => {
    archive.destroy(new Error('Failed to write the ZIP archive', { cause: error }));
  });
  return archive;
}

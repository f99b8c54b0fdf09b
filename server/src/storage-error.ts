/** The media store or the deletion log failed a read or a write; the API answers 503. */
export class StorageError extends Error {}

export function isMissingFileError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}

/** The media store or the deletion log refused a write; the API answers 503. */
export class StorageError extends Error {}

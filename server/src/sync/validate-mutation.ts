import { COLLECTIONS, isCollectionName } from '@tonelle/engine/schemas/collections';
import type { Mutation } from '@tonelle/engine/schemas/sync';
import type { z } from 'zod';
import type { StoredVersion } from './member-records';

const MAX_REPORTED_ISSUE_COUNT = 3;

type Validation = { isValid: true; version: StoredVersion } | { isValid: false; message: string };

function describeIssues(field: string, error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${[field, ...issue.path].join('.')}: ${issue.message}`)
    .join('; ');
}

/** Checks the id and data against their collection's schemas, and normalizes the data. */
export function validateVersion({ collection, id, data, editedAt, mutationId }: Mutation): Validation {
  if (!isCollectionName(collection)) return { isValid: false, message: `Unknown collection "${collection}"` };

  const { idSchema, dataSchema } = COLLECTIONS[collection];
  const parsedId = idSchema.safeParse(id);
  if (!parsedId.success) return { isValid: false, message: describeIssues('id', parsedId.error) };

  // PostgreSQL returns a uuid in lowercase, and ties compare mutation ids as text.
  const version = { collection, id, editedAt, mutationId: mutationId.toLowerCase() };
  if (data === null) return { isValid: true, version: { ...version, data } };

  const parsedData = dataSchema.safeParse(data);
  if (!parsedData.success) return { isValid: false, message: describeIssues('data', parsedData.error) };
  return { isValid: true, version: { ...version, data: parsedData.data } };
}

/** Also checks that the collection accepts the operation from a phone. */
export function validateMutation(mutation: Mutation): Validation {
  const { collection, data } = mutation;
  const operation = data === null ? 'delete' : 'put';
  if (isCollectionName(collection) && !COLLECTIONS[collection].operations.includes(operation)) {
    return { isValid: false, message: `${collection} does not accept the ${operation} operation` };
  }
  return validateVersion(mutation);
}

import { z } from 'zod';

export const MAX_PUSH_BATCH_SIZE = 200;
export const PULL_PAGE_SIZE = 1000;

/**
 * One version of a member record. `collection` and `data` are validated per item against
 * `COLLECTIONS`, so that one bad item does not refuse its batch.
 */
const recordVersionSchema = z.object({
  collection: z.string().max(40),
  id: z.string().max(100),
  /** Milliseconds since the epoch on the server's clock. */
  editedAt: z.int().nonnegative(),
  /** Null is a tombstone. */
  data: z.record(z.string(), z.unknown()).nullable(),
});
export type RecordVersion = z.infer<typeof recordVersionSchema>;

export const mutationSchema = recordVersionSchema.extend({ mutationId: z.uuid() });
export type Mutation = z.infer<typeof mutationSchema>;

export const pushRequestSchema = z.object({
  mutations: z.array(mutationSchema).min(1).max(MAX_PUSH_BATCH_SIZE),
});

export const pushResponseSchema = z.object({
  refusals: z.array(z.object({ mutationId: z.uuid(), message: z.string() })),
  /** The server's current version of each record that an accepted mutation named. */
  records: z.array(recordVersionSchema),
  serverTime: z.int(),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullResponseSchema = z.object({
  records: z.array(recordVersionSchema),
  cursor: z.int().nonnegative(),
  hasMore: z.boolean(),
  serverTime: z.int(),
  /** When the account was last restored from a backup, in milliseconds since the epoch. */
  restoredAt: z.int().optional(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

export const recoverRequestSchema = z.object({
  records: z.array(recordVersionSchema).min(1).max(MAX_PUSH_BATCH_SIZE),
});

export const recoverResponseSchema = z.object({ refusedCount: z.int() });

import { z } from 'zod';
import type { KeyValueStore } from '../../platform/storage';
import { loadPersistedValue, type PersistedValue } from '../storage/persisted-value';

const checkpointSchema = z.object({
  /** The member's revision up to which every change is stored on this phone. */
  cursor: z.int(),
  /** Server time minus device time. */
  clockOffsetMs: z.number(),
  /** False until a pull has completed; before that, a missing profile does not mean a new member. */
  hasPulled: z.boolean(),
  /** True when a partition was corrupt, so the next pull must start from revision 0. */
  needsFullPull: z.boolean(),
  /** The time of the latest server restore after which this phone has resent its records. */
  restoredAt: z.int().optional(),
  /** True from a server restore until the server has accepted every resent record. */
  hasUnrecoveredRecords: z.boolean().optional(),
});

export type SyncCheckpoint = PersistedValue<z.infer<typeof checkpointSchema>>;

export function loadSyncCheckpoint(values: KeyValueStore): Promise<SyncCheckpoint> {
  return loadPersistedValue(values, 'sync', checkpointSchema, {
    cursor: 0,
    clockOffsetMs: 0,
    hasPulled: false,
    needsFullPull: false,
  });
}

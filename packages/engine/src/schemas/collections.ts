import { z } from 'zod';
import { lessonProgressSchema } from './lesson';
import { favoriteLookSchema } from './look-template';
import { contentIdSchema, datedIdSchema } from './primitives';
import { preferencesSchema, profileSchema, REMINDER_IDS, reminderSchema } from './profile';
import {
  productSwitchSchema,
  routineCompletionSchema,
  routineOrderSchema,
  routineReviewSchema,
  routineStepSchema,
} from './routine';
import { scanSchema, traitOverridesSchema } from './scan';
import { skinCheckSchema } from './skin-check';
import { PERIODS } from './vocabulary';

/** The record id in a collection that holds one record per member. */
export const SINGLETON_ID = 'singleton';
const singletonIdSchema = z.literal(SINGLETON_ID);

interface CollectionDefinition<Data> {
  idSchema: z.ZodType<string>;
  dataSchema: z.ZodType<Data>;
  /**
   * What a phone may push. A tombstone is permanent, so a collection whose ids recur (a step on a
   * date, a lesson) has no `delete`.
   */
  operations: readonly ('put' | 'delete')[];
}

const DEFINITIONS = {
  profile: { idSchema: singletonIdSchema, dataSchema: profileSchema, operations: ['put'] },
  preferences: { idSchema: singletonIdSchema, dataSchema: preferencesSchema, operations: ['put'] },
  traitOverrides: { idSchema: singletonIdSchema, dataSchema: traitOverridesSchema, operations: ['put'] },
  reminders: { idSchema: z.enum(REMINDER_IDS), dataSchema: reminderSchema, operations: ['put'] },
  routineSteps: { idSchema: z.uuid(), dataSchema: routineStepSchema, operations: ['put', 'delete'] },
  routineOrders: { idSchema: z.enum(PERIODS), dataSchema: routineOrderSchema, operations: ['put'] },
  routineReview: { idSchema: singletonIdSchema, dataSchema: routineReviewSchema, operations: ['put'] },
  productSwitches: { idSchema: z.uuid(), dataSchema: productSwitchSchema, operations: ['put', 'delete'] },
  lessonProgress: { idSchema: contentIdSchema, dataSchema: lessonProgressSchema, operations: ['put'] },
  favoriteLooks: { idSchema: contentIdSchema, dataSchema: favoriteLookSchema, operations: ['put'] },
  routineCompletions: { idSchema: datedIdSchema, dataSchema: routineCompletionSchema, operations: ['put'] },
  skinChecks: { idSchema: datedIdSchema, dataSchema: skinCheckSchema, operations: ['delete'] },
  scans: { idSchema: datedIdSchema, dataSchema: scanSchema, operations: [] },
} as const;

export type CollectionName = keyof typeof DEFINITIONS;
export type RecordData<Name extends CollectionName> = z.infer<(typeof DEFINITIONS)[Name]['dataSchema']>;
export type MemberRecord<Name extends CollectionName> = RecordData<Name> & { id: string };

/** Every kind of member record. Sync, storage and export are written once against this table. */
export const COLLECTIONS: { [Name in CollectionName]: CollectionDefinition<RecordData<Name>> } = DEFINITIONS;

export function isCollectionName(name: string): name is CollectionName {
  return Object.hasOwn(COLLECTIONS, name);
}

export const COLLECTION_NAMES = Object.keys(COLLECTIONS).filter(isCollectionName);

/** Collections that grow with time. Their ids are dated, and the phone loads them one month at a time. */
const HISTORY_COLLECTIONS = ['routineCompletions', 'skinChecks', 'scans'] as const;
export type HistoryCollectionName = (typeof HISTORY_COLLECTIONS)[number];

export function isHistoryCollection(name: CollectionName): name is HistoryCollectionName {
  return HISTORY_COLLECTIONS.some((historyName) => historyName === name);
}

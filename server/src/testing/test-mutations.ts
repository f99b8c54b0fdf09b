import { randomUUID } from 'node:crypto';
import { createRoutineStep } from '@tonelle/engine/routine/testing/routine-fixtures';
import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import type { Profile } from '@tonelle/engine/schemas/profile';
import type { RoutineStep } from '@tonelle/engine/schemas/routine';
import type { Mutation } from '@tonelle/engine/schemas/sync';
import { DEMO_PROFILE } from '../../../dev/demo/demo-records';

export function createMutation(
  collection: string,
  id: string,
  data: Mutation['data'],
  editedAt = 1000,
): Mutation {
  return { mutationId: randomUUID(), collection, id, data, editedAt };
}

export function createStepMutation(
  id: string,
  fields: Partial<RoutineStep> = {},
  editedAt?: number,
): Mutation {
  return createMutation('routineSteps', id, createRoutineStep(fields), editedAt);
}

export function createCompletionMutation(): Mutation {
  return createMutation('routineCompletions', `2025-03-01_${randomUUID()}`, { done: true });
}

export function createProfileMutation(fields: Partial<Profile>, editedAt?: number): Mutation {
  return createMutation('profile', SINGLETON_ID, { ...DEMO_PROFILE, ...fields }, editedAt);
}

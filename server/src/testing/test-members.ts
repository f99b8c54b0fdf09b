import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { createRoutineStep } from '@tonelle/engine/routine/testing/routine-fixtures';
import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import type { Profile } from '@tonelle/engine/schemas/profile';
import type { RoutineStep } from '@tonelle/engine/schemas/routine';
import type { Mutation } from '@tonelle/engine/schemas/sync';
import { createDemoMember, type DemoMemberOptions } from '../../../dev/demo/demo-member';
import { DEMO_PROFILE } from '../../../dev/demo/demo-records';
import type { DevServer } from '../../../dev/server/start-dev-server';
import { getDefaultDeletionLogDirectory } from '../restore/deletion-log';
import { ApiClient } from './api-client';

export type TestMember = ApiClient & { userId: string; token: string; email: string };

/** Creates an onboarded member with no routine, and returns a client that is signed in as them. */
export async function createTestMember(
  server: DevServer,
  options: DemoMemberOptions = {},
): Promise<TestMember> {
  const { email = createTestEmail() } = options;
  const { token, userId } = await createDemoMember(server, { hasGeneratedRoutine: false, ...options, email });
  return Object.assign(new ApiClient(server.url, token), { userId, token, email });
}

export function createTestEmail(): string {
  return `${randomUUID()}@example.com`;
}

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

/** Counts the files in the media directory, with partial ones and without the deletion log. */
export async function countMediaFiles({
  mediaDirectory,
}: Pick<DevServer, 'mediaDirectory'>): Promise<number> {
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  const logDirectory = getDefaultDeletionLogDirectory(mediaDirectory);
  return entries.filter((entry) => entry.isFile() && !entry.parentPath.startsWith(logDirectory)).length;
}

import { randomUUID } from 'node:crypto';
import { createDemoMember, type DemoMemberOptions } from '../../../dev/demo/demo-member';
import type { DevServer } from '../../../dev/server/start-dev-server';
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

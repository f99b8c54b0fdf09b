import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { sessionSchema } from '@tonelle/engine/schemas/api';
import { like } from 'drizzle-orm';
import { expect, vi } from 'vitest';
import { identities, rateLimitCounters } from '../database/schema';
import { purgeDeletedMedia } from '../media/media-deletions';
import { ApiClient, readBody, readError } from '../testing/api-client';
import { readAllRows } from '../testing/database-rows';
import { it } from '../testing/server-test';
import { requestCode } from '../testing/sign-in-requests';
import { countMediaFiles } from '../testing/media-files';
import { createTestMember } from '../testing/test-members';
import { createMutation, createStepMutation } from '../testing/test-mutations';
import type { TestServer } from '../testing/test-server';
import { createTestUser } from '../testing/test-users';

it.afterEach(({ server }) => purgeDeletedMedia(server));

/** Returns a member with rows in every table that can hold a member's data. */
async function createActiveMember(server: TestServer) {
  const member = await createTestMember(server);
  await server.database
    .insert(identities)
    .values({ provider: 'apple', subject: randomUUID(), userId: member.userId });
  await member.post('/auth/code', { email: member.email });
  await member.pushMutations(createStepMutation(randomUUID(), {}, Number.MAX_SAFE_INTEGER));
  await member.analyzeScan(`2025-03-01_${randomUUID()}`, await member.prepareScan());
  await member.takeCheck();
  await member.uploadPhoto();
  // This counter belongs to a client address, which members share.
  await server.database.delete(rateLimitCounters).where(like(rateLimitCounters.name, '%PerClient'));
  return member;
}

it("leaves a token hash, and otherwise only other members' rows", async ({ server }) => {
  await createActiveMember(server);
  const { deleted_account_tokens: earlierTokens = [], ...expectedRows } = await readAllRows(server.database);
  const member = await createActiveMember(server);

  await member.delete('/me');
  await purgeDeletedMedia(server);

  const { deleted_account_tokens: tokens, ...rows } = await readAllRows(server.database);
  expect(rows).toEqual(expectedRows);
  expect(tokens).toHaveLength(earlierTokens.length + 1);
});

it("leaves only other members' files", async ({ server }) => {
  await createActiveMember(server);
  const expectedFileCount = await countMediaFiles(server);
  const member = await createActiveMember(server);

  await member.delete('/me');
  await purgeDeletedMedia(server);

  expect(await countMediaFiles(server)).toBe(expectedFileCount);
});

it('leaves only the user id in the deletion log', async ({ server, member }) => {
  const { id } = await member.takeCheck();
  await member.pushMutations(createMutation('skinChecks', id, null));

  await member.delete('/me');

  const entryPaths = await readdir(server.deletionLog.directory, { recursive: true });
  expect(entryPaths.filter((entryPath) => entryPath.includes(member.userId))).toEqual([
    `accounts/${member.userId}`,
  ]);
});

it('removes every file when an interrupted purge is run again', async ({ server }) => {
  const expectedFileCount = await countMediaFiles(server);
  await (await createActiveMember(server)).delete('/me');
  vi.spyOn(server.mediaStore, 'removeFile').mockRejectedValueOnce(new Error('EIO'));
  vi.spyOn(server.database, 'delete').mockImplementationOnce(() => {
    throw new Error('Connection terminated');
  });
  await expect(purgeDeletedMedia(server)).rejects.toThrow('Connection terminated');

  await purgeDeletedMedia(server);

  expect(await countMediaFiles(server)).toBe(expectedFileCount);
});

it('keeps no file of an upload that was being written', async ({ server, member }) => {
  const expectedFileCount = await countMediaFiles(server);
  vi.spyOn(server.mediaStore, 'writeFile').mockImplementationOnce(async (key, source) => {
    await member.delete('/me');
    await purgeDeletedMedia(server);
    await server.mediaStore.writeFile(key, source);
  });

  await member.postPhoto();

  expect(await countMediaFiles(server)).toBe(expectedFileCount);
});

it("answers a second device's queue with account_deleted", async ({ server, member }) => {
  const { token } = await createTestUser(server, { email: member.email });
  await member.delete('/me');

  const response = await new ApiClient(server.url, token).post('/sync/push', {
    mutations: [createStepMutation(randomUUID())],
  });

  expect(await readError(response)).toBe('401 account_deleted');
});

it('starts an empty account with a new id on the next sign-in', async ({ server, member, guest }) => {
  await member.delete('/me');

  const response = await guest.post('/auth/verify', await requestCode(server, member.email));

  const session = await readBody(response, sessionSchema);
  expect(session.userId).not.toBe(member.userId);
  expect(await new ApiClient(server.url, session.token).pullPage()).toMatchObject({ records: [] });
});

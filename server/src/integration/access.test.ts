import { randomUUID } from 'node:crypto';
import { unzipSync } from 'fflate';
import { describe, expect } from 'vitest';
import { finishRestore } from '../restore/finish-restore';
import { ApiClient, readError } from '../testing/api-client';
import { listRoutes } from '../testing/route-list';
import { it } from '../testing/server-test';
import { createMutation, createStepMutation } from '../testing/test-mutations';
import type { TestServer } from '../testing/test-server';
import { createTestUser } from '../testing/test-users';

it.for([undefined, 'unknown-token'])(
  'answers 401 to the token %s on all but the public routes',
  async (token, { server }) => {
    const { headers } = new ApiClient(server.url, token);
    const openRoutes: string[] = [];

    for (const { method, path } of listRoutes(server)) {
      const response = await fetch(server.url + path, { method, headers });
      if (response.status !== 401) openRoutes.push(`${method} ${path}`);
    }

    expect(openRoutes).toEqual([
      'GET /health',
      'POST /auth/code',
      'POST /auth/verify',
      'POST /auth/social',
      'GET /media/{*}',
    ]);
  },
);

describe.each([
  { role: 'another member', isEditor: false },
  { role: 'an editor', isEditor: true },
])('$role', ({ isEditor }) => {
  async function createOtherClient(server: TestServer) {
    return new ApiClient(server.url, (await createTestUser(server, { isEditor })).token);
  }

  it("pulls none of a member's records", async ({ server, member }) => {
    await member.takeCheck();
    const otherClient = await createOtherClient(server);

    expect(await otherClient.pullPage()).toMatchObject({ records: [] });
  });

  it("changes none of a member's records by pushing their ids", async ({ server, member }) => {
    const stepId = randomUUID();
    await member.pushMutations(createStepMutation(stepId));
    const check = await member.takeCheck();
    const { records } = await member.pullPage();
    const otherClient = await createOtherClient(server);

    await otherClient.pushMutations(
      createMutation('routineSteps', stepId, null),
      createMutation('skinChecks', check.id, null),
    );

    expect(await member.pullPage()).toMatchObject({ records });
  });

  it("changes none of a member's records by resending their ids", async ({ server, member }) => {
    const stepId = randomUUID();
    await member.pushMutations(createStepMutation(stepId, { title: 'Original' }, 1000));
    const otherClient = await createOtherClient(server);
    await finishRestore(server);

    await otherClient.post('/sync/recover', {
      records: [createStepMutation(stepId, { title: 'Other' }, 2000)],
    });

    expect(await otherClient.pullData('routineSteps')).toMatchObject([{ title: 'Other' }]);
    expect(await member.pullData('routineSteps')).toMatchObject([{ title: 'Original' }]);
  });

  it("exports none of a member's records", async ({ server, member }) => {
    await member.takeCheck();
    const otherClient = await createOtherClient(server);

    const files = unzipSync(new Uint8Array(await (await otherClient.get('/me/export')).arrayBuffer()));

    expect(JSON.parse(new TextDecoder().decode(files['records/skinChecks.json']))).toEqual([]);
  });

  it("gets no URL for a member's photo", async ({ server, member }) => {
    const otherClient = await createOtherClient(server);

    expect(await otherClient.signUrl(await member.uploadPhoto())).toBeUndefined();
  });

  it("gets another key for a member's upload id", async ({ server, member }) => {
    const id = randomUUID();
    const memberKey = await member.uploadPhoto({ id });
    const otherClient = await createOtherClient(server);

    expect(await otherClient.uploadPhoto({ id })).not.toBe(memberKey);
  });

  it("gets 404 for a member's scan", async ({ server, member }) => {
    const scanId = `2025-03-01_${randomUUID()}`;
    const request = await member.prepareScan();
    await member.analyzeScan(scanId, request);
    const otherClient = await createOtherClient(server);

    expect(await readError(await otherClient.post(`/scans/${scanId}/analyze`, request))).toBe(
      '404 media_not_found',
    );
  });

  it("gets 404 for a member's check", async ({ server, member }) => {
    const request = await member.prepareCheck();
    await member.submitCheck(request);
    const otherClient = await createOtherClient(server);

    expect(await readError(await otherClient.post('/checks', request))).toBe('404 media_not_found');
  });

  it.for(['/me', '/auth/session'])(
    'leaves a member signed in after DELETE %s',
    async (path, { server, member }) => {
      const otherClient = await createOtherClient(server);

      await otherClient.delete(path);

      expect(await member.pullData('profile')).toHaveLength(1);
    },
  );
});

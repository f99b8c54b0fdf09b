import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { sessionSchema, type Account } from '@tonelle/engine/schemas/api';
import { purgeDeletedMedia } from '@tonelle/server/media/media-deletions';
import { ApiClient, readBody, readError } from '@tonelle/server/testing/api-client';
import { readAllRows } from '@tonelle/server/testing/database-rows';
import { requestCode } from '@tonelle/server/testing/sign-in-requests';
import { createTestMember } from '@tonelle/server/testing/test-members';
import { createMutation, createStepMutation } from '@tonelle/server/testing/test-mutations';
import { describe, expect, test } from 'vitest';
import { TEST_STEP, TEST_STEP_ID } from '../../src/testing/test-records';
import { RestorableDeployment } from './testing/restorable-deployment';
import { SimulatedDevice } from './testing/simulated-device';

const it = test.extend<{ deployment: RestorableDeployment }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  deployment: async ({}, use) => {
    const deployment = await RestorableDeployment.start();
    await use(deployment);
    await deployment.stop();
  },
});

async function renameStep(device: SimulatedDevice, title: string) {
  await device.records.save('routineSteps', TEST_STEP_ID, { ...TEST_STEP, title });
  await device.synchronize();
}

describe('a deletion made after the backup', () => {
  it('leaves no row or photo of the account', async ({ deployment }) => {
    const member = await createTestMember(deployment.server);
    const { photoKey } = await member.takeCheck();
    await deployment.createBackup();
    await member.delete('/me');

    await deployment.restoreBackup();
    await purgeDeletedMedia(deployment.server);

    expect(await readError(await member.get('/sync/pull'))).toBe('401 account_deleted');
    expect(JSON.stringify(await readAllRows(deployment.server.database))).not.toContain(member.userId);
    expect(await deployment.server.mediaStore.findFile(photoKey)).toBeNull();
  });

  it("removes a deleted check's photo and keeps the others", async ({ deployment }) => {
    const member = await createTestMember(deployment.server);
    const keptCheck = await member.takeCheck('2025-03-01T08:00:00Z');
    const deletedCheck = await member.takeCheck('2025-03-02T08:00:00Z');
    await deployment.createBackup();
    await member.pushMutations(createMutation('skinChecks', deletedCheck.id, null));

    await deployment.restoreBackup();
    await purgeDeletedMedia(deployment.server);

    expect(await deployment.server.mediaStore.findFile(deletedCheck.photoKey)).toBeNull();
    expect(await deployment.server.mediaStore.findFile(keptCheck.photoKey)).not.toBeNull();
  });
});

it('stops a restore whose deletion log was lost with the media volume', async ({ deployment }) => {
  await createTestMember(deployment.server);
  await deployment.createBackup();
  await rm(deployment.server.deletionLog.directory, { recursive: true });

  await expect(deployment.restoreBackup()).rejects.toThrow(/The deletion log .* does not exist/);
});

describe('a phone that synced after the backup', () => {
  it('returns its edits and checks to the server', async ({ deployment }) => {
    const member = await createTestMember(deployment.server);
    const device = await SimulatedDevice.start(member.url, member);
    await renameStep(device, 'Before the backup');
    await deployment.createBackup();
    const { check } = await member.takeCheck();
    await renameStep(device, 'After the backup');
    await deployment.restoreBackup();

    await device.synchronize();

    expect(await member.pullData('routineSteps')).toMatchObject([{ title: 'After the backup' }]);
    expect(await member.pullData('skinChecks')).toEqual([check]);
  });

  it('pulls new changes after a second restore of the same backup', async ({ deployment }) => {
    const member = await createTestMember(deployment.server);
    await deployment.createBackup();
    await deployment.restoreBackup();
    await member.pushMutations(createStepMutation(randomUUID()));
    const { cursor } = await member.pullPage();
    await deployment.restoreBackup();

    await member.pushMutations(createStepMutation(randomUUID(), { title: 'After the restore' }));

    expect(await member.pullData('routineSteps', cursor)).toMatchObject([{ title: 'After the restore' }]);
  });

  it('returns an account that the backup lacks once its member signs in', async ({ deployment }) => {
    await createTestMember(deployment.server);
    await deployment.createBackup();
    const member = await createTestMember(deployment.server);
    const signIn = async (previousAccount?: Account) => {
      const body = { ...(await requestCode(deployment.server, member.email)), previousAccount };
      return readBody(await member.post('/auth/verify', body), sessionSchema);
    };
    const lostSession = await signIn();
    const device = await SimulatedDevice.start(member.url, lostSession);
    await renameStep(device, 'First step');
    await deployment.restoreBackup();

    const session = await signIn(lostSession);
    await device.continueInAccount(session);

    expect(session.previousAccountStatus).toBe('lost');
    expect(await new ApiClient(member.url, session.token).pullData('routineSteps')).toMatchObject([
      { title: 'First step' },
    ]);
  });
});

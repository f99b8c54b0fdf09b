import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { renderPortrait } from '../../../dev/portraits/render-portrait';
import { findPhotoBytes } from '../media/photos';
import { failStuckScans } from '../scans/scan-records';
import { ApiClient } from '../testing/api-client';
import { startApiProcess } from '../testing/api-process';
import { countBlockedConnections } from '../testing/database-rows';
import { it } from '../testing/server-test';
import { countMediaFiles } from '../testing/media-files';
import type { TestMember } from '../testing/test-members';
import { createStepMutation } from '../testing/test-mutations';
import type { TestServer } from '../testing/test-server';

const SCAN_ID = '2025-03-01_11111111-1111-4111-8111-111111111111';

/**
 * Kills a production process during a request, just before its last write: a trigger holds the update
 * of `photos` that marks an upload as stored or attaches it to a done scan.
 */
async function killDuringRequest(
  server: TestServer,
  member: TestMember,
  sendRequest: (client: ApiClient) => Promise<unknown>,
) {
  const { database } = server;
  await database.execute(sql`
    create or replace function wait_for_test() returns trigger language plpgsql
    as $$ begin perform pg_advisory_xact_lock(1); return new; end $$;
    create or replace trigger wait_for_test before update on photos for each row execute function wait_for_test()
  `);
  const apiProcess = await startApiProcess(server);

  await database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(1)`);
    const outcome = Promise.allSettled([sendRequest(new ApiClient(apiProcess.url, member.token))]);
    try {
      await expect.poll(() => countBlockedConnections(database)).toBe(1);
    } finally {
      await apiProcess.stop('SIGKILL');
    }
    expect(await outcome).toMatchObject([{ status: 'rejected' }]);
  });
}

it('completes an interrupted upload at another process, as one file', async ({ server, member }) => {
  const upload = { id: randomUUID(), bytes: (await renderPortrait()).jpeg };
  const fileCount = await countMediaFiles(server);
  await killDuringRequest(server, member, (client) => client.postPhoto(upload));

  const key = await member.uploadPhoto(upload);

  expect(await findPhotoBytes(server, member.userId, key)).not.toBeNull();
  expect(await countMediaFiles(server)).toBe(fileCount + 1);
});

it('fails an interrupted scan after five minutes', async ({ server, member }) => {
  const request = await member.prepareScan();
  await killDuringRequest(server, member, (client) => client.analyzeScan(SCAN_ID, request));
  const scans = [];

  for (const minutes of [0, 5]) {
    server.clock.advanceTime({ minutes });
    await failStuckScans(server);
    scans.push(...(await member.pullData('scans')));
  }

  expect(scans).toMatchObject([{ status: 'analyzing' }, { errorCode: 'analysis_error' }]);
});

it('completes an interrupted scan at another process', async ({ server, member }) => {
  const request = await member.prepareScan();
  await killDuringRequest(server, member, (client) => client.analyzeScan(SCAN_ID, request));

  expect(await member.analyzeScan(SCAN_ID, request)).toMatchObject({ status: 'done' });
});

it.for([
  { signal: 'SIGKILL', expectedExitCode: null },
  { signal: 'SIGTERM', expectedExitCode: 0 },
] as const)(
  'keeps an acknowledged write after $signal',
  async ({ signal, expectedExitCode }, { server, member }) => {
    const apiProcess = await startApiProcess(server);
    await new ApiClient(apiProcess.url, member.token).pushMutations(createStepMutation(randomUUID()));

    const exitCode = await apiProcess.stop(signal);

    expect(exitCode).toBe(expectedExitCode);
    expect(await member.pullData('routineSteps')).toHaveLength(1);
  },
);

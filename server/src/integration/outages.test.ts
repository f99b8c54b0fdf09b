import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import { describe, expect, vi } from 'vitest';
import { getDatabaseName, runMaintenanceQuery } from '../../../dev/server/databases';
import { startSmtpInbox } from '../../../dev/server/smtp-inbox';
import { createSmtpMailer } from '../mail/mailer';
import { findPhotoBytes } from '../media/photos';
import { readError } from '../testing/api-client';
import { startApiProcess } from '../testing/api-process';
import { it } from '../testing/server-test';
import type { TestMember } from '../testing/test-members';
import { createMutation, createStepMutation } from '../testing/test-mutations';
import type { TestServer } from '../testing/test-server';
import { createTestEditor } from '../testing/test-users';

async function runDuringDatabaseOutage(server: TestServer, sendRequest: () => Promise<Response>) {
  const { databaseUrl } = server;
  const name = getDatabaseName(databaseUrl);
  await runMaintenanceQuery(databaseUrl, `alter database ${name} allow_connections false`);
  await runMaintenanceQuery(
    databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
  );
  return sendRequest().finally(() =>
    runMaintenanceQuery(databaseUrl, `alter database ${name} allow_connections true`),
  );
}

/** Replaces the media directory with a regular file, which refuses writes even to the root user. */
async function runDuringStorageOutage({ mediaDirectory }: TestServer, sendRequest: () => Promise<Response>) {
  await rm(mediaDirectory, { recursive: true });
  await writeFile(mediaDirectory, '');
  const response = await sendRequest();
  await rm(mediaDirectory);
  await mkdir(mediaDirectory);
  return response;
}

async function requestCodeDuringMailOutage({ mailer }: TestServer, member: TestMember) {
  const stoppedInbox = await startSmtpInbox();
  await stoppedInbox.stop();
  vi.spyOn(mailer, 'sendMail').mockImplementation(
    createSmtpMailer(stoppedInbox.url, 'hello@example.com').sendMail,
  );
  return member.post('/auth/code', { email: member.email });
}

describe('the database', () => {
  it.for(['/health', '/sync/pull'])(
    'makes %s answer 503 while it is down',
    async (path, { server, member }) => {
      const response = await runDuringDatabaseOutage(server, () => member.get(path));

      expect(await readError(response)).toBe('503 database_unavailable');
    },
  );

  it('serves acknowledged writes once it is back', async ({ server, member }) => {
    await member.pushMutations(createStepMutation(randomUUID()));

    await runDuringDatabaseOutage(server, () => member.get('/health'));

    await expect.poll(() => member.pullData('routineSteps')).toHaveLength(1);
  });

  it('is used again by a production process that ran through the outage', async ({
    server,
    onTestFinished,
  }) => {
    const apiProcess = await startApiProcess(server);
    onTestFinished(async () => {
      await apiProcess.stop();
    });
    const getHealth = () => fetch(`${apiProcess.url}/health`);

    const response = await runDuringDatabaseOutage(server, getHealth);

    expect(response.status).toBe(503);
    await expect.poll(async () => (await getHealth()).status).toBe(200);
  });

  it('rolls back a push whose connection drops before the commit', async ({ server, member }) => {
    // A future edit time makes the push write to clamped_mutations last, where it waits for this lock.
    const mutations = [createStepMutation(randomUUID(), {}, Number.MAX_SAFE_INTEGER)];
    const terminateWaitingConnections = async () => {
      const { rowCount } = await server.database.execute(
        sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
      return rowCount;
    };

    const response = await server.database.transaction(async (transaction) => {
      await transaction.execute(sql`lock table clamped_mutations in exclusive mode`);
      const pendingResponse = member.post('/sync/push', { mutations });
      await expect.poll(terminateWaitingConnections).toBe(1);
      return pendingResponse;
    });

    expect(await readError(response)).toBe('503 database_unavailable');
    expect(await member.pullData('routineSteps')).toEqual([]);
  });
});

describe('media storage', () => {
  it('makes an upload answer 503 while it refuses writes', async ({ server, member }) => {
    const response = await runDuringStorageOutage(server, () => member.postPhoto());

    expect(await readError(response)).toBe('503 storage_unavailable');
  });

  it('makes a check answer 503 while it cannot be read', async ({ server, member }) => {
    const request = await member.prepareCheck();

    const response = await runDuringStorageOutage(server, () => member.post('/checks', request));

    expect(await readError(response)).toBe('503 storage_unavailable');
  });

  it("makes an editor's upload answer 503 while it refuses writes", async ({ server }) => {
    const { headers } = await createTestEditor(server);

    const response = await runDuringStorageOutage(server, () =>
      fetch(`${server.url}/admin/api/videos`, { method: 'POST', headers, body: 'video' }),
    );

    expect(await readError(response)).toBe('503 storage_unavailable');
  });

  it('stores a repeated upload once it is back', async ({ server, member }) => {
    const id = randomUUID();
    await runDuringStorageOutage(server, () => member.postPhoto({ id }));

    const key = await member.uploadPhoto({ id });

    expect(await findPhotoBytes(server, member.userId, key)).not.toBeNull();
  });
});

describe('the deletion log', () => {
  it('keeps the account and answers 503 while it refuses writes', async ({ server, member }) => {
    const response = await runDuringStorageOutage(server, () => member.delete('/me'));

    expect(await readError(response)).toBe('503 storage_unavailable');
    expect(await member.pullData('profile')).toHaveLength(1);
  });

  it('keeps the record and answers 503 while it refuses writes', async ({ server, member }) => {
    const step = createStepMutation(randomUUID());
    await member.pushMutations(step);
    const mutations = [createMutation('routineSteps', step.id, null)];

    const response = await runDuringStorageOutage(server, () => member.post('/sync/push', { mutations }));

    expect(await readError(response)).toBe('503 storage_unavailable');
    expect(await member.pullData('routineSteps')).toMatchObject([{ title: 'Step' }]);
  });
});

describe('the mail server', () => {
  it('makes a code request answer 503 while it is down', async ({ server, member }) => {
    const response = await requestCodeDuringMailOutage(server, member);

    expect(await readError(response)).toBe('503 mail_unavailable');
  });

  it('leaves a delivered code valid when a second one cannot be sent', async ({ server, member }) => {
    const { email } = member;
    await member.post('/auth/code', { email });
    await requestCodeDuringMailOutage(server, member);

    const response = await member.post('/auth/verify', {
      email,
      code: await server.inbox.waitForCode(email),
    });

    expect(response.status).toBe(200);
  });
});

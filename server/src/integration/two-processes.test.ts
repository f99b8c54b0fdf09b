import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { sessionSchema } from '@tonelle/engine/schemas/api';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { renderPortrait } from '../../../dev/portraits/render-portrait';
import {
  createDatabaseIfMissing,
  createThrowawayDatabaseUrl,
  dropDatabase,
} from '../../../dev/server/databases';
import { startSmtpInbox, type SmtpInbox } from '../../../dev/server/smtp-inbox';
import { ApiClient, readBody } from '../testing/api-client';
import { startApiProcess, type ApiProcess } from '../testing/api-process';
import { requestCode } from '../testing/sign-in-requests';
import { createTestEmail } from '../testing/test-members';

const databaseUrl = createThrowawayDatabaseUrl();
let mediaDirectory: string;
let inbox: SmtpInbox;
let processes: [ApiProcess, ApiProcess];

// Two production entry points start at once on an empty database, so they race to migrate it and load content.
beforeAll(async () => {
  await createDatabaseIfMissing(databaseUrl);
  mediaDirectory = await mkdtemp(path.join(os.tmpdir(), 'tonelle-media-'));
  inbox = await startSmtpInbox();
  const settings = { databaseUrl, mediaDirectory, inbox };
  processes = await Promise.all([startApiProcess(settings), startApiProcess(settings)]);
});

afterAll(async () => {
  await Promise.all(processes.map((apiProcess) => apiProcess.stop()));
  await Promise.all([inbox.stop(), dropDatabase(databaseUrl), rm(mediaDirectory, { recursive: true })]);
});

function createClients(token?: string) {
  return { first: new ApiClient(processes[0].url, token), second: new ApiClient(processes[1].url, token) };
}

/** Requests the code from the first process, and redeems it at the second. */
async function signIn() {
  const response = await createClients().second.post(
    '/auth/verify',
    await requestCode({ url: processes[0].url, inbox }),
  );
  return createClients((await readBody(response, sessionSchema)).token);
}

it('sends five codes an hour to an address in total', async () => {
  const { first, second } = createClients();
  const email = createTestEmail();
  const statuses = [];

  for (const client of [first, second, first, second, first, second]) {
    statuses.push((await client.post('/auth/code', { email })).status);
  }

  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
});

it('serves a photo that the other process stored and signed', async () => {
  const { first, second } = await signIn();
  const url = await first.signUrl(await first.uploadPhoto({ bytes: (await renderPortrait()).jpeg }));

  const response = await second.get(url ?? '');

  expect((await response.blob()).type).toBe('image/jpeg');
});

import { randomUUID } from 'node:crypto';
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
import { ApiClient, readBody, readError } from '../testing/api-client';
import { startApiProcess, type ApiProcess } from '../testing/api-process';
import { createMutation, createStepMutation, createTestEmail } from '../testing/test-members';

const databaseUrl = createThrowawayDatabaseUrl();
let mediaDirectory: string;
let inbox: SmtpInbox;
let processes: [ApiProcess, ApiProcess];

// Both start at once on an empty database, so they race to migrate it and to load the starter content.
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

async function requestCode() {
  const email = createTestEmail();
  await createClients().first.post('/auth/code', { email });
  return { email, code: await inbox.waitForCode(email) };
}

/** Requests the code from the first process, and redeems it at the second. */
async function signIn() {
  const response = await createClients().second.post('/auth/verify', await requestCode());
  return createClients((await readBody(response, sessionSchema)).token);
}

/** Sends `requestCount` concurrent requests, alternating between the processes, and sorts the statuses. */
async function postToBoth(requestCount: number, route: string, body: object) {
  const { first, second } = createClients();
  const responses = Array.from({ length: requestCount }, (_, index) =>
    (index % 2 === 0 ? first : second).post(route, body),
  );
  return (await Promise.all(responses)).map((response) => response.status).sort();
}

it('accepts a code at only one process', async () => {
  expect(await postToBoth(2, '/auth/verify', await requestCode())).toEqual([200, 401]);
});

it('sends five codes an hour to an address in total', async () => {
  expect(await postToBoth(7, '/auth/code', { email: createTestEmail() })).toEqual([
    204, 204, 204, 204, 204, 429, 429,
  ]);
});

it('voids a code after five wrong tries in total', async () => {
  const credentials = await requestCode();

  await postToBoth(5, '/auth/verify', { ...credentials, code: '1' });

  expect(await postToBoth(2, '/auth/verify', credentials)).toEqual([401, 401]);
});

it.each([
  ['/auth/session', '401 unauthorized'],
  ['/me', '401 account_deleted'],
])('refuses a token after DELETE %s at the other process', async (route, expectedError) => {
  const { first, second } = await signIn();

  await first.delete(route);

  expect(await readError(await second.get('/sync/pull'))).toBe(expectedError);
});

it('assigns one revision to each mutation that both processes receive at once', async () => {
  const { first, second } = await signIn();
  const mutations = Array.from({ length: 20 }, () =>
    createStepMutation(randomUUID(), {}, Number.MAX_SAFE_INTEGER),
  );

  await Promise.all(
    mutations.flatMap((mutation) => [first.pushMutations(mutation), second.pushMutations(mutation)]),
  );

  const { records, cursor } = await first.pullPage();
  expect([records.length, cursor]).toEqual([20, 20]);
});

it('keeps the latest of concurrent edits', async () => {
  const { first, second } = await signIn();
  const stepId = randomUUID();

  await Promise.all(
    [3, 8, 1, 6, 5, 2].map((editedAt) =>
      (editedAt % 2 === 0 ? first : second).pushMutations(
        createStepMutation(stepId, { title: `Edit ${editedAt}` }, editedAt),
      ),
    ),
  );

  expect(await second.pullData('routineSteps')).toMatchObject([{ title: 'Edit 8' }]);
});

it('keeps a deletion over a concurrent later edit', async () => {
  const { first, second } = await signIn();
  const stepId = randomUUID();

  await Promise.all([
    first.pushMutations(createMutation('routineSteps', stepId, null, 1)),
    second.pushMutations(createStepMutation(stepId, {}, 2)),
  ]);

  expect(await second.pullData('routineSteps')).toEqual([null]);
});

it('serves a photo that the other process stored and signed', async () => {
  const { first, second } = await signIn();
  const url = await first.signUrl(await first.uploadPhoto({ bytes: (await renderPortrait()).jpeg }));

  const response = await second.get(url ?? '');

  expect((await response.blob()).type).toBe('image/jpeg');
});

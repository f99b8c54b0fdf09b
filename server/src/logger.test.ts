import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { users } from './database/schema';
import { createLogger } from './logger';
import { countMediaFiles } from './testing/media-files';
import { createTestMember, type TestMember } from './testing/test-members';
import { createTestServer, type TestServer } from './testing/test-server';
import { createTestEditor } from './testing/test-users';

const logLines: string[] = [];
let server: TestServer;
let member: TestMember;

beforeAll(async () => {
  server = await createTestServer({
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
  });
  member = await createTestMember(server);
});
afterAll(() => server.stop());

async function captureLog(operation: () => Promise<unknown>) {
  logLines.length = 0;
  await operation();
  return logLines.join('');
}

it('logs a request without its token or coordinates', async () => {
  const log = await captureLog(() => member.get('/uv?lat=-33.9&lon=-70.6'));

  expect(log).toContain('"route":"/uv"');
  expect(log).not.toMatch(new RegExp(`${member.token}|-33\\.9|-70\\.6`));
});

it('logs a media request without its signature', async () => {
  const url = await member.signUrl(await member.uploadPhoto());

  const log = await captureLog(() => member.get(url ?? ''));

  expect(log).toContain('"route":"/media/*"');
  expect(log).not.toContain('signature');
});

it('logs a sign-in without its address or code', async () => {
  const log = await captureLog(() => member.post('/auth/verify', { email: member.email, code: '135 790' }));

  expect(log).toContain('"route":"/auth/verify"');
  expect(log).not.toMatch(/@example\.com|"135 ?790"/);
});

it('logs an unknown path without its query', async () => {
  const log = await captureLog(() => member.get('/unknown?lat=-33.9'));

  expect(log).toContain('incoming request');
  expect(log).not.toContain('-33.9');
});

it('logs a mail error without the recipient', async () => {
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error(`550 <${member.email}> unknown`));

  const log = await captureLog(() => member.post('/auth/code', { email: member.email }));

  expect(log).toContain('550 <[email]> unknown');
  expect(log).not.toContain(member.email);
});

it('logs a failed query without its parameters or row values', async () => {
  const duplicateInsert = server.database.insert(users).values({ id: member.userId });

  const log = await captureLog(() =>
    duplicateInsert.catch((error: unknown) => server.logger.error({ err: error }, 'Query failed')),
  );

  expect(log).toContain('duplicate key value');
  expect(log).not.toContain(member.userId);
});

it('logs no database outage for a canceled upload', async () => {
  const { headers } = await createTestEditor(server);
  const fileCount = await countMediaFiles(server);

  const log = await captureLog(async () => {
    const request = createRequest(`${server.url}/admin/api/videos`, {
      method: 'POST',
      headers: { ...headers, 'content-length': 1000 },
    });
    request.write('partial');
    await expect.poll(() => countMediaFiles(server)).toBe(fileCount + 1);
    await once(request.destroy(), 'error');
    await expect.poll(() => countMediaFiles(server)).toBe(fileCount);
    await member.get('/health');
  });

  expect(log).not.toContain('database_unavailable');
});

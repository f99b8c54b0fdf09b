import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect } from 'vitest';
import type { TestServer } from '../testing/test-server';
import { createTestUser } from '../testing/test-users';
import { it } from './testing/admin-test';
import { EditorClient } from './testing/editor-client';

const COMMAND_PATH = fileURLToPath(new URL('editor-command.ts', import.meta.url));

function runCommand(server: TestServer, ...commandArguments: string[]) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', COMMAND_PATH, ...commandArguments], {
    env: { ...process.env, DATABASE_URL: server.databaseUrl },
  });
}

it('grants the role to an address typed in another case', async ({ server }) => {
  const artist = new EditorClient(server, await createTestUser(server, { email: 'artist@example.com' }));

  await runCommand(server, 'grant', ' Artist@Example.com');

  expect((await artist.get('editor')).json()).toEqual({ email: 'artist@example.com' });
});

it('revokes the role from an open session', async ({ server, editor }) => {
  await runCommand(server, 'revoke', editor.user.email);

  expect((await editor.get('editor')).statusCode).toBe(403);
});

it('lists the editors', async ({ server, editor }) => {
  const { stdout } = await runCommand(server, 'list');

  expect(stdout.split('\n')).toContain(editor.user.email);
});

it('prints its usage for an invalid address', async ({ server }) => {
  await expect(runCommand(server, 'grant', 'artist')).rejects.toMatchObject({
    code: 2,
    stderr: expect.stringContaining('Usage:'),
  });
});

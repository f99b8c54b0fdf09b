import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { describe, expect } from 'vitest';
import { deletedAccountTokens, memberRecords, users } from '../database/schema';
import { createPhotoKey } from '../media/photos';
import { readError } from '../testing/api-client';
import { createProcessEnvironment } from '../testing/api-process';
import { it } from '../testing/server-test';
import { createMutation, createStepMutation } from '../testing/test-mutations';
import { finishRestore } from './finish-restore';

const COMMAND_PATH = fileURLToPath(new URL('finish-restore-command.ts', import.meta.url));

function runCommand(environment: Record<string, string>) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', COMMAND_PATH], { env: environment });
}

it('removes a photo file that no row names', async ({ server }) => {
  const key = createPhotoKey();
  await server.mediaStore.writeFile(key, Buffer.from('photo'));

  await finishRestore(server);

  expect(await server.mediaStore.findFile(key)).toBeNull();
});

it('deletes a record that the log names', async ({ server, member }) => {
  const id = randomUUID();
  await member.pushMutations(createStepMutation(id));
  await server.deletionLog.addRecord(member.userId, { collection: 'routineSteps', id });

  await finishRestore(server);

  expect(await member.pullData('routineSteps')).toEqual([null]);
});

it('repeats the deletion of a record that the server never stored', async ({ server, member }) => {
  await member.pushMutations(createMutation('routineSteps', randomUUID(), null));
  await server.database.delete(memberRecords);

  await finishRestore(server);

  expect(await member.pullData('routineSteps')).toEqual([null]);
});

it("answers account_deleted to a deleted account's token that the backup lacks", async ({
  server,
  member,
}) => {
  await member.delete('/me');
  await server.database.delete(deletedAccountTokens);

  await finishRestore(server);

  expect(await readError(await member.get('/sync/pull'))).toBe('401 account_deleted');
});

describe('the command', () => {
  it('refuses to run without the deletion log', async ({ server }) => {
    const directory = path.join(server.mediaDirectory, 'missing');

    const result = runCommand({ ...createProcessEnvironment(server), DELETION_LOG_DIRECTORY: directory });

    await expect(result).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(`The deletion log ${directory} does not exist`),
    });
  });

  it('refuses a database without accounts', async ({ server }) => {
    await server.database.delete(users);

    await expect(runCommand(createProcessEnvironment(server))).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Run pg_restore first'),
    });
  });
});

import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createProcessEnvironment } from '@tonelle/server/testing/api-process';
import { createTestServer, type TestServer } from '@tonelle/server/testing/test-server';
import {
  createDatabaseIfMissing,
  createThrowawayDatabaseUrl,
  dropDatabase,
} from '../../../dev/server/databases';

const ROOT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

/** Returns the shell block of the deployment manual that starts with `commandName`. */
async function readDocumentedScript(commandName: string): Promise<string> {
  const manual = await readFile(path.join(ROOT_DIRECTORY, 'docs/deployment.md'), 'utf8');
  const script = manual.split(/```(?:sh\n)?/).find((block) => block.startsWith(commandName));
  if (script === undefined)
    throw new Error(`docs/deployment.md has no block that starts with ${commandName}`);
  return script;
}

/** A server that is backed up and restored with the commands of docs/deployment.md. */
export class RestorableDeployment {
  private constructor(
    public server: TestServer,
    private readonly directory: string,
  ) {}

  static async start(): Promise<RestorableDeployment> {
    const directory = await mkdtemp(path.join(os.tmpdir(), 'tonelle-deployment-'));
    const server = await createTestServer({
      databaseUrl: createThrowawayDatabaseUrl(),
      mediaDirectory: path.join(directory, 'media'),
    });
    return new RestorableDeployment(server, directory);
  }

  createBackup(): Promise<void> {
    return this.runDocumentedScript('pg_dump');
  }

  /** Loses the database and the photos, restores them, and serves again on the same port. */
  async restoreBackup(): Promise<void> {
    const { databaseUrl, mediaDirectory, url } = this.server;
    await this.server.stop();
    await dropDatabase(databaseUrl);
    await rm(path.join(mediaDirectory, 'photos'), { recursive: true, force: true });

    await createDatabaseIfMissing(databaseUrl);
    try {
      await this.runDocumentedScript('pg_restore');
    } finally {
      this.server = await createTestServer({ databaseUrl, mediaDirectory, port: Number(new URL(url).port) });
    }
  }

  async stop(): Promise<void> {
    await this.server.stop();
    await Promise.all([dropDatabase(this.server.databaseUrl), rm(this.directory, { recursive: true })]);
  }

  private async runDocumentedScript(commandName: string): Promise<void> {
    await promisify(execFile)('sh', ['-ec', await readDocumentedScript(commandName)], {
      cwd: ROOT_DIRECTORY,
      env: {
        ...createProcessEnvironment(this.server),
        PATH: process.env.PATH,
        BACKUP_DIRECTORY: this.directory,
        npm_config_update_notifier: 'false',
      },
    });
  }
}

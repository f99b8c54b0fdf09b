import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const ENTRY_PATH = fileURLToPath(new URL('../main.ts', import.meta.url));
const LISTENING_PATTERN = /Server listening at (http:[^"]+)/;

interface ApiProcessSettings {
  databaseUrl: string;
  mediaDirectory: string;
  inbox: { url: string };
}

export interface ApiProcess {
  url: string;
  /** Sends `signal` and resolves with the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Inherits no variable, so that no test reaches a real provider or directory. */
export function createProcessEnvironment(settings: ApiProcessSettings): Record<string, string> {
  return {
    DATABASE_URL: settings.databaseUrl,
    MEDIA_DIRECTORY: settings.mediaDirectory,
    SMTP_URL: settings.inbox.url,
    SECRET_KEY: 'a-secret-key-for-test-processes-only',
    MAIL_FROM: 'hello@example.com',
    TRUSTED_PROXIES: '127.0.0.1',
    PORT: '0',
  };
}

/** Runs the production entry point on a free loopback port. */
export async function startApiProcess(settings: ApiProcessSettings, workerCount = 1): Promise<ApiProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...createProcessEnvironment(settings), ANALYSIS_WORKER_COUNT: String(workerCount) },
  });
  const exit = once(child, 'exit');
  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }

  const logLines: string[] = [];
  for await (const line of createInterface({ input: child.stdout })) {
    logLines.push(line);
    if (LISTENING_PATTERN.test(line)) break;
  }
  // A full pipe would block the process's logger.
  child.stdout.resume();
  const url = LISTENING_PATTERN.exec(logLines.join('\n'))?.[1];
  if (url === undefined) throw new Error(`The API process exited before listening:\n${logLines.join('\n')}`);
  return { url, stop };
}

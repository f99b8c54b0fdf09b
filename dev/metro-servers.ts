import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Development needs neither an Expo account nor internet access. */
const EXPO_DEFAULTS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

interface MetroOptions {
  port: number;
  apiUrl: string;
}

interface MetroServers {
  /** Resolves when either process exits. */
  firstExit: Promise<unknown>;
  stop: () => Promise<void>;
}

function spawnExpo(args: string[], { port, apiUrl }: MetroOptions): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...args, '--port', String(port)], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...EXPO_DEFAULTS, ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export function startMetroServers(phone: MetroOptions, preview: MetroOptions): MetroServers {
  const children = [spawnExpo(['--dev-client'], phone), spawnExpo(['dev/mobile', '--web'], preview)];
  const exits = children.map((child) => once(child, 'exit'));
  return {
    firstExit: Promise.race(exits),
    stop: async () => {
      for (const child of children) child.kill();
      await Promise.all(exits);
    },
  };
}

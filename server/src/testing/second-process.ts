import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { RateLimits } from '../http/rate-limits';
import { startRoundRobinProxy } from './round-robin-proxy';
import type { TestServer } from './test-server';

const ENTRY_URL = new URL('second-process-entry.ts', import.meta.url);

/** Carries what a test has set on its server to the second process, with every request. */
export const TEST_STATE_HEADER = 'x-test-state';

export interface TestState {
  nowMs: number;
  rateLimits: RateLimits;
}

/**
 * Starts a second API process on the database, media directory and stand-ins of `server`. Requests to the
 * returned server's `url` alternate between the two. Spies and analyzer settings reach the first only.
 */
export async function addSecondProcess(server: TestServer): Promise<TestServer> {
  const child = fork(ENTRY_URL, { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');
  child.send(server.services);
  const secondUrl: unknown = (await Promise.race([once(child, 'message'), exit]))[0];
  if (typeof secondUrl !== 'string') throw new Error('The second API process exited before listening');

  const proxy = await startRoundRobinProxy([server.url, secondUrl], () => {
    const state: TestState = { nowMs: server.clock.now().getTime(), rateLimits: server.rateLimits };
    return { [TEST_STATE_HEADER]: JSON.stringify(state) };
  });

  async function stop(): Promise<void> {
    await proxy.stop();
    child.disconnect();
    await exit;
    await server.stop();
  }

  return { ...server, url: proxy.url, stop };
}

import { expect, it } from 'vitest';
import { UPSTREAM_HEADER } from './round-robin-proxy';
import { addSecondProcess } from './second-process';
import { createTestServer } from './test-server';

it('alternates requests between the two processes', async ({ onTestFinished }) => {
  const firstServer = await createTestServer();
  const server = await addSecondProcess(firstServer);
  onTestFinished(server.stop);
  const results = [];

  for (let requestIndex = 0; requestIndex < 3; requestIndex += 1) {
    const { status, headers } = await fetch(`${server.url}/health`);
    results.push(`${status} ${headers.get(UPSTREAM_HEADER) === firstServer.url ? 'first' : 'second'}`);
  }

  expect(results).toEqual(['200 first', '200 second', '200 first']);
});

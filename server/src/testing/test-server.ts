import type { ContentBundle } from '@tonelle/engine/schemas/content';
import { FakeAnalyzer } from '../../../dev/server/fake-analyzer';
import { FakeUvSource } from '../../../dev/server/fake-uv-source';
import { startDevServer, type DevServer, type DevServerOptions } from '../../../dev/server/start-dev-server';

export const EMPTY_CONTENT: ContentBundle = {
  archetypes: [],
  products: [],
  looks: [],
  lessons: [],
  tips: [],
};

export interface TestServer extends DevServer {
  analyzer: FakeAnalyzer;
}

/** Starts the API on a throwaway database, with no content and with the fake analyzer and UV source. */
export async function createTestServer(
  options: Omit<DevServerOptions, 'analyzer'> = {},
): Promise<TestServer> {
  const analyzer = new FakeAnalyzer();
  const server = await startDevServer({
    content: EMPTY_CONTENT,
    uvSource: new FakeUvSource(),
    ...options,
    analyzer,
  });
  return { ...server, analyzer };
}

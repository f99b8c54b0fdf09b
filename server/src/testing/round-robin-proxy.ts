import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';
import { listenOnLoopback } from '../../../dev/server/loopback';

/** Names the server that answered a request. */
export const UPSTREAM_HEADER = 'x-upstream-url';

/** Forwards each request to the next of `upstreamUrls`, with the result of `getExtraHeaders` added. */
export async function startRoundRobinProxy(
  upstreamUrls: string[],
  getExtraHeaders: () => Record<string, string>,
): Promise<{ url: string; stop: () => Promise<void> }> {
  let requestCount = 0;
  const server = createServer((request, response) => {
    const upstreamUrl = upstreamUrls[requestCount % upstreamUrls.length] ?? '';
    requestCount += 1;
    const headers = { ...request.headers, ...getExtraHeaders() };
    const upstreamRequest = createRequest(upstreamUrl, {
      method: request.method,
      path: request.url,
      headers,
    });
    upstreamRequest.on('error', (error) => response.destroy(error));
    upstreamRequest.on('response', (upstreamResponse) => {
      const { statusCode = 502 } = upstreamResponse;
      response.writeHead(statusCode, { ...upstreamResponse.headers, [UPSTREAM_HEADER]: upstreamUrl });
      upstreamResponse.pipe(response);
    });
    request.pipe(upstreamRequest);
  });
  const port = await listenOnLoopback(server);

  return {
    url: `http://127.0.0.1:${port}`,
    stop: async () => {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

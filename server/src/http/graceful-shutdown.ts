import type { FastifyInstance } from 'fastify';
import type { PendingWork } from '../pending-work';

const IDLE_CONNECTION_POLL_MS = 100;
/** Below the 30 s after which supervisors commonly kill a process. */
const OPEN_CONNECTION_TIMEOUT_MS = 15_000;

/**
 * Makes `app.close()` end every connection and then wait for `pendingWork`. Fastify alone waits for
 * connections only: a handler outlives a client that disconnects, a keep-alive connection stays open after
 * its response, and a paused video never ends.
 */
export function addGracefulShutdown(app: FastifyInstance, pendingWork: PendingWork): void {
  app.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = function handleTrackedRequest(request, reply) {
      const result: unknown = handler.call(this, request, reply);
      return result instanceof Promise ? pendingWork.trackOperation(result) : result;
    };
  });

  app.addHook('preClose', (done) => {
    const { server } = app;
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
    const deadlineTimer = setTimeout(() => server.closeAllConnections(), OPEN_CONNECTION_TIMEOUT_MS);
    server.once('close', () => {
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
    });
    done();
  });

  app.addHook('onClose', () => pendingWork.waitUntilIdle());
}

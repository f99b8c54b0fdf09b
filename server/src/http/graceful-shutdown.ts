import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { PendingWork } from '../pending-work';

const IDLE_CONNECTION_POLL_MS = 100;
/** Below the 30 s after which supervisors commonly kill a process. */
const OPEN_CONNECTION_TIMEOUT_MS = 15_000;

/**
 * Tracks each handler until it settles or sends its reply. Settling alone is not enough: a handler that
 * returns `reply` never settles if the client disconnects before the response ends.
 */
function trackHandlers(app: FastifyInstance, pendingWork: PendingWork): void {
  const sendListeners = new WeakMap<FastifyRequest, () => void>();

  app.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = function handleTrackedRequest(request, reply) {
      const replySent = new Promise<void>((resolve) => sendListeners.set(request, resolve));
      const result: unknown = handler.call(this, request, reply);
      if (result instanceof Promise) void pendingWork.trackOperation(Promise.race([result, replySent]));
      return result;
    };
  });

  app.addHook('onSend', (request, _reply, _payload, done) => {
    sendListeners.get(request)?.();
    done();
  });
}

/** Closes each connection once it is idle, and all that remain after the timeout. */
function drainConnections({ server }: FastifyInstance): void {
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), OPEN_CONNECTION_TIMEOUT_MS);
  server.once('close', () => {
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  });
}

/**
 * Makes `app.close()` end every connection and then wait for `pendingWork`. Fastify alone waits for
 * connections only: a handler outlives a client that disconnects, a keep-alive connection stays open after
 * its response, and a paused video never ends.
 */
export function addGracefulShutdown(app: FastifyInstance, pendingWork: PendingWork): void {
  trackHandlers(app, pendingWork);
  app.addHook('preClose', (done) => {
    drainConnections(app);
    done();
  });
  app.addHook('onClose', () => pendingWork.waitUntilIdle());
}

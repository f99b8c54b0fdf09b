import assert from 'node:assert';
import type { AgeBand } from '@tonelle/engine/schemas/vocabulary';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import type { PendingWork } from '../pending-work';
import { authenticateToken } from './sessions';
import { getEffectiveAgeBand } from './users';

/** The authenticated sender of a request. */
export interface Caller {
  userId: string;
  email: string | null;
  isEditor: boolean;
  ageBand: AgeBand;
  restoredAt: Date | null;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. A route that does not say is refused to everyone. */
    access?: 'public' | 'member' | 'editor';
  }

  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Returns the caller of a `member` or `editor` route. */
export function getCaller(request: Pick<FastifyRequest, 'caller'>): Caller {
  assert(request.caller !== null, 'getCaller requires a route whose access is member or editor');
  return request.caller;
}

export function getBearerToken(request: Pick<FastifyRequest, 'headers'>): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) {
    throw new ApiError(401, 'unauthorized', 'The Authorization header must be "Bearer <token>"');
  }
  return token;
}

async function authorizeRequest(
  { database, clock }: ServerDependencies,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  const { access } = request.routeOptions.config;
  if (access === 'public' || request.is404) return;
  if (access === undefined) throw new ApiError(403, 'forbidden', 'The route declares no access level');

  const user = await authenticateToken(database, getBearerToken(request), clock.now());
  if (access === 'editor' && !user.isEditor) {
    throw new ApiError(403, 'forbidden', 'The route requires the editor role');
  }
  request.caller = {
    userId: user.id,
    email: user.email,
    isEditor: user.isEditor,
    ageBand: getEffectiveAgeBand(user),
    restoredAt: user.restoredAt,
  };
  reply.header('cache-control', 'no-store');
}

/** Enforces each route's `config.access` before the request body is read. */
export function addAccessControl(
  app: FastifyInstance,
  dependencies: ServerDependencies,
  pendingWork: PendingWork,
): void {
  app.decorateRequest('caller', null);
  app.addHook('preParsing', (request, reply) =>
    pendingWork.trackOperation(authorizeRequest(dependencies, request, reply)),
  );
}

import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { fastify, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './account/account-routes';
import { adminRoutes } from './admin/admin-routes';
import { addAccessControl } from './auth/access';
import { authRoutes } from './auth/auth-routes';
import { checkRoutes } from './checks/check-routes';
import { ContentCache } from './content/content-cache';
import { contentRoutes } from './content/content-routes';
import type { RouteDependencies, ServerDependencies } from './dependencies';
import { ApiError } from './http/api-error';
import { sendError } from './http/error-handler';
import { addGracefulShutdown } from './http/graceful-shutdown';
import { OPENAPI_OPTIONS } from './http/openapi';
import { SECURITY_HEADER_OPTIONS } from './http/security-headers';
import { systemRoutes } from './http/system-routes';
import { downloadRoutes } from './media/download-routes';
import { photoUploadRoutes } from './media/upload-routes';
import { PendingWork } from './pending-work';
import { picksRoutes } from './picks/picks-routes';
import { scanRoutes } from './scans/scan-routes';
import { syncRoutes } from './sync/sync-routes';
import { uvRoutes } from './uv/uv-routes';

const IDLE_SOCKET_TIMEOUT_MS = 120_000;

const ROUTE_PLUGINS = [
  systemRoutes,
  authRoutes,
  accountRoutes,
  syncRoutes,
  contentRoutes,
  photoUploadRoutes,
  downloadRoutes,
  scanRoutes,
  checkRoutes,
  picksRoutes,
  uvRoutes,
  adminRoutes,
];

/** Builds the API on a migrated database. The caller listens, and closes the dependencies after `close()`. */
export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: dependencies.logger,
    trustProxy: dependencies.trustedProxies,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
    // A request that reaches an open connection during shutdown is served, and then the connection closes.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new ApiError(404, 'not_found', `No route matches this ${request.method} request`);
  });
  const pendingWork = new PendingWork();
  addGracefulShutdown(app, pendingWork);
  addAccessControl(app, dependencies, pendingWork);

  await app.register(helmet, SECURITY_HEADER_OPTIONS);
  await app.register(rateLimit, {
    max: dependencies.rateLimits.requestsPerClientPerMinute,
    timeWindow: '1 minute',
  });
  await app.register(swagger, OPENAPI_OPTIONS);

  const routeDependencies: RouteDependencies = {
    ...dependencies,
    contentCache: new ContentCache(dependencies.database),
    pendingWork,
  };
  for (const plugin of ROUTE_PLUGINS) await app.register(plugin, routeDependencies);
  return app;
}

import { isConnectionError } from './database/connection-errors';
import type { Logger } from './logger';

/**
 * Exits as Node does by default, except on a lost database connection: pg-boss 10 does not await the query
 * that completes a job, and the process must outlive an outage.
 */
export function handleUnhandledRejection(logger: Logger, reason: unknown): void {
  if (isConnectionError(reason)) {
    logger.warn({ err: reason }, 'A background query lost its database connection');
    return;
  }
  logger.fatal({ err: reason }, 'Unhandled promise rejection');
  process.exit(1);
}

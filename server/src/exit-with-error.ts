import { ConfigError } from './config';
import { isConnectionError } from './database/connection-errors';
import { createLogger } from './logger';

/** Ends an entry point with code 1: one line for an operator's mistake, and the stack for a defect. */
export function exitWithError(error: unknown): never {
  if (error instanceof ConfigError) {
    console.error(error.message);
  } else if (isConnectionError(error)) {
    console.error('Cannot reach the PostgreSQL server that DATABASE_URL names');
  } else {
    createLogger('error').fatal({ err: error }, 'The process failed');
  }
  process.exit(1);
}

import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent } from 'pino';

export type Logger = FastifyBaseLogger;

const MAX_MESSAGE_LENGTH = 500;
const EMAIL_PATTERN = /[^\s<>]+@[^\s<>]+/g;

/** Keeps the route pattern only: a URL holds signatures and coordinates, and headers hold tokens. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** Omits what errors quote from their input: query parameters, row values and mail recipients. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const message = error instanceof DrizzleQueryError ? `Failed query: ${error.query}` : error.message;
  const stackLines = error.stack?.replace(error.message, '').split('\n') ?? [];
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: message.slice(0, MAX_MESSAGE_LENGTH).replace(EMAIL_PATTERN, '[email]'),
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Returns a JSON logger that writes no codes, tokens, signatures, email addresses or coordinates. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { req: serializeRequest, err: serializeError } }, destination);
}

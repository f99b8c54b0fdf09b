import type { ErrorResponse } from '@tonelle/engine/schemas/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { AnalyzerBusyError } from '../analysis/analyzer';
import { isConnectionError } from '../database/connection-errors';
import { StorageError } from '../storage-error';
import { ApiError } from './api-error';

const BUSY_RETRY_SECONDS = 2;
const OUTAGE_RETRY_SECONDS = 10;
const MAX_MESSAGE_LENGTH = 500;

const CODES_BY_STATUS: Partial<Record<number, string>> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  const { statusCode = 500, message } = error;
  if (error instanceof ApiError) return error;
  if (statusCode >= 400 && statusCode < 500) {
    const code = CODES_BY_STATUS[statusCode] ?? 'invalid_request';
    return new ApiError(statusCode, code, message.slice(0, MAX_MESSAGE_LENGTH));
  }
  // A canceled upload fails with ECONNRESET, which would otherwise be reported as a database outage.
  if (error === request.raw.errored)
    return new ApiError(400, 'invalid_request', 'The request body is incomplete');
  if (error instanceof AnalyzerBusyError) {
    return new ApiError(429, 'analyzer_busy', 'The analysis queue is full', {
      retryAfterSeconds: BUSY_RETRY_SECONDS,
    });
  }
  const outageOptions = { retryAfterSeconds: OUTAGE_RETRY_SECONDS };
  if (error instanceof StorageError) {
    return new ApiError(503, 'storage_unavailable', 'File storage is unavailable', outageOptions);
  }
  if (isConnectionError(error)) {
    return new ApiError(503, 'database_unavailable', 'The database is unreachable', outageOptions);
  }
  return new ApiError(500, 'internal_error', 'The server failed to handle the request');
}

/** Answers every failure in the one error format. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, retryAfterSeconds } = toApiError(error, request);
  if (statusCode >= 500) request.log.error({ err: error }, `Request failed with ${code}`);
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  // Fastify would close the connection while a proxy is still sending, and the proxy would answer 502.
  if (statusCode === 413) reply.removeHeader('connection');
  const body: ErrorResponse = { error: { code, message } };
  reply.code(statusCode).type('application/json').header('cache-control', 'no-store').send(body);
}

import { errorResponseSchema } from '@tonelle/engine/schemas/api';
import type { z } from 'zod';

export const TOKEN_STORAGE_KEY = 'tonelle.editor-token';

/** Long enough to import the largest allowed file. */
const REQUEST_TIMEOUT_MS = 120_000;

const MESSAGES_BY_CODE: Partial<Record<string, string>> = {
  network_error: 'We can’t reach the server. Check your connection and try again.',
  invalid_code: 'That code isn’t right. Check the email and try again.',
  expired_code: 'That code has expired. Ask for a new one.',
  rate_limited: 'That’s a lot of tries. Wait a while, then try again.',
  mail_unavailable: 'We can’t send email right now. Try again in a few minutes.',
  unauthorized: 'Sign in again, then try once more.',
  forbidden: 'This account isn’t an editor. Ask whoever runs your Tonelle server to add it.',
  payload_too_large: 'That’s too large to send.',
  storage_unavailable: 'The server can’t store files right now. Try again later.',
  media_missing: 'An image or video on this page is no longer on the server. Upload it again.',
  content_in_use: 'Something else has just started using this. Check the list and try again.',
};

/** The codes whose message is already written for editors. */
const SELF_DESCRIBING_CODES = ['unreadable_csv', 'unreadable_image', 'unplayable_video'];

export class RequestError extends Error {
  constructor(
    /** Zero when no response arrived. */
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** A file that is refused before it is sent. Editors see the message. */
export class FileError extends Error {}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof RequestError && statuses.includes(error.status);
}

export function describeError(error: unknown): string {
  if (error instanceof FileError) return error.message;
  if (error instanceof RequestError && SELF_DESCRIBING_CODES.includes(error.code)) return error.message;
  const message = error instanceof RequestError ? MESSAGES_BY_CODE[error.code] : undefined;
  return message ?? 'Something went wrong on our side. Try again in a moment.';
}

export function createNetworkError(path: string): RequestError {
  return new RequestError(0, 'network_error', `No response from ${path}`);
}

/** `body` lacks the API's error format when a proxy answered. */
export function createResponseError(status: number, body: unknown): RequestError {
  const { data } = errorResponseSchema.safeParse(body);
  const fallbackCode = status === 413 ? 'payload_too_large' : 'unexpected_response';
  return new RequestError(
    status,
    data?.error.code ?? fallbackCode,
    data?.error.message ?? `Status ${status}`,
  );
}

export function getAuthorization(): string {
  return `Bearer ${localStorage.getItem(TOKEN_STORAGE_KEY) ?? ''}`;
}

export async function sendRequest(
  method: 'GET' | 'POST' | 'DELETE',
  path: string,
  body?: object,
): Promise<Response> {
  const response = await fetch(path, {
    method,
    headers: { authorization: getAuthorization(), ...(body && { 'content-type': 'application/json' }) },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(() => {
    throw createNetworkError(path);
  });
  if (!response.ok) throw createResponseError(response.status, await response.json().catch(() => null));
  return response;
}

export async function getJson<Body>(path: string, schema: z.ZodType<Body>): Promise<Body> {
  return schema.parse(await (await sendRequest('GET', path)).json());
}

export async function postJson<Body>(path: string, body: object, schema: z.ZodType<Body>): Promise<Body> {
  return schema.parse(await (await sendRequest('POST', path, body)).json());
}

export function toQueryString(parameters: Record<string, string | number | undefined>): string {
  const entries = Object.entries(parameters).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, String(value)]],
  );
  return new URLSearchParams(entries).toString();
}

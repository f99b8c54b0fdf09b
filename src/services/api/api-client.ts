import { errorResponseSchema } from '@tonelle/engine/schemas/api';
import type { z } from 'zod';
import type { Adapters } from '../../platform/adapters';

const DEFAULT_TIMEOUT_MS = 20_000;
const RETRYABLE_CLIENT_STATUSES = [408, 429];

export type ApiFailure =
  /** No response from the API: offline, a timeout, or a reply from a proxy or captive portal. */
  | { kind: 'unreachable' }
  /** 408, 429 or 5xx. */
  | { kind: 'retryable'; status: number; retryAfterMs: number }
  | { kind: 'unauthorized'; code: string }
  /** Any other 4xx. */
  | { kind: 'refused'; status: number; code: string };

export type ApiResult<Data> = { ok: true; data: Data } | { ok: false; failure: ApiFailure };

interface RequestOptions {
  /** Sent as multipart when it is FormData, and as JSON otherwise. */
  body?: object;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

type Method = 'GET' | 'POST' | 'DELETE';

export interface Credentials {
  getToken: () => Promise<string | null>;
  onUnauthorized: (code: string, rejectedToken: string | null) => void;
}

/** No method rejects: every failure is an `ApiFailure`. */
export class ApiClient {
  constructor(
    private readonly adapters: Pick<Adapters, 'apiUrl' | 'fetch'>,
    private readonly credentials?: Credentials,
  ) {}

  requestJson<Data>(
    method: Method,
    path: string,
    schema: z.ZodType<Data>,
    options?: RequestOptions,
  ): Promise<ApiResult<Data>> {
    return this.request(method, path, async (response) => schema.parse(await response.json()), options);
  }

  /** Calls `readResponse` for a status below 400. */
  async request<Data>(
    method: Method,
    path: string,
    readResponse: (response: Response) => Data | Promise<Data>,
    { body, headers, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
  ): Promise<ApiResult<Data>> {
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), timeoutMs);
    try {
      const token = (await this.credentials?.getToken()) ?? null;
      const isJson = body !== undefined && !(body instanceof FormData);
      const response = await this.adapters.fetch(this.adapters.apiUrl + path, {
        method,
        headers: {
          ...headers,
          ...createAuthorizationHeader(token),
          ...(isJson && { 'content-type': 'application/json' }),
        },
        body: isJson ? JSON.stringify(body) : body,
        signal: abortController.signal,
      });
      if (response.status < 400) return { ok: true, data: await readResponse(response) };

      const failure = await readFailure(response);
      if (failure.kind === 'unauthorized') this.credentials?.onUnauthorized(failure.code, token);
      return { ok: false, failure };
    } catch {
      return { ok: false, failure: { kind: 'unreachable' } };
    } finally {
      clearTimeout(timer);
    }
  }

  /** Returns the headers for a request that bypasses this client, such as a download to a file. */
  async getAuthorizationHeader(): Promise<Record<string, string>> {
    return createAuthorizationHeader((await this.credentials?.getToken()) ?? null);
  }
}

function createAuthorizationHeader(token: string | null): Record<string, string> {
  return token === null ? {} : { authorization: `Bearer ${token}` };
}

/** Rejects on a 4xx without the API's error body, so that a captive portal cannot refuse queued edits. */
async function readFailure(response: Response): Promise<ApiFailure> {
  const { status } = response;
  if (status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status)) {
    return {
      kind: 'retryable',
      status,
      retryAfterMs: (Number(response.headers.get('retry-after')) || 0) * 1000,
    };
  }
  const { code } = errorResponseSchema.parse(await response.json()).error;
  return status === 401 ? { kind: 'unauthorized', code } : { kind: 'refused', status, code };
}

import type { CollectionName, RecordData } from '@tonelle/engine/schemas/collections';
import type { ContentBundle } from '@tonelle/engine/schemas/content';
import { pushRequestSchema, type RecordVersion } from '@tonelle/engine/schemas/sync';

export interface ApiRequest {
  /** For example `POST /sync/push`. */
  route: string;
  query: URLSearchParams;
  body: unknown;
}

type RouteHandler = (request: ApiRequest) => Response | Promise<Response>;

export function createJsonResponse(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), { status });
}

export function createErrorResponse(status: number, code: string): Response {
  return createJsonResponse({ error: { code, message: code } }, status);
}

/** Answers sync and content requests for screen tests. It accepts every push; the real rules are the server's. */
export class MemoryApi {
  readonly apiUrl = 'http://api.test';
  /** The requests received while online. */
  readonly requests: ApiRequest[] = [];
  isOffline = false;
  content: ContentBundle = { archetypes: [], products: [], looks: [], lessons: [], tips: [] };

  private readonly versionLog: RecordVersion[] = [];
  private readonly handlers = new Map<string, RouteHandler>();

  constructor() {
    this.setHandler('GET /content', () => createJsonResponse(this.content));
    this.setHandler('GET /sync/pull', ({ query }) =>
      createJsonResponse({
        records: this.versionLog.slice(Number(query.get('cursor'))),
        cursor: this.versionLog.length,
        hasMore: false,
        serverTime: Date.now(),
      }),
    );
    this.setHandler('POST /sync/push', ({ body }) => {
      const { mutations } = pushRequestSchema.parse(body);
      this.versionLog.push(...mutations);
      return createJsonResponse({ refusals: [], records: mutations, serverTime: Date.now() });
    });
  }

  /** Handles every route that starts with `routePrefix`. A route without a handler answers 404. */
  setHandler(routePrefix: string, handler: RouteHandler): void {
    this.handlers.set(routePrefix, handler);
  }

  putRecord<Name extends CollectionName>(collection: Name, id: string, data: RecordData<Name> | null): void {
    this.versionLog.push({ collection, id, editedAt: 1, data });
  }

  findRecord(collection: CollectionName, id: string): RecordVersion['data'] | undefined {
    return this.versionLog.filter((version) => version.collection === collection && version.id === id).at(-1)
      ?.data;
  }

  async fetch(url: string, init: RequestInit): Promise<Response> {
    if (this.isOffline) throw new TypeError('Network request failed');
    const { pathname, searchParams } = new URL(url);
    const body: unknown = typeof init.body === 'string' ? JSON.parse(init.body) : init.body;
    const request = { route: `${init.method ?? 'GET'} ${pathname}`, query: searchParams, body };
    this.requests.push(request);
    const handler = [...this.handlers].find(([routePrefix]) => request.route.startsWith(routePrefix))?.[1];
    return handler ? handler(request) : createErrorResponse(404, 'not_found');
  }
}

import { randomUUID } from 'node:crypto';
import {
  checkResponseSchema,
  errorResponseSchema,
  signedUrlsResponseSchema,
  uploadResponseSchema,
  type AnalyzeRequest,
  type CheckRequest,
  type CheckResponse,
} from '@tonelle/engine/schemas/api';
import { createDatedId } from '@tonelle/engine/schemas/primitives';
import { scanPhotoKeysSchema, scanSchema, type Scan } from '@tonelle/engine/schemas/scan';
import {
  pullResponseSchema,
  pushResponseSchema,
  type Mutation,
  type PullResponse,
  type PushResponse,
  type RecordVersion,
} from '@tonelle/engine/schemas/sync';
import { SCAN_CAPTURE_KINDS, type CaptureKind } from '@tonelle/engine/schemas/vocabulary';
import type { z } from 'zod';
import { DEMO_SCAN_ANSWERS } from '../../../dev/demo/demo-records';

interface UploadOptions {
  id?: string;
  kind?: CaptureKind;
  bytes?: Uint8Array;
}

export async function readBody<Body>(response: Response, schema: z.ZodType<Body>): Promise<Body> {
  if (!response.ok)
    throw new Error(`Expected success, received ${response.status}: ${await response.text()}`);
  return schema.parse(await response.json());
}

/** Returns the status and the error code, such as `401 invalid_code`. */
export async function readError(response: Response): Promise<string> {
  return `${response.status} ${errorResponseSchema.parse(await response.json()).error.code}`;
}

/** Calls the API over HTTP as one device. A method that returns a parsed body throws on an error status. */
export class ApiClient {
  readonly headers: Record<string, string>;

  constructor(
    readonly url: string,
    token?: string,
  ) {
    this.headers = token === undefined ? {} : { authorization: `Bearer ${token}` };
  }

  get(path: string, headers: Record<string, string> = {}): Promise<Response> {
    return fetch(this.url + path, { headers: { ...this.headers, ...headers } });
  }

  post(path: string, body: unknown, headers: Record<string, string> = {}): Promise<Response> {
    return fetch(this.url + path, {
      method: 'POST',
      headers: { ...this.headers, 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
  }

  delete(path: string): Promise<Response> {
    return fetch(this.url + path, { method: 'DELETE', headers: this.headers });
  }

  async pushMutations(...mutations: Mutation[]): Promise<PushResponse> {
    return readBody(await this.post('/sync/push', { mutations }), pushResponseSchema);
  }

  async pullPage(cursor = 0): Promise<PullResponse> {
    return readBody(await this.get(`/sync/pull?cursor=${cursor}`), pullResponseSchema);
  }

  async pullAllPages(cursor = 0): Promise<PullResponse> {
    const page = await this.pullPage(cursor);
    if (!page.hasMore) return page;
    const rest = await this.pullAllPages(page.cursor);
    return { ...rest, records: [...page.records, ...rest.records] };
  }

  /** Returns the data of one collection's records in the first page, null for a tombstone. */
  async pullData(collection: string, cursor = 0): Promise<RecordVersion['data'][]> {
    const { records } = await this.pullPage(cursor);
    return records.filter((record) => record.collection === collection).map((record) => record.data);
  }

  postPhoto({
    id = randomUUID(),
    kind = 'daily_check',
    bytes = new Uint8Array(64),
  }: UploadOptions = {}): Promise<Response> {
    const body = new FormData();
    body.append('photo', new Blob([Buffer.from(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
    return fetch(`${this.url}/media?id=${id}&kind=${kind}`, { method: 'POST', headers: this.headers, body });
  }

  async uploadPhoto(options?: UploadOptions): Promise<string> {
    return (await readBody(await this.postPhoto(options), uploadResponseSchema)).key;
  }

  async signUrl(key: string): Promise<string | undefined> {
    const { urls } = await readBody(
      await this.post('/media/urls', { keys: [key] }),
      signedUrlsResponseSchema,
    );
    return urls[key];
  }

  /** Uploads the six captures of a scan. */
  async prepareScan(): Promise<AnalyzeRequest> {
    const entries = await Promise.all(
      SCAN_CAPTURE_KINDS.map(async (kind) => [kind, await this.uploadPhoto({ kind })]),
    );
    return { photoKeys: scanPhotoKeysSchema.parse(Object.fromEntries(entries)), answers: DEMO_SCAN_ANSWERS };
  }

  async analyzeScan(scanId: string, request: AnalyzeRequest): Promise<Scan> {
    return readBody(await this.post(`/scans/${scanId}/analyze`, request), scanSchema);
  }

  /** Uploads the photo of a check whose day is the UTC date of `capturedAt`. */
  async prepareCheck(capturedAt = '2025-03-01T08:00:00Z', upload?: UploadOptions): Promise<CheckRequest> {
    const id = createDatedId(capturedAt.slice(0, 'YYYY-MM-DD'.length), randomUUID());
    return { id, capturedAt, photoKey: await this.uploadPhoto(upload), startsNewBaseline: false };
  }

  async submitCheck(request: CheckRequest): Promise<CheckResponse> {
    return readBody(await this.post('/checks', request), checkResponseSchema);
  }

  async takeCheck(capturedAt?: string): Promise<CheckRequest & CheckResponse> {
    const request = await this.prepareCheck(capturedAt);
    return { ...request, ...(await this.submitCheck(request)) };
  }
}

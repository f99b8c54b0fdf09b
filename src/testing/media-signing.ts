import { signedUrlsRequestSchema } from '@tonelle/engine/schemas/api';
import { createJsonResponse, type MemoryApi } from '../../dev/memory/memory-api';

/** Makes `api` sign every media key as `/signed/<key>`. */
export function enableMediaSigning(api: MemoryApi): void {
  api.setHandler('POST /media/urls', ({ body }) => {
    const { keys } = signedUrlsRequestSchema.parse(body);
    return createJsonResponse({ urls: Object.fromEntries(keys.map((key) => [key, `/signed/${key}`])) });
  });
}

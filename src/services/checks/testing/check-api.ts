import { checkRequestSchema, type CheckRequest } from '@tonelle/engine/schemas/api';
import { parseDatedId } from '@tonelle/engine/schemas/primitives';
import type { SkinCheck } from '@tonelle/engine/schemas/skin-check';
import { createCheck } from '@tonelle/engine/tracker/testing/checks';
import { createJsonResponse, type MemoryApi } from '../../../../dev/memory/memory-api';

/** Makes `api` accept every upload, and store every check with `fields`. */
export function acceptChecks(api: MemoryApi, fields: Partial<SkinCheck> = {}): void {
  api.setHandler('POST /media', ({ query }) =>
    createJsonResponse({ key: `photos/${query.get('id') ?? ''}.jpg` }, 201),
  );
  api.setHandler('POST /checks', ({ body }) => {
    const { id, capturedAt, photoKey } = checkRequestSchema.parse(body);
    const check = createCheck({ id, date: parseDatedId(id).date, capturedAt, photoKey, ...fields });
    api.putRecord('skinChecks', id, check);
    return createJsonResponse({ check, countedCheckId: check.quality === 'ok' ? id : null });
  });
}

export function listCheckRequests(api: MemoryApi): CheckRequest[] {
  return api.requests
    .filter(({ route }) => route === 'POST /checks')
    .map(({ body }) => checkRequestSchema.parse(body));
}

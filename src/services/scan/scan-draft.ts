import { datedIdSchema, mediaKeySchema } from '@tonelle/engine/schemas/primitives';
import { scanAnswersSchema } from '@tonelle/engine/schemas/scan';
import { CAPTURE_ERROR_CODES, SCAN_CAPTURE_KINDS } from '@tonelle/engine/schemas/vocabulary';
import { z } from 'zod';

const captureKindSchema = z.enum(SCAN_CAPTURE_KINDS);
const errorCodeSchema = z.enum(CAPTURE_ERROR_CODES);

/** The scan in progress, persisted so that it survives a restart. */
export const scanDraftSchema = z.object({
  /** Replaced whenever a photo or an answer changes, because the server answers a repeated id with its first result. */
  id: datedIdSchema.nullable(),
  /** `interrupted`: an upload or the analysis request failed, and the photos are kept for a retry. */
  status: z.enum(['capturing', 'uploading', 'analyzing', 'interrupted', 'failed']),
  /** `key` is null until the photo is uploaded. */
  captures: z.partialRecord(
    captureKindSchema,
    z.object({ captureId: z.uuid(), key: mediaKeySchema.nullable() }),
  ),
  /** Why the server refused the last photo of a kind that now has none. */
  refusals: z.partialRecord(captureKindSchema, errorCodeSchema),
  answers: scanAnswersSchema.partial(),
  /** Set when `status` is `failed`. */
  errorCode: errorCodeSchema.nullable(),
});
export type ScanDraft = z.infer<typeof scanDraftSchema>;

export const EMPTY_SCAN_DRAFT: ScanDraft = {
  id: null,
  status: 'capturing',
  captures: {},
  refusals: {},
  answers: {},
  errorCode: null,
};

/** After `analysis_error` the same photos can be submitted again; any other failure needs new ones. */
export function isScanUnfinished({ status, errorCode, captures }: ScanDraft): boolean {
  return (status !== 'failed' || errorCode === 'analysis_error') && Object.keys(captures).length > 0;
}

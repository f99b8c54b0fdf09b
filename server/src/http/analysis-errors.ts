import type { CaptureErrorCode } from '@tonelle/engine/schemas/vocabulary';
import { AnalyzerBusyError } from '../analysis/analyzer';
import { ApiError } from './api-error';

export function createCaptureError(errorCode: CaptureErrorCode): ApiError {
  const statusCode = errorCode === 'image_too_large' ? 413 : 422;
  return new ApiError(statusCode, errorCode, `The photo was refused with ${errorCode}`);
}

/** Handles an analyzer's rejection. The photo is not at fault, so the status asks for a retry. */
export function throwAnalysisError(error: unknown): never {
  if (error instanceof AnalyzerBusyError) throw error;
  throw new ApiError(503, 'analysis_error', 'The analyzer failed; the request can be repeated', {
    cause: error,
  });
}

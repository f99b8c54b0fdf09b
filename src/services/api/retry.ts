import type { ApiFailure, ApiResult } from './api-client';

const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;
const MAX_RETRY_COUNT = 3;

function isTransientFailure(failure: ApiFailure): boolean {
  return failure.kind === 'unreachable' || failure.kind === 'retryable';
}

/** Returns an exponential delay with jitter, after the server's Retry-After if `failure` has one. */
export function getBackoffDelayMs(retryIndex: number, failure: ApiFailure | null): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** retryIndex);
  const retryAfterMs = failure?.kind === 'retryable' ? failure.retryAfterMs : 0;
  return retryAfterMs + (ceilingMs * (1 + Math.random())) / 2;
}

/** Makes one attempt and up to three retries of an idempotent request that a member is waiting for. */
export async function retryRequest<Data>(
  sendRequest: () => Promise<ApiResult<Data>>,
): Promise<ApiResult<Data>> {
  for (let retryIndex = 0; ; retryIndex += 1) {
    const result = await sendRequest();
    if (result.ok || !isTransientFailure(result.failure) || retryIndex === MAX_RETRY_COUNT) return result;
    const delayMs = getBackoffDelayMs(retryIndex, result.failure);
    if (delayMs > MAX_DELAY_MS) return result;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
  }
}

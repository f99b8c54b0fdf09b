import type { RateLimits } from '@tonelle/server/http/rate-limits';

const RAISED_LIMIT = 10_000_000;

/** In development and tests, every member shares one client address. */
export const RAISED_RATE_LIMITS: RateLimits = {
  codesPerAddress: RAISED_LIMIT,
  codesPerClient: RAISED_LIMIT,
  signInsPerClient: RAISED_LIMIT,
  pushesPerMember: RAISED_LIMIT,
  uploadsPerMember: RAISED_LIMIT,
  analysesPerMember: RAISED_LIMIT,
  exportsPerMember: RAISED_LIMIT,
  requestsPerClientPerMinute: RAISED_LIMIT,
};

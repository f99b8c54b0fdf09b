import { addHours } from 'date-fns/addHours';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { lte, sql } from 'drizzle-orm';
import { rateLimitCounters } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { computeKeyedHash } from '../keyed-hash';
import { ApiError } from './api-error';

/** Requests per hour, counted in PostgreSQL so that they hold across processes. */
const DEFAULT_HOURLY_LIMITS = {
  codesPerAddress: 5,
  codesPerClient: 30,
  signInsPerClient: 120,
  pushesPerMember: 1200,
  uploadsPerMember: 600,
  analysesPerMember: 600,
  exportsPerMember: 5,
};

type HourlyLimitName = keyof typeof DEFAULT_HOURLY_LIMITS;

export const DEFAULT_RATE_LIMITS = {
  ...DEFAULT_HOURLY_LIMITS,
  /** Counted in each process's memory, so that excess requests are refused without a query. */
  requestsPerClientPerMinute: 3000,
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;

export function hashRateLimitSubject(secret: string, subject: string): string {
  return computeKeyedHash(secret, 'rate-limit', subject);
}

/** Counts one request by `subject`, and throws a 429 once the hour's limit is exceeded. */
export async function enforceRateLimit(
  { database, clock, secret, rateLimits }: ServerDependencies,
  name: HourlyLimitName,
  subject: string,
): Promise<void> {
  const now = clock.now();
  const hasExpired = lte(rateLimitCounters.resetsAt, now);
  const [counter] = await database
    .insert(rateLimitCounters)
    .values({
      subjectHash: hashRateLimitSubject(secret, subject),
      name,
      requestCount: 1,
      resetsAt: addHours(now, 1),
    })
    .onConflictDoUpdate({
      target: [rateLimitCounters.subjectHash, rateLimitCounters.name],
      set: {
        requestCount: sql`case when ${hasExpired} then 1 else ${rateLimitCounters.requestCount} + 1 end`,
        resetsAt: sql`case when ${hasExpired} then excluded.resets_at else ${rateLimitCounters.resetsAt} end`,
      },
    })
    .returning();

  if (counter !== undefined && counter.requestCount > rateLimits[name]) {
    throw new ApiError(429, 'rate_limited', `${name} is limited to ${rateLimits[name]} per hour`, {
      retryAfterSeconds: differenceInSeconds(counter.resetsAt, now, { roundingMethod: 'ceil' }),
    });
  }
}

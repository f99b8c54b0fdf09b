import { addDays } from 'date-fns/addDays';

/** As long as a session lasts without a request. */
const RECOVERY_PERIOD_DAYS = 90;

/** Returns whether phones may still resend what the restore at `restoredAt` lost. */
export function isRecoveryOpen(restoredAt: Date | null, now: Date): restoredAt is Date {
  return restoredAt !== null && now < addDays(restoredAt, RECOVERY_PERIOD_DAYS);
}

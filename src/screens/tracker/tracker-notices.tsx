import { formatLocalDate } from '@tonelle/engine/dates/format';
import { parseDatedId } from '@tonelle/engine/schemas/primitives';
import { formatCount } from '@tonelle/engine/text/format-number';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '../../components/ui/notice';
import {
  useCheckQueue,
  useIsNewBaselineRequested,
  useIsSendingChecks,
  usePendingChecks,
} from '../../state/check-queue';
import { useToday } from '../../state/clock';
import { useSession } from '../../state/session';
import type { CheckRecord } from '../../state/tracker';
import { getErrorGuidance } from '../capture/capture-text';
import { SIGN_IN_ACTION } from '../shared/sign-in-action';
import { getUncountedGuidance } from './tracker-text';

/** What needs the member's attention: unscored checks, a day without a counted check, a new baseline. */
export function TrackerNotices({ checks }: { checks: readonly CheckRecord[] }): ReactNode {
  const today = useToday();
  const queue = useCheckQueue();
  const pendingChecks = usePendingChecks();
  const isSending = useIsSendingChecks();
  const { isExpired } = useSession();
  const isNewBaselineRequested = useIsNewBaselineRequested();

  const waitingCount = pendingChecks.filter(({ errorCode }) => errorCode === null).length;
  const waitingText = `Saved on this phone. Scores arrive when ${isExpired ? 'you sign in again' : 'you’re back online'}.`;
  const waitingAction = isExpired ? SIGN_IN_ACTION : { label: 'Retry', onPress: () => void queue.flush() };
  const todayChecks = checks.filter(({ date }) => date === today);
  const todayCheck = todayChecks.find(({ quality }) => quality === 'ok') ?? todayChecks.at(-1);
  const guidance = todayCheck && getUncountedGuidance(todayCheck);

  return (
    <>
      {waitingCount > 0 && (
        <Notice
          icon="cloud-upload-outline"
          title={`${formatCount(waitingCount, 'check')} waiting to be scored`}
          message={isSending ? 'Sending now…' : waitingText}
          action={isSending ? undefined : waitingAction}
        />
      )}
      {pendingChecks.map(
        ({ id, errorCode }) =>
          errorCode !== null && (
            <Notice
              key={id}
              tone="warning"
              icon="alert-circle-outline"
              title={`We couldn’t score your check of ${formatLocalDate(parseDatedId(id).date)}`}
              message={getErrorGuidance('daily_check', errorCode).message}
              action={{ label: 'Dismiss', onPress: () => void queue.remove(id) }}
            />
          ),
      )}
      {guidance && waitingCount === 0 && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          title="Today’s check isn’t counted"
          message={`${guidance.title}. ${guidance.message}`}
          action={{ label: 'Retake', onPress: () => router.push('/check/new') }}
        />
      )}
      {isNewBaselineRequested && (
        <Notice
          icon="flag-outline"
          message="Your next good check becomes your new baseline."
          action={{
            label: 'Keep my current baseline',
            onPress: () => void queue.setNewBaselineRequest(false),
          }}
        />
      )}
    </>
  );
}

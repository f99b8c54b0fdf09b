import { getVisibleMetrics } from '@tonelle/engine/members/age-rules';
import { METRIC_LABELS } from '@tonelle/engine/schemas/labels';
import { parseDatedId } from '@tonelle/engine/schemas/primitives';
import { listCountedChecks } from '@tonelle/engine/tracker/counted-checks';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/button';
import { MediaCard } from '../../components/ui/media-card';
import { Notice } from '../../components/ui/notice';
import { usePendingChecks } from '../../state/check-queue';
import { useToday } from '../../state/clock';
import { useProfile } from '../../state/member';
import { useHistory } from '../../state/records';
import { MediaImage } from '../shared/media-image';

/** The button that starts today's skin check, or the check's result. */
export function CheckPrompt(): ReactNode {
  const today = useToday();
  const { ageBand } = useProfile();
  const { records: checks } = useHistory('skinChecks', today, today);
  const [countedCheck] = listCountedChecks(checks);
  const pendingChecks = usePendingChecks().filter(({ id }) => parseDatedId(id).date === today);

  if (pendingChecks.some(({ errorCode }) => errorCode === null)) {
    return (
      <Notice
        icon="time-outline"
        title="Today’s check is saved"
        message="Your scores will appear as soon as it reaches us."
      />
    );
  }
  if (!countedCheck) {
    return (
      <Button
        label={
          checks.length + pendingChecks.length > 0 ? 'Retake today’s skin check' : 'Take today’s skin check'
        }
        icon="scan-outline"
        onPress={() => router.push('/check/new')}
      />
    );
  }

  const scoreTexts = getVisibleMetrics(ageBand).flatMap((metric) => {
    const score = countedCheck[metric];
    return score === undefined ? [] : `${METRIC_LABELS[metric]}\u00A0${score}`;
  });
  return (
    <MediaCard
      thumbnail={<MediaImage mediaKey={countedCheck.photoKey} fallbackIcon="checkmark" />}
      title="Today’s check is in"
      detail={scoreTexts.join(' · ')}
      onPress={() => router.push(`/check/${countedCheck.id}`)}
    />
  );
}

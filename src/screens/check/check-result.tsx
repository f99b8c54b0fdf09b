import { addCalendarDays, getLocalMonth } from '@tonelle/engine/dates/local-date';
import { METRIC_LABELS } from '@tonelle/engine/schemas/labels';
import { parseDatedId } from '@tonelle/engine/schemas/primitives';
import type { Metric } from '@tonelle/engine/schemas/vocabulary';
import {
  computeMeanScore,
  isInRange,
  isSameSeries,
  listCountedChecks,
} from '@tonelle/engine/tracker/counted-checks';
import { getWeekEndingOn } from '@tonelle/engine/tracker/trend';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ButtonPair } from '../../components/ui/button-pair';
import { NavigationHeader } from '../../components/ui/headers';
import { ListGroup, ListRow } from '../../components/ui/list';
import { Notice } from '../../components/ui/notice';
import { Reveal } from '../../components/ui/reveal';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { SPACE } from '../../constants/tokens';
import { useSurroundingChecks, useVisibleMetrics, type CheckRecord } from '../../state/tracker';
import type { Guidance } from '../capture/capture-text';
import { ScoreDisclaimer } from '../tracker/about-scores';
import { MetricRing } from '../tracker/metric-tiles';
import { NewBaselineDialog } from '../tracker/new-baseline-dialog';
import { getUncountedGuidance, METRIC_EXPLANATIONS } from '../tracker/tracker-text';
import { MissingCheck } from './missing-check';
import { ResultPhotos } from './result-photos';

/** A second photo of unchanged skin differs by about this much. */
const DAILY_NOISE_POINTS = 3;
const BASELINE_TEXT: Guidance = {
  title: 'Your baseline is set',
  message: 'Come back to this spot and this light tomorrow.',
};
const COUNTED_TEXT: Guidance = { title: 'Today’s check is in', message: 'One more point on your trend.' };

function describeScore(check: CheckRecord, earlierChecks: readonly CheckRecord[], metric: Metric): string {
  const week = getWeekEndingOn(addCalendarDays(check.date, -1));
  const average = computeMeanScore(
    earlierChecks.filter(({ date }) => isInRange(date, week)),
    metric,
  );
  const score = check[metric];
  if (average === null || score === undefined) return METRIC_EXPLANATIONS[metric].text;

  const difference = score - Math.round(average);
  if (Math.abs(difference) <= DAILY_NOISE_POINTS) return 'In line with your past week';
  return `${Math.abs(difference)} ${difference > 0 ? 'above' : 'below'} your past week`;
}

function ResultScores({
  check,
  earlierChecks,
}: {
  check: CheckRecord;
  earlierChecks: readonly CheckRecord[];
}): ReactNode {
  return (
    <>
      <ListGroup>
        {useVisibleMetrics().map((metric) => (
          <ListRow
            key={metric}
            title={METRIC_LABELS[metric]}
            detail={describeScore(check, earlierChecks, metric)}
            trailing={<MetricRing metric={metric} score={check[metric]} />}
          />
        ))}
      </ListGroup>
      <ScoreDisclaimer />
    </>
  );
}

interface UncountedDetailsProps {
  check: CheckRecord;
  hasCountedCheck: boolean;
  onRetake: () => void;
}

function UncountedDetails({ check, hasCountedCheck, onRetake }: UncountedDetailsProps): ReactNode {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isCausedByBaseline =
    check.baselineId !== null && check.quality !== 'low_light' && check.mismatch !== 'covered';
  return (
    <>
      <Notice
        tone="warning"
        icon="alert-circle-outline"
        title="This check isn’t counted"
        message={
          hasCountedCheck
            ? 'Your earlier check from today still counts.'
            : 'We kept the photo but left it out of your charts, so that they follow your skin and nothing else.'
        }
      />
      {isCausedByBaseline && (
        <ListGroup>
          <ListRow
            icon="flag-outline"
            title="Start a new baseline"
            detail="If this spot or this phone is here to stay"
            onPress={() => setIsDialogVisible(true)}
          />
        </ListGroup>
      )}
      <NewBaselineDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        onRequested={onRetake}
      />
    </>
  );
}

/** The scores of the check just taken, or why it does not count and what to change. */
export function CheckResult({ checkId, onRetake }: { checkId: string; onRetake: () => void }): ReactNode {
  const { checks, isLoading } = useSurroundingChecks(getLocalMonth(parseDatedId(checkId).date));
  const check = checks.find(({ id }) => id === checkId);
  if (isLoading || !check) return <MissingCheck isLoading={isLoading} />;

  const countedChecks = listCountedChecks(checks);
  const earlierChecks = countedChecks.filter(
    (other) => other.date < check.date && isSameSeries(other, check),
  );
  const guidance = getUncountedGuidance(check);
  const { title, message } = guidance ?? (earlierChecks.length === 0 ? BASELINE_TEXT : COUNTED_TEXT);
  const retake = { label: 'Retake', onPress: onRetake };
  const finish = {
    label: guidance ? 'Not now' : 'See my trend',
    onPress: () => router.dismissTo('/tracker'),
  };

  return (
    <Screen
      header={<NavigationHeader title="Skin check" leading="close" />}
      footer={<ButtonPair secondary={guidance ? finish : retake} primary={guidance ? retake : finish} />}
    >
      <Reveal style={styles.hero}>
        <ResultPhotos check={check} referenceCheck={guidance ? countedChecks.at(-1) : undefined} />
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Reveal>
      {guidance ? (
        <UncountedDetails
          check={check}
          hasCountedCheck={countedChecks.some(({ date }) => date === check.date)}
          onRetake={onRetake}
        />
      ) : (
        <ResultScores check={check} earlierChecks={earlierChecks} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACE.xs, marginBottom: SPACE.xs },
});

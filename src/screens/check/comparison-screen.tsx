import { formatLocalDate, formatRelativeDate } from '@tonelle/engine/dates/format';
import { countCalendarDays, getLocalMonth } from '@tonelle/engine/dates/local-date';
import { METRIC_LABELS } from '@tonelle/engine/schemas/labels';
import { parseDatedId } from '@tonelle/engine/schemas/primitives';
import { compareChecks, isSameSeries, listCountedChecks } from '@tonelle/engine/tracker/counted-checks';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/button';
import { EmptyState } from '../../components/ui/empty-state';
import { NavigationHeader } from '../../components/ui/headers';
import { ListGroup, ListRow } from '../../components/ui/list';
import { Notice } from '../../components/ui/notice';
import { Screen } from '../../components/ui/screen';
import { SkeletonList } from '../../components/ui/skeleton';
import { SPACE } from '../../constants/tokens';
import { useToday } from '../../state/clock';
import { useHistoryMonths } from '../../state/records';
import { useSurroundingChecks, useVisibleMetrics, type CheckRecord } from '../../state/tracker';
import { DeltaText } from '../tracker/delta-text';
import { METRIC_EXPLANATIONS } from '../tracker/tracker-text';
import { AlignedPhoto } from './aligned-photo';
import { BeforeAfterSlider } from './before-after-slider';
import { CheckPickerSheet } from './check-picker-sheet';

const DAYS_PER_YEAR = 365;

type CheckPair = Record<'before' | 'after', CheckRecord>;

function orderPair(first: CheckRecord, second: CheckRecord): CheckPair {
  return compareChecks(first, second) <= 0
    ? { before: first, after: second }
    : { before: second, after: first };
}

function isComparable(first: CheckRecord, second: CheckRecord): boolean {
  return first.quality === 'ok' && second.quality === 'ok' && isSameSeries(first, second);
}

/** Pairs the check of `checkId`, or else the latest, with the earliest other one, a comparable one if possible. */
function findInitialPair(checks: readonly CheckRecord[], checkId: string | undefined): CheckPair | null {
  const check = checks.find(({ id }) => id === checkId) ?? listCountedChecks(checks).at(-1) ?? checks.at(-1);
  if (!check) return null;
  const otherChecks = checks.filter((other) => other !== check);
  const otherCheck = otherChecks.find((other) => isComparable(other, check)) ?? otherChecks[0];
  return otherCheck ? orderPair(otherCheck, check) : null;
}

function ScoreChanges({ before, after }: CheckPair): ReactNode {
  const metrics = useVisibleMetrics();
  if (!isComparable(before, after)) {
    return (
      <Notice message="These photos were taken in different conditions, so their scores can’t be compared." />
    );
  }
  return (
    <ListGroup>
      {metrics.map((metric) => {
        const [beforeScore, afterScore] = [before[metric], after[metric]];
        if (beforeScore === undefined || afterScore === undefined) return null;
        return (
          <ListRow
            key={metric}
            icon={METRIC_EXPLANATIONS[metric].icon}
            title={METRIC_LABELS[metric]}
            value={`${beforeScore} to ${afterScore}`}
            trailing={
              <View style={styles.delta}>
                <DeltaText delta={afterScore - beforeScore} />
              </View>
            }
          />
        );
      })}
    </ListGroup>
  );
}

function Comparison({ initialPair }: { initialPair: CheckPair }): ReactNode {
  const today = useToday();
  const [pair, setPair] = useState(initialPair);
  const [editedSide, setEditedSide] = useState<keyof CheckPair | null>(null);

  function replaceCheck(check: CheckRecord): void {
    setPair(orderPair(check, editedSide === 'before' ? pair.after : pair.before));
    setEditedSide(null);
  }

  return (
    <>
      <BeforeAfterSlider
        before={<AlignedPhoto check={pair.before} />}
        after={<AlignedPhoto check={pair.after} />}
      />
      <View style={styles.dates}>
        {(['before', 'after'] as const).map((side) => {
          const date = formatRelativeDate(pair[side].date, today);
          const isRecent = countCalendarDays(pair[side].date, today) < DAYS_PER_YEAR;
          return (
            <Button
              key={side}
              label={isRecent ? formatLocalDate(pair[side].date, 'short') : date}
              accessibilityLabel={`Change the ${side} photo, ${date}`}
              icon="calendar-outline"
              variant="outline"
              isCompact
              onPress={() => setEditedSide(side)}
              style={styles.date}
            />
          );
        })}
      </View>
      <ScoreChanges {...pair} />
      {editedSide !== null && (
        <CheckPickerSheet
          selectedCheck={pair[editedSide]}
          onSelect={replaceCheck}
          onDismiss={() => setEditedSide(null)}
        />
      )}
    </>
  );
}

export function ComparisonScreen(): ReactNode {
  const { checkId } = useLocalSearchParams<{ checkId?: string }>();
  const today = useToday();
  const latestMonth = useHistoryMonths('skinChecks').at(-1) ?? getLocalMonth(today);
  const { checks, isLoading } = useSurroundingChecks(
    checkId ? getLocalMonth(parseDatedId(checkId).date) : latestMonth,
  );
  const initialPair = findInitialPair(checks, checkId);

  function renderContent(): ReactNode {
    if (isLoading) return <SkeletonList label="Loading your photos" heights={[390, 44, 220]} />;
    if (initialPair) return <Comparison initialPair={initialPair} />;
    return (
      <EmptyState
        art="hydration"
        title="It takes two photos"
        message="Once you have two checks, you can slide between them here."
        action={{
          label: 'Take a skin check',
          icon: 'camera-outline',
          onPress: () => router.replace('/check/new'),
        }}
      />
    );
  }

  return <Screen header={<NavigationHeader title="Before and after" />}>{renderContent()}</Screen>;
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  date: { flexGrow: 1, minWidth: '48%' },
  delta: { minWidth: SPACE.xxl, alignItems: 'flex-end' },
});

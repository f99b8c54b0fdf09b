import { formatLocalDate } from '@tonelle/engine/dates/format';
import { addCalendarDays, countCalendarDays, type LocalDate } from '@tonelle/engine/dates/local-date';
import { METRIC_LABELS } from '@tonelle/engine/schemas/labels';
import type { Metric } from '@tonelle/engine/schemas/vocabulary';
import type { TrendPoint } from '@tonelle/engine/tracker/trend';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/card';
import { playSelectionHaptic } from '../../components/ui/haptics';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { SkeletonBlock } from '../../components/ui/skeleton';
import { Text } from '../../components/ui/text';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/tokens';
import { useToday } from '../../state/clock';
import { useTrend, useWeeklyTable } from '../../state/tracker';
import { CHART_HEIGHT } from './chart-layout';
import { formatDelta, getRoundedDelta } from './tracker-text';
import { TrendChart } from './trend-chart';

const RANGE_DAY_COUNTS = { '6W': 42, '3M': 91, '1Y': 365 };
type RangeName = keyof typeof RANGE_DAY_COUNTS;
const RANGE_OPTIONS = (['6W', '3M', '1Y'] as const).map((name) => ({ value: name, label: name }));

/** A history that fits in this many days is drawn at this range, where it fills more of the chart. */
const SHORT_RANGE_DAY_COUNT = 14;

interface TrendCardProps {
  metric: Metric;
  /** Undefined when the first check is in a month that is not loaded. */
  firstCheckDate: LocalDate | undefined;
}

export function TrendCard({ metric, firstCheckDate }: TrendCardProps): ReactNode {
  const today = useToday();
  const [rangeName, setRangeName] = useState<RangeName>('6W');
  const [scrubbedPoint, setScrubbedPoint] = useState<TrendPoint>();
  const isShortHistory =
    firstCheckDate !== undefined && countCalendarDays(firstCheckDate, today) < SHORT_RANGE_DAY_COUNT;
  const dayCount = isShortHistory ? SHORT_RANGE_DAY_COUNT : RANGE_DAY_COUNTS[rangeName];
  const range = { startDate: addCalendarDays(today, 1 - dayCount), endDate: today };
  const segments = useTrend(metric, range);
  const [currentWeek] = useWeeklyTable(1).weeks;
  const weeklyDelta = currentWeek ? getRoundedDelta(currentWeek.metrics[metric]) : null;

  function getSubtitle(): string {
    if (scrubbedPoint) {
      const { date, score, rollingMean } = scrubbedPoint;
      return `${formatLocalDate(date, 'short')} · scored ${score} · average ${Math.round(rollingMean)}`;
    }
    if (segments?.length === 0) return 'No checks in this period';
    if (segments === null || weeklyDelta === null) return '7-day average';
    return `7-day average · ${weeklyDelta === 0 ? 'steady' : formatDelta(weeklyDelta)} this week`;
  }

  function handleScrub(point: TrendPoint | undefined): void {
    if (point && point !== scrubbedPoint) playSelectionHaptic();
    setScrubbedPoint(point);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="subheading">
          {METRIC_LABELS[metric]}
        </Text>
        {!isShortHistory && (
          <SegmentedControl
            label="Chart range"
            options={RANGE_OPTIONS}
            value={rangeName}
            onChange={setRangeName}
          />
        )}
      </View>
      <Text variant="small" color={scrubbedPoint ? 'text' : 'secondaryText'} style={styles.subtitle}>
        {getSubtitle()}
      </Text>
      {segments === null ? (
        <SkeletonBlock style={{ height: CHART_HEIGHT }} />
      ) : (
        <TrendChart
          metric={metric}
          range={range}
          segments={segments}
          scrubbedPoint={scrubbedPoint}
          onScrub={handleScrub}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  subtitle: { marginTop: -2, marginBottom: SPACE.md },
});

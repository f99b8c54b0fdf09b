import { formatLocalDate } from '@tonelle/engine/dates/format';
import { METRIC_LABELS } from '@tonelle/engine/schemas/labels';
import type { Metric } from '@tonelle/engine/schemas/vocabulary';
import { formatCount } from '@tonelle/engine/text/format-number';
import type { WeekSummary } from '@tonelle/engine/tracker/weekly-table';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { SectionTitle } from '../../components/ui/headers';
import { useHasLargeText } from '../../components/ui/large-text';
import { Text } from '../../components/ui/text';
import { createThemedStyles, usePalette } from '../../components/ui/theme';
import { CARD_INSET, RADIUS, SPACE } from '../../constants/tokens';
import { useVisibleMetrics, useWeeklyTable } from '../../state/tracker';
import { DeltaText } from './delta-text';
import { formatDelta, getRoundedDelta } from './tracker-text';

const WEEK_PAGE_SIZE = 4;

function describeMeans(week: WeekSummary, metrics: readonly Metric[]): string[] {
  return metrics.flatMap((metric) => {
    const { mean } = week.metrics[metric];
    const delta = getRoundedDelta(week.metrics[metric]);
    if (mean === null) return [];
    return `${METRIC_LABELS[metric]} ${Math.round(mean)}${delta === null ? '' : `, change ${formatDelta(delta)}`}`;
  });
}

function ColumnTitles({ metrics }: { metrics: readonly Metric[] }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      {metrics.map((metric) => (
        <View key={metric} style={styles.columnTitle}>
          <View style={[styles.swatch, { backgroundColor: palette.metrics[metric] }]} />
          <Text variant="caption" color="secondaryText" numberOfLines={1} adjustsFontSizeToFit>
            {METRIC_LABELS[metric]}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** One column of a week or, with large text, one line that names its metric. */
function MeanCell({ metric, week }: { metric: Metric; week: WeekSummary }): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { mean } = week.metrics[metric];
  const delta = getRoundedDelta(week.metrics[metric]);
  return (
    <View style={[styles.cell, !hasLargeText && styles.fill]}>
      <Text variant="label">{mean === null ? '–' : Math.round(mean)}</Text>
      {hasLargeText && (
        <Text variant="small" color="secondaryText" style={styles.metricName}>
          {METRIC_LABELS[metric]}
        </Text>
      )}
      {delta !== null && <DeltaText delta={delta} />}
    </View>
  );
}

function WeekRow({ week, metrics }: { week: WeekSummary; metrics: readonly Metric[] }): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const dates = `${formatLocalDate(week.startDate, 'short')} – ${formatLocalDate(week.endDate, 'short')}`;
  const count = week.checkCount === 0 ? 'No checks' : formatCount(week.checkCount, 'check');
  return (
    <View
      accessible
      role="group"
      aria-label={[dates, count, ...describeMeans(week, metrics)].join('. ')}
      style={styles.week}
    >
      <View style={styles.weekHeader}>
        <Text variant="caption">{dates}</Text>
        <Text variant="caption" color="secondaryText">
          {count}
        </Text>
      </View>
      {week.checkCount > 0 && (
        <View style={!hasLargeText && styles.row}>
          {metrics.map((metric) => (
            <MeanCell key={metric} metric={metric} week={week} />
          ))}
        </View>
      )}
    </View>
  );
}

/** Each week's mean scores, with the change from the week before. */
export function WeeklyTable(): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const metrics = useVisibleMetrics();
  const [weekCount, setWeekCount] = useState(WEEK_PAGE_SIZE);
  const { weeks, hasEarlierChecks } = useWeeklyTable(weekCount);
  if (weeks.length === 0 && !hasEarlierChecks) return null;

  return (
    <>
      <SectionTitle title="Week by week" />
      <Card style={styles.card}>
        {!hasLargeText && <ColumnTitles metrics={metrics} />}
        {weeks.map((week) => (
          <WeekRow key={week.endDate} week={week} metrics={metrics} />
        ))}
        {hasEarlierChecks && (
          <Button
            label="Show earlier weeks"
            variant="text"
            isCompact
            onPress={() => setWeekCount(2 * weekCount)}
          />
        )}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { paddingTop: 0, paddingBottom: SPACE.xs },
  header: { paddingTop: CARD_INSET, paddingBottom: SPACE.sm },
  row: { flexDirection: 'row' },
  columnTitle: { flex: 1, gap: SPACE.xs, marginRight: 2 },
  swatch: { width: 20, height: 3, borderRadius: RADIUS.pill },
  week: { gap: 2, paddingVertical: 10, borderTopWidth: 1, borderColor: palette.border },
  weekHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  fill: { flex: 1 },
  metricName: { flexGrow: 1, marginLeft: SPACE.xs },
  cell: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.xs },
}));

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
import { Text } from '../../components/ui/text';
import { createThemedStyles, usePalette } from '../../components/ui/theme';
import { RADIUS, SPACE } from '../../constants/tokens';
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

function WeekRow({ week, metrics }: { week: WeekSummary; metrics: readonly Metric[] }): ReactNode {
  const styles = useStyles();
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
        <View style={styles.row}>
          {metrics.map((metric) => {
            const { mean } = week.metrics[metric];
            const delta = getRoundedDelta(week.metrics[metric]);
            return (
              <View key={metric} style={styles.cell}>
                <Text variant="label" maxFontSizeMultiplier={1.4}>
                  {mean === null ? '–' : Math.round(mean)}
                </Text>
                {delta !== null && <DeltaText delta={delta} />}
              </View>
            );
          })}
        </View>
      )}
    </View>
  );
}

/** Each week's mean scores, with the change from the week before. */
export function WeeklyTable(): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const metrics = useVisibleMetrics();
  const [weekCount, setWeekCount] = useState(WEEK_PAGE_SIZE);
  const { weeks, hasEarlierChecks } = useWeeklyTable(weekCount);
  if (weeks.length === 0 && !hasEarlierChecks) return null;

  return (
    <>
      <SectionTitle title="Week by week" />
      <Card style={styles.card}>
        <View aria-hidden style={[styles.row, styles.header]}>
          {metrics.map((metric) => (
            <View key={metric} style={styles.columnTitle}>
              <View style={[styles.swatch, { backgroundColor: palette.metrics[metric] }]} />
              <Text
                variant="caption"
                color="secondaryText"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {METRIC_LABELS[metric]}
              </Text>
            </View>
          ))}
        </View>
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
  card: { paddingBottom: SPACE.xs },
  header: { paddingBottom: SPACE.sm },
  row: { flexDirection: 'row' },
  columnTitle: { flex: 1, gap: SPACE.xs },
  swatch: { width: 20, height: 3, borderRadius: RADIUS.pill },
  week: { gap: 2, paddingVertical: 10, borderTopWidth: 1, borderColor: palette.border },
  weekHeader: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  cell: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.xs },
}));

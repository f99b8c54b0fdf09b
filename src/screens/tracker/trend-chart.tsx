import { formatLocalDate } from '@tonelle/engine/dates/format';
import { addCalendarDays, countCalendarDays } from '@tonelle/engine/dates/local-date';
import { METRIC_LABELS, PRODUCT_CATEGORY_LABELS } from '@tonelle/engine/schemas/labels';
import type { Metric } from '@tonelle/engine/schemas/vocabulary';
import { formatCount } from '@tonelle/engine/text/format-number';
import { isInRange, type DateRange } from '@tonelle/engine/tracker/counted-checks';
import type { TrendPoint } from '@tonelle/engine/tracker/trend';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { usePalette } from '../../components/ui/theme';
import { CARD_INSET, MIN_TOUCH_SIZE, SCREEN_INSET } from '../../constants/tokens';
import { useRecords } from '../../state/records';
import { useProductSwitches } from '../../state/tracker';
import { ChartLabels, type ChartMarker } from './chart-labels';
import { CHART_HEIGHT, computeChartLayout, findNearestPoint } from './chart-layout';
import { createHorizontalPan } from './horizontal-pan';
import { TrendPlot } from './trend-plot';

/** Returns the product switches and the new baselines in `range`, newest first. */
function useChartMarkers(range: DateRange, points: readonly TrendPoint[]): ChartMarker[] {
  const steps = useRecords('routineSteps');
  const switchMarkers = useProductSwitches()
    .filter(({ startedOn }) => isInRange(startedOn, range))
    .map(({ id, stepId, startedOn }) => {
      const category = steps.find((step) => step.id === stepId)?.category;
      const label = `New ${category ? PRODUCT_CATEGORY_LABELS[category].toLowerCase() : 'product'}`;
      return { id, label, dayIndex: countCalendarDays(range.startDate, startedOn) };
    });
  const baselineMarkers = points
    .filter(({ startsNewSeries }) => startsNewSeries)
    .map(({ checkId, dayIndex }) => ({ id: checkId, label: 'New baseline', dayIndex }));
  return [...switchMarkers, ...baselineMarkers].sort((first, second) => second.dayIndex - first.dayIndex);
}

/** The change covers only the latest series, since scores of two baselines are not comparable. */
function summarizePoints(points: readonly TrendPoint[]): string {
  const first = points.filter(({ startsNewSeries }) => startsNewSeries).at(-1) ?? points[0];
  const last = points.at(-1);
  if (!first || !last) return 'No checks in this period';
  const latest = `${formatCount(points.length, 'check')}, latest ${last.score} on ${formatLocalDate(last.date)}`;
  if (first === last) return latest;
  return `${latest}. The 7-day average went from ${Math.round(first.rollingMean)} to ${Math.round(last.rollingMean)}`;
}

interface TrendChartProps {
  metric: Metric;
  range: DateRange;
  segments: TrendPoint[][];
  scrubbedPoint: TrendPoint | undefined;
  /** Receives undefined when the finger lifts. */
  onScrub: (point: TrendPoint | undefined) => void;
}

/** Dragging across the chart reads a day, and tapping opens it. */
export function TrendChart({ metric, range, segments, scrubbedPoint, onScrub }: TrendChartProps): ReactNode {
  const palette = usePalette();
  const width = useWindowDimensions().width - 2 * (SCREEN_INSET + CARD_INSET);
  const dayCount = countCalendarDays(range.startDate, range.endDate) + 1;
  const layout = useMemo(() => computeChartLayout(segments, dayCount, width), [segments, dayCount, width]);
  const points = useMemo(() => segments.flat(), [segments]);
  const markers = useChartMarkers(range, points);

  const pan = createHorizontalPan((x) => onScrub(findNearestPoint(points, layout, x))).onFinalize(() =>
    onScrub(undefined),
  );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MIN_TOUCH_SIZE / 4)
    .onStart(({ x }) => {
      const point = findNearestPoint(points, layout, x);
      if (point && Math.abs(layout.getX(point.dayIndex) - x) <= MIN_TOUCH_SIZE)
        router.push(`/check/${point.checkId}`);
    });
  const summary = [
    `${METRIC_LABELS[metric]} chart`,
    summarizePoints(points),
    ...markers.map(
      ({ label, dayIndex }) => `${label} on ${formatLocalDate(addCalendarDays(range.startDate, dayIndex))}`,
    ),
  ].join('. ');

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View accessible role="img" aria-label={summary} collapsable={false} style={{ height: CHART_HEIGHT }}>
        <TrendPlot
          layout={layout}
          width={width}
          color={palette.metrics[metric]}
          points={points}
          markerDayIndices={markers.map(({ dayIndex }) => dayIndex)}
          scrubbedPoint={scrubbedPoint}
        />
        <ChartLabels
          layout={layout}
          width={width}
          startDate={range.startDate}
          dayCount={dayCount}
          markers={markers}
        />
      </View>
    </GestureDetector>
  );
}

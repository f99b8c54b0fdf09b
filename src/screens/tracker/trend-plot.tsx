import type { TrendPoint } from '@tonelle/engine/tracker/trend';
import { useId, useMemo, type ReactNode } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { usePalette } from '../../components/ui/theme';
import { CHART_HEIGHT, CHART_MARGIN, type ChartLayout } from './chart-layout';

const PLOT_BOTTOM = CHART_HEIGHT - CHART_MARGIN.bottom;
const MAX_LARGE_DOT_COUNT = 100;

interface TrendPlotProps {
  layout: ChartLayout;
  width: number;
  color: string;
  points: readonly TrendPoint[];
  markerDayIndices: readonly number[];
  scrubbedPoint: TrendPoint | undefined;
}

/** Returns every daily score as one path, since a native view for each would be slow for a year of them. */
function drawDots(points: readonly TrendPoint[], { getX, getY }: ChartLayout): string {
  const radius = points.length > MAX_LARGE_DOT_COUNT ? 1 : 2;
  const halfCircle = `a${radius},${radius} 0 1 0`;
  return points
    .map(
      ({ dayIndex, score }) =>
        `M${getX(dayIndex) - radius},${getY(score)}${halfCircle} ${2 * radius},0${halfCircle} ${-2 * radius},0`,
    )
    .join('');
}

/** The chart's drawing: grid, markers, daily scores and the rolling mean. */
export function TrendPlot({
  layout,
  width,
  color,
  points,
  markerDayIndices,
  scrubbedPoint,
}: TrendPlotProps): ReactNode {
  const palette = usePalette();
  const gradientId = useId();
  const dotsPath = useMemo(() => drawDots(points, layout), [points, layout]);
  const { getX, getY } = layout;
  const markedPoint = scrubbedPoint ?? points.at(-1);
  const drawVerticalLine = (dayIndex: number): string =>
    `M${getX(dayIndex)},${CHART_MARGIN.top - 4}V${PLOT_BOTTOM}`;

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={CHART_MARGIN.top}
          x2={0}
          y2={PLOT_BOTTOM}
        >
          <Stop offset={0} stopColor={color} stopOpacity={0.4} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {layout.scoreTicks.map((score) => (
        <Line
          key={score}
          x1={CHART_MARGIN.left}
          x2={width}
          y1={getY(score)}
          y2={getY(score)}
          stroke={palette.border}
        />
      ))}
      {markerDayIndices.length > 0 && (
        <Path
          d={markerDayIndices.map(drawVerticalLine).join('')}
          stroke={palette.brand}
          strokeWidth={1.2}
          strokeDasharray={[3, 3]}
        />
      )}
      {scrubbedPoint && <Path d={drawVerticalLine(scrubbedPoint.dayIndex)} stroke={color} />}
      {markedPoint && (
        <>
          <Path d={layout.areaPath} fill={`url(#${gradientId})`} />
          <Path d={dotsPath} fill={color} fillOpacity={0.5} />
          <Path
            d={layout.linePath}
            fill="none"
            stroke={color}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            cx={getX(markedPoint.dayIndex)}
            cy={getY(markedPoint.rollingMean)}
            r={5}
            fill={color}
            stroke={palette.card}
            strokeWidth={2}
          />
        </>
      )}
    </Svg>
  );
}

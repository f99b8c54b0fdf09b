import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { usePalette } from '../../components/ui/theme';
import type { CurveLayout } from './curve-layout';

/** The line has a contrast of 3:1 or more on the card of either theme. */
const SUN_COLORS = { line: '#C4793A', peak: '#C9644D', slope: '#D9B25F' };

export function UvCurve({
  layout,
  hasThreshold = false,
}: {
  layout: CurveLayout;
  hasThreshold?: boolean;
}): ReactNode {
  const palette = usePalette();
  const gradientId = `uv-${useId().replace(/\W/g, '')}`;
  const { width, height, linePath, areaPath, thresholdY, marker } = layout;
  return (
    <Svg aria-hidden width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={SUN_COLORS.peak} stopOpacity={0.4} />
          <Stop offset="0.55" stopColor={SUN_COLORS.slope} stopOpacity={0.22} />
          <Stop offset="1" stopColor={SUN_COLORS.slope} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={areaPath} fill={`url(#${gradientId})`} />
      {hasThreshold && (
        <Line
          x1={0}
          x2={width}
          y1={thresholdY}
          y2={thresholdY}
          stroke={palette.outline}
          strokeDasharray={[2, 5]}
        />
      )}
      <Path d={linePath} fill="none" stroke={SUN_COLORS.line} strokeWidth={2.5} strokeLinecap="round" />
      {marker && (
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={5.5}
          fill={SUN_COLORS.line}
          stroke={palette.card}
          strokeWidth={2.5}
        />
      )}
    </Svg>
  );
}

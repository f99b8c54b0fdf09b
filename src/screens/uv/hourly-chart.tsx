import { findPeak } from '@tonelle/engine/uv/hourly-curve';
import { formatUvIndex, PROTECTION_UV_INDEX } from '@tonelle/engine/uv/spf-advice';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/ui/card';
import { Text } from '../../components/ui/text';
import { CARD_INSET, NARROW_SCREEN_WIDTH, SCREEN_INSET, SPACE } from '../../constants/tokens';
import { computeCurveLayout } from './curve-layout';
import { UvCurve } from './uv-curve';
import { formatLocationTime, type ReadingView } from './uv-text';

const CHART_HEIGHT = 156;
const TICK_WIDTH = 52;
const MAX_AXIS_FONT_SCALE = 1.2;

export function HourlyChart({ view }: { view: ReadingView }): ReactNode {
  const { width: windowWidth } = useWindowDimensions();
  const { hourly } = view.reading;
  const layout = computeCurveLayout(
    hourly,
    view.now,
    windowWidth - 2 * (SCREEN_INSET + CARD_INSET),
    CHART_HEIGHT,
  );
  const peak = findPeak(hourly);

  // The ticks are spaced from the peak, so that its hour is always labeled.
  const peakIndex = layout.points.findIndex(({ time }) => time === peak.time);
  const tickInterval = Math.ceil(layout.points.length / (windowWidth < NARROW_SCREEN_WIDTH ? 4.5 : 6));
  const ticks = layout.points.filter((_, index) => (index - peakIndex) % tickInterval === 0);
  const tickTexts = ticks.map(({ time, uv }) => `${formatUvIndex(uv)} at ${formatLocationTime(view, time)}`);

  return (
    <Card accessible role="img" aria-label={`UV index by hour: ${tickTexts.join(', ')}`} style={styles.card}>
      <View>
        <UvCurve layout={layout} hasThreshold />
        <Text
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
          style={[styles.threshold, { bottom: CHART_HEIGHT - layout.thresholdY }]}
        >
          UV {PROTECTION_UV_INDEX}
        </Text>
        <Text
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
          style={styles.peak}
        >
          Peak {formatUvIndex(peak.uv)}
        </Text>
      </View>
      <View style={styles.axis}>
        {ticks.map(({ time, x }) => (
          <Text
            key={time}
            variant="caption"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
            style={[styles.tick, { left: x - TICK_WIDTH / 2 }]}
          >
            {formatLocationTime(view, time)}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingBottom: SPACE.md },
  threshold: { position: 'absolute', left: 0 },
  peak: { position: 'absolute', top: 0, right: 0 },
  axis: { height: 20 },
  tick: { position: 'absolute', width: TICK_WIDTH },
});

import { METRIC_LABELS } from '@tonelle/engine/schemas/labels';
import type { Scores } from '@tonelle/engine/schemas/skin-check';
import type { Metric } from '@tonelle/engine/schemas/vocabulary';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ProgressRing } from '../../components/ui/progress';
import { Text } from '../../components/ui/text';
import { createThemedStyles, usePalette } from '../../components/ui/theme';
import { Touchable } from '../../components/ui/touchable';
import { CARD_SHADOW, RADIUS, SPACE } from '../../constants/tokens';
import { useVisibleMetrics } from '../../state/tracker';

const RING_SIZE = 50;
/** Fits the longest label at the default font scale; with larger text the tiles wrap. */
const MIN_TILE_WIDTH = 63;

export function MetricRing({ metric, score }: { metric: Metric; score: number | undefined }): ReactNode {
  const palette = usePalette();
  return (
    <ProgressRing size={RING_SIZE} fraction={(score ?? 0) / 100} color={palette.metrics[metric]}>
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {score ?? '–'}
      </Text>
    </ProgressRing>
  );
}

interface MetricTilesProps {
  scores: Scores | undefined;
  selectedMetric: Metric;
  onSelect: (metric: Metric) => void;
}

/** One ring for each score that the member may see. Pressing one selects its metric. */
export function MetricTiles({ scores, selectedMetric, onSelect }: MetricTilesProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" aria-label="Score" style={styles.tiles}>
      {useVisibleMetrics().map((metric) => (
        <Touchable
          key={metric}
          role="radio"
          label={`${METRIC_LABELS[metric]}, ${scores?.[metric] ?? 'no score yet'}`}
          aria-checked={metric === selectedMetric}
          onPress={() => onSelect(metric)}
          style={[
            styles.tile,
            { flexBasis: MIN_TILE_WIDTH * fontScale },
            metric === selectedMetric && { borderColor: palette.metrics[metric] },
          ]}
        >
          <MetricRing metric={metric} score={scores?.[metric]} />
          <Text variant="caption" color={metric === selectedMetric ? 'text' : 'secondaryText'} align="center">
            {METRIC_LABELS[metric]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1.5,
    borderColor: palette.card,
    backgroundColor: palette.card,
    boxShadow: CARD_SHADOW,
  },
}));

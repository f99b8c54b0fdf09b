import { formatLocalDate } from '@tonelle/engine/dates/format';
import { METRIC_LABELS } from '@tonelle/engine/schemas/labels';
import type { Metric } from '@tonelle/engine/schemas/vocabulary';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/ui/icon';
import { ProgressRing } from '../../components/ui/progress';
import { Text } from '../../components/ui/text';
import { usePalette } from '../../components/ui/theme';
import { Touchable } from '../../components/ui/touchable';
import { RADIUS } from '../../constants/tokens';
import type { CheckRecord } from '../../state/tracker';
import { MediaImage } from '../shared/media-image';

const RING_SIZE = 68;
const PHOTO_SIZE = 56;

interface CheckThumbnailProps {
  check: CheckRecord;
  metric: Metric;
  onPress: () => void;
}

/** A check's photo inside the ring of one score. */
export function CheckThumbnail({ check, metric, onPress }: CheckThumbnailProps): ReactNode {
  const palette = usePalette();
  const isOk = check.quality === 'ok';
  const score = isOk ? check[metric] : undefined;
  const status = isOk ? `${METRIC_LABELS[metric]} ${score ?? 'not scored'}` : 'not counted';
  return (
    <Touchable
      label={`Check of ${formatLocalDate(check.date)}, ${status}`}
      onPress={onPress}
      style={styles.thumbnail}
    >
      <ProgressRing
        size={RING_SIZE}
        strokeWidth={3}
        fraction={(score ?? 0) / 100}
        color={palette.metrics[metric]}
      >
        <MediaImage mediaKey={check.photoKey} fallbackIcon="person-outline" style={styles.photo} />
      </ProgressRing>
      {isOk ? (
        <Text variant="smallLabel">{score ?? '–'}</Text>
      ) : (
        <Icon name="alert-circle-outline" size={18} color="warning" />
      )}
      <Text variant="caption" color="secondaryText">
        {formatLocalDate(check.date, 'short')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'space-between', gap: 2 },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: RADIUS.pill },
});

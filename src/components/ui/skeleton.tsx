import { useEffect, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADIUS, SPACE } from '../../constants/tokens';
import { Card } from './card';
import { createThemedStyles } from './theme';

const PULSE_DURATION_MS = 900;
/** A shorter block represents a control, and has no text lines. */
const MIN_CARD_HEIGHT = 80;
const MIN_PICTURE_CARD_HEIGHT = 160;

/** A pulsing block in the shape of content that is loading. */
export function SkeletonBlock({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.block, style, animatedStyle]} />;
}

function SkeletonCard({ height }: { height: number }): ReactNode {
  const styles = useStyles();
  if (height < MIN_CARD_HEIGHT) return <SkeletonBlock style={{ height }} />;
  return (
    <Card style={[styles.card, { height }]}>
      {height >= MIN_PICTURE_CARD_HEIGHT && <SkeletonBlock style={styles.picture} />}
      <SkeletonBlock style={styles.title} />
      <SkeletonBlock style={styles.detail} />
    </Card>
  );
}

/** A column of skeleton cards, one for each of `heights`. */
export function SkeletonList({
  label,
  heights = [180, 84, 84, 84],
}: {
  label: string;
  heights?: readonly number[];
}): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.list}>
      {heights.map((height, index) => (
        <SkeletonCard key={index} height={height} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  block: { borderRadius: RADIUS.lg, backgroundColor: palette.input },
  card: { justifyContent: 'center', gap: SPACE.sm },
  picture: { flex: 1, marginBottom: SPACE.sm, borderRadius: RADIUS.md },
  title: { width: '45%', height: 18 },
  detail: { width: '75%', height: 12 },
  list: { gap: SPACE.md },
}));

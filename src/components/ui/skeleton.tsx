import { useEffect, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADIUS, SPACE } from '../../constants/tokens';
import { createThemedStyles } from './theme';

const PULSE_DURATION_MS = 900;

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
        <SkeletonBlock key={index} style={{ height }} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  block: { borderRadius: RADIUS.lg, backgroundColor: palette.input },
  list: { gap: SPACE.md },
}));

import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { MOTION } from '../../constants/tokens';

const RISE_DISTANCE = 16;

interface RevealProps {
  /** The position among siblings that appear one after another. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and raises `children` once, on mount. */
export function Reveal({ index = 0, style, children }: RevealProps): ReactNode {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(
      withDelay(
        index * MOTION.staggerMs,
        withTiming(1, { duration: MOTION.revealMs, easing: Easing.out(Easing.cubic) }),
      ),
    );
  }, [progress, index]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}

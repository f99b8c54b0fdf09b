import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 56;
/** A quick flick counts as the distance that it would cover in this time. */
const MOMENTUM_SECONDS = 0.1;
const DRAG_RATIO = 0.25;

interface SwipeAreaProps {
  /** `direction` is 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe: (direction: 1 | -1) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Follows a horizontal drag and reports it as a swipe. Vertical drags are left to the enclosing scroll view. */
export function SwipeArea({ onSwipe, style, children }: SwipeAreaProps): ReactNode {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      offset.set(withTiming(0));
      const distance = translationX + velocityX * MOMENTUM_SECONDS;
      if (isCompleted && Math.abs(distance) >= MIN_SWIPE_DISTANCE) onSwipe(distance < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View collapsable={false} style={[style, animatedStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

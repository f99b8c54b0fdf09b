import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { playPressHaptic } from './haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const DISABLED_OPACITY = 0.45;
const SPRING = { damping: 20, stiffness: 400, mass: 0.6 };

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a labeled pressable that springs and gives a light haptic. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      onPress={() => {
        playPressHaptic();
        onPress();
      }}
      style={[pressableProps.disabled === true && { opacity: DISABLED_OPACITY }, style, animatedStyle]}
      {...pressableProps}
    />
  );
}

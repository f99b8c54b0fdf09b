import { clampValue } from '@tonelle/engine/math/scalar';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { MOTION, RADIUS } from '../../constants/tokens';
import { createThemedStyles, usePalette } from './theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function useAnimatedFraction(fraction: number): SharedValue<number> {
  const target = clampValue(fraction, 0, 1);
  const animatedFraction = useSharedValue(useReducedMotion() ? target : 0);
  useEffect(() => {
    animatedFraction.set(withTiming(target, { duration: MOTION.drawMs }));
  }, [animatedFraction, target]);
  return animatedFraction;
}

interface ProgressProps {
  /** From 0 to 1. */
  fraction: number;
  /** A six-digit hex color; the default is the brand color. */
  color?: string;
}

interface ProgressRingProps extends ProgressProps {
  size: number;
  strokeWidth?: number;
  /** Centered inside the ring. */
  children?: ReactNode;
}

/** A ring with round caps that draws clockwise from 12 o'clock. The caller states the value in text. */
export function ProgressRing({
  fraction,
  color,
  size,
  strokeWidth = 4,
  children,
}: ProgressRingProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const animatedFraction = useAnimatedFraction(fraction);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    stroke: color ?? palette.brand,
    strokeWidth,
  };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.ringRotation]}>
        <Svg width={size} height={size}>
          <Circle {...circle} strokeOpacity={0.18} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circle}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

/** A horizontal bar. The caller states the value in text. */
export function ProgressBar({ fraction, color, height = 8 }: ProgressProps & { height?: number }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const animatedFraction = useAnimatedFraction(fraction);
  const animatedStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      <Animated.View style={[styles.bar, { backgroundColor: color ?? palette.brand }, animatedStyle]} />
    </View>
  );
}

/** One dash per step, filled up to and including `stepIndex`. */
export function StepProgress({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      style={styles.steps}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.step, index <= stepIndex && styles.reachedStep]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  ring: { alignItems: 'center', justifyContent: 'center' },
  ringRotation: { transform: [{ rotate: '-90deg' }] },
  track: { borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: palette.input },
  bar: { height: '100%', borderRadius: RADIUS.pill },
  steps: { flexDirection: 'row', gap: 5 },
  step: { flex: 1, height: 3, borderRadius: RADIUS.pill, backgroundColor: `${palette.text}26` },
  reachedStep: { backgroundColor: palette.brand },
}));

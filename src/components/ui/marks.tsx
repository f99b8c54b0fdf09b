import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADIUS } from '../../constants/tokens';
import { Icon } from './icon';
import { createThemedStyles } from './theme';

const THUMB_TRAVEL = 20;

/** Shows the state of an enclosing checkbox or radio control. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.check, isChecked && styles.filled]}>
      {isChecked && <Icon name="checkmark" size={16} color="onBrand" />}
    </View>
  );
}

/** Shows the state of an enclosing switch control. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.filled]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  check: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: palette.outline,
  },
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.input,
  },
  filled: { borderColor: palette.brand, backgroundColor: palette.brand },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: palette.outline },
  thumbOn: { backgroundColor: palette.onBrand },
}));

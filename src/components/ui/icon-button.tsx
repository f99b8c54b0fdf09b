import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/tokens';
import { Icon, type IconName } from './icon';
import { createThemedStyles } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'card' | 'brand' | 'plain';
  /** The diameter of the circle; the touch target is never below 44. */
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  size = 40,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} disabled={disabled} style={styles.target}>
      <View style={[styles.circle, styles[variant], { width: size, height: size }]}>
        <Icon
          name={icon}
          size={Math.min(28, Math.round(size / 2))}
          color={variant === 'brand' ? 'onBrand' : 'text'}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  card: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.border },
  brand: { backgroundColor: palette.brand },
  plain: {},
}));

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../constants/tokens';
import { Icon, type IconName } from './icon';
import { Text, type TextColor } from './text';
import { createThemedStyles, usePalette } from './theme';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'text' | 'danger';

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'onBrand',
  secondary: 'brand',
  outline: 'text',
  text: 'brand',
  danger: 'danger',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when that is ambiguous out of context. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isLoading && styles.loading,
        style,
      ]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={palette.buttonGradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant={isCompact ? 'smallLabel' : 'label'} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
    overflow: 'hidden',
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.lg, borderRadius: RADIUS.md },
  loading: { opacity: 0.85 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.brand },
  secondary: { backgroundColor: palette.brandTint, borderWidth: 1, borderColor: `${palette.brand}55` },
  outline: { backgroundColor: palette.card, borderWidth: 1, borderColor: `${palette.text}2E` },
  text: { minHeight: MIN_TOUCH_SIZE },
  danger: { backgroundColor: palette.dangerTint },
}));

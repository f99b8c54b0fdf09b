import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { RADIUS, SCREEN_INSET, SPACE } from '../../constants/tokens';
import { Button } from './button';
import { Icon } from './icon';
import { FontScaleLimit, Text } from './text';
import { AlwaysDark, createThemedStyles } from './theme';

const SHORT_DURATION_MS = 3000;
/** How long a toast with an action or an error stays on screen. */
const LONG_DURATION_MS = 6000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 76;

interface ToastContent {
  message: string;
  isError: boolean;
  action?: { label: string; onPress: () => void };
}

function presentToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: content.isError || content.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

export function showToast(message: string, action?: ToastContent['action']): void {
  presentToast({ message, isError: false, action });
}

export function showErrorToast(message: string): void {
  presentToast({ message, isError: true });
}

function ToastCard({ message, isError, action }: ToastContent): ReactNode {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.toast}>
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={isError ? 'danger' : 'brand'} />
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant="text"
          isCompact
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast stays mounted off screen, where a screen reader would still reach its action.
  message: ({ props, isVisible }: ToastConfigParams<ToastContent>) => isVisible && <ToastCard {...props} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <AlwaysDark>
      <FontScaleLimit>
        <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
      </FontScaleLimit>
    </AlwaysDark>
  );
}

const useStyles = createThemedStyles((palette) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: SCREEN_INSET,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: `${palette.accent}66`,
    backgroundColor: palette.input,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, paddingVertical: SPACE.md },
}));

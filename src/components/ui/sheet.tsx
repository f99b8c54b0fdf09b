import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SCREEN_INSET, SPACE } from '../../constants/tokens';
import { Footer, FOOTER_FADE_HEIGHT } from './footer';
import { IconButton } from './icon-button';
import { ModalPortal } from './modal-portal';
import { Reveal } from './reveal';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { useHardwareBack } from './use-hardware-back';

interface SheetProps {
  title: string;
  isVisible: boolean;
  /** Called by the close button, the backdrop and Android's back button. */
  onDismiss: () => void;
  footer?: ReactNode;
  /** Rendered in a portal: navigation hooks inside it read the root route, and the screen's contexts are absent. */
  children: ReactNode;
}

/** A bottom sheet whose content scrolls and stays above the keyboard. */
export function Sheet({ title, isVisible, onDismiss, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useHardwareBack(isVisible ? onDismiss : null);
  if (!isVisible || !isFocused) return null;
  return (
    <ModalPortal isOpen>
      <KeyboardAvoidingView
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { paddingTop: insets.top + SPACE.xxl }]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <Reveal style={styles.sheet}>
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onDismiss} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: footer ? FOOTER_FADE_HEIGHT : insets.bottom + SPACE.xxl },
            ]}
          >
            {children}
          </ScrollView>
          {footer ? <Footer hasFade>{footer}</Footer> : null}
        </Reveal>
      </KeyboardAvoidingView>
    </ModalPortal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.xxl,
    borderTopRightRadius: RADIUS.xxl,
    backgroundColor: palette.page,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SCREEN_INSET,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  title: { flex: 1 },
  scroll: { flexGrow: 0 },
  content: { gap: SPACE.md, paddingHorizontal: SCREEN_INSET, paddingTop: SPACE.xs },
}));

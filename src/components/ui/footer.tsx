import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_INSET, SPACE } from '../../constants/tokens';
import { FontScaleLimit } from './text';
import { usePalette } from './theme';

export const FOOTER_FADE_HEIGHT = SPACE.lg;

interface FooterProps {
  /** Fades out the content that scrolls behind the footer's top edge. */
  hasFade: boolean;
  children: ReactNode;
}

/** The fixed actions at the bottom of a `Screen` or a `Sheet`. */
export function Footer({ hasFade, children }: FooterProps): ReactNode {
  const { page } = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + SPACE.md }]}>
      {hasFade && <LinearGradient colors={[`${page}00`, page]} style={styles.fade} />}
      <FontScaleLimit>{children}</FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.sm, paddingHorizontal: SCREEN_INSET, paddingTop: SPACE.md },
  fade: {
    position: 'absolute',
    top: -FOOTER_FADE_HEIGHT,
    right: 0,
    left: 0,
    height: FOOTER_FADE_HEIGHT,
    pointerEvents: 'none',
  },
});

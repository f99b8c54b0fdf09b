import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_INSET, SPACE } from '../../constants/tokens';
import { Footer } from './footer';
import { renderRefreshControl, type Refresh } from './refresh-control';
import { createThemedStyles, useIsDark, usePalette } from './theme';
import { useFocusedInputScroll } from './use-focused-input-scroll';

interface ScreenProps {
  /** Stays above the content while that scrolls. */
  header?: ReactNode;
  /** Scrolls with the content, edge to edge. */
  hero?: ReactNode;
  /** Fills the area behind the status bar; with a hero, the color of its top edge. */
  statusBar?: { backgroundColor: string; style: 'light' | 'dark' };
  /** Drawn behind everything, edge to edge. */
  backdrop?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when no content scrolls behind `footer`. */
  hasFooterFade?: boolean;
  /** False when `children` scroll themselves or fill the screen. They then get no padding. */
  isScrollable?: boolean;
  /** True on a tab, whose bar covers the bottom inset. */
  isTab?: boolean;
  refresh?: Refresh;
  scrollRef?: RefObject<ScrollView | null>;
  /** A new value remounts the content, scrolled to the top. */
  scrollKey?: string | number;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Owns the safe areas, the status bar, keyboard avoidance and scrolling of a screen. */
export function Screen({
  header,
  hero,
  statusBar,
  backdrop,
  footer,
  hasFooterFade = true,
  isScrollable = true,
  isTab = false,
  refresh,
  scrollRef,
  scrollKey,
  contentStyle,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const isDark = useIsDark();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const hasFooter = Boolean(footer);
  const defaultScrollRef = useRef<ScrollView>(null);
  const scrollViewRef = scrollRef ?? defaultScrollRef;
  useFocusedInputScroll(scrollViewRef);

  return (
    <View style={styles.page}>
      {isFocused && <StatusBar style={statusBar?.style ?? (isDark ? 'light' : 'dark')} />}
      {backdrop}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={hasFooter ? -bottomInset : 0}
        style={styles.fill}
      >
        <View style={{ height: insets.top, backgroundColor: statusBar?.backgroundColor }} />
        {header}
        {isScrollable ? (
          <ScrollView
            key={scrollKey}
            ref={scrollViewRef}
            style={styles.fill}
            contentContainerStyle={[styles.scrollContent, !hasFooter && { paddingBottom: bottomInset }]}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            refreshControl={refresh && renderRefreshControl(refresh, palette)}
          >
            {hero}
            <View style={[styles.content, contentStyle]}>{children}</View>
          </ScrollView>
        ) : (
          <View style={[styles.fill, !hasFooter && { marginBottom: bottomInset }, contentStyle]}>
            {children}
          </View>
        )}
        {hasFooter && <Footer hasFade={hasFooterFade}>{footer}</Footer>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACE.md,
    paddingHorizontal: SCREEN_INSET,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xxl,
  },
}));

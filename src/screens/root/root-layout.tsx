import { CormorantGaramond_600SemiBold } from '@expo-google-fonts/cormorant-garamond/600SemiBold';
import { CormorantGaramond_600SemiBold_Italic } from '@expo-google-fonts/cormorant-garamond/600SemiBold_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import ioniconsAssetId from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { useFonts } from 'expo-font';
import { router, Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { Icon, type IconName } from '../../components/ui/icon';
import { ModalHost } from '../../components/ui/modal-portal';
import { DARK_THEME, LIGHT_THEME } from '../../components/ui/theme';
import { showErrorToast, ToastHost } from '../../components/ui/toast';
import { FONTS } from '../../constants/typography';
import { useNotificationTaps } from '../../state/reminders';
import { ServicesProvider } from '../../state/services-provider';
import { useThemeMode } from '../../state/theme-mode';
import { RouteGuard } from './route-guard';

const FONT_SOURCES = {
  // package.json excludes the icon package from autolinking, which would embed a second copy of this font.
  Ionicons: ioniconsAssetId,
  [FONTS.serif]: CormorantGaramond_600SemiBold,
  [FONTS.serifItalic]: CormorantGaramond_600SemiBold_Italic,
  [FONTS.sans]: Inter_400Regular,
  [FONTS.sansBold]: Inter_600SemiBold,
};

const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: IconName; size: number; color?: string }): ReactNode => (
    <Icon name={name} size={size} tint={color} />
  ),
};

/** Today is already at the bottom of the stack; navigating to it would add a second set of tabs. */
function openReminderPath(path: string): void {
  if (path === '/' && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <ServicesProvider reportProblem={showErrorToast}>
        {(areFontsLoaded || fontError) && <ThemedStack />}
      </ServicesProvider>
    </GestureHandlerRootView>
  );
}

function ThemedStack(): ReactNode {
  const systemScheme = useColorScheme();
  const { themeMode } = useThemeMode();
  const theme = (themeMode === 'system' ? systemScheme : themeMode) === 'dark' ? DARK_THEME : LIGHT_THEME;
  const { background } = theme.colors;
  const [requestedPath, setRequestedPath] = useState<string | null>(null);

  useNotificationTaps(openReminderPath);
  useEffect(() => hideSplashScreen(), []);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <ModalHost>
        <Stack
          screenOptions={{
            headerShown: false,
            // Since iOS 26 a swipe anywhere goes back by default, which conflicts with sliders and the crop editor.
            fullScreenGestureEnabled: false,
            contentStyle: { backgroundColor: background },
          }}
          screenLayout={({ route, children }) => (
            <RouteGuard
              routeName={route.name}
              requestedPath={requestedPath}
              onRequestedPathChange={setRequestedPath}
            >
              {children}
            </RouteGuard>
          )}
        />
      </ModalHost>
      <ToastHost />
    </PaperProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

import { router, type ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { EmptyState } from '../../components/ui/empty-state';
import { Screen } from '../../components/ui/screen';
import { DARK_THEME, LIGHT_THEME } from '../../components/ui/theme';

/** Replaces the whole app after a render error. Recovery reloads the services from storage and opens Today. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  useEffect(() => hideSplashScreen(), []);

  async function restartApp(): Promise<void> {
    await retry();
    router.replace('/');
  }

  return (
    <ThemeProvider theme={theme}>
      <Screen>
        <EmptyState
          icon="refresh-outline"
          title="Something went wrong"
          message="Your routine, photos and results are safe. Reopen Tonelle to carry on."
          action={{ label: 'Reopen Tonelle', onPress: () => void restartApp() }}
        />
      </Screen>
    </ThemeProvider>
  );
}

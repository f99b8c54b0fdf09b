import { DARK_PALETTE } from '@tonelle/engine/design/palette';
import type { SocialProvider } from '@tonelle/engine/schemas/api';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SilkBackdrop } from '../../components/silk-backdrop';
import { AppleButton } from '../../components/ui/apple-button';
import { Button } from '../../components/ui/button';
import { NavigationHeader } from '../../components/ui/headers';
import { useHasLargeText } from '../../components/ui/large-text';
import { Reveal } from '../../components/ui/reveal';
import { Screen } from '../../components/ui/screen';
import { Emphasis, Text } from '../../components/ui/text';
import { AlwaysDark } from '../../components/ui/theme';
import { showErrorToast } from '../../components/ui/toast';
import { NARROW_SCREEN_WIDTH, SPACE } from '../../constants/tokens';
import { useSession } from '../../state/session';
import { useSignIn } from '../../state/sign-in';

export function WelcomeScreen(): ReactNode {
  const { width } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const { isExpired } = useSession();
  const { socialProviders, signInWithProvider } = useSignIn();
  const [pendingProvider, setPendingProvider] = useState<SocialProvider | null>(null);

  async function startSocialSignIn(provider: SocialProvider): Promise<void> {
    if (pendingProvider !== null) return;
    setPendingProvider(provider);
    const errorMessage = await signInWithProvider(provider);
    setPendingProvider(null);
    if (errorMessage !== null) showErrorToast(errorMessage);
  }

  return (
    <AlwaysDark>
      <Screen
        backdrop={<SilkBackdrop isProminent={!hasLargeText} />}
        header={isExpired && <NavigationHeader />}
        contentStyle={styles.content}
      >
        <Reveal style={styles.introduction}>
          <Text variant="overline" style={styles.wordmark}>
            Tonelle
          </Text>
          <Text role="heading" variant={width < NARROW_SCREEN_WIDTH ? 'title' : 'display'}>
            Beauty that{'\n'}starts with <Emphasis>your</Emphasis> own face.
          </Text>
          <Text color="secondaryText">One scan finds your colors, your shape and what your skin needs.</Text>
        </Reveal>
        <Reveal index={2} style={styles.actions}>
          <Button label="Continue with email" icon="mail-outline" onPress={() => router.push('/sign-in')} />
          {socialProviders.includes('apple') && (
            <AppleButton onPress={() => void startSocialSignIn('apple')} />
          )}
          {socialProviders.includes('google') && (
            <Button
              label="Continue with Google"
              icon="logo-google"
              variant="outline"
              isLoading={pendingProvider === 'google'}
              onPress={() => void startSocialSignIn('google')}
            />
          )}
        </Reveal>
      </Screen>
    </AlwaysDark>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'flex-end', gap: SPACE.xxl, paddingHorizontal: 28, paddingBottom: SPACE.lg },
  introduction: { gap: SPACE.sm },
  wordmark: { fontSize: 13, letterSpacing: 7, color: DARK_PALETTE.text },
  actions: { gap: 10 },
});

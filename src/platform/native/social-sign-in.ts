import type { SocialProvider, SocialRequest } from '@tonelle/engine/schemas/api';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { SocialSignIn } from '../adapters';

const GOOGLE_DISCOVERY = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
/** Google accepts the application id as the custom scheme; app.json registers it. */
const GOOGLE_REDIRECT_URI = 'app.tonelle.mobile:/oauthredirect';

async function requestAppleIdentity(nonce: string): Promise<SocialRequest | null> {
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce,
    });
    if (identityToken === null || authorizationCode === null) {
      throw new Error('Apple credential has no identityToken or authorizationCode');
    }
    return { provider: 'apple', identityToken, authorizationCode, nonce };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function requestGoogleIdentity(clientId: string, nonce: string): Promise<SocialRequest | null> {
  const request = new AuthRequest({
    clientId,
    redirectUri: GOOGLE_REDIRECT_URI,
    scopes: ['openid', 'email'],
    usePKCE: true,
    extraParams: { nonce, prompt: 'select_account' },
  });
  const result = await request.promptAsync(GOOGLE_DISCOVERY);
  if (result.type === 'error')
    throw new Error(`Google authorization failed: ${result.error?.code ?? 'unknown'}`);
  if (result.type !== 'success') return null;

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri: GOOGLE_REDIRECT_URI,
      code: result.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    GOOGLE_DISCOVERY,
  );
  if (!idToken) throw new Error('Google token response has no id_token');
  return { provider: 'google', identityToken: idToken, nonce };
}

export function createNativeSocialSignIn(): SocialSignIn {
  const googleClientId =
    (Platform.OS === 'ios'
      ? process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
      : process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID) ?? '';
  const providers: SocialProvider[] = [];
  if (Platform.OS === 'ios' && process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true') providers.push('apple');
  if (googleClientId !== '') providers.push('google');

  return {
    providers,
    requestIdentity: (provider) => {
      const nonce = randomUUID();
      return provider === 'apple'
        ? requestAppleIdentity(nonce)
        : requestGoogleIdentity(googleClientId, nonce);
    },
  };
}

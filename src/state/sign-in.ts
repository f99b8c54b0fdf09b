import { sessionSchema, type SocialProvider } from '@tonelle/engine/schemas/api';
import { millisecondsInMinute } from 'date-fns/constants';
import { ApiClient, type ApiFailure } from '../services/api/api-client';
import { useAdapters, useAppServices } from './contexts';

const SIGN_IN_FAILED_MESSAGE = 'We couldn’t sign you in. Please try again.';

const MESSAGES_BY_CODE: Partial<Record<string, string>> = {
  invalid_code: 'That code isn’t right. Check the latest email and try again.',
  expired_code: 'That code has expired. Send a new one and try again.',
};

function describeFailure(failure: ApiFailure): string {
  if (failure.kind === 'unreachable') return 'We can’t reach Tonelle. Check your connection and try again.';
  if (failure.kind !== 'retryable') return MESSAGES_BY_CODE[failure.code] ?? SIGN_IN_FAILED_MESSAGE;
  if (failure.status !== 429) return 'Something went wrong on our side. Please try again in a moment.';
  const waitMinutes = Math.ceil(failure.retryAfterMs / millisecondsInMinute);
  return `Too many tries. Please wait ${waitMinutes > 1 ? `${waitMinutes} minutes` : 'a minute'} and try again.`;
}

/** Each action resolves with a message for the member, or with null when it succeeded or was canceled. */
interface SignInActions {
  socialProviders: readonly SocialProvider[];
  requestCode: (email: string) => Promise<string | null>;
  verifyCode: (email: string, code: string) => Promise<string | null>;
  signInWithProvider: (provider: SocialProvider) => Promise<string | null>;
}

export function useSignIn(): SignInActions {
  const adapters = useAdapters();
  const { session } = useAppServices();
  const api = new ApiClient(adapters);

  async function createSession(path: string, credentials: object): Promise<string | null> {
    const body = { ...credentials, previousAccount: session.account.get() ?? undefined };
    const result = await api.requestJson('POST', path, sessionSchema, { body });
    if (!result.ok) return describeFailure(result.failure);
    await session.signIn(result.data);
    return null;
  }

  return {
    socialProviders: adapters.socialSignIn.providers,
    requestCode: async (email) => {
      const result = await api.request('POST', '/auth/code', () => null, { body: { email } });
      return result.ok ? null : describeFailure(result.failure);
    },
    verifyCode: (email, code) =>
      createSession('/auth/verify', { email, code }).catch(() => SIGN_IN_FAILED_MESSAGE),
    signInWithProvider: (provider) =>
      adapters.socialSignIn
        .requestIdentity(provider)
        .then((identity) => identity && createSession('/auth/social', identity))
        .catch(() => SIGN_IN_FAILED_MESSAGE),
  };
}

import { router } from 'expo-router';

/** Replaces a retry while the session is expired, since no request can succeed then. */
export const SIGN_IN_ACTION = { label: 'Sign in again', onPress: (): void => router.push('/welcome') };

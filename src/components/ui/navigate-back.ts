import { router } from 'expo-router';

/** Leaves the current screen. A screen opened by a deep link has nothing below it, so Today replaces it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

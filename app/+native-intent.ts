/** Google's sign-in redirect is read by expo-auth-session; returning null keeps the router from opening it. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes('/oauthredirect') ? null : path;
}

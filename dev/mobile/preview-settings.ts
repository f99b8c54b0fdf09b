/** The localStorage key that overrides EXPO_PUBLIC_API_URL, so that one build serves every test server. */
export const API_URL_KEY = 'preview/api-url';

export function getPermissionKey(name: string): string {
  return `preview/permission/${name}`;
}

export function getSecretKey(key: string): string {
  return `preview/secret/${key}`;
}

/** The first segment of every key and path. A later format gets a new prefix and migrates from this one. */
export const FORMAT_PREFIX = 'v1';

export const ACCOUNT_KEY = `${FORMAT_PREFIX}/account`;
export const THEME_KEY = `${FORMAT_PREFIX}/theme`;

/** Keyed by account, so that one member's request in flight can never carry another's token. */
export function getTokenKey(userId: string): string {
  return `session-token.${userId}`;
}

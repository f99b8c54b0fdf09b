import { z } from 'zod';
import type { Adapters } from '../platform/adapters';
import { SessionManager } from './session-manager';
import { THEME_KEY } from './storage/device-keys';
import { loadPersistedValue, type PersistedValue } from './storage/persisted-value';

const themeModeSchema = z.enum(['system', 'light', 'dark']);
export type ThemeMode = z.infer<typeof themeModeSchema>;

/** The services that exist whether or not a member is signed in. */
export interface AppServices {
  session: SessionManager;
  themeMode: PersistedValue<ThemeMode>;
}

export async function loadAppServices(
  adapters: Adapters,
  reportProblem: (message: string) => void,
): Promise<AppServices> {
  const [session, themeMode] = await Promise.all([
    SessionManager.load(adapters, reportProblem),
    loadPersistedValue(adapters.keyValueStore, THEME_KEY, themeModeSchema, 'system'),
  ]);
  return { session, themeMode };
}

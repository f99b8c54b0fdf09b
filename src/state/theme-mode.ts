import { useStore } from 'zustand';
import type { ThemeMode } from '../services/app-services';
import { useAppServices } from './contexts';

/** The theme belongs to the phone, not to the account, so it survives signing out. */
export function useThemeMode(): { themeMode: ThemeMode; setThemeMode: (mode: ThemeMode) => Promise<void> } {
  const { themeMode } = useAppServices();
  return { themeMode: useStore(themeMode.store, ({ value }) => value), setThemeMode: themeMode.set };
}

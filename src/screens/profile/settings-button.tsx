import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/ui/icon-button';

export function SettingsButton(): ReactNode {
  return <IconButton icon="settings-outline" label="Settings" onPress={() => router.push('/settings')} />;
}

import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { PermissionStatus } from '../platform/permission';
import { useAdapters } from './contexts';

export type PermissionName = 'camera' | 'location' | 'notifications';

export interface PermissionState {
  /** Null until the system has answered. */
  status: PermissionStatus | null;
  /** Shows the system prompt, or opens system settings when the status is `blocked`. */
  requestPermission: () => Promise<PermissionStatus>;
}

/** Tracks a permission, and reads it again when the screen gains focus or the app returns from system settings. */
export function usePermission(name: PermissionName): PermissionState {
  const adapters = useAdapters();
  const permission = name === 'camera' ? adapters.cameraPermission : adapters[name].permission;
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useFocusEffect(
    useCallback(() => {
      const readStatus = (): void => void permission.getStatus().then(setStatus);
      readStatus();
      return adapters.subscribeToForeground(readStatus);
    }, [adapters, permission]),
  );

  async function requestPermission(): Promise<PermissionStatus> {
    if (status === 'blocked') {
      await adapters.openSystemSettings();
      return status;
    }
    const nextStatus = await permission.request();
    setStatus(nextStatus);
    return nextStatus;
  }

  return { status, requestPermission };
}

import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import type { City } from '@tonelle/engine/schemas/profile';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import type { UvFailure, UvState } from '../services/uv/uv-service';
import { useMemberServices } from './contexts';
import { usePreferences } from './member';
import { usePermission } from './permissions';
import { useRecordWriter } from './records';
import { useReminderSettings } from './reminders';

export type { UvFailure };

interface UvAccess extends UvState {
  isRefreshing: boolean;
  onRefresh: () => void;
  recordApplication: () => void;
}

/** Returns the UV state, and refreshes it whenever the screen gains focus. */
export function useUv(): UvAccess {
  const { uv } = useMemberServices();
  const [isRefreshing, setIsRefreshing] = useState(false);
  useFocusEffect(useCallback(() => void uv.refresh(), [uv]));

  async function refreshReading(): Promise<void> {
    setIsRefreshing(true);
    await uv.refresh();
    setIsRefreshing(false);
  }

  return {
    ...useStore(uv.store),
    isRefreshing,
    onRefresh: () => void refreshReading(),
    recordApplication: () => void uv.recordApplication(),
  };
}

interface UvLocation {
  /** True when only system settings can grant the location permission. */
  isLocationBlocked: boolean;
  selectCity: (city: City) => Promise<void>;
  /** Asks for the permission, or opens system settings, and resolves with whether it is granted. */
  selectDevicePosition: () => Promise<boolean>;
}

export function useUvLocation(): UvLocation {
  const { uv } = useMemberServices();
  const preferences = usePreferences();
  const { saveRecord } = useRecordWriter();
  const { status, requestPermission } = usePermission('location');

  const saveCity = (city: City | null): Promise<void> =>
    saveRecord('preferences', SINGLETON_ID, { ...preferences, city });

  async function selectDevicePosition(): Promise<boolean> {
    if ((await requestPermission()) !== 'granted') return false;
    if (preferences.city === null) void uv.refresh();
    else await saveCity(null);
    return true;
  }

  return { isLocationBlocked: status === 'blocked', selectCity: saveCity, selectDevicePosition };
}

export function useReapplyReminder(): { isEnabled: boolean; setEnabled: (enabled: boolean) => void } {
  const { settings, updateReminder } = useReminderSettings();
  return {
    isEnabled: settings.uv_reapply.enabled,
    setEnabled: (enabled) => updateReminder('uv_reapply', { enabled }),
  };
}

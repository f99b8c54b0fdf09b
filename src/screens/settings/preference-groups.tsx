import { formatLocalDate } from '@tonelle/engine/dates/format';
import { getNextRescanDate } from '@tonelle/engine/members/traits';
import { MAX_RESCAN_WEEKS, MIN_RESCAN_WEEKS } from '@tonelle/engine/schemas/profile';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListGroup, ListRow } from '../../components/ui/list';
import { useSettingsWriter } from '../../state/account';
import { useDownloadEntries } from '../../state/downloads';
import { usePreferences, useProfile, useTraits } from '../../state/member';
import { usePermission } from '../../state/permissions';
import { useReminderSettings } from '../../state/reminders';
import { useThemeMode } from '../../state/theme-mode';
import { OptionRow } from './option-row';

const RESCAN_OPTIONS = Array.from({ length: MAX_RESCAN_WEEKS - MIN_RESCAN_WEEKS + 1 }, (_, index) => {
  const weekCount = String(MIN_RESCAN_WEEKS + index);
  return { value: weekCount, label: weekCount };
});
const THEME_OPTIONS = [
  { value: 'system', label: 'Auto', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
] as const;
const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;
const TIME_FORMAT_OPTIONS = [
  { value: '12h', label: '12-hour' },
  { value: '24h', label: '24-hour' },
] as const;

export function DailyCareGroup(): ReactNode {
  const { rescanWeeks } = useProfile();
  const { city } = usePreferences();
  const traits = useTraits();
  const { updateProfile } = useSettingsWriter();
  const hasDevicePosition = usePermission('location').status === 'granted';
  const reminderCount = Object.values(useReminderSettings().settings).filter(({ enabled }) => enabled).length;
  const downloadCount = useDownloadEntries().length;
  return (
    <ListGroup title="Daily care">
      <ListRow
        icon="notifications-outline"
        title="Reminders"
        value={reminderCount > 0 ? `${reminderCount} on` : 'Off'}
        onPress={() => router.push('/settings/reminders')}
      />
      <ListRow
        icon="location-outline"
        title="City for UV"
        value={city?.name ?? (hasDevicePosition ? 'My location' : 'Not set')}
        onPress={() => router.push('/uv/city')}
      />
      <ListRow
        icon="download-outline"
        title="Downloads"
        value={downloadCount > 0 ? String(downloadCount) : 'None'}
        onPress={() => router.push('/downloads')}
      />
      <OptionRow
        icon="scan-outline"
        label="Weeks between scans"
        detail={
          traits
            ? `Next scan: ${formatLocalDate(getNextRescanDate(traits.scanDate, rescanWeeks))}`
            : undefined
        }
        options={RESCAN_OPTIONS}
        value={String(rescanWeeks)}
        onChange={(weekCount) => updateProfile({ rescanWeeks: Number(weekCount) })}
      />
    </ListGroup>
  );
}

export function DisplayGroup(): ReactNode {
  const preferences = usePreferences();
  const { updatePreferences } = useSettingsWriter();
  const { themeMode, setThemeMode } = useThemeMode();
  return (
    <ListGroup title="Display">
      <OptionRow
        icon="contrast-outline"
        label="Theme"
        options={THEME_OPTIONS}
        value={themeMode}
        onChange={(mode) => void setThemeMode(mode)}
      />
      <OptionRow
        icon="resize-outline"
        label="Units"
        detail="For amounts and distances"
        options={UNIT_OPTIONS}
        value={preferences.units}
        onChange={(units) => updatePreferences({ units })}
      />
      <OptionRow
        icon="time-outline"
        label="Clock"
        options={TIME_FORMAT_OPTIONS}
        value={preferences.timeFormat}
        onChange={(timeFormat) => updatePreferences({ timeFormat })}
      />
    </ListGroup>
  );
}

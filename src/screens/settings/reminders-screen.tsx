import { combineDateAndTime } from '@tonelle/engine/dates/clock-time';
import { formatTime } from '@tonelle/engine/dates/format';
import type { ReminderId } from '@tonelle/engine/schemas/profile';
import type { ReactNode } from 'react';
import { DateTimeRow } from '../../components/ui/date-time-row';
import { NavigationHeader, PageTitle } from '../../components/ui/headers';
import type { IconName } from '../../components/ui/icon';
import { ListGroup, SwitchRow } from '../../components/ui/list';
import { Notice } from '../../components/ui/notice';
import { Screen } from '../../components/ui/screen';
import { usePreferences } from '../../state/member';
import { useNotificationPermission, useReminderSettings } from '../../state/reminders';

/** The time picker needs a date; no time zone changed its clocks on this one. */
const PICKER_DATE = '2020-01-01';

const REMINDER_ROWS: readonly {
  id: ReminderId;
  icon: IconName;
  title: string;
  detail?: string;
  timeLabel: string | null;
}[] = [
  { id: 'routine_am', icon: 'sunny-outline', title: 'Morning routine', timeLabel: 'Morning time' },
  { id: 'routine_pm', icon: 'moon-outline', title: 'Evening routine', timeLabel: 'Evening time' },
  {
    id: 'skin_check',
    icon: 'camera-outline',
    title: 'Skin check',
    detail: 'Best before your routine',
    timeLabel: 'Check time',
  },
  {
    id: 'uv_reapply',
    icon: 'umbrella-outline',
    title: 'Reapply sunscreen',
    detail: 'Every 2 hours from UV 3',
    timeLabel: null,
  },
  {
    id: 'tip',
    icon: 'bulb-outline',
    title: 'Daily tip',
    detail: 'With a tutorial to try',
    timeLabel: 'Tip time',
  },
  {
    id: 'rescan',
    icon: 'scan-outline',
    title: 'Rescan',
    detail: 'When your next scan is due',
    timeLabel: 'Rescan time',
  },
];

export function RemindersScreen(): ReactNode {
  const { settings, updateReminder } = useReminderSettings();
  const { timeFormat } = usePreferences();
  const { status, requestPermission } = useNotificationPermission();
  return (
    <Screen header={<NavigationHeader />}>
      <PageTitle title="Reminders" />
      {status !== null && status !== 'granted' && (
        <Notice
          tone="warning"
          icon="notifications-off-outline"
          title="Notifications are off"
          message="Reminders show at the top of Today instead."
          action={{
            label: status === 'blocked' ? 'Open settings' : 'Turn on notifications',
            onPress: () => void requestPermission(),
          }}
        />
      )}
      {REMINDER_ROWS.map(({ id, timeLabel, ...row }) => (
        <ListGroup key={id}>
          <SwitchRow
            {...row}
            isOn={settings[id].enabled}
            onChange={(enabled) => updateReminder(id, { enabled })}
          />
          {settings[id].enabled && timeLabel !== null && (
            <DateTimeRow
              mode="time"
              icon="time-outline"
              label={timeLabel}
              is24Hour={timeFormat === '24h'}
              value={combineDateAndTime(PICKER_DATE, settings[id].time)}
              onChange={(time) => updateReminder(id, { time: formatTime(time, '24h') })}
            />
          )}
        </ListGroup>
      ))}
    </Screen>
  );
}

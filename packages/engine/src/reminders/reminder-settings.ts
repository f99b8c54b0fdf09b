import { addClockHours, type ClockTime } from '../dates/clock-time';
import type { MemberRecord } from '../schemas/collections';
import type { Reminder, ReminderId } from '../schemas/profile';

export type ReminderSettings = Record<ReminderId, Reminder>;

/** A stored row is authoritative. Without one, the time is an offset from the profile's `reminderTime`. */
export function resolveReminderSettings(
  records: readonly MemberRecord<'reminders'>[],
  reminderTime: ClockTime,
): ReminderSettings {
  function resolveReminder(
    id: ReminderId,
    type: Reminder['type'],
    defaults: { offsetHours: number; enabled: boolean },
  ): Reminder {
    const record = records.find((candidate) => candidate.id === id);
    return {
      type,
      time: record?.time ?? addClockHours(reminderTime, defaults.offsetHours),
      enabled: record?.enabled ?? defaults.enabled,
    };
  }
  return {
    routine_am: resolveReminder('routine_am', 'routine', { offsetHours: 0, enabled: true }),
    routine_pm: resolveReminder('routine_pm', 'routine', { offsetHours: 13, enabled: true }),
    skin_check: resolveReminder('skin_check', 'skin_check', { offsetHours: 0, enabled: false }),
    uv_reapply: resolveReminder('uv_reapply', 'uv_reapply', { offsetHours: 0, enabled: false }),
    rescan: resolveReminder('rescan', 'rescan', { offsetHours: 2, enabled: true }),
    tip: resolveReminder('tip', 'tip', { offsetHours: 10, enabled: true }),
  };
}

import { listDueReminders, type DueReminder } from '@tonelle/engine/reminders/due-reminders';
import { resolveReminderSettings, type ReminderSettings } from '@tonelle/engine/reminders/reminder-settings';
import type { Reminder, ReminderId } from '@tonelle/engine/schemas/profile';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useCurrentMinute, useToday } from './clock';
import { useAdapters, useMemberServices } from './contexts';
import { useProfile } from './member';
import { usePermission, type PermissionState } from './permissions';
import { useRecords, useRecordWriter } from './records';

export function useReminderSettings(): {
  settings: ReminderSettings;
  updateReminder: (id: ReminderId, changes: Partial<Reminder>) => void;
} {
  const { saveRecord } = useRecordWriter();
  const settings = resolveReminderSettings(useRecords('reminders'), useProfile().reminderTime);
  return {
    settings,
    updateReminder: (id, changes) => void saveRecord('reminders', id, { ...settings[id], ...changes }),
  };
}

/** Tracks the notification permission, and plans again when it or the date changes. */
export function useNotificationPermission(): PermissionState {
  const { reminders } = useMemberServices();
  const permission = usePermission('notifications');
  const today = useToday();
  useEffect(() => void reminders.refresh(), [reminders, permission.status, today]);
  return permission;
}

/** Returns the reminders to show in the app: none while the system shows them as notifications. */
export function useDueReminders(): {
  dueReminders: DueReminder[];
  dismissReminder: (reminder: DueReminder) => void;
} {
  const { reminders } = useMemberServices();
  const { status } = useNotificationPermission();
  const plan = useStore(reminders.store, (state) => state.plan);
  const dismissedIds = useStore(reminders.dismissals.store, ({ value }) => value);
  const now = useCurrentMinute();
  const candidates = status === null || status === 'granted' ? [] : listDueReminders(plan, now);
  return {
    dueReminders: candidates.filter(({ occurrenceId }) => !dismissedIds.includes(occurrenceId)),
    dismissReminder: ({ occurrenceId }) => void reminders.dismissOccurrence(occurrenceId),
  };
}

/** `openPath` must keep its identity between renders. */
export function useNotificationTaps(openPath: (path: string) => void): void {
  const { notifications } = useAdapters();
  useEffect(() => notifications.subscribeToTaps(openPath), [notifications, openPath]);
}

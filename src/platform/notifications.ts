import type { PlannedReminder } from '@tonelle/engine/reminders/plan-reminders';
import type { Permission } from './permission';

export interface Notifications {
  permission: Permission;
  /** Makes `reminders` the only scheduled notifications. When calls overlap, the last one wins. */
  replaceScheduled: (reminders: readonly PlannedReminder[]) => Promise<void>;
  /** Reports the `path` of each tapped notification, including one that launched the app. */
  subscribeToTaps: (listener: (path: string) => void) => () => void;
}

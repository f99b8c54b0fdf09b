import type { Notifications } from '../../../src/platform/notifications';
import { createStoredPermission } from './stored-permission';

/** Shows no notification: it logs the schedule to the browser console. */
export function createBrowserNotifications(): Notifications {
  return {
    permission: createStoredPermission('notifications'),
    replaceScheduled: (reminders) => {
      console.info('Scheduled notifications:', reminders);
      return Promise.resolve();
    },
    subscribeToTaps: () => () => undefined,
  };
}

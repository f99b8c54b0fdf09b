import type { Notifications } from '../../../src/platform/notifications';
import { createStoredPermission } from './stored-permission';

export function createBrowserNotifications(): Notifications {
  return { permission: createStoredPermission('notifications') };
}

import type { Notifications } from '../../src/platform/notifications';
import { MemoryPermission } from './memory-permission';

export class MemoryNotifications implements Notifications {
  readonly permission = new MemoryPermission();
}

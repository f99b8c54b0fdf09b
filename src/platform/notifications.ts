import type { Permission } from './permission';

export interface Notifications {
  permission: Permission;
}

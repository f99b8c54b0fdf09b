import { z } from 'zod';
import type { Permission, PermissionStatus } from '../../../src/platform/permission';
import { getPermissionKey } from '../preview-settings';

const statusSchema = z.enum(['undetermined', 'granted', 'denied', 'blocked']).catch('undetermined');

/** A permission kept in localStorage. A request grants it unless it is already `denied` or `blocked`. */
export function createStoredPermission(name: string): Permission {
  const key = getPermissionKey(name);
  const getStatus = (): Promise<PermissionStatus> =>
    Promise.resolve(statusSchema.parse(localStorage.getItem(key)));
  return {
    getStatus,
    request: async () => {
      if ((await getStatus()) === 'undetermined') localStorage.setItem(key, 'granted');
      return getStatus();
    },
  };
}

/** Returns `permission` unless localStorage blocks it. A browser never reports a final denial itself. */
export function createBlockablePermission(name: string, permission: Permission): Permission {
  const isBlocked = localStorage.getItem(getPermissionKey(name)) === 'blocked';
  return isBlocked ? createStoredPermission(name) : permission;
}

/**
 * After `denied` the system asks again; after `blocked` only system settings can grant it.
 * Android 13 and later report notifications as `denied` even before the first request.
 */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Permission {
  getStatus: () => Promise<PermissionStatus>;
  request: () => Promise<PermissionStatus>;
}

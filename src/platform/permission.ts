/** After `denied` the system asks again; after `blocked` only system settings can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Permission {
  getStatus: () => Promise<PermissionStatus>;
  request: () => Promise<PermissionStatus>;
}

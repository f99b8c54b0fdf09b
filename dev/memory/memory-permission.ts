import type { Permission, PermissionStatus } from '../../src/platform/permission';

/** A request grants an `undetermined` permission, and leaves any other status as it is. */
export class MemoryPermission implements Permission {
  status: PermissionStatus = 'undetermined';

  getStatus(): Promise<PermissionStatus> {
    return Promise.resolve(this.status);
  }

  request(): Promise<PermissionStatus> {
    if (this.status === 'undetermined') this.status = 'granted';
    return this.getStatus();
  }
}

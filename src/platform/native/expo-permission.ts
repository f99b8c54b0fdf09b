import { PermissionStatus as ExpoPermissionStatus, type PermissionResponse } from 'expo';
import type { Permission, PermissionStatus } from '../permission';

function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.granted) return 'granted';
  if (response.status === ExpoPermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

export function createExpoPermission(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): Permission {
  return {
    getStatus: async () => toPermissionStatus(await getResponse()),
    request: async () => toPermissionStatus(await requestResponse()),
  };
}

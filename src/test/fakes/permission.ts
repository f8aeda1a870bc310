import type { PermissionService, PermissionStatus } from '@/services/permission';

export interface FakePermission extends PermissionService {
  /** Sets the current status, as the system settings do. It starts as `undetermined`. */
  setPermission(status: PermissionStatus): void;
  /** Sets the answer to the system dialog, which appears only while undetermined. It starts as `granted`. */
  setDialogResponse(status: 'granted' | 'denied'): void;
}

export function createFakePermission(): FakePermission {
  let status: PermissionStatus = 'undetermined';
  let dialogResponse: PermissionStatus = 'granted';
  return {
    setPermission: (value) => {
      status = value;
    },
    setDialogResponse: (value) => {
      dialogResponse = value;
    },
    getPermission: async () => status,
    requestPermission: async () => {
      if (status === 'undetermined') {
        status = dialogResponse;
      }
      return status;
    },
  };
}

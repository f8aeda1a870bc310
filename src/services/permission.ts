export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionService {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system dialog, or returns the current status when the system no longer asks. */
  requestPermission(): Promise<PermissionStatus>;
}

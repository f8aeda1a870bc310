import { useEffect, useState } from 'react';

import type { PermissionStatus } from '@/services/permission';

import { useServices } from '../useServices';

/** Asks for the camera on mount, and checks again on return from Settings. Null until the first answer. */
export function useCameraPermission(): PermissionStatus | null {
  const { appState, camera } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const storeStatus = (answer: Promise<PermissionStatus>): void =>
      void answer.then(setStatus, () => setStatus('denied'));
    storeStatus(camera.requestPermission());
    return appState.onForeground(() => storeStatus(camera.getPermission()));
  }, [appState, camera]);

  return status;
}

import type { BackgroundTaskService } from '@/services/backgroundTask';

import type { SessionManager } from './sessionManager';

export function startBackgroundSync(
  backgroundTask: BackgroundTaskService,
  sessionManager: SessionManager,
): void {
  backgroundTask.define(async () => {
    await sessionManager.restoreSession();
    const state = sessionManager.getState();
    if (state.status === 'signedIn') await state.account.runBackgroundWork();
  });
  // The system may refuse background work; the app then syncs only while it is open.
  backgroundTask.register().catch(() => undefined);
}

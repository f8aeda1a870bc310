import type { ComponentType } from 'react';

import type { DateTimePickerProps } from '@/components/form/DateTimePickerContext';
import type { Services } from '@/services/services';
import { startBackgroundSync } from '@/session/backgroundSync';
import { createSessionManager } from '@/session/sessionManager';

import { App } from './App';

/** Call while the entry module loads: a background launch runs the task without rendering. */
export function createRootComponent(
  services: Services,
  DateTimePicker: ComponentType<DateTimePickerProps>,
): ComponentType {
  const sessionManager = createSessionManager(services);
  startBackgroundSync(services.backgroundTask, sessionManager);

  return function AppRoot() {
    return <App services={services} sessionManager={sessionManager} DateTimePicker={DateTimePicker} />;
  };
}

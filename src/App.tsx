import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useSyncExternalStore, type ComponentType, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogProvider } from '@/components/feedback/DialogProvider';
import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { SnackbarProvider } from '@/components/feedback/SnackbarProvider';
import { DateTimePickerContext, type DateTimePickerProps } from '@/components/form/DateTimePickerContext';
import { ServicesContext } from '@/hooks/useServices';
import { SessionManagerContext } from '@/hooks/useSession';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services';
import type { SessionManager } from '@/session/sessionManager';
import { FONT_ASSETS } from '@/theme';

type Props = {
  readonly services: Services;
  readonly sessionManager: SessionManager;
  readonly DateTimePicker: ComponentType<DateTimePickerProps>;
};

export function App({ services, sessionManager, DateTimePicker }: Props): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const session = useSyncExternalStore(sessionManager.onStateChange, sessionManager.getState);

  useEffect(() => {
    void sessionManager.restoreSession();
  }, [sessionManager]);

  // The native splash screen stays until the first content is rendered.
  if (session.status === 'restoring' || (!areFontsLoaded && !fontError)) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ErrorBoundary>
          <ServicesContext value={services}>
            <SessionManagerContext value={sessionManager}>
              <DateTimePickerContext value={DateTimePicker}>
                {/* The key closes an account's dialogs and snackbar when its session ends. */}
                <SnackbarProvider key={session.status}>
                  <DialogProvider>
                    <RootNavigator session={session} />
                  </DialogProvider>
                </SnackbarProvider>
              </DateTimePickerContext>
            </SessionManagerContext>
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

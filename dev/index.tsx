import './phoneFrame.css';

import { NativeDateTimePicker } from '@/components/form/NativeDateTimePicker';
import { createRootComponent } from '@/createRootComponent';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { loadNativeServices } from './loadNativeServices';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import { SystemOverlays } from './standIns/SystemOverlays';
import { createBrowserServices } from './standIns/browserServices';
import { addSmsBanners } from './standIns/smsBanners';

const DEV_SERVER_PORT = 3000;
const isBrowser = Platform.OS === 'web';

/** The dev server runs on the computer that serves the bundle. `?apiPort=` selects another port. */
function getDevServerUrl(): string {
  const bundleUrl = new URL(isBrowser ? window.location.href : `http://${Constants.expoConfig?.hostUri}`);
  return `http://${bundleUrl.hostname}:${bundleUrl.searchParams.get('apiPort') ?? DEV_SERVER_PORT}`;
}

const apiUrl = process.env.EXPO_PUBLIC_API_URL || getDevServerUrl();
const services = isBrowser
  ? createBrowserServices(apiUrl)
  : loadNativeServices().createNativeServices(apiUrl);
const Root = createRootComponent(
  { ...services, api: addSmsBanners(services.api, apiUrl) },
  isBrowser ? BrowserDateTimePicker : NativeDateTimePicker,
);

function DevRoot(): ReactElement {
  return (
    <SafeAreaProvider>
      <Root />
      <SystemOverlays />
    </SafeAreaProvider>
  );
}

registerRootComponent(DevRoot);

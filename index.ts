import { registerRootComponent } from 'expo';

import { NativeDateTimePicker } from '@/components/form/NativeDateTimePicker';
import { createRootComponent } from '@/createRootComponent';
import { createNativeServices } from '@/services/native/nativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set; see .env.example');
}

registerRootComponent(createRootComponent(createNativeServices(apiUrl), NativeDateTimePicker));

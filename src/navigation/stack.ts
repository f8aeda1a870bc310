import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { MainStackParamList } from './routes';

export const Stack = createNativeStackNavigator<MainStackParamList>();

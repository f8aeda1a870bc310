import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SignInCodeScreen } from '@/screens/auth/SignInCodeScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import type { SignedOutState } from '@/session/sessionManager';

import type { AuthStackParamList } from './routes';

const Stack = createNativeStackNavigator<AuthStackParamList>();

export function AuthNavigator({ session }: { readonly session: SignedOutState }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome">{(props) => <WelcomeScreen {...props} session={session} />}</Stack.Screen>
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}

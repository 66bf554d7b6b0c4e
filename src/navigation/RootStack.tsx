import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ReflectionScreen } from '@/screens/reflection/ReflectionScreen';
import { RunScreen } from '@/screens/run/RunScreen';
import { SessionDetailScreen } from '@/screens/sessionDetail/SessionDetailScreen';
import { SummaryScreen } from '@/screens/summary/SummaryScreen';

import { MainTabs } from './MainTabs';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

// No screen is a native modal: on iOS one would cover the sheets, dialogs and toasts.
const FULL_SCREEN_OPTIONS = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
} as const;

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen
        name="Run"
        component={RunScreen}
        options={FULL_SCREEN_OPTIONS}
      />
      <Stack.Screen
        name="Summary"
        component={SummaryScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen
        name="Reflection"
        component={ReflectionScreen}
        options={FULL_SCREEN_OPTIONS}
      />
    </Stack.Navigator>
  );
}

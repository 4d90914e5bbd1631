import { Stack } from 'expo-router';

import { HistoryGate } from '@/components/navigation/HistoryGate';

export function SignedInLayout() {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) =>
        route.name === '(tabs)' ? children : <HistoryGate>{children}</HistoryGate>
      }
    >
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}

import { Stack } from 'expo-router';

import { HistoryGate } from '@/components/navigation/HistoryGate';
import { TappedReminderRedirect } from '@/components/reminders/TappedReminderRedirect';
import { useReminderEngine } from '@/hooks/reminders/useReminderEngine';

export function SignedInLayout() {
  const reminderEngine = useReminderEngine();
  return (
    <>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) =>
          route.name === '(tabs)' ? children : <HistoryGate>{children}</HistoryGate>
        }
      >
        <Stack.Screen name="(tabs)" />
      </Stack>
      {reminderEngine && <TappedReminderRedirect engine={reminderEngine} />}
    </>
  );
}

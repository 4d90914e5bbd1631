import { Stack } from 'expo-router';

import { FreezeOnBlur } from '@/components/navigation/FreezeOnBlur';
import { HistoryGate } from '@/components/navigation/HistoryGate';
import { TappedReminderRedirect } from '@/components/reminders/TappedReminderRedirect';
import { useReminderEngine } from '@/hooks/reminders/useReminderEngine';

export function SignedInLayout() {
  const reminderEngine = useReminderEngine();
  return (
    <>
      <Stack
        // On iOS 26, a full-screen back gesture would take the swipes of list rows.
        screenOptions={{ headerShown: false, freezeOnBlur: true, fullScreenGestureEnabled: false }}
        screenLayout={({ route, children }) =>
          route.name === '(tabs)' ? (
            children
          ) : (
            <FreezeOnBlur>
              <HistoryGate>{children}</HistoryGate>
            </FreezeOnBlur>
          )
        }
      >
        <Stack.Screen name="(tabs)" />
      </Stack>
      {reminderEngine && <TappedReminderRedirect engine={reminderEngine} />}
    </>
  );
}

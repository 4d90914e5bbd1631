import { Stack } from 'expo-router';

import { FreezeOnBlur } from '@/components/navigation/FreezeOnBlur';
import { HistoryGate } from '@/components/navigation/HistoryGate';
import { ScreenContainer, STACK_PRESENTATION } from '@/components/navigation/ScreenContainer';
import { TappedReminderRedirect } from '@/components/reminders/TappedReminderRedirect';
import { useReminderEngine } from '@/hooks/reminders/useReminderEngine';

const SCREEN_OPTIONS = {
  presentation: STACK_PRESENTATION,
  headerShown: false,
  freezeOnBlur: true,
  // On iOS 26, a full-screen back gesture would take the swipes of list rows.
  fullScreenGestureEnabled: false,
} as const;

export function SignedInLayout() {
  const reminderEngine = useReminderEngine();
  return (
    <>
      <Stack
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ route, children }) =>
          route.name === '(tabs)' ? (
            <ScreenContainer>{children}</ScreenContainer>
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

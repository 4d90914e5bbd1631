import { Stack } from 'expo-router';

import { HistoryGate } from '@/components/navigation/HistoryGate';
import { ScreenContainer, STACK_PRESENTATION } from '@/components/navigation/ScreenContainer';
import { TappedReminderRedirect } from '@/components/reminders/TappedReminderRedirect';
import { useSessionOverlays } from '@/hooks/account/useSessionOverlays';
import { useImportLogExpiry } from '@/hooks/files/useImportLogExpiry';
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
  useSessionOverlays();
  useImportLogExpiry();
  return (
    <>
      <Stack
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ route, children }) => (
          <ScreenContainer>
            {route.name === '(tabs)' ? children : <HistoryGate>{children}</HistoryGate>}
          </ScreenContainer>
        )}
      >
        <Stack.Screen name="(tabs)" />
      </Stack>
      {reminderEngine && <TappedReminderRedirect engine={reminderEngine} />}
    </>
  );
}

import { ExpoRoot } from 'expo-router';

import { RuntimeProvider } from './components/sync/RuntimeProvider';
import { ReminderEngineContext } from './hooks/reminders/useReminderEngine';
import type { ReminderEngine } from './reminders/ReminderEngine';
import { routes } from './routes';
import type { Runtime } from './sync/createRuntime';

type RootProps = { runtime: Runtime; reminderEngine?: ReminderEngine };

export function Root({ runtime, reminderEngine }: RootProps) {
  return (
    <RuntimeProvider runtime={runtime}>
      <ReminderEngineContext value={reminderEngine}>
        <ExpoRoot context={routes} />
      </ReminderEngineContext>
    </RuntimeProvider>
  );
}

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { RuntimeProvider } from './components/sync/RuntimeProvider';
import { selectAccount } from './db/selectors/sync';
import { ReminderEngineContext } from './hooks/reminders/useReminderEngine';
import type { ReminderEngine } from './reminders/ReminderEngine';
import { startReminders } from './reminders/startReminders';
import type { Services } from './services/Services';
import { createRuntime, type Runtime } from './sync/createRuntime';

/** Metro expands this call into a map of every file under `app/`. */
const routes = require.context('./app');

/** Called once by an entry point. The system may run it without ever mounting the root. */
export function startApp(services: Services): void {
  void preventAutoHideAsync();
  const runtime = createRuntime(services);
  const reminderEngine = startReminders(runtime);

  const { store } = runtime;
  store.subscribe(() => services.crashReporter?.setUserId(selectAccount(store.getState())?.userId));

  registerRootComponent(() => <Root runtime={runtime} reminderEngine={reminderEngine} />);
}

type RootProps = { runtime: Runtime; reminderEngine?: ReminderEngine };

function Root({ runtime, reminderEngine }: RootProps) {
  return (
    <RuntimeProvider runtime={runtime}>
      <ReminderEngineContext value={reminderEngine}>
        <ExpoRoot context={routes} />
      </ReminderEngineContext>
    </RuntimeProvider>
  );
}

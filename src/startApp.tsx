import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { selectAccount } from './db/selectors/sync';
import { startReminders } from './reminders/startReminders';
import { Root } from './Root';
import type { Services } from './services/Services';
import { createRuntime } from './sync/createRuntime';

/** Called once by an entry point. The system may run it without ever mounting the root. */
export function startApp(services: Services): void {
  void preventAutoHideAsync();
  const runtime = createRuntime(services);
  const reminderEngine = startReminders(runtime);

  const { store } = runtime;
  store.subscribe(() => services.crashReporter?.setUserId(selectAccount(store.getState())?.userId));

  registerRootComponent(() => <Root runtime={runtime} reminderEngine={reminderEngine} />);
}

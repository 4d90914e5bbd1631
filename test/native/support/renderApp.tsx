import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter } from 'expo-router/testing-library';

import { RuntimeProvider } from '@/components/sync/RuntimeProvider';
import { ReminderEngineContext } from '@/hooks/reminders/useReminderEngine';
import { startReminders } from '@/reminders/startReminders';
import { createCoreServices } from '@/services/createCoreServices';
import { createNotifier } from '@/services/notifier/createNotifier';
import { createRuntime } from '@/sync/createRuntime';

import { offlineApi } from './offlineApi';
import { createMemoryTokenStore } from '../../support/TestDevice';

/** Renders every route of the app over empty phone storage. */
export async function renderApp(services = {}) {
  await AsyncStorage.clear();
  const runtime = createRuntime({
    ...createCoreServices('https://api.example.com'),
    api: offlineApi,
    notifier: createNotifier(),
    tokenStore: createMemoryTokenStore(),
    ...services,
  });
  await runtime.loadHistory();
  jest.useFakeTimers();
  const reminderEngine = startReminders(runtime);

  renderRouter('src/app', {
    wrapper: ({ children }) => (
      <RuntimeProvider runtime={runtime}>
        <ReminderEngineContext value={reminderEngine}>{children}</ReminderEngineContext>
      </RuntimeProvider>
    ),
  });
  return runtime;
}

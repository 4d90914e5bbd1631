import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { RuntimeProvider } from '@/components/sync/RuntimeProvider';
import { commitMutations } from '@/db/commitMutations';
import { selectRows, selectUser } from '@/db/selectors/rows';
import { ReminderEngineContext } from '@/hooks/reminders/useReminderEngine';
import { startReminders } from '@/reminders/startReminders';
import { createCoreServices } from '@/services/createCoreServices';
import { createNotifier } from '@/services/notifier/createNotifier';
import { createRuntime } from '@/sync/createRuntime';
import { putRow } from '@domain/records/mutations';
import { TABLE_NAMES } from '@domain/records/tables';

import { API_URL, startInProcessServer } from './inProcessServer';
import { advanceTime } from './phone';
import { netInfoModule } from './platformModules';
import { TestDevice } from '../../support/TestDevice';

/** The phone's date unless a test sets `now`. It is a Thursday. */
export const TODAY = '2027-01-07';

export const CREDENTIALS = { email: 'user@example.com', password: 'correct horse battery' };

/** The app on one phone: its real screens and adapters, over doubles of the native modules. */
class TestApp {
  constructor(server, services) {
    this.server = server;
    this.services = services;
  }

  async startRuntime() {
    this.runtime = createRuntime({
      ...createCoreServices(API_URL),
      api: this.server.connectApi(() => netInfoModule.isConnected),
      notifier: createNotifier(),
      ...this.services,
    });
    await this.runtime.loadHistory();
  }

  async renderScreens(path) {
    const { runtime } = this;
    const reminderEngine = startReminders(runtime);
    renderRouter('src/app', {
      initialUrl: path,
      wrapper: ({ children }) => (
        <RuntimeProvider runtime={runtime}>
          <ReminderEngineContext value={reminderEngine}>{children}</ReminderEngineContext>
        </RuntimeProvider>
      ),
    });
    await advanceTime(0);
  }

  getUserId() {
    return selectUser(this.runtime.store.getState()).id;
  }

  listRows(table) {
    return selectRows(this.runtime.store.getState(), table);
  }

  async commit(mutations) {
    await act(async () => this.runtime.store.dispatch(commitMutations(mutations)));
  }

  /** Pushes and pulls now. The app also syncs by itself as time advances. */
  async sync() {
    await act(() => this.runtime.syncNow());
  }

  /** Starts again from the phone's storage. */
  async restart(path = '/') {
    await act(() => this.runtime.flushStorage());
    screen.unmount();
    jest.clearAllTimers();
    await this.startRuntime();
    await this.renderScreens(path);
  }

  /** A `TestDevice` without screens that is signed in to the same account and has synced. */
  async startSecondDevice() {
    const device = new TestDevice(API_URL, { api: this.server.connectApi() });
    await act(async () => {
      await device.runtime.loadHistory();
      await device.signIn(CREDENTIALS);
      await device.sync();
    });
    return device;
  }
}

async function startApp({ now = `${TODAY}T09:20`, services }) {
  jest.useFakeTimers({ now: new Date(now) });
  const app = new TestApp(await startInProcessServer(), services);
  await app.startRuntime();
  return app;
}

/** A first launch, with no account on the phone or the server. */
export async function renderSignedOutApp(options = {}) {
  const app = await startApp(options);
  await app.renderScreens('/');
  return app;
}

/**
 * Opens `path`, signed in to an account whose `rows` have synced. `rows` is `{ table: rows }`, or a
 * function from the user's id to that. `now` is a local date and time, and `services` are overrides.
 */
export async function renderApp({ rows = {}, path = '/', ...options } = {}) {
  const app = await startApp(options);
  await app.runtime.session.signUp(CREDENTIALS);
  const rowsByTable = typeof rows === 'function' ? rows(app.getUserId()) : rows;
  await app.commit(
    TABLE_NAMES.flatMap((table) => (rowsByTable[table] ?? []).map((row) => putRow(table, row))),
  );
  await app.renderScreens(path);
  await app.sync();
  return app;
}

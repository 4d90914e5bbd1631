import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { useState } from 'react';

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

function createPhoneServices(server) {
  const api = server.connectApi(() => netInfoModule.isConnected);
  return { ...createCoreServices(API_URL), api };
}

/** Starts the process during the render, because `renderRouter` discards every earlier timer. */
function ProcessProvider({ startProcess, children }) {
  const [{ runtime, reminderEngine }] = useState(startProcess);
  return (
    <RuntimeProvider runtime={runtime}>
      <ReminderEngineContext value={reminderEngine}>{children}</ReminderEngineContext>
    </RuntimeProvider>
  );
}

/** The app on one phone: its real screens and adapters, over doubles of the native modules. */
class TestApp {
  constructor(server, services) {
    this.server = server;
    this.services = services;
  }

  /** Starts a process from the phone's storage, as `startApp` does. */
  startProcess() {
    this.runtime = createRuntime({
      ...createPhoneServices(this.server),
      notifier: createNotifier(),
      ...this.services,
    });
    return { runtime: this.runtime, reminderEngine: startReminders(this.runtime) };
  }

  async launch(path) {
    renderRouter('src/app', {
      initialUrl: path,
      wrapper: (props) => <ProcessProvider startProcess={() => this.startProcess()} {...props} />,
    });
    await advanceTime(0);
    await this.sync();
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
    await this.launch(path);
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

async function createTestApp({ now = `${TODAY}T09:20`, services }) {
  jest.useFakeTimers({ now: new Date(now) });
  return new TestApp(await startInProcessServer(), services);
}

/** Leaves the phone signed in, with `rows` in its storage and on the server. */
async function seedAccount(server, rows) {
  const { store, session, ...runtime } = createRuntime(createPhoneServices(server));
  await runtime.loadHistory();
  await session.signUp(CREDENTIALS);
  const rowsByTable = typeof rows === 'function' ? rows(selectUser(store.getState()).id) : rows;
  const mutations = TABLE_NAMES.flatMap((table) =>
    (rowsByTable[table] ?? []).map((row) => putRow(table, row)),
  );
  store.dispatch(commitMutations(mutations));
  await runtime.syncNow();
  await runtime.flushStorage();
}

/** A first launch, with no account on the phone or the server. */
export async function renderSignedOutApp(options = {}) {
  const app = await createTestApp(options);
  await app.launch('/');
  return app;
}

/**
 * Opens `path`, signed in to an account whose `rows` have synced. `rows` is `{ table: rows }`, or a
 * function from the user's id to that. `now` is a local date and time, and `services` are overrides.
 */
export async function renderApp({ rows = {}, path = '/', ...options } = {}) {
  const app = await createTestApp(options);
  await seedAccount(app.server, rows);
  await app.launch(path);
  return app;
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { answerDialog, fillField, openPath, pressButton, pressRole } from './support/actions';
import { notifeeModule } from './support/notifeeModule';
import { advanceTime, setAirplaneMode } from './support/phone';
import { secureStoreItems } from './support/platformModules';
import { CREDENTIALS, renderApp, TODAY } from './support/renderApp';
import { buildRoutineRows } from '../support/routineRows';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

beforeEach(() => shareAsync.mockClear());

function writeCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

async function shareBackup() {
  await pressButton('Back up everything');
  await screen.findByText(/is ready/);
}

describe('the file picker', () => {
  async function pickTodoFile() {
    const file = writeCacheFile('tasks.csv', 'Title,Due date\nCall Zoë,2027-01-09\n');
    getDocumentAsync.mockResolvedValue({ assets: [{ name: 'tasks.csv', uri: file.uri }] });
    await pressButton('Choose a file');
    await screen.findByRole('button', { name: 'Import' });
    return file;
  }

  test('hands a file to the importer', async () => {
    const app = await renderApp({ path: '/import' });
    await pickTodoFile();
    await pressButton('Import');
    await screen.findByRole('button', { name: 'Undo' });

    expect(app.listRows('todos')).toMatchObject([{ title: 'Call Zoë', due_date: '2027-01-09' }]);
  });

  test('gives an import that can be undone after a restart', async () => {
    const app = await renderApp({ path: '/import' });
    await pickTodoFile();
    await pressButton('Import');
    await screen.findByRole('button', { name: 'Undo' });
    await app.restart();
    await openPath('/import');
    await pressButton('Undo tasks.csv');
    await answerDialog('Undo import');
    await screen.findByText(/^Undone/);

    expect(app.listRows('todos')).toEqual([]);
  });

  test('leaves no copy of the file in the cache', async () => {
    await renderApp({ path: '/import' });
    const file = await pickTodoFile();

    expect(file.exists).toBe(false);
  });

  test('shows no error when it is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    await renderApp({ path: '/import' });
    await pressButton('Choose a file');

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('the share sheet', () => {
  async function shareGoalPicture() {
    const rows = buildRoutineRows([], {
      status: 'achieved',
      completed_on: TODAY,
      completed_at: `${TODAY}T08:00:00.000Z`,
    });
    await renderApp({ rows, path: `/goals/${rows.goals[0].id}` });
    await pressButton('Share');
    await pressButton('Share picture');
  }

  test('receives a backup as a file', async () => {
    await renderApp({ rows: buildRoutineRows([{}]), path: '/export' });
    await shareBackup();

    expect(shareAsync.mock.lastCall[1]).toMatchObject({ mimeType: 'application/json' });
    expect(await getSharedFile().text()).toContain('"Easy run"');
  });

  test('receives the captured picture of a goal', async () => {
    const bytes = [0x89, 0x50, 0x4e, 0x47];
    captureRef.mockResolvedValue(writeCacheFile('capture.png', Uint8Array.from(bytes)).uri);
    await shareGoalPicture();

    expect(getSharedFile().name).toBe(`waylight-goal-${TODAY}.png`);
    expect([...(await getSharedFile().bytes())]).toEqual(bytes);
  });

  test('leaves no capture outside the directory that sign-out clears', async () => {
    const capture = writeCacheFile('capture.png', Uint8Array.from([0x89]));
    captureRef.mockResolvedValue(capture.uri);
    await shareGoalPicture();

    expect(capture.exists).toBe(false);
  });

  test('stays closed when the capture fails', async () => {
    captureRef.mockRejectedValue(new Error('Failed to capture view snapshot'));
    await shareGoalPicture();

    expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

test('a restart in airplane mode keeps the session and an unsent check', async () => {
  const app = await renderApp({ rows: buildRoutineRows([{}]) });
  await setAirplaneMode(true);
  await pressRole('checkbox', 'Easy run');
  await app.restart();

  expect(screen.getByRole('checkbox', { name: 'Easy run' })).toBeChecked();
});

async function signOut() {
  await pressButton(/^Sign out/);
  await answerDialog('Sign out');
}

async function deleteAccount() {
  await pressButton(/^Delete account/);
  await fillField('Password', CREDENTIALS.password);
  await answerDialog('Delete account');
}

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe.each([
  ['signing out', signOut],
  ['deleting the account', deleteAccount],
])('%s', (_name, submitAction) => {
  async function endSession() {
    await openPath('/settings');
    await submitAction();
    await screen.findByRole('button', { name: 'Sign in' });
    await advanceTime(1000);
  }

  beforeEach(async () => {
    notifeeModule.permission = 'granted';
    await renderApp({ rows: buildRoutineRows([{ reminder_time: '18:00' }]), path: '/export' });
    await advanceTime(1000);
  });

  test('removes the rows and the address from storage', async () => {
    expect(await readStoredText()).toContain('Easy run');
    await endSession();

    expect(await readStoredText()).not.toContain('Easy run');
    expect(await readStoredText()).not.toContain(CREDENTIALS.email);
  });

  test('removes the token from the keychain', async () => {
    expect(secureStoreItems.size).toBe(1);
    await endSession();

    expect(secureStoreItems.size).toBe(0);
  });

  test('removes shared files from the cache', async () => {
    await shareBackup();
    await endSession();

    expect(getSharedFile().exists).toBe(false);
  });

  test('cancels the reminders', async () => {
    expect(notifeeModule.deliverUntil(Date.parse(`${TODAY}T18:00`))).toHaveLength(1);
    await endSession();

    expect(notifeeModule.deliverUntil(Infinity)).toEqual([]);
  });
});

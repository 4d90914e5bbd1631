import notifee, { EventType } from '@notifee/react-native';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { router } from 'expo-router';
import { AccessibilityInfo, NativeModules, Platform } from 'react-native';

import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { toNotification } from '@/services/notifier/notifeeMapping';
import { putRow } from '@domain/records/mutations';

import { answerDialog, openPath, pressButton } from './support/actions';
import { notifeeModule } from './support/notifeeModule';
import { testOnIos } from './support/phone';
import { CREDENTIALS, renderApp, renderSignedOutApp, TODAY } from './support/renderApp';
import { buildSampleAccount } from '../../dev/sample/buildSampleAccount';
import { buildDiaryEntry, buildTodo } from '../support/rows';
import { listScreens } from '../support/screens';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('@/hooks/sync/useSyncSummary', () => ({
  useSyncSummary: jest.fn(jest.requireActual('@/hooks/sync/useSyncSummary').useSyncSummary),
}));

test('a new user signs up, plans a routine and checks it off', async () => {
  const app = await renderSignedOutApp();
  await pressButton('Create an account');
  await userEvent.paste(screen.getByLabelText('E-mail'), CREDENTIALS.email);
  await userEvent.paste(screen.getByLabelText('Password'), CREDENTIALS.password);
  await pressButton('Create account');

  await pressButton(/Add your first vision/);
  await userEvent.paste(screen.getByLabelText('Vision title'), 'Sail the Atlantic');
  await pressButton('Continue');
  await userEvent.paste(await screen.findByLabelText('Goal title'), 'Earn a skipper’s licence');
  await pressButton('Continue');
  await userEvent.paste(await screen.findByLabelText('Routine title'), 'Practise knots');
  await pressButton('Start today');
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Practise knots' }));

  expect(screen.getByRole('checkbox', { name: 'Practise knots' })).toBeChecked();
  expect(app.listRows('routine_checks')).toHaveLength(1);
});

test('every screen renders the sample account', async () => {
  let rows;
  await renderApp({ rows: (userId) => (rows = buildSampleAccount(userId, TODAY)) });

  for (const { path, heading } of listScreens(rows)) {
    await openPath(path);
    expect(await screen.findAllByText(heading)).not.toEqual([]);
    await act(async () => router.canDismiss() && router.dismissAll());
  }
});

test('the calendar offers only the current month to a screen reader', async () => {
  await renderApp();
  await openPath('/calendar?date=2026-03-15');
  await pressButton('Next month');

  const cells = screen.getAllByRole('radio', { name: /\b15\b/ });
  expect(cells).toHaveLength(1);
  expect(cells[0]).toHaveAccessibleName(/April/);
});

test('Settings points to the system settings after a denial', async () => {
  notifeeModule.promptResult = 'denied';
  const app = await renderApp();
  await app.commit([
    putRow('todos', buildTodo({ due_date: '2099-01-01', due_time: '09:00', remind_min: 0 })),
  ]);
  await openPath('/settings');

  expect(await screen.findByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
});

test('a tapped reminder opens Today without fixing its date', async () => {
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const target = { kind: 'review', id: 'user', date: TODAY };
  const notification = toNotification({ id: 'review', title: 'Review', body: '', target });
  await renderApp();
  await openPath('/?date=2026-03-02');
  const [handleEvent] = onBackgroundEvent.mock.lastCall;
  await act(() => handleEvent({ type: EventType.PRESS, detail: { notification } }));

  expect(screen).toHavePathnameWithParams('/');
});

describe('a tapped reminder that opens Today over an editor', () => {
  async function tapReminder() {
    const target = { kind: 'review', id: 'user', date: TODAY };
    const notification = toNotification({ id: 'review', title: 'Review', body: '', target });
    const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall;
    await act(() => handleEvent({ type: EventType.PRESS, detail: { notification } }));
  }

  beforeEach(async () => {
    jest.spyOn(notifee, 'onBackgroundEvent');
    await renderApp();
    await openPath('/events/new');
  });

  test('leads back to its unsaved text', async () => {
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Dentist');
    await tapReminder();
    await pressButton('Keep editing');

    expect(screen).toHavePathname('/events/new');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
  });

  test('leads back past the screens that were opened over it', async () => {
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Dentist');
    await openPath('/agenda');
    await tapReminder();
    await pressButton('Keep editing');

    expect(screen).toHavePathname('/events/new');
  });

  test('does not mention an editor without changes', async () => {
    await tapReminder();

    expect(screen.queryByText('You have unsaved changes.')).toBeNull();
  });
});

test('a change of time zone reloads the app', async () => {
  await renderApp({ services: { timeZoneMonitor: { hasChanged: () => true } } });

  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
});

describe('overlays', () => {
  test('the quick add sheet saves a to-do', async () => {
    const app = await renderApp();
    await pressButton('Add to-do');
    fireEvent.changeText(await screen.findByLabelText('New to-do'), 'Call Sam 3pm');
    await pressButton('Save to-do');

    expect(app.listRows('todos')).toMatchObject([{ title: 'Call Sam', due_time: '15:00' }]);
  });

  test('the system time picker sets a time', async () => {
    const timestamp = Date.parse('2024-01-10T16:45Z');
    await renderApp();
    await openPath('/todos/new');
    await pressButton('Time: No time');
    if (Platform.OS === 'android') {
      NativeModules.RNCTimePicker.open.mockResolvedValueOnce({
        action: 'timeSetAction',
        timestamp,
      });
      await pressButton('09:00');
    } else {
      const wheel = screen.UNSAFE_getByType('RNDateTimePicker');
      fireEvent(wheel, 'change', { nativeEvent: { timestamp } });
    }
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Time: 16:45' })).toBeOnTheScreen();
  });

  testOnIos('a select field offers its options to VoiceOver', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    await renderApp();
    await openPath('/todos/new');
    await pressButton('Goal: No goal');

    expect(await screen.findByRole('radio', { name: 'No goal' })).toBeChecked();
  });

  test('a dialog waits for the sheet that requested it to close', async () => {
    const dates = ['2026-03-02', '2026-03-03'];
    await renderApp({
      rows: (userId) => ({
        diary_entries: dates.map((date) => buildDiaryEntry(userId, { date, body: 'A calm day' })),
      }),
    });
    await openPath('/diary/2026-03-02');
    await pressButton('More actions');
    await pressButton('Move to another day');
    await userEvent.press(await screen.findByRole('radio', { name: '3 March 2026' }));
    await screen.findByText('That day has an entry');

    expect(screen.queryByText('Move to another day')).not.toBeOnTheScreen();
  });
});

describe('editors', () => {
  test('going back asks before it discards changes', async () => {
    await renderApp();
    await openPath('/todos/new');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Call Sam');
    await act(async () => router.back());
    await answerDialog('Discard');

    expect(await screen.findByText(/^Good /)).toBeOnTheScreen();
  });

  test('a validation error is announced', async () => {
    await renderApp();
    await openPath('/todos/new');
    await pressButton('Save to-do');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Title: /),
      { queue: true },
    );
  });
});

describe('a screen that always crashes', () => {
  const error = new Error('Cannot render');
  const crashReporter = { reportError: jest.fn() };
  const workingHook = useSyncSummary.getMockImplementation();

  beforeEach(async () => {
    console.error.mockImplementation(() => {});
    // Today and the sync screen both call this hook.
    useSyncSummary.mockImplementation(() => {
      throw error;
    });
    await renderApp({ services: { crashReporter } });
  });

  afterEach(() => useSyncSummary.mockImplementation(workingHook));

  test('is reported', () => {
    expect(crashReporter.reportError).toHaveBeenCalledWith(error);
  });

  test('leads back to a screen that works', async () => {
    await userEvent.press(screen.getByText('Plan'));
    await openPath('/sync');
    await pressButton('Go back');

    expect(await screen.findByRole('heading', { name: 'Plan' })).toBeOnTheScreen();
  });
});

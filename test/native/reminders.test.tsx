import notifee, { AlarmType, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { selectEventTarget } from '@/db/selectors/events';
import { startReminders } from '@/reminders/startReminders';
import { createNotifier } from '@/services/notifier/createNotifier';
import { IOS_CATEGORIES } from '@/services/notifier/notifeeMapping';
import { findOccurrenceRowId } from '@domain/events/trackTarget';
import { deleteRow, putRow, updateRow } from '@domain/records/mutations';
import { buildSuccessor, completeTodo, rescheduleTodo, skipTodo } from '@domain/todos/actions';
import { indexTodos } from '@domain/todos/rounds';

import { notifeeModule } from './support/notifeeModule';
import { offlineApi } from './support/offlineApi';
import { buildEvent, buildGoal, buildRoutine, buildTodo, buildVision } from '../support/rows';
import { SeriesCalendar } from '../support/SeriesCalendar';
import { TestDevice } from '../support/TestDevice';
import { setTimeZone } from '../support/timeZone';

jest.mock('@domain/events/trackTarget', () => {
  const actual = jest.requireActual('@domain/events/trackTarget');
  return { ...actual, findOccurrenceRowId: jest.fn(actual.findOccurrenceRowId) };
});

let device;
let engine;
let runBackgroundTask;
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');

function startEngine() {
  engine = startReminders(device.runtime);
}

async function restartApp() {
  await device.restart();
  startEngine();
}

async function commit(...mutations) {
  device.commit(mutations);
  await jest.advanceTimersByTimeAsync(1000);
}

/** Moves the clock to a local time, and returns the notifications shown on the way. */
function advanceTo(localDateTime) {
  jest.setSystemTime(new Date(localDateTime));
  return notifeeModule.deliverUntil(Date.now());
}

function sendEvent(type, detail) {
  const [handleEvent] = onBackgroundEvent.mock.lastCall;
  return handleEvent({ type, detail });
}

function pressButton(notification, title) {
  const buttons =
    Platform.OS === 'android'
      ? notification.android.actions.map((action) => ({ ...action, ...action.pressAction }))
      : notifeeModule.categories.find(({ id }) => id === notification.ios.categoryId).actions;
  const { id } = buttons.find((button) => button.title === title);
  return sendEvent(EventType.ACTION_PRESS, { notification, pressAction: { id } });
}

async function addEvent(fields = {}) {
  const event = buildEvent({ date: '2027-01-08', start_time: '10:00', remind_min: 15, ...fields });
  await commit(putRow('events', event));
  return event;
}

async function addDailyRoutine(reminder_time) {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id });
  const routine = buildRoutine({ goal_id: goal.id, reminder_time });
  await commit(putRow('visions', vision), putRow('goals', goal), putRow('routines', routine));
}

/** Weekly at 10:00 from 1 February. */
async function addSeries(fields = {}) {
  const calendar = SeriesCalendar.create({ remind_min: 15, ...fields }, device.runtime.store);
  await jest.advanceTimersByTimeAsync(1000);
  return calendar;
}

beforeEach(async () => {
  setTimeZone('Asia/Seoul');
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00'), advanceTimers: true });
  device = await TestDevice.start('', {
    api: offlineApi,
    notifier: createNotifier(),
    backgroundTask: { register: async (task) => void (runBackgroundTask = task) },
  });
  await device.signUp({ email: 'user@example.com' });
  startEngine();
});

afterEach(() => jest.useRealTimers());

describe('scheduling', () => {
  test('a 15-minute reminder for 10:00 tomorrow fires at 09:45', async () => {
    await addEvent();

    expect(advanceTo('2027-01-08T09:44:59')).toEqual([]);
    expect(advanceTo('2027-01-08T09:45')).toMatchObject([
      { title: 'Physio appointment', body: 'Today at 10:00' },
    ]);
  });

  test('a reopened round does not double the reminders of its next round', async () => {
    const schedule = { due_date: '2027-01-07', due_time: '09:00', rrule: 'FREQ=DAILY' };
    const round = buildTodo({ ...schedule, remind_min: 0 });
    const nextRound = buildSuccessor(round, new Date().toISOString());
    await commit(putRow('todos', round), putRow('todos', nextRound));

    expect(advanceTo('2027-01-08T09:00')).toHaveLength(1);
    expect(advanceTo('2027-01-09T09:00')).toHaveLength(1);
  });

  test('moving an event moves its reminder', async () => {
    const event = await addEvent();
    await commit(updateRow('events', event.id, { start_time: '10:30' }));

    expect(advanceTo('2027-01-08T10:14')).toEqual([]);
    expect(advanceTo('2027-01-08T10:15')).toHaveLength(1);
  });

  test('deleting an event cancels its reminder', async () => {
    await commit(deleteRow('events', (await addEvent()).id));

    expect(notifeeModule.triggers.size).toBe(0);
  });

  test('signing out cancels every reminder', async () => {
    await addEvent();
    await device.runtime.session.signOut();
    await jest.advanceTimersByTimeAsync(1000);

    expect(notifeeModule.triggers.size).toBe(0);
  });

  test('signing out removes delivered notifications', async () => {
    await addEvent();
    advanceTo('2027-01-08T09:45');
    await device.runtime.session.signOut();
    await jest.advanceTimersByTimeAsync(1000);

    expect(notifeeModule.displayed).toEqual([]);
  });

  test('a start keeps delivered notifications', async () => {
    await addEvent();
    advanceTo('2027-01-08T09:45');
    await restartApp();
    await engine.reconcile();

    expect(notifeeModule.displayed).toHaveLength(1);
  });

  test('an event takes the slot of a routine when the system limit is reached', async () => {
    await addDailyRoutine('21:00');
    await addEvent();

    expect(notifeeModule.triggers.size).toBe(50);
    expect(advanceTo('2027-01-08T09:45').map(({ title }) => title)).toContain('Physio appointment');
  });

  test('the background task refills reminders that have run out', async () => {
    await addDailyRoutine('21:00');
    advanceTo('2027-06-01T12:00');
    await runBackgroundTask();

    expect(advanceTo('2027-06-01T21:00')).toHaveLength(1);
  });

  test('a reminder made in Seoul fires at the same wall-clock time in Denver', async () => {
    await addDailyRoutine('07:30');
    setTimeZone('America/Denver');
    await engine.reconcile();

    expect(advanceTo('2027-01-07T07:29')).toEqual([]);
    expect(advanceTo('2027-01-07T07:30')).toHaveLength(1);
  });

  test('a start re-arms triggers that the system lists but has dropped', async () => {
    await addEvent();
    notifeeModule.triggers.forEach((trigger) => (trigger.isArmed = false));
    await restartApp();
    await jest.advanceTimersByTimeAsync(1000);

    expect(advanceTo('2027-01-08T09:45')).toHaveLength(1);
  });

  test('markup in a title stays text', async () => {
    await addEvent({ title: '<b>R&D' });

    const expectedTitle = Platform.select({ android: '&lt;b>R&amp;D', ios: '<b>R&D' });
    expect(advanceTo('2027-01-08T09:45')).toMatchObject([{ title: expectedTitle }]);
  });
});

describe('permission', () => {
  test('is not requested by a write without a reminder', async () => {
    await addEvent({ remind_min: null });

    expect(notifeeModule.promptCount).toBe(0);
  });

  test('is requested once, when the first reminder is set', async () => {
    await addEvent();
    await addEvent();

    expect(notifeeModule.promptCount).toBe(1);
  });

  test('a denial turns reminders off on this device only', async () => {
    notifeeModule.promptResult = 'denied';
    await addEvent();

    expect(notifeeModule.triggers.size).toBe(0);
    expect(device.listRows('users')).toMatchObject([{ notify: true }]);
  });

  test('a reminder still fires when exact alarms are not allowed', async () => {
    notifeeModule.allowsExactAlarms = false;
    await addEvent();

    expect(advanceTo('2027-01-08T09:45')).toHaveLength(1);
  });

  test('allowing exact alarms makes pending reminders exact', async () => {
    notifeeModule.allowsExactAlarms = false;
    await addEvent();
    notifeeModule.allowsExactAlarms = true;
    await engine.reconcile();

    const [{ trigger }] = notifeeModule.triggers.values();
    expect(trigger.alarmManager.type).toBe(AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE);
  });
});

describe('responses', () => {
  test('Done on last night’s reminder, delivered twice, stores one check for yesterday', async () => {
    await addDailyRoutine('21:00');
    const [notification] = advanceTo('2027-01-08T07:00');
    await restartApp();
    await Promise.all([pressButton(notification, 'Done'), pressButton(notification, 'Done')]);
    await device.killAndRestart();

    expect(device.listRows('routine_checks')).toMatchObject([{ date: '2027-01-07' }]);
  });

  test('Done completes a to-do', async () => {
    const todo = buildTodo({ due_date: '2027-01-07', due_time: '18:00', remind_min: 0 });
    await commit(putRow('todos', todo));
    const [notification] = advanceTo('2027-01-07T18:00');
    await pressButton(notification, 'Done');

    expect(device.getRow('todos', todo.id).done).toBe(true);
  });

  test('Done on the reminder of a skipped round leaves the next round open', async () => {
    const schedule = { due_date: '2027-01-07', due_time: '18:00', rrule: 'FREQ=WEEKLY' };
    const todo = buildTodo({ ...schedule, remind_min: 0 });
    await commit(putRow('todos', todo));
    const [notification] = advanceTo('2027-01-07T18:00');
    await commit(...skipTodo(todo, '2027-01-07'));
    await pressButton(notification, 'Done');

    expect(device.listRows('todos')).toMatchObject([{ due_date: '2027-01-14', done: false }]);
  });

  describe('Done on the reminder of a round that was brought forward', () => {
    const schedule = { series_date: '2027-01-10', due_date: '2027-01-07', rrule: 'FREQ=WEEKLY' };
    const todo = buildTodo({ ...schedule, due_time: '18:00', remind_min: 0 });
    let notification;

    beforeEach(async () => {
      await commit(putRow('todos', todo));
      [notification] = advanceTo('2027-01-07T18:00');
    });

    test.each(['2027-01-08', '2027-01-10'])('completes it after a move to %s', async (date) => {
      await commit(rescheduleTodo(todo, date));
      await pressButton(notification, 'Done');

      expect(device.getRow('todos', todo.id).done).toBe(true);
    });

    test('leaves the next round open after a skip', async () => {
      await commit(...skipTodo(todo, '2027-01-07'));
      await pressButton(notification, 'Done');

      expect(device.listRows('todos')).toMatchObject([{ due_date: '2027-01-17', done: false }]);
    });
  });

  test('Done is stored while the sync after it is pending', async () => {
    await addDailyRoutine('21:00');
    const [notification] = advanceTo('2027-01-07T21:00');
    jest.spyOn(device.runtime, 'syncNow').mockReturnValue(new Promise(() => {}));
    void pressButton(notification, 'Done');
    await jest.advanceTimersByTimeAsync(0);
    await device.killAndRestart();

    expect(device.listRows('routine_checks')).toMatchObject([{ date: '2027-01-07' }]);
  });

  test('Snooze repeats the notification after ten minutes, also across a restart', async () => {
    await addEvent();
    const [notification] = advanceTo('2027-01-08T09:45');
    await pressButton(notification, 'Snooze');
    await restartApp();
    await engine.reconcile();

    expect(advanceTo('2027-01-08T09:54')).toEqual([]);
    expect(advanceTo('2027-01-08T09:56')).toMatchObject([{ title: 'Physio appointment' }]);
  });

  test('Snooze works while the system limit is reached', async () => {
    await addDailyRoutine('21:00');
    const [notification] = advanceTo('2027-01-07T21:00');
    await engine.reconcile();
    await pressButton(notification, 'Snooze');

    expect(advanceTo('2027-01-07T21:11')).toHaveLength(1);
  });

  test('Snooze works on a notification that is two days old', async () => {
    await addDailyRoutine('21:00');
    const [notification] = advanceTo('2027-01-09T08:00');
    await pressButton(notification, 'Snooze');

    expect(advanceTo('2027-01-09T08:11')).toMatchObject([{ id: notification.id }]);
  });

  test.each(['this', 'following', 'all'])(
    'a snooze survives an edit with the scope "%s"',
    async (scope) => {
      const calendar = await addSeries();
      await pressButton(advanceTo('2027-02-08T09:45').at(-1), 'Snooze');
      calendar.edit('02-08', scope, { title: 'Concert' });
      await engine.reconcile();

      expect(advanceTo('2027-02-08T09:56')).toMatchObject([{ title: 'Concert' }]);
    },
  );

  test('a plan looks up no occurrence for reminders that are not yet due', async () => {
    await addSeries();
    findOccurrenceRowId.mockClear();
    await engine.reconcile();

    expect(findOccurrenceRowId).not.toHaveBeenCalled();
  });

  test('a snooze of the second reminder survives the removal of the first', async () => {
    const event = await addEvent({ second_remind_min: 60 });
    const [notification] = advanceTo('2027-01-08T09:00');
    await pressButton(notification, 'Snooze');
    await commit(updateRow('events', event.id, { remind_min: 60, second_remind_min: null }));

    expect(advanceTo('2027-01-08T09:11')).toHaveLength(1);
  });

  test('a snooze ends when an event with an earlier reminder is postponed', async () => {
    const event = await addEvent({ second_remind_min: 1440 });
    await pressButton(advanceTo('2027-01-08T09:45').at(-1), 'Snooze');
    await commit(updateRow('events', event.id, { start_time: '14:00', end_time: '15:00' }));

    expect(advanceTo('2027-01-08T09:56')).toEqual([]);
  });

  test('a snooze survives the late arrival of the previous round’s completion', async () => {
    const schedule = { due_date: '2027-01-07', due_time: '09:00', rrule: 'FREQ=DAILY' };
    const round = buildTodo({ ...schedule, remind_min: 0 });
    const completion = completeTodo(round, new Date().toISOString(), indexTodos([]));
    await commit(putRow('todos', round));
    const [notification] = advanceTo('2027-01-08T09:00');
    await pressButton(notification, 'Snooze');
    await commit(...completion);

    expect(advanceTo('2027-01-08T09:11')).toMatchObject([{ title: round.title }]);
  });

  test('every iOS button brings the app to the foreground', () => {
    const actions = IOS_CATEGORIES.flatMap((category) => category.actions);

    expect(new Set(actions.map(({ foreground }) => foreground))).toEqual(new Set([true]));
  });

  test('a tap selects the item to open', async () => {
    const { id, date } = await addEvent();
    const [notification] = advanceTo('2027-01-08T09:45');
    await sendEvent(EventType.PRESS, { notification });

    expect(engine.getState().tappedTarget).toEqual({ kind: 'event', id, date });
  });

  test.each(['this', 'following', 'all'])(
    'a tap opens its occurrence after an edit with the scope "%s"',
    async (scope) => {
      const calendar = await addSeries();
      const notification = advanceTo('2027-02-08T09:45').at(-1);
      calendar.edit('02-08', scope, { title: 'Concert' });
      await sendEvent(EventType.PRESS, { notification });

      const { id, date } = engine.getState().tappedTarget;
      const { draft } = selectEventTarget(device.getState(), id, date);
      expect(draft).toMatchObject({ title: 'Concert', date: '2027-02-08' });
    },
  );

  test.each(['done', 'snooze'])(
    'the button "%s" opens nothing when it starts the process',
    async (id) => {
      await addDailyRoutine('21:00');
      const [notification] = advanceTo('2027-01-07T21:00');
      notifeeModule.initialNotification = { notification, pressAction: { id } };
      await restartApp();
      await engine.reconcile();

      expect(engine.getState().tappedTarget).toBeUndefined();
    },
  );

  test('a tap that the system reports twice opens its item once', async () => {
    await addEvent();
    const [notification] = advanceTo('2027-01-08T09:45');
    await sendEvent(EventType.PRESS, { notification });
    engine.clearTappedTarget();
    await sendEvent(EventType.PRESS, { notification });

    expect(engine.getState().tappedTarget).toBeUndefined();
  });

  test('a reload does not repeat the last tap', async () => {
    await addEvent();
    const [notification] = advanceTo('2027-01-08T09:45');
    notifeeModule.initialNotification = { notification, pressAction: { id: 'default' } };
    await sendEvent(EventType.PRESS, { notification });
    await restartApp();
    await engine.reconcile();

    expect(engine.getState().tappedTarget).toBeUndefined();
  });
});

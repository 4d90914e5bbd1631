import * as fc from 'fast-check';

import {
  getPlanningRange,
  MAX_PENDING_REMINDERS,
  planReminders,
  snoozeReminder,
} from './planReminders';
import { buildLog, buildWeekly } from '../../test/support/routineLogs';
import { buildEvent, buildTodo } from '../../test/support/rows';
import { buildException } from '../../test/support/SeriesCalendar';
import { setTimeZone } from '../../test/support/timeZone';
import { addMinutes, resolveInstant, toLocalDate, toLocalTime } from '../dates/instant';
import { addDays, listDates } from '../dates/localDate';
import { listOccurrences } from '../events/occurrences';

function plan({ now = '2027-02-01T12:00', user = {}, events = [], pending = [], ...sources }) {
  const instant = new Date(now).toISOString();
  const allSources = {
    user: { id: 'user', notify: true, week_start: 'mon', review_time: null, ...user },
    occurrences: listOccurrences(events, getPlanningRange(instant, pending)),
    openTodos: [],
    lastRounds: sources.openTodos ?? [],
    routineLogs: [],
    isReviewComplete: () => false,
    formatTime: (time) => time,
    ...sources,
  };
  return planReminders(allSources, pending, instant);
}

function buildReminderLog(fields = {}, checks = [], goal = {}) {
  return buildLog({ reminder_time: '21:00', checks, goal, ...fields });
}

function listLocalTimes(reminders) {
  return reminders.map(({ fireAt }) => `${toLocalDate(fireAt)} ${toLocalTime(fireAt)}`);
}

beforeEach(() => setTimeZone('Europe/Berlin'));

describe('a repeating to-do', () => {
  const FIELDS = { due_date: '2027-01-31', due_time: '18:00', remind_min: 0 };

  test('reminds on its later dates after a missed round', () => {
    const openTodos = [buildTodo({ ...FIELDS, rrule: 'FREQ=DAILY;COUNT=3' })];

    expect(listLocalTimes(plan({ openTodos }))).toEqual(['2027-02-01 18:00', '2027-02-02 18:00']);
  });

  test('has no later dates if it repeats from completion', () => {
    const openTodos = [buildTodo({ ...FIELDS, rrule: 'FREQ=DAILY', repeat_from: 'completion' })];

    expect(plan({ openTodos })).toEqual([]);
  });

  test('does not remind before the date to which it was moved', () => {
    const moved = { series_date: '2027-01-31', due_date: '2027-02-03' };
    const openTodos = [buildTodo({ ...FIELDS, ...moved, rrule: 'FREQ=DAILY;COUNT=5' })];

    expect(listLocalTimes(plan({ openTodos }))).toEqual(['2027-02-03 18:00', '2027-02-04 18:00']);
  });

  test('reminds a week before a later date, although routines fill the pending reminders', () => {
    const fields = { title: 'Bins', due_date: '2027-02-02', remind_min: 7 * 1440 };
    const openTodos = [buildTodo({ ...FIELDS, ...fields, rrule: 'FREQ=WEEKLY' })];
    const routineLogs = Array.from({ length: 12 }, () => buildReminderLog());
    const reminders = plan({ openTodos, routineLogs }).filter(({ title }) => title === 'Bins');

    expect(listLocalTimes(reminders)).toEqual(['2027-02-02 18:00']);
  });

  test('does not displace an appointment in the next two weeks', () => {
    const openTodos = Array.from({ length: 8 }, () =>
      buildTodo({ ...FIELDS, rrule: 'FREQ=DAILY' }),
    );
    const events = [buildEvent({ title: 'Dentist', date: '2027-02-13', remind_min: 0 })];

    expect(plan({ openTodos, events }).map(({ title }) => title)).toContain('Dentist');
  });
});

describe('appointments', () => {
  test('an all-day reminder counts back from 09:00', () => {
    const events = [buildEvent({ date: '2027-02-03', all_day: true, remind_min: 1440 })];

    expect(listLocalTimes(plan({ events }))).toEqual(['2027-02-02 09:00']);
    expect(plan({ events })).toMatchObject([{ body: 'Tomorrow' }]);
  });

  test.each([
    ['2027-02-02T10:05', 'Tomorrow at 10:00'],
    ['2027-02-03T08:00', 'Today at 10:00'],
    ['2027-02-03T23:55', 'Yesterday at 10:00'],
    ['2027-02-06T08:00', '3 days ago at 10:00'],
  ])('a reminder snoozed at %s says "%s"', (now, expectedBody) => {
    const openTodos = [buildTodo({ due_date: '2027-02-03', due_time: '10:00', remind_min: 1440 })];
    const [reminder] = plan({ openTodos });

    expect(snoozeReminder(reminder, new Date(now).toISOString()).body).toBe(expectedBody);
  });

  test('each occurrence of a series gets a reminder', () => {
    const events = [
      buildEvent({ date: '2027-02-02', remind_min: 0, rrule: 'FREQ=WEEKLY;COUNT=2' }),
    ];

    expect(listLocalTimes(plan({ events }))).toEqual(['2027-02-02 10:00', '2027-02-09 10:00']);
  });

  test('two events in the same minute get two notification ids', () => {
    const events = [1, 2].map(() => buildEvent({ date: '2027-02-02', remind_min: 15 }));

    expect(new Set(plan({ events }).map(({ id }) => id)).size).toBe(2);
  });

  test.each([
    [15, 60, ['09:00', '09:45']],
    [15, 15, ['09:45']],
    [null, 60, ['09:00']],
  ])('reminders of %s and %s minutes fire at %j', (remind_min, second_remind_min, times) => {
    const events = [{ ...buildEvent({ date: '2027-02-02' }), remind_min, second_remind_min }];
    const reminders = plan({ events });

    expect(listLocalTimes(reminders)).toEqual(times.map((time) => `2027-02-02 ${time}`));
    expect(new Set(reminders.map(({ id }) => id)).size).toBe(times.length);
  });

  test('only a timed to-do with a reminder is planned', () => {
    const due = { due_date: '2027-02-01', due_time: '18:00' };
    const openTodos = [buildTodo(due), buildTodo({ ...due, remind_min: 5 })];

    expect(listLocalTimes(plan({ openTodos }))).toEqual(['2027-02-01 17:55']);
  });

  test('a reminder a week before keeps its time of day across a clock change', () => {
    const events = [buildEvent({ date: '2027-03-31', all_day: true, remind_min: 7 * 1440 })];

    expect(listLocalTimes(plan({ events }))).toEqual(['2027-03-24 09:00']);
  });

  test('an event in the skipped hour of a clock change fires once and keeps its time', () => {
    const times = { start_time: '02:30', end_time: '04:00', remind_min: 0 };
    const events = [buildEvent({ date: '2027-03-28', ...times })];

    expect(plan({ events })).toMatchObject([
      { fireAt: '2027-03-28T01:30:00.000Z', body: 'Today at 02:30' },
    ]);
  });
});

describe('routines and the daily review', () => {
  test('a daily reminder stays at 21:00 across a clock change', () => {
    const [before, after] = plan({ now: '2027-03-27T12:00', routineLogs: [buildReminderLog()] });

    expect([before.fireAt, after.fireAt]).toEqual([
      '2027-03-27T20:00:00.000Z',
      '2027-03-28T19:00:00.000Z',
    ]);
  });

  test('a routine checked today is next reminded tomorrow', () => {
    const routineLogs = [buildReminderLog({}, ['2027-02-01'])];

    expect(listLocalTimes(plan({ routineLogs }))[0]).toBe('2027-02-02 21:00');
  });

  test('a routine whose quota is met is next reminded in the following week', () => {
    const routineLogs = [
      buildReminderLog({ freq_type: 'weekly_n', freq_count: 1 }, ['2027-02-01']),
    ];

    expect(listLocalTimes(plan({ routineLogs }))[0]).toBe('2027-02-08 21:00');
  });

  test('a routine is not reminded on a break day', () => {
    const routineLogs = [buildReminderLog({ breaks: [['2027-02-01', '2027-02-03']] })];

    expect(listLocalTimes(plan({ routineLogs }))[0]).toBe('2027-02-04 21:00');
  });

  test.each([
    ['only on its planned days while one is ahead', '2027-02-01', ['02-03', '02-05', '02-06']],
    ['daily once its planned days have passed', '2027-02-06', ['02-06', '02-07', '02-08']],
  ])('a week of an unmet quota is reminded %s', (_, today, days) => {
    const plannedDays = { '2027-02-03': { planned: true }, '2027-02-05': { planned: true } };
    const routineLogs = [buildReminderLog({ ...buildWeekly(2), days: plannedDays })];
    const times = listLocalTimes(plan({ now: `${today}T12:00`, routineLogs }));

    expect(times.slice(0, 3)).toEqual(days.map((day) => `2027-${day} 21:00`));
  });

  test('a planned day under the next goal silences the closing day of a quota', () => {
    const goal = { status: 'achieved', completed_on: '2027-02-01' };
    const predecessor = { ...buildReminderLog(buildWeekly(2), [], goal), isContinued: true };
    const days = { '2027-02-03': { planned: true } };
    const log = buildReminderLog({ ...buildWeekly(2), start_date: '2027-02-02', days });
    const lineage = { predecessors: [predecessor.routine], lifetimeLog: log };
    const routineLogs = [predecessor, { ...log, lineage }];

    expect(listLocalTimes(plan({ routineLogs }))[0]).toBe('2027-02-03 21:00');
  });

  test('a planned day’s reminder stays snoozed past midnight', () => {
    const days = { '2027-02-03': { planned: true }, '2027-02-05': { planned: true } };
    const routineLogs = [buildReminderLog({ ...buildWeekly(2), days })];
    const [reminder] = plan({ routineLogs });
    const snoozed = snoozeReminder(reminder, resolveInstant('2027-02-03', '23:55'));

    expect(plan({ now: '2027-02-04T00:01', routineLogs, pending: [snoozed] })[0]).toEqual(snoozed);
  });

  test('a routine of a completed goal is not reminded', () => {
    const routineLogs = [
      buildReminderLog({}, [], { status: 'achieved', completed_on: '2027-02-01' }),
    ];

    expect(plan({ routineLogs })).toEqual([]);
  });

  test('the review is skipped on a day when every vision has been reviewed', () => {
    const reminders = plan({
      user: { review_time: '20:00' },
      isReviewComplete: (date) => date === '2027-02-01',
    });

    expect(listLocalTimes(reminders)[0]).toBe('2027-02-02 20:00');
  });

  test('nothing is planned while the account has reminders off', () => {
    expect(plan({ user: { notify: false }, routineLogs: [buildReminderLog()] })).toEqual([]);
  });
});

describe('the system limit', () => {
  test('an event in nine days is pending beside 15 daily routines', () => {
    const event = buildEvent({ date: '2027-02-10', remind_min: 15 });
    const reminders = plan({
      events: [event],
      routineLogs: Array.from({ length: 15 }, () => buildReminderLog()),
    });

    expect(reminders).toHaveLength(MAX_PENDING_REMINDERS);
    expect(reminders.map(({ target }) => target.id)).toContain(event.id);
  });

  test('four daily events leave room for 48 hours of routine and review reminders', () => {
    const reminders = plan({
      user: { review_time: '20:00' },
      events: [1, 2, 3, 4].map(() => buildEvent({ remind_min: 15, rrule: 'FREQ=DAILY' })),
      routineLogs: [buildReminderLog()],
    });

    expect(listLocalTimes(reminders.filter(({ target }) => target.kind !== 'event'))).toEqual([
      '2027-02-01 20:00',
      '2027-02-01 21:00',
      '2027-02-02 20:00',
      '2027-02-02 21:00',
    ]);
  });
});

describe('the prompt to open the app', () => {
  function listPromptTimes(sources) {
    return listLocalTimes(plan(sources).filter(({ body }) => body.includes('Open Waylight')));
  }

  test('is absent when every reminder is pending', () => {
    const events = [buildEvent({ date: '2027-02-10', remind_min: 0 })];

    expect(listPromptTimes({ events })).toEqual([]);
  });

  test('is on the last reminder that fits', () => {
    expect(listPromptTimes({ routineLogs: [buildReminderLog()] })).toEqual(['2027-03-22 21:00']);
  });

  test('starts before the first omitted reminder, although a later event is pending', () => {
    const events = [buildEvent({ date: '2027-02-14', remind_min: 0 })];
    const routineLogs = [13, 14, 15, 16, 17, 18, 19].map((hour) =>
      buildReminderLog({ reminder_time: `${hour}:00` }),
    );

    expect(listPromptTimes({ events, routineLogs })).toEqual([
      '2027-02-07 19:00',
      '2027-02-14 10:00',
    ]);
  });

  test('is on the last planned occurrence of a series that outlasts the planning range', () => {
    const events = [buildEvent({ date: '2027-02-10', remind_min: 0, rrule: 'FREQ=MONTHLY' })];

    expect(listPromptTimes({ events })).toEqual(['2027-05-10 10:00']);
  });
});

describe('with the app opened once a day', () => {
  /** Includes the clock change of 28 March. */
  const DATES = listDates({ start: '2027-03-22', end: '2027-04-02' });
  const OPENING_DAY_COUNT = 10;

  const time = fc
    .integer({ min: 0, max: 94 })
    .map((quarterHours) => new Date(quarterHours * 15 * 60_000).toISOString().slice(11, 16));
  const leadTime = fc.constantFrom(0, 15, 60, 1440);
  const leadTimes = fc.uniqueArray(leadTime, { minLength: 1, maxLength: 2 });

  // At most 23 reminders a day and 3 to-dos, so those between two openings fit the system's limit.
  const scenarios = fc.record({
    events: fc.array(fc.record({ time, leadTimes }), { minLength: 3, maxLength: 7 }),
    todos: fc.array(
      fc.record({ due_date: fc.constantFrom(...DATES), due_time: time, remind_min: leadTime }),
      { maxLength: 3 },
    ),
    routineTimes: fc.array(time, { maxLength: 8 }),
    reviewTime: time,
    openingTimes: fc.array(time, { minLength: OPENING_DAY_COUNT, maxLength: OPENING_DAY_COUNT }),
  });

  function buildSources({ events, todos, routineTimes, reviewTime }) {
    const series = { date: DATES[0], end_time: '23:59', rrule: 'FREQ=DAILY;COUNT=30' };
    return {
      user: { review_time: reviewTime },
      events: events.map(({ time: start_time, leadTimes: [remind_min, second_remind_min] }) =>
        buildEvent({ ...series, start_time, remind_min, second_remind_min }),
      ),
      openTodos: todos.map((todo) => buildTodo(todo)),
      routineLogs: routineTimes.map((reminder_time) => buildReminderLog({ reminder_time })),
    };
  }

  function listExpectedInstants({ events, todos, routineTimes, reviewTime }) {
    const getInstant = (date, time, minutes = 0) =>
      minutes === 1440
        ? resolveInstant(addDays(date, -1), time)
        : addMinutes(resolveInstant(date, time), -minutes);
    return [
      ...todos.map((todo) => getInstant(todo.due_date, todo.due_time, todo.remind_min)),
      ...DATES.flatMap((date) => [
        ...events.flatMap(({ time, leadTimes }) =>
          leadTimes.map((minutes) => getInstant(date, time, minutes)),
        ),
        ...[...routineTimes, reviewTime].map((time) => getInstant(date, time)),
      ]),
    ];
  }

  function listFiredInstants(sources, openings) {
    const fired = [];
    let pending = [];
    for (const now of openings) {
      fired.push(...pending.filter(({ fireAt }) => fireAt <= now));
      const planned = plan({
        ...sources,
        now,
        pending: pending.filter(({ fireAt }) => fireAt > now),
      });
      // The system keeps one notification for each id.
      pending = [...new Map(planned.map((reminder) => [reminder.id, reminder])).values()];
    }
    return fired.map(({ fireAt }) => fireAt);
  }

  test('every reminder fires exactly once', () => {
    fc.assert(
      fc.property(scenarios, (scenario) => {
        const openings = scenario.openingTimes.map((time, day) => resolveInstant(DATES[day], time));
        const expected = listExpectedInstants(scenario).filter(
          (instant) => instant > openings[0] && instant <= openings.at(-1),
        );

        expect(listFiredInstants(buildSources(scenario), openings)).toEqual(expected.sort());
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});

describe('undelivered reminders', () => {
  const log = buildReminderLog();

  test('an inexact alarm that is running late stays pending', () => {
    const [reminder] = plan({ routineLogs: [log] });

    expect(plan({ now: '2027-02-01T21:20', routineLogs: [log], pending: [reminder] })).toContain(
      reminder,
    );
  });

  test('a snoozed reminder is dropped once its routine is checked', () => {
    const [reminder] = plan({ routineLogs: [log] });
    const snoozed = snoozeReminder(reminder, reminder.fireAt);
    const routineLogs = [buildReminderLog({ id: log.routine.id }, ['2027-02-01'])];

    expect(plan({ now: '2027-02-01T21:05', routineLogs, pending: [snoozed] })).not.toContainEqual(
      snoozed,
    );
  });

  test('a snoozed reminder follows an edit of its occurrence', () => {
    const series = buildEvent({ date: '2027-02-02', remind_min: 30, rrule: 'FREQ=WEEKLY;COUNT=2' });
    const [reminder] = plan({ events: [series] });
    const pending = [snoozeReminder(reminder, reminder.fireAt)];
    const events = [series, buildException(series, '2027-02-02', { location: 'Room 4' })];

    expect(plan({ now: '2027-02-02T09:35', events, pending })[0]).toMatchObject({
      fireAt: pending[0].fireAt,
      body: 'Today at 10:00 · Room 4',
    });
  });
});

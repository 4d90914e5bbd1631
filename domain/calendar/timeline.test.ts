import { getItemTitle, listItems } from './items';
import { buildTimeline, countBookedMinutes, getFirstFreeMinute } from './timeline';
import { buildDeviceOccurrence, buildOccurrence } from '../../test/support/dayContents';
import { buildRoutine, buildTodo } from '../../test/support/rows';
import { fromMinuteOfDay } from '../dates/localTime';

const date = '2027-01-07';

const buildTimedEvent = (title, start_time, end_time) =>
  buildOccurrence({ title, start_time, end_time });
const buildTimedTodo = (title, due_time, fields = {}) =>
  buildTodo({ title, due_date: date, due_time, ...fields });

function describeTimeline(sources, firstFreeMinute = 0) {
  return buildTimeline(listItems(sources), date, firstFreeMinute).map(({ item, interval }) =>
    item
      ? getItemTitle(item)
      : `${fromMinuteOfDay(interval.start)}–${fromMinuteOfDay(interval.end)}`,
  );
}

function listClashes(sources, { previous = {}, next = {} } = {}) {
  const adjacentItems = { previous: listItems(previous), next: listItems(next) };
  const timeline = buildTimeline(listItems(sources), date, 0, adjacentItems);
  return timeline.flatMap((entry) => entry.clashTitles ?? []);
}

describe('the order of a timeline', () => {
  test('interleaves events, to-dos and sessions by time', () => {
    const sources = {
      occurrences: [buildTimedEvent('Physio', '08:40', '09:00')],
      todos: [buildTimedTodo('Ring the bank', '08:30')],
      sessions: [{ routine: buildRoutine({ reminder_time: '09:00' }), date }],
    };
    expect(describeTimeline(sources)).toEqual(['Ring the bank', 'Physio', 'Easy run']);
  });

  test('puts all-day events first and untimed to-dos last', () => {
    const sources = {
      occurrences: [buildOccurrence({ title: 'Birthday', all_day: true })],
      todos: [buildTimedTodo('Pack', null), buildTimedTodo('Lock up', '00:00')],
    };
    expect(describeTimeline(sources)).toEqual(['Birthday', 'Lock up', 'Pack']);
  });

  test('ignores the time of a to-do that was due on another date', () => {
    const sources = {
      occurrences: [buildTimedEvent('Physio', '10:00', '11:00')],
      todos: [buildTimedTodo('Pack', '08:00', { due_date: '2027-01-05', done: true })],
    };
    expect(describeTimeline(sources)).toEqual(['Physio', 'Pack']);
  });
});

describe('gaps', () => {
  const physio = buildTimedEvent('Physio', '10:00', '10:45');
  const occurrences = [physio, buildTimedEvent('Review', '14:00', '15:00')];

  test.each([
    ['11:14', []],
    ['11:15', ['10:45–11:15']],
  ])('between 10:45 and %s they are %j', (start, gaps) => {
    const sources = { occurrences: [physio, buildTimedEvent('Review', start, '12:00')] };
    expect(describeTimeline(sources)).toEqual(['Physio', ...gaps, 'Review']);
  });

  test('none lies within a longer event of a device calendar', () => {
    const shift = buildDeviceOccurrence({ title: 'Shift', start_time: '07:30', end_time: '16:00' });
    expect(describeTimeline({ occurrences, deviceOccurrences: [shift] })).toEqual([
      'Shift',
      'Physio',
      'Review',
    ]);
  });

  test('the duration of a to-do shortens one', () => {
    const todos = [buildTimedTodo('Invoice', '10:45', { duration_min: 45 })];
    expect(describeTimeline({ occurrences, todos })).toContain('11:30–14:00');
  });

  test.each([
    ['to-do', { todos: [buildTimedTodo('Ring', '10:45')] }],
    ['session', { sessions: [{ routine: buildRoutine({ reminder_time: '10:45' }), date }] }],
  ])('one starts 15 minutes after a %s without a duration', (_, sources) => {
    expect(describeTimeline({ occurrences, ...sources })).toContain('11:00–14:00');
  });

  test.each([
    ['2027-01-06', '23:00', ['10:45–14:00']],
    ['2027-01-07', '12:02', ['12:05–14:00']],
    ['2027-01-07', '13:31', []],
    ['2027-01-08', '00:00', []],
  ])('seen on %s at %s they are %j', (today, now, gaps) => {
    const timeline = describeTimeline({ occurrences }, getFirstFreeMinute(date, today, now));
    expect(timeline).toEqual(['Physio', ...gaps, 'Review']);
  });
});

describe('clashes', () => {
  const physio = buildTimedEvent('Physio', '10:00', '11:00');

  test('overlapping events name each other', () => {
    const occurrences = [physio, buildTimedEvent('Review', '10:59', '12:00')];
    expect(listClashes({ occurrences })).toEqual(['Review', 'Physio']);
  });

  test('adjacent events have none', () => {
    const occurrences = [physio, buildTimedEvent('Review', '11:00', '12:00')];
    expect(listClashes({ occurrences })).toEqual([]);
  });

  test('a to-do at the start of an event has one', () => {
    const todos = [buildTimedTodo('Ring', '10:00')];
    expect(listClashes({ occurrences: [physio], todos })).toEqual(['Ring', 'Physio']);
  });

  test('a completed to-do has none', () => {
    const todos = [buildTimedTodo('Ring', '10:00', { done: true })];
    expect(listClashes({ occurrences: [physio], todos })).toEqual([]);
  });

  test('simultaneous to-dos without a duration have none', () => {
    const todos = [buildTimedTodo('Ring', '10:00'), buildTimedTodo('Pack', '10:00')];
    expect(listClashes({ todos })).toEqual([]);
  });

  describe('with a to-do from 23:00 to 01:00', () => {
    const bake = buildTimedTodo('Bake', '23:00', { duration_min: 120 });

    test.each([
      ['00:59', ['Taxi']],
      ['01:00', []],
    ])('an event at %s on the next day gives it %j', (start, titles) => {
      const next = { occurrences: [buildTimedEvent('Taxi', start, '02:00')] };
      expect(listClashes({ todos: [bake] }, { next })).toEqual(titles);
    });

    test('the event of the next day names it', () => {
      const occurrences = [buildTimedEvent('Taxi', '00:30', '02:00')];
      const previous = { todos: [{ ...bake, due_date: '2027-01-06' }] };
      expect(listClashes({ occurrences }, { previous })).toEqual(['Bake']);
    });

    test('an overnight event counts once', () => {
      const firstPart = buildTimedEvent('Shift', '22:00', '23:59');
      const next = { occurrences: [{ ...buildTimedEvent('Shift', '00:00', '06:00'), firstPart }] };
      const sources = { occurrences: [firstPart], todos: [bake] };
      expect(listClashes(sources, { next })).toEqual(['Bake', 'Shift']);
    });
  });
});

test('countBookedMinutes counts overlapping minutes once', () => {
  const occurrences = [
    buildTimedEvent('Choir', '20:00', '21:00'),
    buildTimedEvent('Shift', '08:00', '12:00'),
    buildTimedEvent('Call', '09:00', '10:00'),
    buildTimedEvent('Lunch', '11:30', '12:30'),
  ];
  expect(countBookedMinutes(listItems({ occurrences }), date)).toBe(330);
});

describe('a device event that is marked as free', () => {
  const sources = {
    occurrences: [
      buildTimedEvent('Physio', '10:00', '11:00'),
      buildTimedEvent('Review', '14:00', '15:00'),
    ],
    deviceOccurrences: [
      buildDeviceOccurrence({
        title: 'On call',
        start_time: '08:00',
        end_time: '18:00',
        isFree: true,
      }),
    ],
  };

  test('is listed, and closes no gap', () => {
    expect(describeTimeline(sources)).toEqual(['On call', 'Physio', '11:00–14:00', 'Review']);
  });

  test('clashes with nothing', () => {
    expect(listClashes(sources)).toEqual([]);
  });

  test('adds no booked minutes', () => {
    expect(countBookedMinutes(listItems(sources), date)).toBe(120);
  });
});

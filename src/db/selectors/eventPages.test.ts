import { randomUUID } from 'node:crypto';

import { addContinuation } from '@domain/events/overnight';
import { listPartMoveScopes, moveEventParts } from '@domain/events/splitEvent';
import { putRow } from '@domain/records/mutations';

import { selectCurrentTarget, selectEventParts, selectGoalOccurrences } from './events';
import { buildEvent, buildGoal, buildVision } from '../../../test/support/rows';
import { SeriesCalendar } from '../../../test/support/SeriesCalendar';

describe('selectCurrentTarget', () => {
  test.each(['this', 'following', 'all'])('follows a move with the scope "%s"', (scope) => {
    const calendar = SeriesCalendar.create();
    const target = calendar.getTarget('02-15');
    calendar.edit('02-15', scope, { date: '2027-02-13' });
    expect(selectCurrentTarget(calendar.store.getState(), target).draft.date).toBe('2027-02-13');
  });

  test('follows an occurrence whose repeat was changed', () => {
    const calendar = SeriesCalendar.create();
    const target = calendar.getTarget('02-15');
    calendar.edit('02-15', 'following', { rrule: 'FREQ=DAILY' });
    expect(selectCurrentTarget(calendar.store.getState(), target).draft).toMatchObject({
      date: '2027-02-15',
      rrule: 'FREQ=DAILY',
    });
  });

  test('is undefined once the series is deleted', () => {
    const calendar = SeriesCalendar.create();
    const target = calendar.getTarget('02-15');
    calendar.delete('02-15', 'all');
    expect(selectCurrentTarget(calendar.store.getState(), target)).toBeUndefined();
  });
});

describe('selectGoalOccurrences', () => {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id });

  function createCalendar() {
    const calendar = SeriesCalendar.create();
    calendar.commit([putRow('visions', vision), putRow('goals', goal)]);
    return calendar;
  }

  function listGoalDates({ store }) {
    return selectGoalOccurrences(store.getState(), goal.id, '2027-02-05').map(({ date }) => date);
  }

  test('lists a series at its next occurrence, before past events', () => {
    const calendar = createCalendar();
    calendar.edit('02-01', 'all', { goal_id: goal.id });
    calendar.commit([putRow('events', buildEvent({ date: '2027-01-07', goal_id: goal.id }))]);
    expect(listGoalDates(calendar)).toEqual(['2027-02-08', '2027-01-07']);
  });

  test('lists the one occurrence of a series that has the goal', () => {
    const calendar = createCalendar();
    calendar.edit('02-15', 'this', { goal_id: goal.id });
    expect(listGoalDates(calendar)).toEqual(['2027-02-15']);
  });
});

describe('a series that is split at midnight', () => {
  function createNightShifts(rrule = 'FREQ=WEEKLY;COUNT=3') {
    const calendar = SeriesCalendar.create({ start_time: '22:00', end_time: '23:59', rrule });
    calendar.commit(addContinuation(calendar.rows[0], '06:00', randomUUID));
    return calendar;
  }

  const listParts = (calendar, date) =>
    selectEventParts(calendar.store.getState(), calendar.getTarget(date));

  test.each(['02-08', '02-09'])('has the same two parts from %s', (date) => {
    const parts = listParts(createNightShifts(), date);
    expect(parts.map(({ draft }) => draft.date)).toEqual(['2027-02-08', '2027-02-09']);
  });

  test.each([
    ['this', ['02-01', '02-02', '02-10', '02-11', '02-15', '02-16']],
    ['following', ['02-01', '02-02', '02-10', '02-11', '02-17', '02-18']],
    ['all', ['02-03', '02-04', '02-10', '02-11', '02-17', '02-18']],
  ])('moves both parts with the scope "%s"', (scope, dates) => {
    const calendar = createNightShifts();
    calendar.commit(moveEventParts(listParts(calendar, '02-08'), 2, scope));
    expect(calendar.listDates()).toEqual(dates);
  });

  test('moves both parts a second time', () => {
    const calendar = createNightShifts();
    calendar.commit(moveEventParts(listParts(calendar, '02-08'), 1, 'this'));
    calendar.commit(moveEventParts(listParts(calendar, '02-10'), 1, 'this'));
    expect(calendar.listDates().slice(2, 4)).toEqual(['02-10', '02-11']);
  });

  test.each([
    'FREQ=WEEKLY;BYDAY=MO,TH',
    'FREQ=WEEKLY;INTERVAL=2',
    'FREQ=DAILY;INTERVAL=8',
    'FREQ=MONTHLY',
    'FREQ=MONTHLY;BYDAY=1MO',
  ])('with %s offers only scopes that keep the parts on consecutive days', (pattern) => {
    const rrule = `${pattern};COUNT=10`;
    for (const scope of listPartMoveScopes(listParts(createNightShifts(rrule), '02-01'), 1)) {
      const calendar = createNightShifts(rrule);
      calendar.commit(moveEventParts(listParts(calendar, '02-01'), 1, scope));
      const occurrences = calendar.listOccurrences();
      const partCounts = occurrences.map(
        (occurrence) =>
          selectEventParts(calendar.store.getState(), calendar.getOccurrenceTarget(occurrence))
            .length,
      );
      expect(partCounts).toEqual(Array(20).fill(2));
    }
  });
});

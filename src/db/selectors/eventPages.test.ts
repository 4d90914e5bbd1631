import { putRow, updateRow } from '@domain/records/mutations';

import { selectCurrentTarget, selectGoalOccurrences } from './events';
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

  test.each([
    ['has a note', { note: 'Wear black' }, '02-15'],
    ['had moved past the next one', { date: '2027-02-23' }, '02-23'],
  ])('follows an occurrence that %s to a later date with a new repeat', (_, changes, date) => {
    const calendar = SeriesCalendar.create({ rrule: 'FREQ=WEEKLY' });
    calendar.edit('02-15', 'this', changes);
    const target = calendar.getTarget(date);
    calendar.edit(date, 'following', { date: '2027-02-25', rrule: 'FREQ=WEEKLY;INTERVAL=2' });
    expect(selectCurrentTarget(calendar.store.getState(), target).draft.date).toBe('2027-02-25');
  });

  test.each(['following', 'all'])(
    'stays on a moved occurrence that "%s" repeats daily',
    (scope) => {
      const calendar = SeriesCalendar.create({ rrule: 'FREQ=WEEKLY' });
      calendar.move('02-22', '02-12');
      const target = calendar.getTarget('02-12');
      calendar.edit('02-12', scope, { rrule: 'FREQ=DAILY' });
      expect(selectCurrentTarget(calendar.store.getState(), target).draft.date).toBe('2027-02-12');
    },
  );

  test('stays on a changed occurrence of a former series that repeats again', () => {
    const calendar = SeriesCalendar.create();
    const { id } = calendar.rows[0];
    calendar.edit('02-15', 'this', { title: 'Concert' });
    const undoMutations = calendar.commit([updateRow('events', id, { rrule: null })]);
    const target = calendar.getTarget('02-15');
    calendar.commit(undoMutations);
    expect(selectCurrentTarget(calendar.store.getState(), target).draft.title).toBe('Concert');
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

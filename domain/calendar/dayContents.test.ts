import { listCalendarTodos } from './dayContents';
import { buildTodo } from '../../test/support/rows';

const date = '2027-01-15';

describe('listCalendarTodos', () => {
  const early = buildTodo({ due_date: date, due_time: '08:00', done: true });
  const late = buildTodo({ due_date: date, due_time: '18:00' });

  test('keeps a to-do that was completed today in its position on its due date', () => {
    expect(listCalendarTodos([late], [], [early], date)).toEqual([early, late]);
  });

  test('lists a to-do once when it was due and completed today', () => {
    expect(listCalendarTodos([], [early], [early], date)).toEqual([early]);
  });

  test('omits a to-do that was completed today and due on another date', () => {
    expect(listCalendarTodos([], [], [early], '2027-01-16')).toEqual([]);
  });
});

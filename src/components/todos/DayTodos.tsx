import { selectDayTodos, selectTodosDoneOn } from '@/db/selectors/todos';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import type { LocalDate } from '@domain/dates/localDate';
import { getViewForDate } from '@domain/todos/views';

import { TodosSection } from './TodosSection';

type DayTodosProps = { date: LocalDate };

export function DayTodos({ date }: DayTodosProps) {
  const today = useToday();
  const openTodos = useAppSelector((state) => selectDayTodos(state, date, today));
  const doneTodos = useAppSelector((state) => selectTodosDoneOn(state, date));
  const [firstTodo] = openTodos;
  const view = getViewForDate(firstTodo ? firstTodo.due_date : date, today);
  return (
    <TodosSection
      openTodos={openTodos}
      doneTodos={doneTodos}
      contextDate={date}
      emptyMessage={date === today ? 'Get it out of your head.' : 'Nothing is due on this day.'}
      href={{ pathname: '/todos', params: { view } }}
    />
  );
}

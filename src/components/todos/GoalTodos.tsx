import { shallowEqual } from 'react-redux';

import { selectDoneTodos, selectOpenGoalTodos } from '@/db/selectors/todos';
import { useAppSelector } from '@/hooks/store';
import type { Id } from '@domain/records/ids';

import { MAX_ROW_COUNT, TodosSection } from './TodosSection';

type GoalTodosProps = { goalId: Id };

export function GoalTodos({ goalId }: GoalTodosProps) {
  const openTodos = useAppSelector((state) => selectOpenGoalTodos(state, goalId));
  const doneTodos = useAppSelector(
    (state) => selectDoneTodos(state, { query: '', goalId }, MAX_ROW_COUNT),
    shallowEqual,
  );
  return (
    <TodosSection
      openTodos={openTodos}
      doneTodos={doneTodos}
      contextGoalId={goalId}
      emptyMessage="A one-off step towards this goal."
      href={{ pathname: '/todos', params: { view: 'all', goalId } }}
    />
  );
}

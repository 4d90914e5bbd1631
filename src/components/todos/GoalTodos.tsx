import { router, type Href } from 'expo-router';
import { shallowEqual } from 'react-redux';

import { selectDoneTodos, selectOpenGoalTodos } from '@/db/selectors/todos';
import { useAppSelector } from '@/hooks/store';
import { Card } from '@/shared/components/Card';
import { TextButton } from '@/shared/components/TextButton';
import { formatNumber } from '@/shared/format';
import { useLingeringRows } from '@/shared/lingeringRows';
import type { Id } from '@domain/records/ids';
import { EMPTY_FILTER } from '@domain/todos/views';

import { TodoRow } from './TodoRow';
import { TodosSection } from './TodosSection';

const MAX_ROW_COUNT = 5;

type GoalTodosProps = { goalId: Id };

/** A goal's first open to-dos, and its latest completed ones as far as there is room. */
export function GoalTodos({ goalId }: GoalTodosProps) {
  const openTodos = useAppSelector((state) => selectOpenGoalTodos(state, goalId));
  const doneTodos = useAppSelector(
    (state) => selectDoneTodos(state, { ...EMPTY_FILTER, goalId }, MAX_ROW_COUNT),
    shallowEqual,
  );
  const { todos, hiddenCount } = useLingeringRows(
    {
      todos: [...openTodos, ...doneTodos].slice(0, MAX_ROW_COUNT),
      hiddenCount: openTodos.length - MAX_ROW_COUNT,
    },
    goalId,
  );
  const href: Href = { pathname: '/todos', params: { view: 'all', goalId } };

  return (
    <TodosSection
      defaults={{ date: null, goalId }}
      isEmpty={todos.length === 0}
      emptyMessage="A one-off step towards this goal."
      href={href}
    >
      <Card variant="list">
        {todos.map((todo) => (
          <TodoRow key={todo.id} todo={todo} contextGoalId={goalId} />
        ))}
        {hiddenCount > 0 && (
          <TextButton
            label={`${formatNumber(hiddenCount)} more`}
            size="small"
            onPress={() => router.push(href)}
          />
        )}
      </Card>
    </TodosSection>
  );
}

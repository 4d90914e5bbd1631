import Check from '@lucide/icons/icons/check';
import { router } from 'expo-router';

import { useGoalHistory } from '@/hooks/goals/useFinalFigures';
import { useToday } from '@/shared/clock';
import { ExpandableCard } from '@/shared/components/ExpandableCard';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/Section';
import { formatShortDate } from '@/shared/format';
import { toLocalDate } from '@domain/dates/instant';
import type { CompletedGoal } from '@domain/goals/completedGoals';
import { listCountedTodos } from '@domain/goals/finalFigures';
import { formatCount } from '@domain/text/text';
import { sortByCompletion } from '@domain/todos/sorting';

type StoryTodosProps = { goal: CompletedGoal };

/** The rows have no checkbox, so that reading a story cannot change it. */
export function StoryTodos({ goal }: StoryTodosProps) {
  const today = useToday();
  const history = useGoalHistory(goal);
  const todos = sortByCompletion(listCountedTodos(history).filter((todo) => todo.done));
  if (todos.length === 0) return null;

  return (
    <Section title="To-dos done" detail={formatCount(todos.length, 'to-do')}>
      <ExpandableCard
        items={todos}
        expandLabel="Show more to-dos"
        renderItem={(todo) => (
          <ListRow
            key={todo.id}
            title={todo.title}
            meta={todo.done_at && formatShortDate(toLocalDate(todo.done_at), today)}
            picture={<Icon icon={Check} tone="success" />}
            onPress={() => router.push(`/todos/${todo.id}`)}
          />
        )}
      />
    </Section>
  );
}

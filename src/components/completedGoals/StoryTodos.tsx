import Check from '@lucide/icons/icons/check';
import { router } from 'expo-router';
import { shallowEqual } from 'react-redux';

import { selectLinkedTodos } from '@/db/selectors/goalHistory';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { ExpandableCard } from '@/shared/components/ExpandableCard';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/Section';
import { formatShortDate } from '@/shared/format';
import { toLocalDate } from '@domain/dates/instant';
import type { Id } from '@domain/records/ids';
import { formatCount } from '@domain/text/text';
import { sortByCompletion } from '@domain/todos/sorting';

type StoryTodosProps = { goalId: Id };

/** The rows have no checkbox, so that reading a story cannot change it. */
export function StoryTodos({ goalId }: StoryTodosProps) {
  const today = useToday();
  const linkedTodos = useAppSelector((state) => selectLinkedTodos(state, goalId), shallowEqual);
  const todos = sortByCompletion(linkedTodos.filter((todo) => todo.done));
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

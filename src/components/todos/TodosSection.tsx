import ListTodo from '@lucide/icons/icons/list-todo';
import Plus from '@lucide/icons/icons/plus';
import { router, type Href } from 'expo-router';
import { useState } from 'react';

import { Card } from '@/shared/components/Card';
import { EmptyPrompt } from '@/shared/components/EmptyPrompt';
import { Section } from '@/shared/components/Section';
import { TextButton } from '@/shared/components/TextButton';
import { formatNumber } from '@/shared/format';
import { useLingeringRows } from '@/shared/lingeringRows';
import type { Todo } from '@domain/records/types';

import { QuickAddSheet } from './quickAdd/QuickAddSheet';
import { TodoRow } from './TodoRow';
import type { TodoContext } from './useTodoMeta';

export const MAX_ROW_COUNT = 5;

type TodosSectionProps = TodoContext & {
  openTodos: readonly Todo[];
  /** Shown after the open to-dos, as far as there is room. */
  doneTodos: readonly Todo[];
  emptyMessage: string;
  /** Where "See all" leads. */
  href: Href;
};

/** A short list with quick add, for screens that show to-dos among other sections. */
export function TodosSection({
  openTodos,
  doneTodos,
  emptyMessage,
  href,
  contextDate,
  contextGoalId,
}: TodosSectionProps) {
  const [isAdding, setIsAdding] = useState(false);
  const { visibleTodos, hiddenCount } = useLingeringRows(
    {
      visibleTodos: [...openTodos, ...doneTodos].slice(0, MAX_ROW_COUNT),
      hiddenCount: openTodos.length - MAX_ROW_COUNT,
    },
    `${contextDate}/${contextGoalId}`,
  );
  const openList = () => router.push(href);
  const startAdding = () => setIsAdding(true);

  return (
    <Section
      title="To-dos"
      trailing={
        <TextButton
          label="See all"
          aria-label="See all to-dos"
          size="small"
          tone="secondary"
          onPress={openList}
        />
      }
      action={{ label: 'Add', 'aria-label': 'Add to-do', icon: Plus, onPress: startAdding }}
    >
      {visibleTodos.length === 0 ? (
        <EmptyPrompt
          icon={ListTodo}
          title="Add a to-do"
          message={emptyMessage}
          onPress={startAdding}
        />
      ) : (
        <Card variant="list">
          {visibleTodos.map((todo) => (
            <TodoRow
              key={todo.id}
              todo={todo}
              contextDate={contextDate}
              contextGoalId={contextGoalId}
            />
          ))}
          {hiddenCount > 0 && (
            <TextButton
              label={`${formatNumber(hiddenCount)} more`}
              size="small"
              onPress={openList}
            />
          )}
        </Card>
      )}
      {isAdding && (
        <QuickAddSheet
          defaults={{ date: contextDate ?? null, goalId: contextGoalId ?? null }}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}

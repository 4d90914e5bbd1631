import ListTodo from '@lucide/icons/icons/list-todo';
import Plus from '@lucide/icons/icons/plus';
import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { EmptyPrompt } from '@/shared/components/EmptyPrompt';
import { Section } from '@/shared/components/Section';
import { TextButton } from '@/shared/components/TextButton';
import type { TodoDefaults } from '@domain/todos/quickAdd';

import { QuickAddSheet } from './quickAdd/QuickAddSheet';

type TodosSectionProps = {
  defaults: TodoDefaults;
  /** Shows a prompt with `emptyMessage` in place of `children`. */
  isEmpty: boolean;
  emptyMessage: string;
  /** Where "See all" leads. */
  href: Href;
  children: ReactNode;
};

/** The heading, quick add and empty prompt, for screens that show to-dos among other sections. */
export function TodosSection({
  defaults,
  isEmpty,
  emptyMessage,
  href,
  children,
}: TodosSectionProps) {
  const [isAdding, setIsAdding] = useState(false);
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
          onPress={() => router.push(href)}
        />
      }
      action={{ label: 'Add', 'aria-label': 'Add to-do', icon: Plus, onPress: startAdding }}
    >
      {isEmpty ? (
        <EmptyPrompt
          icon={ListTodo}
          title="Add a to-do"
          message={emptyMessage}
          onPress={startAdding}
        />
      ) : (
        children
      )}
      {isAdding && <QuickAddSheet defaults={defaults} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}

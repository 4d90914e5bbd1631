import Import from '@lucide/icons/icons/import';
import { router } from 'expo-router';

import { useTodoListing, type TodoListState } from '@/hooks/todos/useTodoList';
import { EmptyArt } from '@/shared/art/EmptyArt';
import { EmptyState } from '@/shared/components/EmptyState';
import type { TodoView } from '@domain/todos/views';

const PROMPTS: Record<TodoView, { title: string; message: string }> = {
  today: {
    title: 'A clear day',
    message: 'Nothing is due. Add a to-do below, or enjoy the quiet.',
  },
  upcoming: {
    title: 'Nothing ahead',
    message: 'Type the day with the to-do, as in “Pay rent next Friday”.',
  },
  anytime: { title: 'Nothing waiting', message: 'To-dos without a date rest here. Add one below.' },
  done: { title: 'Nothing ticked off yet', message: 'Finished to-dos gather here, day by day.' },
  all: { title: 'No to-dos yet', message: 'Add your first one below.' },
};

const IMPORT_ACTION = {
  label: 'Import from another app',
  icon: Import,
  onPress: () => router.push('/import'),
};

type TodoListEmptyProps = { list: TodoListState };

export function TodoListEmpty({ list }: TodoListEmptyProps) {
  const { view, query, goal, namedList, setGoalId, setListId, setView } = list;
  const { counts } = useTodoListing(list);
  const clearFilterAction = goal && { label: 'Show all goals', onPress: () => setGoalId(null) };
  if (query !== null) {
    return (
      <EmptyState
        picture={<EmptyArt kind="search" />}
        title="Nothing found"
        message="Try another word from a title, note or checklist."
        secondaryAction={clearFilterAction}
      />
    );
  }
  if (namedList && !goal) {
    const anytimeAction = { label: 'Show its undated to-dos', onPress: () => setView('anytime') };
    const allListsAction = { label: 'Show all lists', onPress: () => setListId(null) };
    return (
      <EmptyState
        picture={<EmptyArt kind="todos" />}
        title={`Nothing here in ${namedList.title}`}
        message="What you add below goes into this list."
        secondaryAction={counts.anytime > 0 ? anytimeAction : allListsAction}
      />
    );
  }
  return (
    <EmptyState
      picture={<EmptyArt kind="todos" />}
      {...(goal ? { title: 'Nothing here for this goal' } : PROMPTS[view])}
      secondaryAction={clearFilterAction ?? (counts.open === 0 ? IMPORT_ACTION : undefined)}
    />
  );
}

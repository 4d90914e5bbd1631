import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { revealRow, type ListHandle } from '@/components/todos/list/listLayout';
import { TodoList } from '@/components/todos/list/TodoList';
import { TodoListFooter } from '@/components/todos/list/TodoListFooter';
import { TodoListHeader } from '@/components/todos/list/TodoListHeader';
import { useListKeys } from '@/components/todos/list/useListKeys';
import { useTodoActions } from '@/hooks/todos/useTodoActions';
import { useTodoList } from '@/hooks/todos/useTodoList';
import { useTodoSelection } from '@/hooks/todos/useTodoSelection';
import { Screen } from '@/shared/components/Screen';
import type { Id } from '@domain/records/ids';
import { TODO_VIEWS } from '@domain/todos/views';

export function TodosScreen() {
  const params = useLocalSearchParams<{ view?: string; goalId?: string }>();
  const initialView = TODO_VIEWS.find((view) => view === params.view) ?? 'today';
  const list = useTodoList(initialView, params.goalId ?? null);
  const selection = useTodoSelection(list.sections);
  const { deleteTodos } = useTodoActions();
  const listRef = useRef<ListHandle>(null);
  const inputRef = useRef<TextInput>(null);
  const [scrollTarget, setScrollTarget] = useState<{ id: Id } | null>(null);

  // In an effect, because a new row has no layout until the list has rendered it.
  useEffect(() => {
    if (scrollTarget) revealRow(listRef.current, scrollTarget.id);
  }, [scrollTarget]);

  function dismissMode(): boolean {
    if (selection.isActive) selection.endSelection();
    else list.setQuery(null);
    return selection.isActive || list.query !== null;
  }

  useListKeys({
    todos: list.sections.flatMap((section) => section.todos),
    dismissMode,
    openSearch: () => list.setQuery(list.query ?? ''),
    focusQuickAdd: () => inputRef.current?.focus(),
    setView: list.setView,
    revealTodo: (id) => revealRow(listRef.current, id),
    moveTodo: list.moveTodo,
    selectTodo: selection.toggleTodo,
    deleteTodo: (todo) => deleteTodos([todo]),
  });

  return (
    <Screen
      title="To-dos"
      isScrollable={false}
      header={<TodoListHeader list={list} selection={selection} />}
      footerVariant={list.query === null || selection.isActive ? 'panel' : 'plain'}
      footer={
        <TodoListFooter
          list={list}
          selection={selection}
          inputRef={inputRef}
          onReveal={(id) => setScrollTarget({ id })}
        />
      }
    >
      <TodoList list={list} selection={selection} listRef={listRef} />
    </Screen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { revealRow, type ListHandle } from '@/components/todos/list/listLayout';
import { TodoList } from '@/components/todos/list/TodoList';
import { TodoListFooter } from '@/components/todos/list/TodoListFooter';
import { TodoListHeader } from '@/components/todos/list/TodoListHeader';
import { ListSheet } from '@/components/todos/namedLists/ListSheet';
import { ManageListsSheet } from '@/components/todos/namedLists/ManageListsSheet';
import type { TodoRouteParams } from '@/hooks/todos/useTodoFilter';
import { useTodoList } from '@/hooks/todos/useTodoList';
import { useTodoSelection } from '@/hooks/todos/useTodoSelection';
import { Screen } from '@/shared/components/Screen';
import type { Id } from '@domain/records/ids';
import type { Todo } from '@domain/records/types';

export function TodosScreen() {
  const list = useTodoList(useLocalSearchParams<TodoRouteParams>());
  const selection = useTodoSelection(list);
  const listRef = useRef<ListHandle>(null);
  const inputRef = useRef<TextInput>(null);
  const [scrollTarget, setScrollTarget] = useState<{ id: Id } | null>(null);
  const [sheet, setSheet] = useState<'newList' | 'manageLists' | null>(null);
  const closeSheet = () => setSheet(null);

  // In an effect, because a new row has no layout until the list has rendered it.
  useEffect(() => {
    if (scrollTarget) revealRow(listRef.current, scrollTarget.id);
  }, [scrollTarget]);

  function revealTodo({ id, due_date, list_id }: Todo) {
    if (due_date === null) list.setListCollapsed(list_id, false);
    setScrollTarget({ id });
  }

  return (
    <Screen
      title="To-dos"
      isScrollable={false}
      header={
        <TodoListHeader list={list} selection={selection} onAddList={() => setSheet('newList')} />
      }
      footerVariant={list.query === null || selection.isActive ? 'panel' : 'plain'}
      footer={
        <TodoListFooter
          list={list}
          selection={selection}
          inputRef={inputRef}
          onReveal={revealTodo}
        />
      }
    >
      <TodoList
        list={list}
        selection={selection}
        listRef={listRef}
        onFocusQuickAdd={() => inputRef.current?.focus()}
        onEditLists={() => setSheet(list.namedLists.length > 0 ? 'manageLists' : 'newList')}
      />
      {sheet === 'newList' && (
        <ListSheet onCreated={({ id }) => list.setListId(id)} onClose={closeSheet} />
      )}
      {sheet === 'manageLists' && <ManageListsSheet onClose={closeSheet} />}
    </Screen>
  );
}

import ArrowDown from '@lucide/icons/icons/arrow-down';
import ArrowUp from '@lucide/icons/icons/arrow-up';
import type { RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTodoActions } from '@/hooks/todos/useTodoActions';
import type { TodoListState } from '@/hooks/todos/useTodoList';
import type { TodoSelection } from '@/hooks/todos/useTodoSelection';
import { useToday } from '@/shared/clock';
import { CardList, type CardListSection } from '@/shared/components/CardList';
import type { MenuItem } from '@/shared/components/sheet/MenuSheet';
import { getLatestDate } from '@domain/dates/localDate';
import type { Todo } from '@domain/records/types';
import { parseSearchTerms } from '@domain/text/search';
import type { TodoSection } from '@domain/todos/views';

import { TodoRow } from '../TodoRow';
import type { TodoContext } from '../useTodoMeta';
import { DragPreview } from './DragPreview';
import { ROW_ID_PREFIX } from './listKeys';
import type { ListHandle } from './listLayout';
import { getSectionHeading, getSectionKey } from './sectionHeadings';
import { SelectableTodoRow } from './SelectableTodoRow';
import { ShortcutLegend } from './ShortcutLegend';
import { TodoListContext } from './TodoListContext';
import { TodoListEmpty } from './TodoListEmpty';
import { TodoListToolbar } from './TodoListToolbar';
import { useRowDrag } from './useRowDrag';

const MOVES = [
  { label: 'Move up', icon: ArrowUp, offset: -1 },
  { label: 'Move down', icon: ArrowDown, offset: 1 },
];

type TodoListProps = {
  list: TodoListState;
  selection: TodoSelection;
  listRef: RefObject<ListHandle | null>;
};

export function TodoList({ list, selection, listRef }: TodoListProps) {
  const { goal, sort, query, listKey, canMoveTodo, moveTodo, loadMore } = list;
  const { selectedIds, toggleTodo } = selection;
  const terms = parseSearchTerms(query ?? '');
  const today = useToday();
  const { rescheduleTodos } = useTodoActions();
  const { drag, sections, controls } = useRowDrag(listRef, list.sections, moveTodo);

  function buildSection(section: TodoSection): CardListSection<Todo> {
    const action =
      section.kind === 'overdue'
        ? { label: 'Move to today', onPress: () => rescheduleTodos(section.todos, today) }
        : undefined;
    const heading = { ...getSectionHeading(section, today), action };
    return { key: getSectionKey(section), heading, items: section.todos };
  }

  function listMenuItems(todo: Todo): MenuItem[] {
    return MOVES.filter(({ offset }) => canMoveTodo(todo, offset)).map((move) => ({
      ...move,
      onPress: () => moveTodo(todo, move.offset),
    }));
  }

  /** A section's heading shows every due date except an overdue one. */
  function getRowContext(todo: Todo): TodoContext {
    return { contextDate: getLatestDate(today, todo.due_date), contextGoalId: goal?.id };
  }

  function renderRow(todo: Todo) {
    return (
      <View id={ROW_ID_PREFIX + todo.id} style={todo.id === drag?.todo.id && styles.dragged}>
        {selectedIds ? (
          <SelectableTodoRow
            todo={todo}
            isSelected={selectedIds.has(todo.id)}
            onToggle={toggleTodo}
            {...getRowContext(todo)}
          />
        ) : (
          <TodoRow todo={todo} terms={terms} onLongPress={toggleTodo} {...getRowContext(todo)} />
        )}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <TodoListContext value={{ listMenuItems, dragControls: sort === 'manual' ? controls : null }}>
        <CardList
          ref={listRef}
          sections={sections.map(buildSection)}
          getKey={(todo) => todo.id}
          renderItem={renderRow}
          header={<TodoListToolbar list={list} selection={selection} />}
          footer={<ShortcutLegend />}
          empty={<TodoListEmpty list={list} />}
          scrollResetKey={listKey}
          onEndReached={loadMore}
        />
      </TodoListContext>
      {drag && <DragPreview drag={drag} {...getRowContext(drag.todo)} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, dragged: { opacity: 0 } });

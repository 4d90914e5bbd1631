import ArrowDown from '@lucide/icons/icons/arrow-down';
import ArrowUp from '@lucide/icons/icons/arrow-up';
import type { RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTodoActions } from '@/hooks/todos/useTodoActions';
import { useTodoListing, type TodoListState } from '@/hooks/todos/useTodoList';
import type { TodoSelection } from '@/hooks/todos/useTodoSelection';
import { useToday } from '@/shared/clock';
import { CardList, type CardListSection } from '@/shared/components/CardList';
import type { SectionProps } from '@/shared/components/Section';
import type { MenuItem } from '@/shared/components/sheet/MenuSheet';
import { formatNumber } from '@/shared/format';
import { useLingeringRows } from '@/shared/lingeringRows';
import { useTheme } from '@/theme/ThemeProvider';
import { getLatestDate } from '@domain/dates/localDate';
import type { Todo } from '@domain/records/types';
import { parseSearchTerms } from '@domain/text/search';
import { isSectionCollapsed, type TodoSection } from '@domain/todos/views';
import { getVisionColor } from '@domain/visions/visionColor';

import { TodoRow } from '../TodoRow';
import type { TodoContext } from '../useTodoMeta';
import { DragPreview } from './DragPreview';
import { ROW_ID_PREFIX } from './listKeys';
import { revealRow, type ListHandle } from './listLayout';
import { getSectionHeading, getSectionKey } from './sectionHeadings';
import { SelectableTodoRow } from './SelectableTodoRow';
import { ShortcutLegend } from './ShortcutLegend';
import { DragControlsContext, MenuItemsContext } from './TodoListContext';
import { TodoListEmpty } from './TodoListEmpty';
import { TodoListToolbar } from './TodoListToolbar';
import { useListKeys } from './useListKeys';
import { useRowDrag } from './useRowDrag';

const MOVES = [
  { label: 'Move up', icon: ArrowUp, offset: -1 },
  { label: 'Move down', icon: ArrowDown, offset: 1 },
];

type TodoListProps = {
  list: TodoListState;
  selection: TodoSelection;
  listRef: RefObject<ListHandle | null>;
  onFocusQuickAdd: () => void;
  onEditLists: () => void;
};

export function TodoList({
  list,
  selection,
  listRef,
  onFocusQuickAdd,
  onEditLists,
}: TodoListProps) {
  const { view, filter, sort, listKey, setListCollapsed, canMoveTodo, moveTodo, loadMore } = list;
  const { selectedIds, toggleTodo, toggleTodos } = selection;
  const terms = parseSearchTerms(filter.query);
  const { visionColors } = useTheme();
  const today = useToday();
  const { rescheduleTodos, deleteTodos } = useTodoActions();
  const liveSections = useTodoListing(list).sections;
  const shownSections = useLingeringRows(liveSections, listKey);
  const { drag, sections, controls } = useRowDrag(listRef, shownSections, moveTodo);

  function dismissMode(): boolean {
    if (selection.isActive) selection.endSelection();
    else list.setQuery(null);
    return selection.isActive || list.query !== null;
  }

  useListKeys({
    todos: liveSections.flatMap((section) => (isSectionCollapsed(section) ? [] : section.todos)),
    dismissMode,
    openSearch: () => list.setQuery(list.query ?? ''),
    focusQuickAdd: onFocusQuickAdd,
    setView: list.setView,
    revealTodo: (id) => revealRow(listRef.current, id),
    moveTodo,
    selectTodo: toggleTodo,
    deleteTodo: (todo) => deleteTodos([todo]),
  });

  function getSectionAction({ kind, todos }: TodoSection, title: string): SectionProps['action'] {
    if (selectedIds) {
      const label = todos.every(({ id }) => selectedIds.has(id)) ? 'Deselect' : 'Select';
      return {
        label,
        'aria-label': `${label} section ${title}`,
        onPress: () => toggleTodos(todos),
      };
    }
    if (kind !== 'overdue') return undefined;
    return { label: 'Move to today', onPress: () => rescheduleTodos(todos, today) };
  }

  function buildHeading(section: TodoSection): SectionProps {
    const { title, tone } = getSectionHeading(section, today);
    const heading = { title, tone, action: getSectionAction(section, title) };
    if (section.kind !== 'list') return heading;
    return {
      ...heading,
      color: section.list ? visionColors[getVisionColor(section.list)] : undefined,
      detail: formatNumber(section.todos.length),
      disclosure: {
        isExpanded: !section.isCollapsed,
        onToggle: () => setListCollapsed(section.list?.id ?? null, !section.isCollapsed),
      },
    };
  }

  function buildSection(section: TodoSection): CardListSection<Todo> {
    return {
      key: getSectionKey(section),
      heading: buildHeading(section),
      items: section.todos,
      isCollapsed: isSectionCollapsed(section),
    };
  }

  function listMenuItems(todo: Todo): MenuItem[] {
    return MOVES.filter(({ offset }) => canMoveTodo(todo, offset)).map((move) => ({
      ...move,
      onPress: () => moveTodo(todo, move.offset),
    }));
  }

  /** The headings show every due date except an overdue or early one, and in Anytime the list. */
  function getRowContext(todo: Todo): TodoContext {
    return {
      contextDate: view === 'today' ? today : getLatestDate(today, todo.due_date),
      contextGoalId: filter.goalId,
      contextListId: view === 'anytime' ? todo.list_id : filter.listId,
    };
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
      <MenuItemsContext value={listMenuItems}>
        <DragControlsContext value={sort === 'manual' ? controls : null}>
          <CardList
            ref={listRef}
            sections={sections.map(buildSection)}
            getKey={(todo) => todo.id}
            renderItem={renderRow}
            header={
              <TodoListToolbar
                list={list}
                selection={selection}
                isListEmpty={sections.length === 0}
                onEditLists={onEditLists}
              />
            }
            footer={<ShortcutLegend />}
            empty={<TodoListEmpty list={list} />}
            scrollResetKey={listKey}
            onEndReached={loadMore}
          />
        </DragControlsContext>
      </MenuItemsContext>
      {drag && <DragPreview drag={drag} {...getRowContext(drag.todo)} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, dragged: { opacity: 0 } });

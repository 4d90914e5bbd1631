import Calendar from '@lucide/icons/icons/calendar';
import Check from '@lucide/icons/icons/check';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronUp from '@lucide/icons/icons/chevron-up';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import Trash from '@lucide/icons/icons/trash';
import { router } from 'expo-router';
import { memo, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectCurrentTodo } from '@/db/selectors/todos';
import { useAppSelector } from '@/hooks/store';
import { useTodoActions } from '@/hooks/todos/useTodoActions';
import { HighlightedText } from '@/shared/components/HighlightedText';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { SwipeRow, type SwipeAction } from '@/shared/components/SwipeRow';
import { useItemState } from '@/shared/useItemState';
import { useIsLargeText } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import type { Todo } from '@domain/records/types';

import { DragHandle } from './list/DragHandle';
import { DragControlsContext } from './list/TodoListContext';
import { TodoFieldSheet, type TodoField } from './sheets/TodoFieldSheet';
import { TodoMenu } from './sheets/TodoMenu';
import { TodoCheckbox } from './TodoCheckbox';
import { TodoChecklist } from './TodoChecklist';
import { useTodoMeta, type TodoContext } from './useTodoMeta';

const NO_TIMES = { due_time: null, duration_min: null };

type TodoRowProps = TodoContext & {
  todo: Todo;
  /** Search terms to highlight in the title. */
  terms?: readonly string[];
  /** Shown before the checkbox, in place of the time on the meta line. */
  timeColumn?: ReactNode;
  onLongPress?: (todo: Todo) => void;
};

/** Memoized, because React Compiler does not cache the elements that a loop creates. */
export const TodoRow = memo(function TodoRow({
  todo: listedTodo,
  terms,
  timeColumn,
  onLongPress,
  ...context
}: TodoRowProps) {
  const todo = useAppSelector((state) => selectCurrentTodo(state, listedTodo));
  // A row that lingers after a tick keeps the details that it had, and with them its height.
  const detailedTodo = todo.done === listedTodo.done ? todo : listedTodo;
  const { completeTodos, reopenTodos, deleteTodos } = useTodoActions();
  const isLargeText = useIsLargeText();
  const meta = useTodoMeta(timeColumn ? { ...detailedTodo, ...NO_TIMES } : detailedTodo, context);
  const [isExpanded, setIsExpanded] = useItemState(todo.id, false);
  const [sheet, setSheet] = useItemState<TodoField | 'menu' | null>(todo.id, null);
  const hasChecklist = todo.checklist.length > 0 && !detailedTodo.done;
  const closeSheet = () => setSheet(null);

  const toggleAction: SwipeAction = todo.done
    ? { label: 'Reopen', icon: RotateCcw, tone: 'accent', onPress: () => reopenTodos([todo]) }
    : { label: 'Done', icon: Check, tone: 'success', onPress: () => completeTodos([todo]) };
  const rescheduleAction: SwipeAction = {
    label: 'Reschedule',
    icon: Calendar,
    tone: 'event',
    onPress: () => setSheet('date'),
  };
  const deleteAction: SwipeAction = {
    label: 'Delete',
    icon: Trash,
    tone: 'danger',
    onPress: () => deleteTodos([todo]),
  };

  return (
    <>
      <SwipeRow
        itemKey={todo.id}
        leftAction={toggleAction}
        rightActions={todo.done ? [deleteAction] : [rescheduleAction, deleteAction]}
      >
        <ListRow
          title={terms?.length ? <HighlightedText text={todo.title} terms={terms} /> : todo.title}
          titleLineCount={3}
          isDone={todo.done}
          meta={meta}
          leading={
            <>
              {timeColumn}
              <TodoCheckbox todo={todo} />
            </>
          }
          trailing={
            <View style={[styles.buttons, isLargeText && styles.stacked]}>
              {hasChecklist && (
                <IconButton
                  icon={isExpanded ? ChevronUp : ChevronDown}
                  label={`Checklist of ${todo.title}`}
                  aria-expanded={isExpanded}
                  variant="plain"
                  onPress={() => setIsExpanded(!isExpanded)}
                />
              )}
              <TodoMenuButton todo={todo} onPress={() => setSheet('menu')} />
            </View>
          }
          onPress={() => router.push(`/todos/${todo.id}`)}
          onLongPress={onLongPress && (() => onLongPress(todo))}
        />
      </SwipeRow>
      {hasChecklist && isExpanded && <TodoChecklist todo={todo} />}
      {sheet === 'menu' && <TodoMenu todo={todo} onEditField={setSheet} onClose={closeSheet} />}
      {sheet && sheet !== 'menu' && (
        <TodoFieldSheet field={sheet} todos={[todo]} onClose={closeSheet} />
      )}
    </>
  );
});

type TodoMenuButtonProps = { todo: Todo; onPress: () => void };

/** Opens the row's menu. In a list in manual order it is also the drag handle. */
function TodoMenuButton({ todo, onPress }: TodoMenuButtonProps) {
  const dragControls = use(DragControlsContext);
  const label = `Actions for ${todo.title}`;
  if (dragControls && !todo.done) {
    return <DragHandle todo={todo} label={label} controls={dragControls} onPress={onPress} />;
  }
  return <IconButton icon={Ellipsis} label={label} variant="plain" onPress={onPress} />;
}

const styles = StyleSheet.create({
  // The buttons' empty margins overlap the row's padding, which leaves more width for the title.
  buttons: { flexDirection: 'row', marginLeft: -spacing.sm, marginRight: -spacing.ms },
  stacked: { flexDirection: 'column' },
});

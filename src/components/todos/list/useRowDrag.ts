import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { clamp, type SharedValue } from 'react-native-reanimated';

import { playHaptic } from '@/shared/haptics';
import type { Todo } from '@domain/records/types';
import { findSectionTodos, type TodoSection } from '@domain/todos/views';

import {
  getOverflow,
  getRowFrame,
  scrollListBy,
  type ListHandle,
  type RowFrame,
} from './listLayout';
import type { DragControls } from './TodoListContext';

const FRAME_INTERVAL_MS = 16;
const MAX_SCROLL_PER_FRAME = 10;

/** `offset` is the number of rows that `todo` has moved down (or, if negative, up) its section. */
export type RowDrag = {
  todo: Todo;
  startFrame: RowFrame;
  translation: SharedValue<number>;
  offset: number;
};

function applyDrag(section: TodoSection, { todo, offset }: RowDrag): TodoSection {
  const index = section.todos.findIndex(({ id }) => id === todo.id);
  if (index < 0) return section;
  const todos = [...section.todos];
  todos.splice(index + offset, 0, ...todos.splice(index, 1));
  return { ...section, todos };
}

/** The signed number of neighbors of `todo` whose middle the leading edge of `frame` has passed. */
function countPassedRows(list: ListHandle, todos: readonly Todo[], todo: Todo, frame: RowFrame) {
  const index = todos.findIndex(({ id }) => id === todo.id);
  const getMiddle = (rowOffset: number) => {
    const row = getRowFrame(list, todos[index + rowOffset]?.id);
    return row && row.top + row.height / 2;
  };
  let count = 0;
  while (frame.top + frame.height > (getMiddle(count + 1) ?? Infinity)) count += 1;
  while (count <= 0 && frame.top < (getMiddle(count - 1) ?? -Infinity)) count -= 1;
  return count;
}

/** Dragging within a section. Rows are reordered during the drag, and only the drop writes. */
export function useRowDrag(
  listRef: RefObject<ListHandle | null>,
  savedSections: readonly TodoSection[],
  moveTodo: (todo: Todo, offset: number) => void,
) {
  const [drag, setDrag] = useState<RowDrag | null>(null);
  const isDragging = drag !== null;
  const sections = drag ? savedSections.map((section) => applyDrag(section, drag)) : savedSections;

  function measureDrag(list: ListHandle, { todo, startFrame, translation, offset }: RowDrag) {
    const frame = { ...startFrame, top: startFrame.top + translation.get() };
    const passedCount = countPassedRows(list, findSectionTodos(sections, todo.id), todo, frame);
    return { frame, offset: offset + passedCount };
  }

  const followDrag = useEffectEvent(() => {
    const list = listRef.current;
    if (!list || !drag) return;
    const { frame, offset } = measureDrag(list, drag);
    const overflow = getOverflow(list, frame);
    scrollListBy(list, clamp(overflow, -MAX_SCROLL_PER_FRAME, MAX_SCROLL_PER_FRAME));
    if (offset === drag.offset) return;
    playHaptic('selection');
    setDrag((current) => current && { ...current, offset });
  });

  // A timer, because the list must keep scrolling while the finger rests at its edge.
  useEffect(() => {
    if (!isDragging) return;
    const timer = setInterval(() => followDrag(), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  function startDrag(todo: Todo, translation: SharedValue<number>) {
    const startFrame = listRef.current && getRowFrame(listRef.current, todo.id);
    if (!startFrame) return;
    playHaptic('impact');
    setDrag({ todo, startFrame, translation, offset: 0 });
  }

  function endDrag(isDropped: boolean) {
    const list = listRef.current;
    if (list && drag && isDropped) moveTodo(drag.todo, measureDrag(list, drag).offset);
    setDrag(null);
  }

  const controls: DragControls = { startDrag, endDrag };
  return { drag, sections, controls };
}

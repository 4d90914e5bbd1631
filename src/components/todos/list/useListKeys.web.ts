import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { Id } from '@domain/records/ids';
import type { Todo } from '@domain/records/types';
import { TODO_VIEWS } from '@domain/todos/views';

import { ROW_ID_PREFIX, type ListKeyHandlers } from './listKeys';

const ARROW_STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

function getFocusedTodoId(): Id | undefined {
  const row = document.activeElement?.closest(`[id^="${ROW_ID_PREFIX}"]`);
  return row?.id.slice(ROW_ID_PREFIX.length);
}

function isInside(event: KeyboardEvent, selector: string): boolean {
  return event.target instanceof Element && event.target.closest(selector) !== null;
}

/** Keyboard shortcuts, and a focus that survives when its row is moved, recycled or removed. */
export function useListKeys(handlers: ListKeyHandlers): void {
  const { todos } = handlers;
  const isFocused = useIsFocused();
  // The row on which the last key was pressed.
  const keyboardRowRef = useRef<{ todo: Todo; index: number } | null>(null);

  function focusRow(index: number) {
    const todo = todos[index];
    if (!todo) return;
    keyboardRowRef.current = { todo, index };
    handlers.revealTodo(todo.id);
    const selector = `#${ROW_ID_PREFIX}${todo.id} [role="checkbox"]`;
    document.querySelector<HTMLElement>(selector)?.focus({ preventScroll: true });
  }

  function findShortcut(event: KeyboardEvent, index: number): (() => void) | undefined {
    const { key, altKey, repeat } = event;
    const todo = todos[index];
    const step = ARROW_STEPS[key];
    const view = TODO_VIEWS[Number(key) - 1];
    if (altKey) return todo && step ? () => handlers.moveTodo(todo, step) : undefined;
    if (step) return () => focusRow(index + step);
    if (view) return () => handlers.setView(view);
    if (key === '/') return handlers.openSearch;
    if (key === 'n') return handlers.focusQuickAdd;
    // A held key must not delete row after row, since only the last delete can be undone.
    if (!todo || repeat) return undefined;
    if (key === 'x') return () => handlers.selectTodo(todo);
    if (key === 'Delete') return () => handlers.deleteTodo(todo);
    return undefined;
  }

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || isInside(event, '[aria-modal]')) return;

    const id = getFocusedTodoId();
    const index = todos.findIndex((todo) => todo.id === id);
    const todo = todos[index];
    keyboardRowRef.current = todo && event.key !== 'Tab' ? { todo, index } : null;

    const isTyping = isInside(event, 'input, textarea');
    if (event.key === 'Escape' && !handlers.dismissMode() && isTyping) {
      (event.target as HTMLElement).blur();
    }
    const leavesSearchField = event.key === 'ArrowDown' && isInside(event, 'input');
    const shortcut = !isTyping || leavesSearchField ? findShortcut(event, index) : undefined;
    if (!shortcut) return;
    event.preventDefault();
    event.stopPropagation();
    shortcut();
  });

  const restoreFocus = useEffectEvent(() => {
    const row = keyboardRowRef.current;
    const focusedId = getFocusedTodoId();
    const isElsewhere = focusedId === undefined && document.activeElement !== document.body;
    if (!row || isElsewhere) return;

    // The focus follows a moved row, but stays in place when its row is completed or removed.
    const movedIndex = todos.findIndex(
      ({ id, done }) => id === row.todo.id && done === row.todo.done,
    );
    const index = movedIndex >= 0 ? movedIndex : Math.min(row.index, todos.length - 1);
    if (focusedId !== todos[index]?.id) focusRow(index);
  });

  // After each render, once the list has laid out its rows.
  useEffect(() => {
    const frame = requestAnimationFrame(() => restoreFocus());
    return () => cancelAnimationFrame(frame);
  });

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    // In the capture phase, because TextInput stops the propagation of key events.
    const options = { capture: true, signal: controller.signal };
    document.addEventListener('keydown', (event) => handleKeyDown(event), options);
    document.addEventListener('pointerdown', () => (keyboardRowRef.current = null), options);
    return () => controller.abort();
  }, [isFocused]);
}

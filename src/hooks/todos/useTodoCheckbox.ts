import { useState } from 'react';

import type { Id } from '@domain/records/ids';
import type { Todo } from '@domain/records/types';

import { useTodoActions } from './useTodoActions';

/** Long enough to see the check mark and lift the finger before the row leaves its section. */
const COMMIT_DELAY_MS = 280;

type PendingToggle = { todoId: Id; isChecked: boolean; timer: ReturnType<typeof setTimeout> };

/**
 * A press paints at once and commits after a delay, during which a second press cancels it. The
 * timer deliberately outlives the row, which a list may unmount or recycle for another to-do.
 */
export function useTodoCheckbox(todo: Todo) {
  const { completeTodos, reopenTodos } = useTodoActions();
  const [lastToggle, setLastToggle] = useState<PendingToggle | null>(null);
  const pendingToggle = lastToggle?.todoId === todo.id ? lastToggle : null;

  function setChecked(isChecked: boolean) {
    if (pendingToggle) {
      clearTimeout(pendingToggle.timer);
      setLastToggle(null);
      return;
    }
    const timer = setTimeout(() => {
      setLastToggle((toggle) => (toggle?.todoId === todo.id ? null : toggle));
      if (isChecked) completeTodos([todo]);
      else reopenTodos([todo]);
    }, COMMIT_DELAY_MS);
    setLastToggle({ todoId: todo.id, isChecked, timer });
  }

  return { isChecked: pendingToggle?.isChecked ?? todo.done, setChecked };
}

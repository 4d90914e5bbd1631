import { useState } from 'react';
import { AppState } from 'react-native';

import type { Id } from '@domain/records/ids';
import type { Todo } from '@domain/records/types';

import { useTodoActions } from './useTodoActions';

/** Long enough to see the check mark and lift the finger before the row leaves its section. */
const COMMIT_DELAY_MS = 280;

type PendingToggle = { todoId: Id; isChecked: boolean; cancel: () => void };

/** Runs `commit` after the delay, or at once if the app leaves the foreground. */
function scheduleCommit(commit: () => void): () => void {
  const timer = setTimeout(runCommit, COMMIT_DELAY_MS);
  const subscription = AppState.addEventListener('change', runCommit);

  function cancelCommit() {
    clearTimeout(timer);
    subscription.remove();
  }

  function runCommit() {
    cancelCommit();
    commit();
  }

  return cancelCommit;
}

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
      pendingToggle.cancel();
      setLastToggle(null);
      return;
    }
    const cancel = scheduleCommit(() => {
      setLastToggle((toggle) => (toggle?.todoId === todo.id ? null : toggle));
      if (isChecked) completeTodos([todo]);
      else reopenTodos([todo]);
    });
    setLastToggle({ todoId: todo.id, isChecked, cancel });
  }

  return { isChecked: pendingToggle?.isChecked ?? todo.done, setChecked };
}

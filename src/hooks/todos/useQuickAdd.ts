import { useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { selectUserId } from '@/db/selectors/account';
import { selectActiveGoals } from '@/db/selectors/goals';
import { selectRow } from '@/db/selectors/rows';
import { selectTodoList, selectTodoLists } from '@/db/selectors/todoLists';
import { getNow, useToday } from '@/shared/clock';
import { createId } from '@/shared/createId';
import type { Todo } from '@domain/records/types';
import {
  addTodos,
  isTitleTooLong,
  moveLinesToNote,
  moveOverflowToNote,
  parseQuickAdd,
  type QuickAddOptions,
  type Reading,
  type TodoDefaults,
  type TodoDraft,
} from '@domain/todos/quickAdd';
import { suggestTags } from '@domain/todos/tags';

import { useDraftText } from '../account/useEditorDraft';
import { useAppSelector, useAppStore } from '../store';
import { useCommit } from '../useCommit';
import { useScheduleContext } from '../useScheduleContext';

export type QuickAddState = ReturnType<typeof useQuickAdd>;

/** `undo` is null for a single to-do, which its own row deletes as quickly. */
export type TodoAddition = { todos: Todo[]; undo: (() => void) | null };

/**
 * A chip's choice overrides `defaults` for every later entry, until the user changes `defaults`.
 * Midnight discards only a chosen date that has passed.
 */
function useQuickAddOptions(defaults: TodoDefaults) {
  const [overrides, setOverrides] = useState<Partial<QuickAddOptions>>({});
  const today = useToday();
  const [previous, setPrevious] = useState({ defaults, today });
  if (today !== previous.today) {
    const { date: chosenDate, ...otherOverrides } = overrides;
    setPrevious({ defaults, today });
    if (chosenDate && chosenDate < today) setOverrides(otherOverrides);
  } else if (!shallowEqual(defaults, previous.defaults)) {
    setPrevious({ defaults, today });
    setOverrides({});
  }

  // A chosen list or goal may have been deleted since.
  const { date, goalId, listId, priority = 'none' } = { ...defaults, ...overrides };
  const goal = useAppSelector((state) => selectRow(state, 'goals', goalId));
  const list = useAppSelector((state) => selectTodoList(state, listId));

  return {
    options: { date, priority, goalId: goal?.id ?? null, listId: list?.id ?? null },
    changeOptions: (changes: Partial<QuickAddOptions>) =>
      setOverrides({ ...overrides, ...changes }),
  };
}

export function useQuickAdd(defaults: TodoDefaults, onAdd: (addition: TodoAddition) => void) {
  const store = useAppStore();
  const commit = useCommit();
  const scheduleContext = useScheduleContext();
  const lists = useAppSelector(selectTodoLists);
  const goals = useAppSelector(selectActiveGoals);
  const { options, changeOptions } = useQuickAddOptions(defaults);
  const { text, setText } = useDraftText('todos', 'quickAdd');
  const [dismissedTexts, setDismissedTexts] = useState<string[]>([]);
  const [error, setError] = useState<string | null>(null);
  // The second tap of a double tap can precede the render that clears the text.
  const isTextSavedRef = useRef(false);

  const drafts = parseQuickAdd(text, options, { ...scheduleContext, lists, goals, dismissedTexts });
  const readings = drafts.flatMap((draft) => draft.readings);
  const hasLongTitle = drafts.some(isTitleTooLong);

  function changeText(nextText: string) {
    isTextSavedRef.current = false;
    setText(nextText);
    setError(null);
    if (nextText === '') setDismissedTexts([]);
  }

  function dismissReadings(kind: Reading['kind']) {
    const texts = readings
      .filter((reading) => reading.kind === kind)
      .map(({ start, end }) => text.slice(start, end));
    setDismissedTexts([...dismissedTexts, ...new Set(texts)]);
  }

  function saveDrafts(draftsToSave: readonly TodoDraft[]) {
    if (isTextSavedRef.current) return;
    const userId = selectUserId(store.getState());
    const result = addTodos(draftsToSave, { lists, userId, now: getNow(), createId });
    if (!result.ok) return setError(Object.values(result.errors).join(' '));
    const { mutations, todos } = result.value;
    const inverseMutations = commit(mutations);
    changeText('');
    isTextSavedRef.current = true;
    onAdd({ todos, undo: todos.length > 1 ? () => commit(inverseMutations) : null });
  }

  return {
    text,
    options,
    drafts,
    readings,
    suggestions: suggestTags(text, { lists, goals }),
    error,
    hasLongTitle,
    lineCount: drafts.length,
    changeText,
    changeOptions,
    dismissReadings,
    submitLines: () => {
      if (drafts.length > 0 && !hasLongTitle) saveDrafts(drafts);
    },
    submitShortened: () => saveDrafts(drafts.map(moveOverflowToNote)),
    submitAsOne: () =>
      saveDrafts(
        drafts.slice(0, 1).map((draft) => moveOverflowToNote(moveLinesToNote(draft, text))),
      ),
  };
}

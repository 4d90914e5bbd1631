import { getLocales } from 'expo-localization';
import { useState } from 'react';

import { selectWeekStart } from '@/db/selectors/rows';
import { getNow, useCurrentTime, useToday } from '@/shared/clock';
import { createId } from '@/shared/createId';
import { putRow } from '@domain/records/mutations';
import type { Todo } from '@domain/records/types';
import { parseRow } from '@domain/records/validation';
import {
  buildTodoRows,
  isTitleTooLong,
  moveLinesToNote,
  moveOverflowToNote,
  parseQuickAdd,
  type QuickAddOptions,
  type TodoDefaults,
  type TodoDraft,
} from '@domain/todos/quickAdd';

import { useAppSelector } from '../store';
import { useCommit } from '../useCommit';

export type QuickAddState = ReturnType<typeof useQuickAdd>;

const SAMPLE_DATE = new Date(2000, 10, 22).toLocaleDateString(getLocales()[0].languageTag);
/** Also true for a locale with non-Latin digits, in which neither number is found. */
const IS_DAY_FIRST = SAMPLE_DATE.indexOf('22') <= SAMPLE_DATE.indexOf('11');

/** `defaults` apply until a chip overrides them, and again after each save. */
export function useQuickAdd(defaults: TodoDefaults, onAdd: (todos: Todo[]) => void) {
  const commit = useCommit();
  const today = useToday();
  const currentTime = useCurrentTime();
  const weekStart = useAppSelector(selectWeekStart);
  const [text, setText] = useState('');
  const [overrides, setOverrides] = useState<Partial<QuickAddOptions>>({});
  const [isParsingDates, setIsParsingDates] = useState(true);
  const [error, setError] = useState<string | null>(null);

  const options: QuickAddOptions = { ...defaults, priority: 'none', ...overrides };
  const context = { today, currentTime, weekStart, isDayFirst: IS_DAY_FIRST };
  const { drafts, schedules, spans } = parseQuickAdd(
    text,
    options,
    isParsingDates ? context : null,
  );
  const hasLongTitle = drafts.some(isTitleTooLong);
  const canSubmit = drafts.length > 0 && !hasLongTitle;

  function changeText(nextText: string) {
    setText(nextText);
    setError(null);
    if (nextText === '') setIsParsingDates(true);
  }

  function saveDrafts(draftsToSave: readonly TodoDraft[]) {
    const todos: Todo[] = [];
    for (const row of buildTodoRows(draftsToSave, getNow(), createId)) {
      const result = parseRow('todos', row);
      if (!result.ok) return setError(Object.values(result.errors).join(' '));
      todos.push(result.value);
    }
    commit(todos.map((todo) => putRow('todos', todo)));
    changeText('');
    setOverrides({});
    onAdd(todos);
  }

  return {
    text,
    options,
    schedules,
    spans,
    error,
    hasLongTitle,
    lineCount: drafts.length,
    changeText,
    changeOptions: (changes: Partial<QuickAddOptions>) =>
      setOverrides({ ...overrides, ...changes }),
    dismissDates: () => {
      setIsParsingDates(false);
      setOverrides({ ...overrides, date: null });
    },
    submitLines: () => {
      if (canSubmit) saveDrafts(drafts);
    },
    submitShortened: () => saveDrafts(drafts.map(moveOverflowToNote)),
    submitAsOne: () =>
      saveDrafts(
        drafts.slice(0, 1).map((draft) => moveOverflowToNote(moveLinesToNote(draft, text))),
      ),
  };
}

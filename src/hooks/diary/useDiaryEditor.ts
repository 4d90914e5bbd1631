import { addListener } from '@reduxjs/toolkit';
import { useEffect, useRef, useState } from 'react';

import { changesCommitted } from '@/db/replica/actions';
import { selectDiaryDay, selectDiaryEntry } from '@/db/selectors/diary';
import type { RootState } from '@/db/store';
import { getNow } from '@/shared/clock';
import { useToast } from '@/shared/components/toast/ToastProvider';
import type { LocalDate } from '@domain/dates/localDate';
import { MAX_EDITOR_LENGTH } from '@domain/diary/body';
import {
  editText,
  listOtherVersions,
  resolveVersion,
  undoResolution,
  type VersionChoice,
} from '@domain/diary/edits';
import type { Mutation } from '@domain/records/mutations';
import { countCodePoints } from '@domain/text/text';

import { useAppSelector, useAppStore } from '../store';
import { useCommit } from '../useCommit';

const CHOICE_MESSAGES: Record<VersionChoice, string> = {
  keep: 'The other version is now your entry',
  append: 'Added to the end of your entry',
  discard: 'Other version discarded',
};

function selectBody(state: RootState, date: LocalDate): string {
  return selectDiaryEntry(state, date)?.body ?? '';
}

/**
 * Commits every change at once. `text` also follows this device's other commits, such as an Undo or
 * an edit on a second page for `date`. A pull never changes it.
 */
export function useDiaryEditor(date: LocalDate) {
  const store = useAppStore();
  const commit = useCommit();
  const { showToast } = useToast();
  const entry = useAppSelector((state) => selectDiaryEntry(state, date));
  const [text, setText] = useState(entry?.body ?? '');
  // Several changes can arrive before `text` reflects the first.
  const textRef = useRef(text);

  useEffect(
    () =>
      store.dispatch(
        addListener.withTypes<RootState>()({
          predicate: (action, state, previousState) =>
            changesCommitted.match(action) &&
            selectBody(state, date) !== selectBody(previousState, date),
          effect: () => {
            textRef.current = selectBody(store.getState(), date);
            setText(textRef.current);
          },
        }),
      ),
    [date, store],
  );

  function applyEdit(nextText: string, mutation: Mutation): void {
    commit([mutation]);
    // Overrides the listener, because the stored body lacks overflow and may lack blank text.
    textRef.current = nextText;
    setText(nextText);
  }

  function changeText(nextText: string): void {
    if (countCodePoints(nextText) > MAX_EDITOR_LENGTH) {
      showToast({ message: 'That text is far too long for one entry, so it wasn’t added' });
      return;
    }
    const day = selectDiaryDay(store.getState(), date);
    applyEdit(nextText, editText(day, textRef.current, nextText, getNow()));
  }

  function chooseVersion(version: string, choice: VersionChoice): void {
    const editorText = textRef.current;
    const day = selectDiaryDay(store.getState(), date);
    const { entry: unresolvedEntry } = day;
    if (!unresolvedEntry) return;
    const result = resolveVersion(day, { editorText, version, choice }, getNow());
    applyEdit(result.text, result.mutation);

    const undoChoice = () => {
      // Text typed since the choice stays in the editor, and the earlier texts return as versions.
      const restoredText = textRef.current === result.text ? editorText : textRef.current;
      const currentDay = selectDiaryDay(store.getState(), date);
      applyEdit(restoredText, undoResolution(unresolvedEntry, result.text, currentDay, getNow()));
    };
    showToast({ message: CHOICE_MESSAGES[choice], action: { label: 'Undo', onPress: undoChoice } });
  }

  return { text, otherVersions: listOtherVersions(entry, text), changeText, chooseVersion };
}

import { addListener } from '@reduxjs/toolkit';
import { dequal } from 'dequal/lite';
import { useGlobalSearchParams, useRoute, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { editorDraftRemoved, editorDraftSaved } from '@/db/replica/actions';
import type { EditorDraft } from '@/db/replica/Replica';
import { selectEditorDrafts } from '@/db/selectors/session';
import type { RootState } from '@/db/store';
import { createId } from '@/shared/createId';
import type { LocalDate } from '@domain/dates/localDate';
import type { Row, TableName } from '@domain/records/types';

import { TextDraft } from './TextDraft';
import { useAppStore } from '../store';

type FieldValues = Record<string, unknown>;

type Editor = { table: TableName; editorKey: string; row?: Row; values: FieldValues };

/** Calls `onExpired` as the session ends without a sign-out, before the screens unmount. */
function useSessionExpiry(onExpired: () => void): void {
  const store = useAppStore();
  const handleExpired = useEffectEvent(onExpired);
  useEffect(
    () =>
      store.dispatch(
        addListener.withTypes<RootState>()({
          predicate: (_action, { sync }, previousState) =>
            sync.account?.hasSession === false &&
            previousState.sync.account?.userId === sync.account.userId &&
            previousState.sync.account.hasSession,
          effect: () => handleExpired(),
        }),
      ),
    [store],
  );
}

function useCurrentHref(): EditorDraft['href'] {
  return { pathname: `/${useSegments().join('/')}`, params: useGlobalSearchParams() };
}

function findDraft(state: RootState, { table, editorKey, values }: Editor) {
  return selectEditorDrafts(state).findLast(
    (draft) =>
      draft.table === table &&
      draft.editorKey === editorKey &&
      Object.keys(draft.changedValues).every((field) => field in values),
  );
}

/** Returns the stored draft that belongs to `editor` as it opens, and removes it from the store. */
export function useStoredDraft(editor: Editor): EditorDraft | undefined {
  const store = useAppStore();
  const [storedDraft] = useState(() => findDraft(store.getState(), editor));

  useEffect(() => {
    if (storedDraft) store.dispatch(editorDraftRemoved(storedDraft.id));
  }, [store, storedDraft]);
  return storedDraft;
}

/** Stores the changes of `editor` if the session expires. `getUnsavedValues` is null after a save. */
export function useSaveDraftOnExpiry(
  { table, editorKey, row, values: initialValues }: Editor,
  getUnsavedValues: () => FieldValues | null,
): void {
  const store = useAppStore();
  const href = useCurrentHref();

  useSessionExpiry(() => {
    const changedValues = Object.fromEntries(
      Object.entries(getUnsavedValues() ?? {}).filter(
        ([field, value]) => !dequal(value, initialValues[field]),
      ),
    );
    const userId = store.getState().sync.account?.userId;
    if (!userId || Object.keys(changedValues).length === 0) return;

    const baseValues = Object.fromEntries(
      Object.entries(row ?? {}).filter(([field]) => field in changedValues),
    );
    store.dispatch(
      editorDraftSaved({
        id: createId(),
        userId,
        table,
        editorKey,
        changedValues,
        baseValues,
        href,
      }),
    );
  });
}

/**
 * `useState` for the text of an input outside `useRecordForm`. The text is stored as a draft until it
 * is cleared or the user leaves, so it outlasts a kill, a reload and an expired session. With `date`,
 * it returns only on that date. Call `removeDraft` with a commit that leaves the text in the input.
 */
export function useDraftText(table: TableName, inputName: string, date?: LocalDate) {
  const store = useAppStore();
  const { pathname, params } = useCurrentHref();
  const editorKey = [useRoute().name, inputName, date].filter(Boolean).join(' ');
  const [draft] = useState(() => new TextDraft(store, { table, editorKey }));
  const [text, setText] = useState(draft.initialText);

  useEffect(() => draft.reserveText(), [draft]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => draft.savePendingChange());
    return () => {
      subscription.remove();
      // Android also unmounts the screens of an app that it closes in the background.
      const hasUserLeft =
        AppState.currentState === 'active' && store.getState().sync.account?.hasSession;
      if (hasUserLeft) draft.removeText();
    };
  }, [draft, store]);

  useSessionExpiry(() => draft.savePendingChange());

  function changeText(body: string) {
    setText(body);
    draft.scheduleSave({ body, href: { pathname, params: date ? { ...params, date } : params } });
  }

  return { text, setText: changeText, removeDraft: () => draft.removeText() };
}

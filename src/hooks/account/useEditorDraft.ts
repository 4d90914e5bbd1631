import { addListener } from '@reduxjs/toolkit';
import { dequal } from 'dequal/lite';
import { useGlobalSearchParams, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { editorDraftRemoved, editorDraftSaved } from '@/db/replica/actions';
import type { EditorDraft } from '@/db/replica/Replica';
import { selectEditorDrafts } from '@/db/selectors/session';
import type { RootState } from '@/db/store';
import { createId } from '@/shared/createId';
import type { Row, TableName } from '@domain/records/types';
import { isBlank } from '@domain/text/text';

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

/** Returns the stored draft that belongs to `editor` as it opens, and removes it from the store. */
export function useStoredDraft({ table, editorKey, values }: Editor): EditorDraft | undefined {
  const store = useAppStore();
  const [storedDraft] = useState(() =>
    selectEditorDrafts(store.getState()).findLast(
      (draft) =>
        draft.table === table &&
        draft.editorKey === editorKey &&
        Object.keys(draft.changedValues).every((field) => field in values),
    ),
  );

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
  const href = { pathname: `/${useSegments().join('/')}`, params: useGlobalSearchParams() };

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

/** `useState` for the text of an input outside `useRecordForm`. It outlasts an expired session. */
export function useDraftText(table: TableName, editorKey: string) {
  const editor = { table, editorKey, values: { body: '' } };
  const storedDraft = useStoredDraft(editor);
  const [text, setText] = useState(String(storedDraft?.changedValues.body ?? ''));
  useSaveDraftOnExpiry(editor, () => (isBlank(text) ? null : { body: text }));
  return [text, setText] as const;
}

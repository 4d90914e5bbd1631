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
import type { Row, TableName } from '@domain/records/types';
import { isBlank } from '@domain/text/text';

import { useAppStore } from '../store';

/** A write on every keystroke would run every selector and add an entry to the storage log. */
const TEXT_SAVE_DELAY_MS = 300;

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
 * is cleared or the user leaves, so it outlasts a kill, a reload and an expired session.
 */
export function useDraftText(table: TableName, inputName: string) {
  const store = useAppStore();
  const href = useCurrentHref();
  const editorKey = `${useRoute().name} ${inputName}`;
  const [{ id, userId, initialText }] = useState(() => {
    const state = store.getState();
    const draft = findDraft(state, { table, editorKey, values: { body: '' } });
    return {
      id: draft?.id ?? createId(),
      userId: state.sync.account?.userId,
      initialText: String(draft?.changedValues.body ?? ''),
    };
  });
  const [text, setText] = useState(initialText);

  function storeText(body: string) {
    const state = store.getState();
    if (!userId || state.sync.account?.userId !== userId) return;
    if (!isBlank(body)) {
      const values = { changedValues: { body }, baseValues: {} };
      store.dispatch(editorDraftSaved({ id, userId, table, editorKey, href, ...values }));
    } else if (selectEditorDrafts(state).some((draft) => draft.id === id)) {
      store.dispatch(editorDraftRemoved(id));
    }
  }

  const saveDraft = useEffectEvent(() => storeText(text));
  const handleUnmount = useEffectEvent(() => {
    // Android also unmounts the screens of an app that it closes in the background.
    const hasUserLeft =
      AppState.currentState === 'active' && store.getState().sync.account?.hasSession;
    if (hasUserLeft) storeText('');
  });

  useEffect(() => {
    if (isBlank(text)) return saveDraft();
    const timer = setTimeout(() => saveDraft(), TEXT_SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveDraft());
    return () => {
      subscription.remove();
      handleUnmount();
    };
  }, []);

  useSessionExpiry(() => storeText(text));
  return [text, setText] as const;
}

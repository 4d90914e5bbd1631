import { addListener } from '@reduxjs/toolkit';
import { dequal } from 'dequal/lite';
import { useGlobalSearchParams, useRoute, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { editorDraftOpened, editorDraftSaved } from '@/db/replica/actions';
import type { EditorDraft } from '@/db/replica/Replica';
import { selectEditorDrafts } from '@/db/selectors/session';
import type { RootState } from '@/db/store';
import { createId } from '@/shared/createId';
import type { Row, TableName } from '@domain/records/types';

import { useAppStore } from '../store';

type FieldValues = Record<string, unknown>;

type Editor = { table: TableName; row: Row | undefined; values: FieldValues };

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
export function useStoredDraft({ table, row, values }: Editor): EditorDraft | undefined {
  const store = useAppStore();
  const routeName = useRoute().name;
  const [storedDraft] = useState(() =>
    selectEditorDrafts(store.getState()).findLast(
      (draft) =>
        draft.routeName === routeName &&
        draft.table === table &&
        draft.rowId === row?.id &&
        Object.keys(draft.changedValues).every((field) => field in values),
    ),
  );

  useEffect(() => {
    if (storedDraft) store.dispatch(editorDraftOpened(storedDraft.id));
  }, [store, storedDraft]);
  return storedDraft;
}

/** Stores the changes of `editor` if the session expires. `getUnsavedValues` is null after a save. */
export function useSaveDraftOnExpiry(
  { table, row, values: initialValues }: Editor,
  getUnsavedValues: () => FieldValues | null,
): void {
  const store = useAppStore();
  const routeName = useRoute().name;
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
        rowId: row?.id,
        changedValues,
        baseValues,
        routeName,
        href,
      }),
    );
  });
}

import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { selectEditorDrafts } from '@/db/selectors/session';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { useToast } from '@/shared/components/toast/ToastProvider';
import { getRecordLabel } from '@domain/records/labels';

import { useAppStore } from '../store';

/**
 * For the layout that is mounted while a session lasts. At its start, a toast leads to a stored
 * draft. At its end, the toast and dialog close, because they quote and act on its account.
 */
export function useSessionOverlays(): void {
  const store = useAppStore();
  const { cancelDialog } = useDialog();
  const { showToast, hideToast } = useToast();

  const announceDraft = useEffectEvent(() => {
    const draft = selectEditorDrafts(store.getState()).at(-1);
    if (!draft) return;
    const recordName = getRecordLabel(draft.table).toLowerCase();
    showToast({
      message: `Your unsaved ${recordName} is waiting in its editor.`,
      action: { label: 'Go there', onPress: () => router.navigate(draft.href) },
    });
  });

  const closeOverlays = useEffectEvent(() => {
    hideToast();
    cancelDialog();
  });

  useEffect(() => {
    announceDraft();
    return () => closeOverlays();
  }, []);
}

import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { selectEditorDrafts } from '@/db/selectors/session';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { useToast } from '@/shared/components/toast/ToastProvider';

import { useAppStore } from '../store';

/**
 * For the layout that is mounted while a session lasts. At its start, a toast leads to the stored
 * drafts. At its end, the toast and dialog close, because they quote and act on its account.
 */
export function useSessionOverlays(): void {
  const store = useAppStore();
  const { cancelDialog } = useDialog();
  const { showToast, hideToast } = useToast();

  const announceDraft = useEffectEvent(() => {
    if (selectEditorDrafts(store.getState()).length === 0) return;
    showToast({
      message: 'We kept what you were writing.',
      action: { label: 'Show', onPress: () => router.navigate('/sync') },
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

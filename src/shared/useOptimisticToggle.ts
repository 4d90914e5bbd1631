import { useState } from 'react';
import { AppState } from 'react-native';

type PendingToggle = { itemKey: string; isChecked: boolean; cancel: () => void };

type OptimisticToggleOptions = {
  /** Identifies what is toggled, so that a recycled row does not show another item's press. */
  itemKey: string;
  isChecked: boolean;
  delayMs: number;
  onCommit: (isChecked: boolean) => void;
};

/** Runs `commit` after `delayMs`, or at once if the app leaves the foreground. */
function scheduleCommit(commit: () => void, delayMs: number): () => void {
  const timer = setTimeout(runCommit, delayMs);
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
 * A press paints at once and commits after `delayMs`, during which a second press cancels it. The
 * timer deliberately outlives the row, which a list may unmount or recycle for another item.
 */
export function useOptimisticToggle({
  itemKey,
  isChecked,
  delayMs,
  onCommit,
}: OptimisticToggleOptions) {
  const [lastToggle, setLastToggle] = useState<PendingToggle | null>(null);
  const pendingToggle = lastToggle?.itemKey === itemKey ? lastToggle : null;

  function setChecked(nextIsChecked: boolean) {
    if (pendingToggle) {
      pendingToggle.cancel();
      setLastToggle(null);
      return;
    }
    const cancel = scheduleCommit(() => {
      setLastToggle((toggle) => (toggle?.itemKey === itemKey ? null : toggle));
      onCommit(nextIsChecked);
    }, delayMs);
    setLastToggle({ itemKey, isChecked: nextIsChecked, cancel });
  }

  return { isChecked: pendingToggle?.isChecked ?? isChecked, setChecked };
}

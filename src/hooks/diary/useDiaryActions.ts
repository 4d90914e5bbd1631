import { router, useNavigation } from 'expo-router';

import { selectDiaryDay } from '@/db/selectors/diary';
import { getNow, useToday } from '@/shared/clock';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { useToast } from '@/shared/components/toast/ToastProvider';
import { formatLongDate } from '@/shared/format';
import { goBack } from '@/shared/navigation';
import type { LocalDate } from '@domain/dates/localDate';
import { moveEntry, setMood, undoDelete, undoMove } from '@domain/diary/edits';
import { deleteRow } from '@domain/records/mutations';

import { useAppStore } from '../store';
import { useCommit } from '../useCommit';

/** Returns a function that deletes the entry of a date, and offers Undo. */
export function useDeleteEntry() {
  const store = useAppStore();
  const commit = useCommit();
  const { showToast } = useToast();

  return (date: LocalDate): void => {
    const getDay = () => selectDiaryDay(store.getState(), date);
    const { entry } = getDay();
    if (!entry) return;

    commit([deleteRow('diary_entries', entry.id)]);
    const restoreEntry = () => commit([undoDelete(entry, getDay(), getNow())]);
    showToast({ message: 'Entry deleted', action: { label: 'Undo', onPress: restoreEntry } });
  };
}

/** What the page for `date` can do to its entry, apart from editing the text. */
export function useDiaryActions(date: LocalDate) {
  const store = useAppStore();
  const commit = useCommit();
  const navigation = useNavigation();
  const today = useToday();
  const deleteEntryOn = useDeleteEntry();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const getDay = (dayDate: LocalDate) => selectDiaryDay(store.getState(), dayDate);

  function changeMood(mood: number | null): void {
    commit([setMood(getDay(date), mood, getNow())]);
  }

  async function moveToDate(targetDate: LocalDate): Promise<void> {
    if (targetDate === date) return;
    const dateLabel = formatLongDate(targetDate, today);
    if (getDay(targetDate).entry) {
      const isConfirmed = await confirm({
        title: 'That day has an entry',
        message: `What you wrote for ${dateLabel} stays. This entry can be added after it.`,
        confirmLabel: 'Add after it',
      });
      if (!isConfirmed) return;
    }

    const { entry } = getDay(date);
    if (!entry) return;
    const target = getDay(targetDate);
    commit(moveEntry(entry, target, getNow()));
    router.setParams({ date: targetDate });

    const moveBack = () => {
      commit(undoMove(entry, target, getDay, getNow()));
      // The toast outlasts the diary page.
      if (navigation.isFocused()) router.setParams({ date });
    };
    showToast({ message: `Moved to ${dateLabel}`, action: { label: 'Undo', onPress: moveBack } });
  }

  function deleteEntry(): void {
    deleteEntryOn(date);
    goBack();
  }

  return { changeMood, moveToDate, deleteEntry };
}

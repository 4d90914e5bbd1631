import { router } from 'expo-router';

import { selectDiaryDay } from '@/db/selectors/diary';
import { getNow, useToday } from '@/shared/clock';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { useToast } from '@/shared/components/toast/ToastProvider';
import { formatLongDate } from '@/shared/format';
import { goBack } from '@/shared/navigation';
import type { LocalDate } from '@domain/dates/localDate';
import { moveEntry, setMood } from '@domain/diary/edits';
import { deleteRow } from '@domain/records/mutations';

import { useAppStore } from '../store';
import { useCommit } from '../useCommit';

/** What the page for `date` can do to its entry, apart from editing the text. */
export function useDiaryActions(date: LocalDate) {
  const store = useAppStore();
  const commit = useCommit();
  const today = useToday();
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
    commit(moveEntry(entry, getDay(targetDate), getNow()));
    router.setParams({ date: targetDate });
    showToast({ message: `Moved to ${dateLabel}` });
  }

  function deleteEntry(): void {
    const { entry } = getDay(date);
    if (entry) commit([deleteRow('diary_entries', entry.id)], { undoMessage: 'Entry deleted' });
    goBack();
  }

  return { changeMood, moveToDate, deleteEntry };
}

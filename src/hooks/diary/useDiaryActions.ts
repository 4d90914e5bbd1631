import { router, useNavigation } from 'expo-router';

import { selectDiaryDay } from '@/db/selectors/diary';
import { getNow, useToday } from '@/shared/clock';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { useToast } from '@/shared/components/toast/ToastProvider';
import { formatLongDate } from '@/shared/format';
import { goBack } from '@/shared/navigation';
import type { LocalDate } from '@domain/dates/localDate';
import { moveEntry, setMood, undoMove } from '@domain/diary/edits';
import { deleteRow } from '@domain/records/mutations';

import { useAppStore } from '../store';
import { useCommit } from '../useCommit';

/** What the page for `date` can do to its entry, apart from editing the text. */
export function useDiaryActions(date: LocalDate) {
  const store = useAppStore();
  const commit = useCommit();
  const navigation = useNavigation();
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
    const { entry } = getDay(date);
    if (entry) commit([deleteRow('diary_entries', entry.id)], { undoMessage: 'Entry deleted' });
    goBack();
  }

  return { changeMood, moveToDate, deleteEntry };
}

import { selectDayCompletion, selectRoutineLog } from '@/db/selectors/routines';
import { useAppStore } from '@/hooks/store';
import { useCommit } from '@/hooks/useCommit';
import { getNow, useToday } from '@/shared/clock';
import { playHaptic } from '@/shared/haptics';
import type { LocalDate } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';
import { addCheck, removeCheck } from '@domain/routines/checks';
import { isDayComplete } from '@domain/routines/dueRule';

/** Returns a function that checks a routine on a date, or removes that check. */
export function useSetCheck() {
  const store = useAppStore();
  const commit = useCommit();
  const today = useToday();

  const isTodayComplete = () => isDayComplete(selectDayCompletion(store.getState(), today, today));

  return (routineId: Id, date: LocalDate, isChecked: boolean): void => {
    const log = selectRoutineLog(store.getState(), routineId);
    if (!log) return;

    const wasComplete = isTodayComplete();
    commit(isChecked ? addCheck(log, date, today, getNow()) : [removeCheck(routineId, date)]);
    if (!wasComplete && isTodayComplete()) playHaptic('success');
  };
}

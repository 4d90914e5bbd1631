import { selectDayCompletion, selectRoutineLog } from '@/db/selectors/routines';
import { useAppStore } from '@/hooks/store';
import { useCommit } from '@/hooks/useCommit';
import { getNow, useToday } from '@/shared/clock';
import { useToast } from '@/shared/components/toast/ToastProvider';
import { createId } from '@/shared/createId';
import { formatAmount } from '@/shared/format';
import { playHaptic } from '@/shared/haptics';
import type { LocalDate } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';
import type { Mutation } from '@domain/records/mutations';
import { addAmountStep, addCheck, removeAmountStep, removeCheck } from '@domain/routines/checks';
import { getDayAmount } from '@domain/routines/dayAmounts';
import { isDayComplete } from '@domain/routines/dueRule';
import type { RoutineLog } from '@domain/routines/routineLog';

/** Commits mutations of a routine's current log, with a haptic if they complete today's ring. */
function useCommitToLog() {
  const store = useAppStore();
  const commit = useCommit();
  const { hideToast } = useToast();
  const today = useToday();

  const isTodayComplete = () => isDayComplete(selectDayCompletion(store.getState(), today, today));

  return (
    routineId: Id,
    buildChange: (log: RoutineLog) => { mutations: Mutation[]; undoMessage?: string },
  ): void => {
    const log = selectRoutineLog(store.getState(), routineId);
    if (!log) return;

    const wasComplete = isTodayComplete();
    const { mutations, undoMessage } = buildChange(log);
    // An earlier Undo would restore its increments on top of the new ones.
    if (log.routine.daily_amount !== null) hideToast();
    commit(mutations, { undoMessage });
    if (!wasComplete && isTodayComplete()) playHaptic('success');
  };
}

/** Returns a function that checks a routine on a date, or removes that check. */
export function useSetCheck() {
  const commitToLog = useCommitToLog();
  const today = useToday();

  return (routineId: Id, date: LocalDate, isChecked: boolean): void =>
    commitToLog(routineId, (log) => {
      if (isChecked) return { mutations: addCheck(log, date, today, getNow()) };
      const amount = getDayAmount(log, date);
      return {
        mutations: removeCheck(log, date),
        undoMessage: amount > 0 ? `${formatAmount(amount, log.routine.unit)} cleared` : undefined,
      };
    });
}

export function useAmountSteps(routineId: Id, date: LocalDate) {
  const commitToLog = useCommitToLog();
  const today = useToday();

  return {
    addStep: () =>
      commitToLog(routineId, (log) => ({
        mutations: addAmountStep(log, { date, stepId: createId() }, today, getNow()),
      })),
    removeStep: () =>
      commitToLog(routineId, (log) => ({ mutations: removeAmountStep(log, date, getNow()) })),
  };
}

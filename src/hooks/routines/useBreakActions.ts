import { useCommit } from '@/hooks/useCommit';
import { getNow, useToday } from '@/shared/clock';
import type { LocalDate } from '@domain/dates/localDate';
import type { Break } from '@domain/records/types';
import { endBreak, skipDay, unskipDay } from '@domain/routines/breaks';
import type { RoutineLog } from '@domain/routines/routineLog';

/** Each action offers Undo. */
export function useBreakActions() {
  const commit = useCommit();
  const today = useToday();

  return {
    skipDay: (log: RoutineLog, date: LocalDate) =>
      commit(skipDay(log, date, getNow()), { undoMessage: 'Day skipped' }),
    unskipDay: (log: RoutineLog, date: LocalDate) =>
      commit(unskipDay(log, date), { undoMessage: 'Skip removed' }),
    endBreak: (row: Break) => commit(endBreak(row, today), { undoMessage: 'Break ended' }),
  };
}

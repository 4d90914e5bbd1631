import { selectSuggestedSessions } from '@/db/selectors/calendarPlanning';
import { selectRoutineLog } from '@/db/selectors/routines';
import { getNow, useToday } from '@/shared/clock';
import { formatWeekdayDate } from '@/shared/format';
import { moveSession } from '@domain/calendar/sessions';
import type { LocalDate } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';
import { formatCount } from '@domain/text/text';

import { useAppStore } from '../store';
import { useCommit } from '../useCommit';

/** Actions on the planned days of N-times routines. Each is a single write with a single Undo. */
export function useSessionActions() {
  const store = useAppStore();
  const commit = useCommit();
  const today = useToday();

  function commitMove(
    routineId: Id,
    from: LocalDate | null,
    to: LocalDate | null,
    undoMessage: string,
  ) {
    const log = selectRoutineLog(store.getState(), routineId);
    if (log) commit(moveSession(log, from, to, getNow()), { undoMessage });
  }

  return {
    planSession: (routineId: Id, from: LocalDate | null, to: LocalDate) => {
      commitMove(routineId, from, to, `Planned for ${formatWeekdayDate(to, today)}`);
    },
    unplanSession: (routineId: Id, date: LocalDate) => {
      commitMove(routineId, date, null, `Taken off ${formatWeekdayDate(date, today)}`);
    },
    suggestDays: (weekDate: LocalDate) => {
      const mutations = selectSuggestedSessions(store.getState(), weekDate, today, getNow());
      commit(mutations, { undoMessage: `${formatCount(mutations.length, 'session')} planned` });
    },
  };
}

import { useState } from 'react';

import { selectMovableLogs } from '@/db/selectors/goalHistory';
import { selectActiveGoals } from '@/db/selectors/goals';
import { selectLogsInRange } from '@/db/selectors/routines';
import { selectOpenTodos } from '@/db/selectors/todos';
import { useAppSelector, useAppStore } from '@/hooks/store';
import { useCommit } from '@/hooks/useCommit';
import { getNow, useToday } from '@/shared/clock';
import type { DateRange, LocalDate } from '@domain/dates/localDate';
import {
  listCheckableDates,
  listPostponableGoals,
  resumeAfterAbsence,
} from '@domain/followThrough/resume';
import type { Id } from '@domain/records/ids';
import { countExpectedChecks } from '@domain/routines/expectation';
import { isOverdue } from '@domain/todos/views';

/** By routine id. */
export type CheckedDates = Readonly<Record<Id, readonly LocalDate[]>>;

type ResumeValues = {
  isBreak: boolean;
  checkedDates: CheckedDates;
  spreadsTodos: boolean;
  /** By goal id. */
  postponedGoals: Readonly<Record<Id, boolean>>;
};

const INITIAL_VALUES: ResumeValues = {
  isBreak: true,
  checkedDates: {},
  spreadsTodos: true,
  postponedGoals: {},
};

/** What `absence` affected, and the user's choices about it. Nothing is written until `submit`. */
export function useResumeForm(userId: Id, absence: DateRange) {
  const store = useAppStore();
  const commit = useCommit();
  const today = useToday();
  const [values, setValues] = useState(INITIAL_VALUES);
  const logs = useAppSelector((state) => selectLogsInRange(state, absence)).filter(
    (log) => countExpectedChecks(log, absence) > 0,
  );
  const lateTodos = useAppSelector(selectOpenTodos).filter((todo) => isOverdue(todo, today));
  const goals = listPostponableGoals(useAppSelector(selectActiveGoals), absence, today);

  function submit() {
    const resumption = {
      userId,
      absence,
      isBreak: values.isBreak && logs.length > 0,
      checks: logs.map((log) => ({ log, dates: values.checkedDates[log.routine.id] ?? [] })),
      todosToSpread: values.spreadsTodos ? lateTodos : [],
      goalsToPostpone: goals
        .filter(({ id }) => values.postponedGoals[id])
        .map((goal) => ({ goal, logs: selectMovableLogs(store.getState(), goal.id) })),
    };
    commit(resumeAfterAbsence(resumption, today, getNow()), { undoMessage: 'Ready for today' });
  }

  return {
    logs,
    checkableLogs: logs.filter((log) => listCheckableDates(log, absence).length > 0),
    lateTodos,
    goals,
    values,
    setFields: (patch: Partial<ResumeValues>) => setValues({ ...values, ...patch }),
    submit,
  };
}

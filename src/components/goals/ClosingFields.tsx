import { selectReopenedLogs } from '@/db/selectors/goalHistory';
import { selectGoalRoutines } from '@/db/selectors/routines';
import { selectOpenGoalTodos } from '@/db/selectors/todos';
import type { GoalForm } from '@/hooks/goals/useGoalForm';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { ChoiceField } from '@/shared/components/fields/ChoiceField';
import { DateField } from '@/shared/components/fields/DateField';
import type { ChipOption } from '@/shared/components/FilterChips';
import { addDays } from '@domain/dates/localDate';
import {
  GOAL_STATUS_LABELS,
  type CompletedGoal,
  type GoalOutcome,
} from '@domain/goals/completedGoals';
import {
  countChecksAfter,
  getClosingRange,
  listUnendedRoutines,
  type OpenTodoAction,
} from '@domain/goals/statusChange';
import type { Goal } from '@domain/records/types';
import { formatCount } from '@domain/text/text';

import { ClosingBanner } from './ClosingBanner';
import { ClosingNoteField } from './ClosingNoteField';
import { EndingRoutines } from './EndingRoutines';

const TODO_OPTIONS: ChipOption<OpenTodoAction>[] = [
  { value: 'keep', label: 'Keep open' },
  { value: 'complete', label: 'Mark done' },
  { value: 'delete', label: 'Delete' },
];

function describeLaterChecks(count: number): string | undefined {
  if (count === 0) return undefined;
  return count === 1
    ? '1 later check-off falls outside this goal. It still counts in your year.'
    : `${count} later check-offs fall outside this goal. They still count in your year.`;
}

type ClosingFieldsProps = { goal: Goal; outcome: GoalOutcome; form: GoalForm };

/** For a `goal` that is already completed, only the date and the note are offered. */
export function ClosingFields({ goal, outcome, form }: ClosingFieldsProps) {
  const today = useToday();
  const routines = useAppSelector((state) => selectGoalRoutines(state, goal.id));
  const openTodos = useAppSelector((state) => selectOpenGoalTodos(state, goal.id));
  const { start_date, completed_on } = form.values;
  const draft: CompletedGoal = {
    ...goal,
    status: outcome,
    start_date,
    completed_on,
    completed_at: goal.updated_at,
  };
  const range = getClosingRange(draft, today);
  const unendedRoutines = listUnendedRoutines(goal, routines, completed_on);
  // A routine that was chosen under an earlier closing day is still carried on.
  const endingRoutines = routines.filter(
    (routine) => unendedRoutines.includes(routine) || form.continuationGoalIds[routine.id],
  );
  const logs = useAppSelector((state) => selectReopenedLogs(state, goal));
  const laterCheckCount = countChecksAfter(logs, completed_on);
  const isClosing = goal.status === 'active';

  return (
    <>
      {isClosing && <ClosingBanner draft={draft} />}
      {isClosing && <EndingRoutines routines={endingRoutines} form={form} />}
      {isClosing && openTodos.length > 0 && (
        <ChoiceField
          label={`What about its ${formatCount(openTodos.length, 'open to-do')}?`}
          options={TODO_OPTIONS}
          value={form.todoAction}
          onChange={form.setTodoAction}
        />
      )}
      <DateField
        label={`${GOAL_STATUS_LABELS[outcome]} on`}
        hint={describeLaterChecks(laterCheckCount)}
        minDate={range.start}
        maxDate={range.end}
        shortcuts={[
          { label: 'Today', value: today },
          { label: 'Yesterday', value: addDays(today, -1) },
          { label: 'On the deadline', value: form.values.deadline },
        ]}
        {...form.getFieldProps('completed_on')}
      />
      <ClosingNoteField form={form} />
    </>
  );
}

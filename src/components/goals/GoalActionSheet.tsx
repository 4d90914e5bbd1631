import { selectRow } from '@/db/selectors/rows';
import { useGoalForm } from '@/hooks/goals/useGoalForm';
import { useAppSelector } from '@/hooks/store';
import { FormSheet } from '@/shared/components/sheet/FormSheet';
import type { Goal } from '@domain/records/types';

import { EntrySheet } from './amounts/EntrySheet';
import { CloseGoalSheet } from './CloseGoalSheet';
import { ClosingNoteField } from './ClosingNoteField';
import { CopyGoalSheet } from './CopyGoalSheet';
import { NewDeadlineSheet } from './NewDeadlineSheet';
import { ReopenGoalSheet } from './ReopenGoalSheet';

export type GoalAction = {
  kind: 'log' | 'achieve' | 'abandon' | 'reschedule' | 'reopen' | 'copy' | 'editNote';
  /** A snapshot, so that the sheet keeps its content while it slides out after the save. */
  goal: Goal;
};

type GoalActionSheetProps = GoalAction & { onClose: () => void };

/** Screens mount it, because an action can unmount the row or section that started it. */
export function GoalActionSheet({ kind, ...props }: GoalActionSheetProps) {
  const isDeleted = useAppSelector((state) => !selectRow(state, 'goals', props.goal.id));
  if (isDeleted) return null;

  switch (kind) {
    case 'log':
      return <EntrySheet {...props} />;
    case 'achieve':
      return <CloseGoalSheet outcome="achieved" {...props} />;
    case 'abandon':
      return <CloseGoalSheet outcome="abandoned" {...props} />;
    case 'reschedule':
      return <NewDeadlineSheet {...props} />;
    case 'reopen':
      return <ReopenGoalSheet {...props} />;
    case 'copy':
      return <CopyGoalSheet {...props} />;
    case 'editNote':
      return <ClosingNoteSheet {...props} />;
  }
}

type ClosingNoteSheetProps = { goal: Goal; onClose: () => void };

function ClosingNoteSheet({ goal, onClose }: ClosingNoteSheetProps) {
  const form = useGoalForm(goal);
  return (
    <FormSheet title="Closing note" form={form} saveLabel="Save note" onClose={onClose}>
      <ClosingNoteField form={form} autoFocus />
    </FormSheet>
  );
}

import { useState } from 'react';

import { useGoalForm } from '@/hooks/goals/useGoalForm';
import { FormSheet } from '@/shared/components/sheet/FormSheet';
import type { GoalOutcome } from '@domain/goals/completedGoals';
import { getDefaultNote } from '@domain/goals/statusChange';
import type { Goal } from '@domain/records/types';

import { ClosingFields } from './ClosingFields';
import { Celebration } from '../completedGoals/Celebration';

const SHEET_PROPS = {
  achieved: { title: 'Goal achieved', saveLabel: 'Save as achieved', saveHaptic: 'success' },
  abandoned: { title: 'Let this goal go', saveLabel: 'Save as abandoned' },
} as const;

type CloseGoalSheetProps = { goal: Goal; outcome: GoalOutcome; onClose: () => void };

export function CloseGoalSheet({ goal, outcome, onClose }: CloseGoalSheetProps) {
  const form = useGoalForm(goal, { status: outcome, closing_note: getDefaultNote(goal, outcome) });
  const [isSheetClosed, setIsSheetClosed] = useState(false);
  const { achievement } = form;

  if (achievement && isSheetClosed) {
    return <Celebration achievement={achievement} onClose={onClose} />;
  }

  return (
    <FormSheet
      {...SHEET_PROPS[outcome]}
      form={form}
      onClose={achievement ? () => setIsSheetClosed(true) : onClose}
    >
      <ClosingFields goal={goal} outcome={outcome} form={form} />
    </FormSheet>
  );
}

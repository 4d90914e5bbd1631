import { router } from 'expo-router';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { selectDistinctRoutines, selectOngoingContinuedRoutines } from '@/db/selectors/goalHistory';
import { selectRows } from '@/db/selectors/rows';
import { useAmountProgress } from '@/hooks/goals/useGoalProgress';
import { useAppSelector } from '@/hooks/store';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useToday } from '@/shared/clock';
import { DateField } from '@/shared/components/fields/DateField';
import { TitleField } from '@/shared/components/fields/TitleField';
import { FormSheet } from '@/shared/components/sheet/FormSheet';
import { Text } from '@/shared/components/Text';
import { copyGoal, getCopyTarget, getNextCopyId } from '@domain/goals/copyGoal';
import { moveGoalDates } from '@domain/goals/deadline';
import type { Goal } from '@domain/records/types';
import { sortByState } from '@domain/routines/routineState';
import { formatCount } from '@domain/text/text';

import { TargetRangeFields } from './amounts/TargetFields';
import { ArchivedVisionNotice } from './ArchivedVisionNotice';
import { listDeadlineShortcuts } from './deadlineShortcuts';
import { RoutineNames } from './RoutineNames';

type CopyGoalSheetProps = { goal: Goal; onClose: () => void };

export function CopyGoalSheet({ goal, onClose }: CopyGoalSheetProps) {
  const today = useToday();
  const continuedRoutines = useAppSelector(
    (state) => selectOngoingContinuedRoutines(state, goal.id, today),
    shallowEqual,
  );
  const distinctRoutines = useAppSelector(
    (state) => selectDistinctRoutines(state, goal.id),
    shallowEqual,
  );
  const routines = sortByState(distinctRoutines, goal, today).filter(
    (routine) => !continuedRoutines.includes(routine),
  );
  const goals = useAppSelector((state) => selectRows(state, 'goals'));
  const [copyId] = useState(() => getNextCopyId(goal, goals));
  const amountProgress = useAmountProgress(goal);
  const form = useRecordForm({
    table: 'goals',
    draftKey: `copy of ${goal.id}`,
    initialValues: {
      vision_id: goal.vision_id,
      title: goal.title,
      ...getCopyTarget(goal, amountProgress),
      ...moveGoalDates(goal, today),
    },
    buildMutations: (copy) => copyGoal(goal, routines, { ...copy, id: copyId }),
    getUndoMessage: () => 'New goal started',
  });

  return (
    <FormSheet
      title="Go again"
      form={form}
      saveLabel="Start new goal"
      onSaved={() => router.push(`/goals/${copyId}`)}
      onClose={onClose}
    >
      <Text variant="subtitle" tone="secondary">
        A fresh copy with new dates. This story stays just as it is.
      </Text>
      <TitleField {...form.getFieldProps('title')} />
      <DateField
        label="Start date"
        {...form.getFieldProps('start_date')}
        onChange={(date) => form.setFields(moveGoalDates(form.values, date))}
      />
      <DateField
        label="Deadline"
        minDate={form.values.start_date}
        shortcuts={listDeadlineShortcuts(today)}
        {...form.getFieldProps('deadline')}
      />
      {amountProgress && (
        <TargetRangeFields value={form.values} errors={form.errors} onChange={form.setFields} />
      )}
      <RoutineNames
        label={`${formatCount(routines.length, 'routine comes', 'routines come')} along`}
        routines={routines}
      />
      <RoutineNames
        label={`${formatCount(continuedRoutines.length, 'routine carries', 'routines carry')} on under another goal`}
        routines={continuedRoutines}
      />
      <ArchivedVisionNotice goalId={goal.id} />
    </FormSheet>
  );
}

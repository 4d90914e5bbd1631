import CircleStop from '@lucide/icons/icons/circle-stop';
import Repeat from '@lucide/icons/icons/repeat';
import Target from '@lucide/icons/icons/target';
import { useState } from 'react';

import { selectContinuation } from '@/db/selectors/goalHistory';
import { selectActiveGoals } from '@/db/selectors/goals';
import type { GoalForm } from '@/hooks/goals/useGoalForm';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Chip } from '@/shared/components/Chip';
import { FieldFrame } from '@/shared/components/fields/FieldFrame';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { MenuSheet } from '@/shared/components/sheet/MenuSheet';
import { formatShortDate } from '@/shared/format';
import { getContinuationStart } from '@domain/goals/continueRoutine';
import type { Routine } from '@domain/records/types';
import { formatCount } from '@domain/text/text';

type EndingRoutinesProps = { routines: readonly Routine[]; form: GoalForm };

/** The routines that end with a goal, each of which can continue under another active goal. */
export function EndingRoutines({ routines, form }: EndingRoutinesProps) {
  if (routines.length === 0) return null;
  const endingCount = routines.filter(({ id }) => !form.continuationGoalIds[id]).length;
  const label =
    endingCount > 0
      ? `${formatCount(endingCount, 'routine ends', 'routines end')} with it`
      : formatCount(routines.length, 'routine carries on', 'routines carry on');

  return (
    <FieldFrame label={label}>
      <Card variant="list">
        {routines.map((routine) => (
          <EndingRoutineRow key={routine.id} routine={routine} form={form} />
        ))}
      </Card>
    </FieldFrame>
  );
}

function EndingRoutineRow({ routine, form }: { routine: Routine; form: GoalForm }) {
  const today = useToday();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const otherGoals = useAppSelector(selectActiveGoals).filter(({ id }) => id !== routine.goal_id);
  const isContinued = useAppSelector((state) => selectContinuation(state, routine) !== undefined);
  const targetGoal = otherGoals.find(({ id }) => id === form.continuationGoalIds[routine.id]);
  const startDate = formatShortDate(getContinuationStart(routine, form.values.completed_on), today);

  return (
    <>
      <ListRow
        title={routine.title}
        titleVariant="body"
        meta={
          isContinued
            ? 'Already carried on'
            : targetGoal && `From ${startDate}: ${targetGoal.title}`
        }
        picture={<Icon icon={Repeat} tone={targetGoal ? 'accent' : 'muted'} />}
        action={
          !isContinued &&
          otherGoals.length > 0 && (
            <Chip
              label="Carry on"
              aria-label={`Carry on ${routine.title}`}
              isSelected={targetGoal !== undefined}
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      />
      {isMenuOpen && (
        <MenuSheet
          title="Carry on under"
          items={[
            ...otherGoals.map((goal) => ({
              label: goal.title,
              icon: Target,
              isSelected: goal === targetGoal,
              onPress: () => form.setContinuationGoalId(routine.id, goal.id),
            })),
            {
              label: 'Let it end',
              icon: CircleStop,
              isSelected: targetGoal === undefined,
              onPress: () => form.setContinuationGoalId(routine.id, null),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { GoalStory } from '@/components/completedGoals/GoalStory';
import { ActiveGoalSections } from '@/components/goals/ActiveGoalSections';
import { AmountCard } from '@/components/goals/amounts/AmountCard';
import { GoalActionSheet, type GoalAction } from '@/components/goals/GoalActionSheet';
import { GoalHero } from '@/components/goals/GoalHero';
import { GoalSummary } from '@/components/goals/GoalSummary';
import { selectRow } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useLeaveWhenDeleted } from '@/hooks/useLeaveWhenDeleted';
import { NotFound } from '@/shared/components/NotFound';
import { Screen } from '@/shared/components/Screen';
import { isCompleted } from '@domain/goals/completedGoals';

/** An active goal's page, which becomes its story once it is completed. */
export function GoalScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const goal = useAppSelector((state) => selectRow(state, 'goals', id));
  const wasDeleted = useLeaveWhenDeleted('goals', id, '/completed-goals');
  const [action, setAction] = useState<GoalAction | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const status = goal?.status;
  const shownStatusRef = useRef(status);

  // Closing or reopening replaces the content, which should then be read from its top.
  useEffect(() => {
    if (status === shownStatusRef.current) return;
    shownStatusRef.current = status;
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [status]);

  if (wasDeleted) return null;
  if (!goal) return <NotFound subject="goal" />;

  return (
    <Screen title={goal.title} scrollRef={scrollRef} hero={<GoalHero goal={goal} />}>
      {isCompleted(goal) ? (
        <GoalStory goal={goal} onAction={setAction} />
      ) : (
        <>
          <AmountCard goal={goal} onAction={setAction} />
          <GoalSummary goal={goal} />
          <ActiveGoalSections goal={goal} onAction={setAction} />
        </>
      )}
      {action && <GoalActionSheet {...action} onClose={() => setAction(null)} />}
    </Screen>
  );
}

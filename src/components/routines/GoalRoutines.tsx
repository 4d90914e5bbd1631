import Repeat from '@lucide/icons/icons/repeat';
import { router } from 'expo-router';
import { View } from 'react-native';

import { selectGoalRoutines } from '@/db/selectors/routines';
import { selectRow } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { EmptyPrompt } from '@/shared/components/EmptyPrompt';
import { createStyles } from '@/theme/createStyles';
import type { Id } from '@domain/records/ids';
import { sortByState } from '@domain/routines/routineState';

import { RoutineHistory } from './RoutineHistory';
import { RoutinesSection } from './RoutinesSection';

type GoalRoutinesProps = { goalId: Id };

/** The Routines section of a goal's page. A completed goal cannot gain a routine. */
export function GoalRoutines({ goalId }: GoalRoutinesProps) {
  const styles = useStyles();
  const today = useToday();
  const goal = useAppSelector((state) => selectRow(state, 'goals', goalId));
  const routines = useAppSelector((state) => selectGoalRoutines(state, goalId));
  const isActive = goal?.status === 'active';
  if (!goal || (!isActive && routines.length === 0)) return null;

  const addRoutine = () => router.push(`/routines/new?goalId=${goalId}`);

  return (
    <RoutinesSection goalId={goalId} canAdd={isActive} isEmpty={routines.length === 0}>
      {routines.length === 0 && (
        <EmptyPrompt
          icon={Repeat}
          title="Add a routine"
          message="What will you do, again and again, to get there?"
          onPress={addRoutine}
        />
      )}
      <View style={styles.cards}>
        {sortByState(routines, goal, today).map(({ id }) => (
          <RoutineHistory key={id} routineId={id} />
        ))}
      </View>
    </RoutinesSection>
  );
}

const useStyles = createStyles(({ spacing }) => ({ cards: { gap: spacing.ms } }));
